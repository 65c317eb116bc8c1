import { memo, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/create-styles';
import { type Theme, useTheme } from '../../theme/theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const SPINNER_DELAY_MS = 200;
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

function getSurfaceStyle({ colors, tones }: Theme, variant: ButtonVariant, tone: Tone): ViewStyle {
  switch (variant) {
    case 'filled':
      return { backgroundColor: tones[tone].color };
    case 'tonal':
      return { backgroundColor: tones[tone].tint };
    case 'outlined':
      return { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 };
    case 'text':
      return {};
  }
}

export function Button({ isLoading = false, onPress, ...viewProps }: ButtonProps): ReactElement {
  const { run, isRunning } = useAsyncAction(() => (isLoading ? undefined : onPress()));
  return <ButtonView {...viewProps} isBusy={isLoading || isRunning} onPress={run} />;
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
  const theme = useTheme();
  const styles = useStyles();
  const hasSpinner = useDelayedFlag(isBusy, SPINNER_DELAY_MS);

  const displayedVariant = disabled && variant === 'filled' ? 'tonal' : variant;
  const displayedTone = disabled ? 'neutral' : tone;
  // Gray text is reserved for the disabled state.
  const unfilledColor = tone === 'neutral' && !disabled ? 'text' : displayedTone;
  const contentColor = displayedVariant === 'filled' ? 'onFill' : unfilledColor;

  return (
    <Touchable
      isRepeatable={false}
      {...touchableProps}
      aria-busy={isBusy}
      disabled={disabled}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        getSurfaceStyle(theme, displayedVariant, displayedTone),
        disabled && styles.disabled,
        style,
      ]}
    >
      {hasSpinner && <Spinner size={ICON_SIZE} color={contentColor} />}
      {!hasSpinner && icon && <Icon name={icon} size={ICON_SIZE} color={contentColor} />}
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

const useStyles = createStyles(({ spacing, radii }) => ({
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
  textButton: { paddingHorizontal: spacing.md },
  disabled: { opacity: 0.7 },
  label: { flexShrink: 1 },
}));
