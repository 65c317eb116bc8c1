import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { SplitView } from '../../components/common/SplitView';
import { FilteredOrderList } from '../../components/orders/FilteredOrderList';
import { EMPTY_ORDER_FILTERS, type OrderFilters } from '../../components/orders/order-filters';
import { OrderFilterBar } from '../../components/orders/OrderFilterBar';
import { useOpenOrderForm } from '../../components/orders/useOpenOrderForm';
import { usePermission } from '../../hooks/usePermission';
import type { ScreenProps } from '../../types/routes';
import { OrderDetailPane } from './detail/OrderDetailPane';

export function OrdersScreen({ route }: ScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation('orders');
  const orderId = route.params?.orderId;
  const canSchedule = usePermission('scheduleOrders');
  const openOrderForm = useOpenOrderForm();
  const [filters, setFilters] = useState(EMPTY_ORDER_FILTERS);
  const changeFilters = useCallback(
    (changes: Partial<OrderFilters>) => setFilters((current) => ({ ...current, ...changes })),
    [],
  );

  return (
    <SplitView
      list={
        <Screen
          title={t('title')}
          isScrollable={false}
          toolbar={<OrderFilterBar filters={filters} onChange={changeFilters} />}
          addAction={canSchedule ? { label: t('newOrder'), onPress: openOrderForm } : undefined}
        >
          <FilteredOrderList
            filters={filters}
            selectedOrderId={orderId}
            onChangeFilters={changeFilters}
          />
        </Screen>
      }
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
