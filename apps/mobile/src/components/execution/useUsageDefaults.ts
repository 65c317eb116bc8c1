import { useMemo } from 'react';

import {
  buildUsageDefaults,
  type UsageDefaults,
} from '@suindara/shared/rules/execution/usage-defaults';

import { useRecentOrders } from '../../hooks/useRecentOrders';
import { useExecution } from './execution-context';

/** Derived from the technician's synced orders, so the defaults follow them to a new device. */
export function useUsageDefaults(): UsageDefaults & { isLoading: boolean } {
  const { technicianId, productApplications, previousVisit } = useExecution().order;
  const { orders, isLoading } = useRecentOrders(technicianId);
  const defaults = useMemo(
    () => buildUsageDefaults({ productApplications, previousVisit }, orders),
    [productApplications, previousVisit, orders],
  );
  return { ...defaults, isLoading };
}
