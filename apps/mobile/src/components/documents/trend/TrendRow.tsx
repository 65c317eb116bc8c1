import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { useIsDesktop } from '../../../hooks/useIsDesktop';
import { createStyles } from '../../../theme/create-styles';

interface TrendRowProps extends AccessibilityProps {
  heading?: ReactNode;
  /** One cell per visit, each with `flex: 1`. */
  children: ReactNode;
}

/** Aligns the chart with the heat map. A phone has no room for the heading beside 12 cells. */
export function TrendRow({
  heading,
  children,
  ...accessibilityProps
}: TrendRowProps): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  return (
    <View {...accessibilityProps} style={isDesktop ? styles.wideRow : styles.narrowRow}>
      <View style={isDesktop && styles.wideHeading}>{heading}</View>
      <View style={[styles.cells, isDesktop && styles.wideCells]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  narrowRow: { gap: spacing.xxs, paddingBottom: spacing.xs },
  wideRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  wideHeading: { flex: 1, paddingTop: spacing.xxs },
  cells: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xxs },
  wideCells: { flex: 2 },
}));
