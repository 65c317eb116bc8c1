import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { CoverageProvider } from '../../providers/CoverageProvider';

/** Wraps a tab's screen. In a browser an inactive tab is only covered, so it must be made inert. */
export function TabPanel({
  routeName,
  children,
}: PropsWithChildren<{ routeName: string }>): ReactElement {
  const isActive = useNavigationState(({ routes, index }) => routes[index]?.name === routeName);
  return (
    <View role="tabpanel" {...(Platform.OS === 'web' && { inert: !isActive })} style={styles.panel}>
      <CoverageProvider>{children}</CoverageProvider>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1 } });
