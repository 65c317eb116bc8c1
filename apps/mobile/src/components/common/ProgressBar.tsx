import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/create-styles';
import { type ContentColor, useTheme } from '../../theme/theme';

const TRACK_ALPHA_HEX = '33';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ContentColor;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const fillColor = useTheme().contentStyles[color].color;
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: fillColor + TRACK_ALPHA_HEX }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  bar: { height: 6, borderRadius: radii.round, overflow: 'hidden' },
}));
