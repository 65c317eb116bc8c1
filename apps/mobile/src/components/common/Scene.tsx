import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactElement, use } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** True below another screen or tab. Unlike `useIsFocused`, it crosses independent navigators. */
export const IsCoveredContext = createContext(false);

const styles = StyleSheet.create({
  scene: { flex: 1 },
  coveredScene: { flex: 1, contentVisibility: 'hidden' } as ViewStyle,
});

/** Unlike `display: none`, this keeps the layout, so that returning to the scene only paints it. */
const COVERED_PROPS = Platform.OS === 'web' && { inert: true, style: styles.coveredScene };

/** Wraps the content of each screen and tab of a navigator. */
export function Scene({ role, children }: Pick<ViewProps, 'role' | 'children'>): ReactElement {
  const isFocused = useIsFocused();
  const isParentCovered = use(IsCoveredContext);
  const isCovered = isParentCovered || !isFocused;
  return (
    <View role={role} style={styles.scene} {...(isCovered && COVERED_PROPS)}>
      <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
    </View>
  );
}
