import { addDays } from '@suindara/shared/formats/calendar-date';

import { useOrders } from './useOrders';
import { useOrderSummaries } from './useOrderSummaries';
import { useToday } from './useToday';

const HISTORY_DAYS = 90;
const HISTORY_ORDER_COUNT = 50;

/** The technician's last completed orders, newest first. */
export function useRecentOrders(technicianId: string): ReturnType<typeof useOrders> {
  const index = useOrderSummaries({
    technicianId,
    statuses: ['completed'],
    fromDate: addDays(useToday(), -HISTORY_DAYS),
    limit: HISTORY_ORDER_COUNT,
  });
  const { orders, isLoading } = useOrders(index.summaries.map(({ id }) => id));
  return { orders, isLoading: index.isLoading || isLoading };
}
