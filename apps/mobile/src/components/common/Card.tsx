import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '../../theme/create-styles';
import { Touchable } from './Touchable';

interface CardProps extends AccessibilityProps {
  /** Makes the whole card one button, which must not contain another control. */
  onPress?: () => unknown;
  onPressIn?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, onPressIn, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <Touchable
      {...viewProps}
      onPress={onPress}
      onPressIn={onPressIn}
      style={[styles.card, style]}
    />
  ) : (
    <View {...viewProps} style={[styles.card, style]} />
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
