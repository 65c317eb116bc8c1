import { type ReactElement, useCallback, useState } from 'react';

import { usePermission } from '../../hooks/usePermission';
import { useTranslation } from '../../hooks/useTranslation';
import { Screen } from '../common/Screen';
import { SearchBar } from '../common/SearchBar';
import { FilteredOrderList } from './FilteredOrderList';
import { EMPTY_ORDER_FILTERS, type OrderFilters } from './order-filters';
import { OrderFilterChips } from './OrderFilterChips';
import { useOpenOrderForm } from './useOpenOrderForm';

export function OrderListPane({ selectedOrderId }: { selectedOrderId?: string }): ReactElement {
  const { t } = useTranslation('orders');
  const canSchedule = usePermission('scheduleOrders');
  const openOrderForm = useOpenOrderForm();
  const [filters, setFilters] = useState(EMPTY_ORDER_FILTERS);
  const { search, ...chipFilters } = filters;
  const changeFilters = useCallback(
    (changes: Partial<OrderFilters>) => setFilters((current) => ({ ...current, ...changes })),
    [],
  );

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      toolbar={
        <>
          <SearchBar
            placeholder={t('list.search')}
            value={search}
            onChangeText={(text) => changeFilters({ search: text })}
          />
          <OrderFilterChips {...chipFilters} onChange={changeFilters} />
        </>
      }
      addAction={canSchedule ? { label: t('newOrder'), onPress: openOrderForm } : undefined}
    >
      <FilteredOrderList
        filters={filters}
        selectedOrderId={selectedOrderId}
        onChangeFilters={changeFilters}
      />
    </Screen>
  );
}
