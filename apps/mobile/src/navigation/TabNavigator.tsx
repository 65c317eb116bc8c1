import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ComponentType, type ReactElement, useMemo } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDesktop } from '../hooks/useIsDesktop';
import { renderGuardedScreen } from './RouteGuard';
import { TAB_ROUTES } from './routes/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset, so the screens above it have none.
  const screenInsets = useMemo(
    () => (isDesktop ? insets : { ...insets, bottom: 0 }),
    [isDesktop, insets],
  );

  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <Tabs.Navigator
        // A browser's Back retraces every step; Android's returns to the first tab.
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        screenOptions={{ headerShown: false }}
        screenLayout={renderGuardedScreen}
        tabBar={({ state, navigation }) =>
          !isDesktop && <TabBar state={state} navigation={navigation} insets={insets} />
        }
      >
        {TAB_ROUTES.map(({ name, screen }) => (
          <Tabs.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Tabs.Navigator>
    </SafeAreaInsetsContext>
  );
}
