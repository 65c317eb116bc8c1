import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { CoveredInset } from '../components/common/CoveredInset';
import { Scene } from '../components/common/Scene';
import { OrderPreloader } from '../components/orders/OrderPreloader';
import { StatusBanners } from '../components/sync/StatusBanners';
import { useIsDesktop } from '../hooks/useIsDesktop';
import { createNavigationTheme } from '../theme/library-themes';
import { useTheme } from '../theme/theme';
import { TABS_ROUTE_NAME } from '../types/routes';
import { DesktopHeader } from './DesktopHeader';
import { LINKING } from './linking';
import { RouteGuard } from './RouteGuard';
import { ROUTES, STACK_ROUTE_NAMES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = {
  headerShown: false,
  // In a browser, the screens below a card get `display: none`. Scene hides them at less cost.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;
const HOME_STATE = { routes: [{ name: TABS_ROUTE_NAME }] };

interface RootNavigatorProps {
  /** True after a sign-out, when the URL is still the one that the previous session left. */
  ignoresInitialUrl: boolean;
  onReady: () => void;
}

export function RootNavigator({ ignoresInitialUrl, onReady }: RootNavigatorProps): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={LINKING}
      initialState={ignoresInitialUrl ? HOME_STATE : undefined}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <RootStack />
      <OrderPreloader />
    </NavigationContainer>
  );
}

const RootStack = memo(function RootStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      layout={({ state, children }) => <RootLayout state={state}>{children}</RootLayout>}
      screenLayout={({ route, children }) => (
        <Scene>
          <RouteGuard routeName={route.name}>{children}</RouteGuard>
        </Scene>
      )}
    >
      <Stack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />
      {STACK_ROUTE_NAMES.map((name) => (
        <Stack.Screen key={name} name={name} component={ROUTES[name].screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
});

function RootLayout({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactElement {
  const isDesktop = useIsDesktop();
  return (
    <>
      {isDesktop && <DesktopHeader state={state} />}
      <CoveredInset edge="top" isCovered={isDesktop}>
        <StatusBanners>
          <View role="main" style={styles.main}>
            {children}
          </View>
        </StatusBanners>
      </CoveredInset>
    </>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
