import { OPEN_ORDER_STATUSES } from '@suindara/shared/rules/order-status';
import { isManagedByPlan } from '@suindara/shared/rules/plan-orders';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { loadOrders } from '../store/order-thunks';
import type { OperationDraft } from '../sync/operation-draft';
import { useAppDispatch } from './useAppDispatch';
import { useOrderSummaries } from './useOrderSummaries';
import { useRows } from './useRows';
import { useSaveOperations } from './useSaveOperations';
import { useToday } from './useToday';

interface MemberWorkload {
  orderCount: number;
  planCount: number;
  isLoading: boolean;
  reassignWorkload: (technicianId: string) => Promise<void>;
}

function createReassignmentDraft(
  table: 'serviceOrders' | 'servicePlans',
  { id, assistantIds }: Pick<ServiceOrder, 'id' | 'assistantIds'>,
  technicianId: string,
): OperationDraft {
  const payload = {
    technicianId,
    assistantIds: assistantIds.filter((assistantId) => assistantId !== technicianId),
  };
  return { table, rowId: id, op: 'upsert', payload };
}

/** The open orders and running plans for which `memberId` is the responsible technician. */
export function useMemberWorkload(memberId: string): MemberWorkload {
  const dispatch = useAppDispatch();
  const saveOperations = useSaveOperations();
  const today = useToday();
  const { summaries, isLoading } = useOrderSummaries({
    technicianId: memberId,
    statuses: OPEN_ORDER_STATUSES,
  });
  const plans = useRows('servicePlans').filter(
    ({ technicianId, endDate }) => technicianId === memberId && (endDate ?? today) >= today,
  );

  // Editing such an order would detach it from its plan, which moves it anyway.
  function followsReassignedPlan(order: ServiceOrder): boolean {
    return (
      order.scheduledDate >= today &&
      isManagedByPlan(order) &&
      plans.some(({ id }) => id === order.servicePlanId)
    );
  }

  async function reassignWorkload(technicianId: string): Promise<void> {
    const orders = await dispatch(loadOrders(summaries.map(({ id }) => id)));
    await saveOperations([
      ...plans.map((plan) => createReassignmentDraft('servicePlans', plan, technicianId)),
      ...orders
        .filter((order) => !followsReassignedPlan(order))
        .map((order) => createReassignmentDraft('serviceOrders', order, technicianId)),
    ]);
  }

  return { orderCount: summaries.length, planCount: plans.length, isLoading, reassignWorkload };
}
