import type { ReactElement } from 'react';

import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/theme';
import type { IconName } from '../../types/icon';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_SIZE = 18;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** `chevron-down` marks a chip that opens a picker. */
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** The fill when selected. */
  tone?: Tone;
  /** Defaults to `checkbox` when `isSelected` is given, and otherwise to `button`. */
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  tone = 'primary',
  role = isSelected === undefined ? 'button' : 'checkbox',
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const fillColor = useTheme().tones[tone].color;
  const contentColor = isSelected ? 'onFill' : 'text';
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : !!isSelected}
      style={[
        styles.chip,
        isSelected && { backgroundColor: fillColor, borderColor: fillColor },
        touchableProps.disabled && !isSelected && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={ICON_SIZE} color={contentColor} />}
      <Text variant="label" align="center" color={contentColor} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={ICON_SIZE} color={contentColor} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.filterChip,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));
