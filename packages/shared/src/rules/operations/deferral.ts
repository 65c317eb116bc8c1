import { timestampSchema } from '../../schemas/fields';
import { CHILD_TABLES } from '../../schemas/order-children';
import { scheduleFieldsSchema } from '../../schemas/service-order';
import type { SyncOperation } from '../../schemas/sync';
import type { SyncTable } from '../../schemas/tables';
import { isWithinGracePeriod } from '../subscription';
import type { OperationContext } from './effects';
import { hasAnyField } from './payload';
import { getTargetOrderId, isFinishPayload } from './target-order';

const FIELD_WORK_TABLES: readonly SyncTable[] = [
  ...CHILD_TABLES,
  'visitAttempts',
  'monitoringStations',
];

function isFieldWork({ table, op, payload }: SyncOperation): boolean {
  if (table !== 'serviceOrders') return FIELD_WORK_TABLES.includes(table);
  const isScheduleEdit =
    op === 'delete' ||
    Boolean(payload.deletedAt) ||
    payload.status === 'cancelled' ||
    hasAnyField(payload, scheduleFieldsSchema);
  return (op === 'upsert' && isFinishPayload(payload)) || !isScheduleEdit;
}

/** A read-only company defers everything but recent work on orders started before the expiry. */
export function isOperationDeferred(
  operation: SyncOperation,
  { rows, actor, now, readOnlySince }: OperationContext,
): boolean {
  // A removed member's device erases its queue, so that work is held instead.
  if (readOnlySince === null || !actor.active) return false;
  if (!isFieldWork(operation) || !isWithinGracePeriod(readOnlySince, now)) return true;
  const order = rows.getRow('serviceOrders', getTargetOrderId(operation, rows) ?? '');
  const startedAt =
    order && (order.startedAt ?? timestampSchema.safeParse(operation.payload.startedAt).data);
  return !startedAt || startedAt >= readOnlySince;
}
