import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { SplitView } from '../../components/common/SplitView';
import { OrderListPane } from '../../components/orders/OrderListPane';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../types/routes';
import { OrderDetailPane } from './detail/OrderDetailPane';

export function OrdersScreen({ route }: ScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation('orders');
  const orderId = route.params?.orderId;

  return (
    <SplitView
      list={<OrderListPane selectedOrderId={orderId} />}
      detail={
        orderId ? (
          <OrderDetailPane orderId={orderId} />
        ) : (
          <EmptyState
            icon="clipboard-text-outline"
            title={t('list.selectTitle')}
            hint={t('list.selectHint')}
          />
        )
      }
    />
  );
}
