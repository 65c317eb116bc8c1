import { memo, type ReactElement, useState } from 'react';

import { formatDate } from '@suindara/shared/formats/calendar-date';

import { useLocale } from '../../hooks/useLocale';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { usePermission } from '../../hooks/usePermission';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { NoOrdersState } from './NoOrdersState';
import { buildOrderQuery, EMPTY_ORDER_FILTERS, type OrderFilters } from './order-filters';
import { type OrderSection, OrderSectionList } from './OrderSectionList';

const PAGE_SIZE = 40;
/** Plans create orders 60 days ahead; listing them all would push today's out of view. */
const UPCOMING_PREVIEW_COUNT = 2;

interface FilteredOrderListProps {
  filters: OrderFilters;
  selectedOrderId?: string;
  onChangeFilters: (changes: Partial<OrderFilters>) => void;
}

export const FilteredOrderList = memo(function FilteredOrderList({
  filters,
  selectedOrderId,
  onChangeFilters,
}: FilteredOrderListProps): ReactElement {
  const { t } = useTranslation('orders');
  const locale = useLocale();
  const today = useToday();
  const cardOptions = { showDate: true, showTechnician: usePermission('viewAllOrders') };
  const [pagination, setPagination] = useState({ filters, limit: PAGE_SIZE });
  const limit = pagination.filters === filters ? pagination.limit : PAGE_SIZE;
  const { summaries, isLoading } = useOrderSummaries({ ...buildOrderQuery(filters, today), limit });
  const { summaries: upcomingSummaries } = useOrderSummaries({
    ...buildOrderQuery({ ...filters, period: 'upcoming' }, today),
    limit: UPCOMING_PREVIEW_COUNT + 1,
  });

  const periodTitle = filters.period ? t(`list.periods.${filters.period}`) : t('list.earlier');
  const sections: OrderSection[] = [
    {
      ...cardOptions,
      key: 'upcoming',
      title: t('list.periods.upcoming'),
      summaries: filters.period ? [] : upcomingSummaries.slice(0, UPCOMING_PREVIEW_COUNT),
      trailing: upcomingSummaries.length > UPCOMING_PREVIEW_COUNT && (
        <Button
          variant="text"
          label={t('list.seeAll')}
          onPress={() => onChangeFilters({ period: 'upcoming' })}
        />
      ),
    },
    {
      ...cardOptions,
      key: 'period',
      title: filters.date ? formatDate(filters.date, locale, 'long') : periodTitle,
      summaries,
    },
  ];

  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon="magnify"
      title={t('list.noMatchTitle')}
      hint={t('list.noMatchHint')}
      action={{
        label: t('list.clearFilters'),
        onPress: () => onChangeFilters(EMPTY_ORDER_FILTERS),
      }}
    />
  ) : (
    <NoOrdersState title={t('list.emptyTitle')} />
  );

  function loadNextPage(): void {
    if (summaries.length >= limit) setPagination({ filters, limit: limit + PAGE_SIZE });
  }

  return (
    <OrderSectionList
      sections={sections}
      scrollResetKey={filters}
      selectedOrderId={selectedOrderId}
      emptyState={isLoading ? <LoadingState /> : emptyState}
      onEndReached={loadNextPage}
    />
  );
});
