import { timestampSchema } from '../../schemas/fields';
import { CHILD_TABLES } from '../../schemas/order-children';
import { scheduleFieldsSchema, type ServiceOrder } from '../../schemas/service-order';
import type { SyncOperation } from '../../schemas/sync';
import type { SyncTable } from '../../schemas/tables';
import { canContinueOrder } from '../subscription';
import type { OperationContext } from './effects';
import { hasEditedFields } from './payload';
import { getTargetOrderId, isFinishPayload } from './target-order';

const FIELD_WORK_TABLES: readonly SyncTable[] = [
  ...CHILD_TABLES,
  'visitAttempts',
  'monitoringStations',
];

function isFieldWork({ table, op, payload }: SyncOperation, order: ServiceOrder): boolean {
  if (table !== 'serviceOrders') return FIELD_WORK_TABLES.includes(table);
  if (op === 'delete') return false;
  if (isFinishPayload(payload)) return true;
  // A whole row repeats the schedule fields, so only a changed value makes it a schedule edit.
  const changesCancellation = payload.status === (order.cancelledAt ? 'scheduled' : 'cancelled');
  return (
    !payload.deletedAt &&
    !changesCancellation &&
    !hasEditedFields(order, payload, scheduleFieldsSchema)
  );
}

/** A pushed `status` without `startedAt` starts the order at the time of the edit. */
function getPushedStartTime({ table, payload }: SyncOperation): string | undefined {
  if (table !== 'serviceOrders') return undefined;
  const isStarted = payload.status === 'in_progress' || payload.status === 'completed';
  const startedAt = payload.startedAt ?? payload.finishedAt ?? (isStarted && payload.updatedAt);
  return timestampSchema.safeParse(startedAt).data;
}

/** A read-only company defers everything but recent work on orders started before the expiry. */
export function isOperationDeferred(
  operation: SyncOperation,
  { rows, actor, now, readOnlySince }: OperationContext,
): boolean {
  // A removed member's device erases its queue, so that work is held instead.
  if (readOnlySince === null || !actor.active) return false;
  const order = rows.getRow('serviceOrders', getTargetOrderId(operation, rows) ?? '');
  if (!order || !isFieldWork(operation, order)) return true;
  return !canContinueOrder(order.startedAt ?? getPushedStartTime(operation), readOnlySince, now);
}
