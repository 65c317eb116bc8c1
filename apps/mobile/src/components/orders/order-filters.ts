import { addDays } from '@suindara/shared/formats/calendar-date';
import { type DateRange, getPresetRange } from '@suindara/shared/formats/date-range';
import { removeOrderNumberPrefix } from '@suindara/shared/formats/order-number';
import { getWeekRange } from '@suindara/shared/formats/week';
import { OPEN_ORDER_STATUSES } from '@suindara/shared/rules/order-status';
import type { OrderStatus } from '@suindara/shared/schemas/service-order';

import type { OrderQuery } from '../../sync/view/order-query';

export const ORDER_PERIODS = [
  'today',
  'thisWeek',
  'upcoming',
  'thisMonth',
  'lastMonth',
  'day',
] as const;

/** A null value does not filter. */
export interface OrderFilters {
  search: string;
  status: OrderStatus | 'overdue' | null;
  technicianId: string | null;
  period: (typeof ORDER_PERIODS)[number] | null;
  /** The date of the `day` period. */
  date: string | null;
}

export const EMPTY_ORDER_FILTERS: OrderFilters = {
  search: '',
  status: null,
  technicianId: null,
  period: null,
  date: null,
};

function getPeriodRange({ period, date }: OrderFilters, today: string): Partial<DateRange> {
  switch (period) {
    case null:
      return { toDate: today };
    case 'today':
      return { fromDate: today, toDate: today };
    case 'thisWeek':
      return getWeekRange(today);
    case 'upcoming':
      return { fromDate: addDays(today, 1) };
    case 'thisMonth':
    case 'lastMonth':
      return getPresetRange(period, today);
    case 'day':
      return { fromDate: date ?? today, toDate: date ?? today };
  }
}

/** A period is listed chronologically. Without one, the query runs backward from `today`. */
export function buildOrderQuery(filters: OrderFilters, today: string): OrderQuery {
  const { search, status, technicianId, period } = filters;
  const query = {
    ...getPeriodRange(filters, today),
    search: removeOrderNumberPrefix(search.trim()) || undefined,
    technicianId: technicianId ?? undefined,
    newestFirst: period === null,
  };
  if (status !== 'overdue') return { ...query, statuses: status ? [status] : undefined };
  const toDate = query.toDate && query.toDate < today ? query.toDate : addDays(today, -1);
  return { ...query, toDate, statuses: OPEN_ORDER_STATUSES };
}
