import { createStyles } from '../../../theme/create-styles';

/** The fill and text color of each ActivityLevel. */
export const useLevelStyles = createStyles(({ colors, tones }) => ({
  none: { backgroundColor: tones.neutral.tint, color: colors.secondaryText },
  low: { backgroundColor: tones.warning.border, color: colors.text },
  high: { backgroundColor: tones.error.color, color: tones.error.onColor },
  unknown: { color: colors.secondaryText },
}));
