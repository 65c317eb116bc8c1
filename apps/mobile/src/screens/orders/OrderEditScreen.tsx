import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { OrderForm } from '../../components/orders/OrderForm';
import { useOrder } from '../../hooks/useOrder';
import type { ScreenProps } from '../../types/routes';

export function OrderEditScreen({ route }: ScreenProps<'OrderEdit'>): ReactElement {
  const { orderId, ...params } = route.params ?? {};
  if (!orderId) return <OrderForm params={params} />;
  return <ExistingOrderForm key={orderId} orderId={orderId} date={params.date} />;
}

function ExistingOrderForm({ orderId, date }: { orderId: string; date?: string }): ReactElement {
  const { t } = useTranslation(['orders', 'execution']);
  const { order, isLoading } = useOrder(orderId);
  if (order && !order.deletedAt) return <OrderForm order={order} params={{ date }} />;
  return (
    <Screen title={t('edit.title')}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="file-search-outline"
          title={t('execution:order.notFound')}
          hint={t('execution:order.notFoundHint')}
        />
      )}
    </Screen>
  );
}
