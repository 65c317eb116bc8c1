import { type ReactElement, useCallback, useState } from 'react';

import { usePermission } from '../../hooks/usePermission';
import { useTranslation } from '../../hooks/useTranslation';
import { Screen } from '../common/Screen';
import { SearchBar } from '../common/SearchBar';
import { Toolbar } from '../common/Toolbar';
import { FilteredOrderList } from './FilteredOrderList';
import { EMPTY_ORDER_FILTERS, type OrderFilters } from './order-filters';
import { OrderFilterChips } from './OrderFilterChips';
import { useOpenOrderForm } from './useOpenOrderForm';

export function OrderListPane({ selectedOrderId }: { selectedOrderId?: string }): ReactElement {
  const { t } = useTranslation('orders');
  const canSchedule = usePermission('scheduleOrders');
  const openOrderForm = useOpenOrderForm();
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      isContentDeferred
      addAction={canSchedule ? { label: t('newOrder'), onPress: openOrderForm } : undefined}
    >
      <OrderSearch selectedOrderId={selectedOrderId} />
    </Screen>
  );
}

/** Holds the filters below the Screen, so that a keystroke does not render the screen's frame. */
function OrderSearch({ selectedOrderId }: { selectedOrderId?: string }): ReactElement {
  const { t } = useTranslation('orders');
  const [filters, setFilters] = useState(EMPTY_ORDER_FILTERS);
  const { search, ...chipFilters } = filters;
  const changeFilters = useCallback(
    (changes: Partial<OrderFilters>) => setFilters((current) => ({ ...current, ...changes })),
    [],
  );

  return (
    <>
      <Toolbar>
        <SearchBar
          placeholder={t('list.search')}
          value={search}
          onChangeText={(text) => changeFilters({ search: text })}
        />
        <OrderFilterChips {...chipFilters} onChange={changeFilters} />
      </Toolbar>
      <FilteredOrderList
        filters={filters}
        selectedOrderId={selectedOrderId}
        onChangeFilters={changeFilters}
      />
    </>
  );
}
