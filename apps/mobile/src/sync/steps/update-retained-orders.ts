import { isFinishPayload } from '@suindara/shared/rules/operations/target-order';
import { isOrderVisible } from '@suindara/shared/rules/visibility';

import type { QueuedOperation, RetainedOrder } from '../../storage/records';
import { isWaiting } from '../queue';
import type { SyncContext } from '../sync-context';
import { RowOverlay } from '../view/row-overlay';
import { createRowLookup, requireCompany, type WorkingSet } from '../view/working-set';

function isHeldFinish({ operation, state, isHeld }: QueuedOperation): boolean {
  return state === 'rejected' && isHeld && isFinishPayload(operation.payload);
}

function foldOperations(
  retained: RetainedOrder,
  items: QueuedOperation[],
  workingSet: WorkingSet,
): RetainedOrder {
  if (items.length === 0) return retained;
  const rows = createRowLookup(workingSet.tables);
  const overlay = new RowOverlay(rows, requireCompany(workingSet), workingSet.member);
  overlay.applyChanges([{ table: 'serviceOrders', row: retained.order }, ...retained.clientRows]);
  for (const { operation } of items) overlay.replayOperation(operation);
  const stations = overlay.changedRows.listRows('monitoringStations');
  return {
    ...retained,
    order: overlay.getRow('serviceOrders', retained.order.id) ?? retained.order,
    clientRows: [
      ...retained.clientRows.filter(({ table }) => table !== 'monitoringStations'),
      ...stations.map((row) => ({ table: 'monitoringStations' as const, row })),
    ],
  };
}

/** Null when the device has no more reason to keep the order. */
function resolveRetainedOrder(
  retained: RetainedOrder,
  workingSet: WorkingSet,
): RetainedOrder | null {
  if (!isOrderVisible(workingSet.member, retained.order)) return null;
  if (retained.reason === 'missingOnServer') return retained;

  const items = workingSet.queue.filter(({ subject }) => subject.orderId === retained.order.id);
  const heldFinish = items.find(isHeldFinish);
  if (heldFinish) {
    if (heldFinish.lastError !== 'order_not_found') return null;
    return { ...foldOperations(retained, [heldFinish], workingSet), reason: 'missingOnServer' };
  }
  const appliedItems = items.filter(({ state }) => state === 'applied');
  const folded = foldOperations(retained, appliedItems, workingSet);
  return folded.order.startedAt || items.some(isWaiting) ? folded : null;
}

/** No pull brings the result of an operation on a retained order, so the device applies it itself. */
export async function updateRetainedOrders({
  database,
  getWorkingSet,
}: SyncContext): Promise<void> {
  if (database.retainedOrders.records.size === 0) return;
  // The lock keeps an order that the user is dismissing from being written back.
  await database.runExclusive('queue', () =>
    database.retainedOrders.writeRecords(
      [...database.retainedOrders.records].flatMap(([id, retained]) => {
        const resolved = resolveRetainedOrder(retained, getWorkingSet());
        return resolved === retained ? [] : [[id, resolved] as const];
      }),
    ),
  );
}
