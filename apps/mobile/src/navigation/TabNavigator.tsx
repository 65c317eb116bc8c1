import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoveredInset } from '../components/common/CoveredInset';
import { Scene } from '../components/common/Scene';
import { useIsDesktop } from '../hooks/useIsDesktop';
import { isOverflowTab, TAB_ROUTE_NAMES } from '../types/routes';
import { RouteGuard } from './RouteGuard';
import { ROUTES } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();

  return (
    <CoveredInset edge="bottom" isCovered={!isDesktop}>
      <Tabs.Navigator
        // A browser's Back retraces every step; Android's visits each tab once.
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <TabScreen name={route.name}>{children}</TabScreen>}
        tabBar={({ state, navigation }) =>
          !isDesktop && <TabBar state={state} navigation={navigation} insets={insets} />
        }
      >
        {TAB_ROUTE_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} component={ROUTES[name].screen as ComponentType} />
        ))}
      </Tabs.Navigator>
    </CoveredInset>
  );
}

/** Overflow tabs query many orders, so they unmount instead of updating behind another tab. */
function TabScreen({ name, children }: { name: string; children: ReactNode }): ReactElement | null {
  const isMounted = useNavigationState(
    ({ routes, index }) => !isOverflowTab(name) || routes[index]?.name === name,
  );
  return isMounted ? (
    <Scene role="tabpanel">
      <RouteGuard routeName={name}>{children}</RouteGuard>
    </Scene>
  ) : null;
}
