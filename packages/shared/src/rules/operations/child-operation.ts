import type { ChildTable } from '../../schemas/order-children';
import type { SyncOperation } from '../../schemas/sync';
import {
  assertPhotoCount,
  assertRowCount,
  findChildRow,
  removeChildRow,
  setChildRow,
} from './child-rows';
import {
  createAppliedEffect,
  type OperationContext,
  type OperationEffect,
  SUPERSEDED_EFFECT,
} from './effects';
import { parseChildRow } from './parse-child-row';
import { resolveStamp } from './stamps';
import { assertNotCompleted, createOrderChange, getExecutableOrder } from './target-order';

/** Accepted on a cancelled or deleted order too: the technician may not have heard of it. */
export function applyChildOperation(
  table: ChildTable,
  operation: SyncOperation,
  context: OperationContext,
): OperationEffect {
  const { rowId, payload } = operation;
  const order = getExecutableOrder(operation, context);
  assertNotCompleted(order);

  const currentRow = findChildRow(order, table, rowId);
  const tombstones = order.childTombstones;
  const deletedAt = Object.hasOwn(tombstones, rowId) ? tombstones[rowId] : undefined;
  const { stamp, isStale } = resolveStamp(payload, currentRow?.updatedAt ?? deletedAt, context.now);

  if (operation.op === 'delete') {
    if (!currentRow) return createAppliedEffect();
    if (isStale) return SUPERSEDED_EFFECT;
    const childTombstones = { ...tombstones, [rowId]: stamp };
    return createAppliedEffect(
      createOrderChange({ ...removeChildRow(order, table, rowId), childTombstones }, stamp),
    );
  }

  // A pest has one id per order, so marking it again must restore the deleted row.
  const isPermanentlyDeleted = deletedAt !== undefined && table !== 'orderPests';
  if (isStale || isPermanentlyDeleted) return SUPERSEDED_EFFECT;
  const row = parseChildRow(
    table,
    payload,
    { id: rowId, orderId: order.id, updatedAt: stamp },
    order,
    context,
  );
  const changedOrder = setChildRow(order, table, row);
  assertRowCount(table, changedOrder[table].length);
  assertPhotoCount(changedOrder);
  return createAppliedEffect(createOrderChange(changedOrder, stamp));
}
