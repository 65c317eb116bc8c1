import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '../../../components/common/BottomBar';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { createStyles } from '../../../theme/create-styles';
import { OrderPrimaryAction } from './OrderPrimaryAction';

/** On phones, the primary action above the tab bar in `children`, or beside it in landscape. */
export function OrderBottomBar({ children }: PropsWithChildren): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  if (useIsKeyboardVisible()) return null;
  return (
    <BottomBar
      style={[styles.bar, isLandscape && styles.landscapeBar, { paddingBottom: insets.bottom }]}
    >
      <OrderPrimaryAction style={styles.action} />
      <View style={isLandscape && styles.landscapeTabs}>{children}</View>
    </BottomBar>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  landscapeBar: { flexDirection: 'row-reverse', alignItems: 'center' },
  action: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  landscapeTabs: { flex: 1 },
}));
