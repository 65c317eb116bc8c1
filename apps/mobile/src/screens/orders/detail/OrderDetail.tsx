import { type ReactElement, useMemo } from 'react';

import { buildCompletionSnapshot } from '@suindara/shared/rules/completion-snapshot';
import { applyCorrections } from '@suindara/shared/rules/corrections';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { EditorHost } from '../../../components/execution/editors/EditorHost';
import { ExecutionProvider } from '../../../components/execution/ExecutionProvider';
import { OrderLoader } from '../../../components/orders/OrderLoader';
import { useRowReader } from '../../../hooks/useRowReader';
import { useTranslation } from '../../../hooks/useTranslation';
import { summarizeOrder } from '../../../storage/order-summary';
import type { OrderTab } from '../../../types/order-tab';
import { OrderFrame } from './OrderFrame';

interface TabSelection {
  selectedTab: OrderTab;
  onSelectTab: (tab: OrderTab) => void;
}

export function OrderDetail({
  orderId,
  ...tabSelection
}: TabSelection & { orderId: string }): ReactElement {
  const { t } = useTranslation('execution');
  return (
    <OrderLoader orderId={orderId} title={t('order.title')}>
      {(order) => <LoadedOrderDetail storedOrder={order} {...tabSelection} />}
    </OrderLoader>
  );
}

function LoadedOrderDetail({
  storedOrder,
  selectedTab,
  onSelectTab,
}: TabSelection & { storedOrder: ServiceOrder }): ReactElement {
  const rows = useRowReader();
  const order = useMemo(() => applyCorrections(storedOrder), [storedOrder]);
  return (
    <ExecutionProvider order={order} selectTab={onSelectTab}>
      <EditorHost>
        <OrderFrame
          summary={summarizeOrder(order)}
          snapshot={order.completionSnapshot ?? buildCompletionSnapshot(order, rows)}
          selectedTab={selectedTab}
        />
      </EditorHost>
    </ExecutionProvider>
  );
}
