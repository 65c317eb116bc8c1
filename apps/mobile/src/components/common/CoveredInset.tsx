import { type ReactElement, type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface CoveredInsetProps {
  edge: 'top' | 'bottom';
  isCovered: boolean;
  children: ReactNode;
}

/** Zeroes the safe area inset of `edge` for the children while a bar beside them covers it. */
export function CoveredInset({ edge, isCovered, children }: CoveredInsetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(
    () => (isCovered ? { ...insets, [edge]: 0 } : insets),
    [insets, edge, isCovered],
  );
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
