import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, ScrollView, View } from 'react-native';

import { useIsDesktop } from '../../hooks/useIsDesktop';
import { createStyles } from '../../theme/create-styles';

interface ChipRowProps extends AccessibilityProps {
  /** On phones, keeps one line that scrolls to the screen's edges. Otherwise the chips wrap. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({ isScrollable, ...viewProps }: ChipRowProps): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  if (isDesktop || !isScrollable) return <View {...viewProps} style={styles.wrappingRow} />;

  return (
    <ScrollView
      {...viewProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
