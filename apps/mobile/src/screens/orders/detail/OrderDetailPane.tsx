import { type ReactElement, useState } from 'react';

import { ORDER_TABS, type OrderTab } from '../../../types/order-tab';
import { OrderDetail } from './OrderDetail';

/** Order Detail beside a list. Each order opens on its first tab. */
export function OrderDetailPane({ orderId }: { orderId: string }): ReactElement {
  return <StatefulOrderDetail key={orderId} orderId={orderId} />;
}

function StatefulOrderDetail({ orderId }: { orderId: string }): ReactElement {
  const [selectedTab, setSelectedTab] = useState<OrderTab>(ORDER_TABS[0]);
  return <OrderDetail orderId={orderId} selectedTab={selectedTab} onSelectTab={setSelectedTab} />;
}
