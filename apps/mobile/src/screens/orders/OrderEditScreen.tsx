import type { ReactElement } from 'react';

import { OrderForm } from '../../components/orders/OrderForm';
import { OrderLoader } from '../../components/orders/OrderLoader';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../types/routes';

export function OrderEditScreen({ route }: ScreenProps<'OrderEdit'>): ReactElement {
  const { t } = useTranslation('orders');
  const { orderId, ...params } = route.params ?? {};
  if (!orderId) return <OrderForm params={params} />;
  return (
    <OrderLoader key={orderId} orderId={orderId} title={t('edit.title')}>
      {(order) => <OrderForm order={order} params={{ date: params.date }} />}
    </OrderLoader>
  );
}
