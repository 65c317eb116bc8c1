import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  BaseNavigationContainer,
  type NavigationContainerRefWithCurrent,
  NavigationContext,
  NavigationIndependentTree,
  useNavigationContainerRef,
  useTheme,
} from '@react-navigation/native';
import {
  type ComponentType,
  Fragment,
  memo,
  type ReactElement,
  use,
  useLayoutEffect,
  useState,
} from 'react';

import { DeferredMount } from '../../../components/common/DeferredMount';
import { Scene } from '../../../components/common/Scene';
import { EquipmentTab } from '../../../components/execution/equipment/EquipmentTab';
import { PestsTab } from '../../../components/execution/pests/PestsTab';
import { PhotosTab } from '../../../components/execution/photos/PhotosTab';
import { ProductsTab } from '../../../components/execution/products/ProductsTab';
import { SignaturesTab } from '../../../components/execution/signatures/SignaturesTab';
import { useIsDesktop } from '../../../hooks/useIsDesktop';
import { createStyles } from '../../../theme/create-styles';
import { ORDER_TABS, type OrderTab } from '../../../types/order-tab';
import { OrderBottomBar } from './OrderBottomBar';
import { OrderPrimaryAction } from './OrderPrimaryAction';
import { OrderTabBar } from './OrderTabBar';
import { OrderTabScene } from './OrderTabScene';

type TabParams = Record<OrderTab, undefined>;

const Tab = createBottomTabNavigator<TabParams>();

const TAB_COMPONENTS: Record<OrderTab, ComponentType> = {
  pests: PestsTab,
  products: ProductsTab,
  equipment: EquipmentTab,
  photos: PhotosTab,
  signatures: SignaturesTab,
};

export function OrderTabs({ selectedTab }: { selectedTab: OrderTab }): ReactElement {
  const [initialTab] = useState(selectedTab);
  const tabNavigation = useNavigationContainerRef<TabParams>();

  useLayoutEffect(() => {
    if (tabNavigation.isReady() && tabNavigation.getCurrentRoute()?.name !== selectedTab)
      tabNavigation.navigate(selectedTab);
  }, [tabNavigation, selectedTab]);

  return <OrderTabNavigator initialTab={initialTab} tabNavigation={tabNavigation} />;
}

interface OrderTabNavigatorProps {
  initialTab: OrderTab;
  tabNavigation: NavigationContainerRefWithCurrent<TabParams>;
}

/**
 * The tabs have a navigation tree of their own, because beside a list they sit inside another
 * screen's route. Their content gets that screen's navigation back, to open other screens.
 */
const OrderTabNavigator = memo(function OrderTabNavigator({
  initialTab,
  tabNavigation,
}: OrderTabNavigatorProps): ReactElement {
  const theme = useTheme();
  const isDesktop = useIsDesktop();
  const styles = useStyles();
  const TabBarFrame = isDesktop ? Fragment : OrderBottomBar;
  const screenNavigation = use(NavigationContext);

  return (
    <>
      <NavigationIndependentTree>
        <BaseNavigationContainer ref={tabNavigation} theme={theme}>
          <Tab.Navigator
            initialRouteName={initialTab}
            screenOptions={{ headerShown: false, tabBarPosition: isDesktop ? 'top' : 'bottom' }}
            screenLayout={({ route, children }) => (
              <Scene role="tabpanel">
                <OrderTabScene>
                  <NavigationContext value={screenNavigation}>
                    <DeferredMount isDeferred={route.name !== initialTab}>{children}</DeferredMount>
                  </NavigationContext>
                </OrderTabScene>
              </Scene>
            )}
            tabBar={({ state }) => (
              <NavigationContext value={screenNavigation}>
                <TabBarFrame>
                  <OrderTabBar selectedIndex={state.index} />
                </TabBarFrame>
              </NavigationContext>
            )}
          >
            {ORDER_TABS.map((tab) => (
              <Tab.Screen key={tab} name={tab} component={TAB_COMPONENTS[tab]} />
            ))}
          </Tab.Navigator>
        </BaseNavigationContainer>
      </NavigationIndependentTree>
      {isDesktop && <OrderPrimaryAction style={styles.desktopAction} />}
    </>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  desktopAction: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.md },
}));
