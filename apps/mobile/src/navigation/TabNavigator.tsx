import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoveredInset } from '../components/common/CoveredInset';
import { useIsDesktop } from '../hooks/useIsDesktop';
import { renderGuardedScreen } from './RouteGuard';
import { TAB_ROUTES } from './routes/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();

  return (
    <CoveredInset edge="bottom" isCovered={!isDesktop}>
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
    </CoveredInset>
  );
}
