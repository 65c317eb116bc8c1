import { type ReactElement, type ReactNode, useMemo } from 'react';

import { addDays } from '@suindara/shared/formats/calendar-date';
import { groupOrderEquipment } from '@suindara/shared/rules/execution/station-readings';
import { buildUsageDefaults } from '@suindara/shared/rules/execution/usage-defaults';
import { canRecordWork } from '@suindara/shared/rules/execution/work-access';

import { useClientRows } from '../../hooks/useClientRows';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMember } from '../../hooks/useMember';
import { useOrders } from '../../hooks/useOrders';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { useRowReader } from '../../hooks/useRowReader';
import { useToday } from '../../hooks/useToday';
import { type Execution, ExecutionContext } from './execution-context';

const USAGE_HISTORY_DAYS = 90;
const USAGE_HISTORY_ORDER_COUNT = 50;

interface ExecutionProviderProps extends Pick<Execution, 'order' | 'selectTab'> {
  children: ReactNode;
}

export function ExecutionProvider({
  order,
  selectTab,
  children,
}: ExecutionProviderProps): ReactElement {
  const rows = useRowReader();
  const member = useMember();
  const stations = useClientRows('monitoringStations', order.clientId);
  const isEditable = !useIsReadOnly(order) && canRecordWork(member, order);

  // Defaults derive from synced orders, so they follow the technician to a new device.
  const history = useOrderSummaries({
    technicianId: order.technicianId,
    statuses: ['completed'],
    fromDate: addDays(useToday(), -USAGE_HISTORY_DAYS),
    newestFirst: true,
    limit: USAGE_HISTORY_ORDER_COUNT,
  });
  const { orders, isLoading } = useOrders(isEditable ? history.summaries.map(({ id }) => id) : []);
  const isUsageLoading = history.isLoading || isLoading;

  const execution = useMemo(
    () => ({
      ...groupOrderEquipment(order, stations, rows),
      order,
      isEditable,
      usageDefaults: buildUsageDefaults(order, orders),
      isUsageLoading,
      selectTab,
    }),
    [order, stations, rows, isEditable, orders, isUsageLoading, selectTab],
  );
  return <ExecutionContext value={execution}>{children}</ExecutionContext>;
}
