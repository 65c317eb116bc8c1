import { memo, type ReactElement } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_SIZE = 20;

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  tone?: Tone;
  /** For work that `onPress` does not return as a promise. */
  isLoading?: boolean;
}

export function Button({ isLoading = false, onPress, ...viewProps }: ButtonProps): ReactElement {
  const { run, isSlow } = useAsyncAction(() => (isLoading ? undefined : onPress()));
  return <ButtonView {...viewProps} isBusy={isLoading || isSlow} onPress={run} />;
}

/** Memoized, so that a new `onPress` function alone does not render the button again. */
const ButtonView = memo(function ButtonView({
  label,
  icon,
  variant = 'outlined',
  tone = 'primary',
  isBusy,
  disabled,
  style,
  ...touchableProps
}: Omit<ButtonProps, 'isLoading'> & { isBusy: boolean }): ReactElement {
  const { fillStyles, tintStyles } = useTheme();
  const styles = useStyles();

  const displayedVariant = disabled && variant === 'filled' ? 'tonal' : variant;
  const displayedTone = disabled ? 'neutral' : tone;
  // Gray text is reserved for the disabled state.
  const unfilledColor = tone === 'neutral' && !disabled ? 'text' : displayedTone;
  const contentColor = displayedVariant === 'filled' ? 'onFill' : unfilledColor;
  const variantStyles = {
    filled: fillStyles[displayedTone],
    tonal: tintStyles[displayedTone],
    outlined: styles.outlinedButton,
    text: styles.textButton,
  };

  return (
    <Touchable
      isRepeatable={false}
      {...touchableProps}
      aria-busy={isBusy}
      disabled={disabled}
      style={[styles.button, variantStyles[displayedVariant], disabled && styles.disabled, style]}
    >
      {isBusy && <Spinner size={ICON_SIZE} color={contentColor} />}
      {!isBusy && icon && <Icon name={icon} size={ICON_SIZE} color={contentColor} />}
      <Text
        variant={variant === 'filled' ? 'button' : 'bodyStrong'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    outlineOffset: spacing.xxs,
  },
  outlinedButton: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  textButton: { paddingHorizontal: spacing.md },
  disabled: { opacity: 0.7 },
  label: { flexShrink: 1 },
}));
