import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { selectWorkingSet } from '../store/session-selectors';
import { selectUnsyncedOrderIds } from '../store/sync-items';
import { useAppSelector } from './useAppSelector';
import { useOrders } from './useOrders';

interface LoadedOrder {
  order: ServiceOrder | undefined;
  isLoading: boolean;
  /** The server has every operation and file of the order. */
  isSynced: boolean;
  /** The order went to another technician after it was started on this device. */
  isReassigned: boolean;
  /** The order is completed, but the server lost it in a restore. It can only be read and printed. */
  isMissingOnServer: boolean;
}

export function useOrder(id: string | null | undefined): LoadedOrder {
  const { orders, isLoading } = useOrders(id ? [id] : []);
  const hasUnsentWork = useAppSelector((state) => selectUnsyncedOrderIds(state).has(id ?? ''));
  const retentionReason = useAppSelector(
    (state) => selectWorkingSet(state).retainedOrders.get(id ?? '')?.reason,
  );
  return {
    order: orders[0],
    isLoading,
    isSynced: !hasUnsentWork && !retentionReason,
    isReassigned: retentionReason === 'reassigned',
    isMissingOnServer: retentionReason === 'missingOnServer',
  };
}
