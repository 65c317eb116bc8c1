import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { CoverageProvider } from '../../providers/CoverageProvider';

/** Wraps a tab's screen. In a browser an inactive tab is only covered, so it must be made inert. */
export function TabPanel({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View
      role="tabpanel"
      {...(Platform.OS === 'web' && { inert: !isFocused })}
      style={styles.panel}
    >
      <CoverageProvider>{children}</CoverageProvider>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1 } });
