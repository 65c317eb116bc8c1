import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { CoverageProvider } from '../../providers/CoverageProvider';

/** Wraps a tab's screen. In a browser an inactive tab is only covered, so it is made inert and unpainted. */
export function TabPanel({
  routeName,
  children,
}: PropsWithChildren<{ routeName: string }>): ReactElement {
  const isActive = useNavigationState(({ routes, index }) => routes[index]?.name === routeName);
  return (
    <View
      role="tabpanel"
      {...(Platform.OS === 'web' && { inert: !isActive })}
      style={[styles.panel, !isActive && styles.inactivePanel]}
    >
      <CoverageProvider>{children}</CoverageProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  inactivePanel: Platform.OS === 'web' ? ({ contentVisibility: 'hidden' } as ViewStyle) : {},
});
