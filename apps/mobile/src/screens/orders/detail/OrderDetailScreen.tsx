import { type ReactElement, useCallback } from 'react';

import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ORDER_TABS, type OrderTab } from '../../../types/order-tab';
import type { ScreenProps } from '../../../types/routes';
import { OrderDetail } from './OrderDetail';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactElement {
  const { setParams } = useAppNavigation<'OrderDetail'>();
  const selectTab = useCallback((tab: OrderTab) => setParams({ tab }), [setParams]);
  const { orderId, tab } = route.params;
  // The parameter comes from a URL, so it may name no tab.
  const selectedTab = ORDER_TABS.find((name) => name === tab) ?? ORDER_TABS[0];
  return (
    <OrderDetail
      key={orderId}
      orderId={orderId}
      selectedTab={selectedTab}
      onSelectTab={selectTab}
    />
  );
}
