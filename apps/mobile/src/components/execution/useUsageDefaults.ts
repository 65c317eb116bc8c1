import { useMemo } from 'react';

import { addDays } from '@suindara/shared/formats/calendar-date';
import {
  buildUsageDefaults,
  type UsageDefaults,
} from '@suindara/shared/rules/execution/usage-defaults';

import { useOrders } from '../../hooks/useOrders';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { useToday } from '../../hooks/useToday';
import type { OrderQuery } from '../../sync/view/order-query';
import { useExecution } from './execution-context';

const HISTORY_DAYS = 90;
const HISTORY_ORDER_COUNT = 50;

export function buildUsageQuery(technicianId: string, today: string): OrderQuery {
  const fromDate = addDays(today, -HISTORY_DAYS);
  return { technicianId, statuses: ['completed'], fromDate, limit: HISTORY_ORDER_COUNT };
}

/** Derived from the technician's synced orders, so the defaults follow them to a new device. */
export function useUsageDefaults(): UsageDefaults & { isLoading: boolean } {
  const { technicianId, productApplications, previousVisit } = useExecution().order;
  const index = useOrderSummaries(buildUsageQuery(technicianId, useToday()));
  const { orders, isLoading } = useOrders(index.summaries.map(({ id }) => id));
  const defaults = useMemo(
    () => buildUsageDefaults({ productApplications, previousVisit }, orders),
    [productApplications, previousVisit, orders],
  );
  return { ...defaults, isLoading: index.isLoading || isLoading };
}
