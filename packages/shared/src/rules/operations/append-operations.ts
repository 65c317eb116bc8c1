import { MAX_LIST_LENGTH } from '../../schemas/limits';
import { CHILD_TABLES, type ChildMetadata } from '../../schemas/order-children';
import { orderCorrectionFieldsSchema } from '../../schemas/order-correction';
import type { ServiceOrder } from '../../schemas/service-order';
import type { SyncOperation } from '../../schemas/sync';
import { visitAttemptFieldsSchema } from '../../schemas/visit-attempt';
import { findChildRow } from './child-rows';
import {
  createAppliedEffect,
  type OperationContext,
  type OperationEffect,
  OperationRejection,
} from './effects';
import { assertRowId, assertUpsert, parseFields } from './payload';
import { getLaterStamp, resolveStamp } from './stamps';
import { assertNotCompleted, createOrderChange, getExecutableOrder } from './target-order';

/** The metadata of a new append-only row, or null when the order already has `rowId`. */
function prepareAppend(
  table: 'visitAttempts' | 'orderCorrections',
  order: ServiceOrder,
  operation: SyncOperation,
  context: OperationContext,
): (ChildMetadata & { memberName: string }) | null {
  const { rowId, payload } = operation;
  assertUpsert(operation);
  assertRowId(rowId);
  if (order[table].some((row) => row.id === rowId)) return null;
  if (order[table].length >= MAX_LIST_LENGTH) {
    throw new OperationRejection(
      'row_limit_exceeded',
      `${table} length has reached MAX_LIST_LENGTH (${MAX_LIST_LENGTH})`,
    );
  }
  const { stamp } = resolveStamp(payload, null, context.now);
  return { id: rowId, orderId: order.id, updatedAt: stamp, memberName: context.actor.name };
}

export function appendVisitAttempt(
  operation: SyncOperation,
  context: OperationContext,
): OperationEffect {
  const order = getExecutableOrder(operation, context);
  const metadata = prepareAppend('visitAttempts', order, operation, context);
  if (!metadata) return createAppliedEffect();
  assertNotCompleted(order);

  const { scheduledDate, scheduledTime } = order;
  const defaults = { notes: null, attemptedAt: metadata.updatedAt, scheduledDate, scheduledTime };
  const attempt = {
    ...metadata,
    ...parseFields(visitAttemptFieldsSchema, { ...defaults, ...operation.payload }),
  };
  // The attempt ends the visit that it describes, but not one that was started after it.
  const startedAt =
    order.startedAt && order.startedAt > attempt.attemptedAt ? order.startedAt : null;
  const visitAttempts = [...order.visitAttempts, attempt];
  // The stamp supersedes a Start from before the attempt that arrives after it.
  const executionUpdatedAt = getLaterStamp(metadata.updatedAt, order.executionUpdatedAt);
  return createAppliedEffect(
    createOrderChange(
      { ...order, startedAt, executionUpdatedAt, visitAttempts },
      metadata.updatedAt,
    ),
  );
}

export function appendOrderCorrection(
  operation: SyncOperation,
  context: OperationContext,
): OperationEffect {
  const order = getExecutableOrder(operation, context);
  const metadata = prepareAppend('orderCorrections', order, operation, context);
  if (!metadata) return createAppliedEffect();
  if (!order.finishedAt) {
    throw new OperationRejection('order_not_completed', `order ${order.id} is not completed`);
  }

  const correction = {
    ...metadata,
    ...parseFields(orderCorrectionFieldsSchema, operation.payload),
  };
  for (const table of CHILD_TABLES) {
    if (
      table !== 'photos' &&
      correction.values[table]?.some(({ id }) => !findChildRow(order, table, id))
    ) {
      throw new OperationRejection(
        'reference_not_found',
        `values.${table} names a row that the order lacks`,
      );
    }
  }
  const orderCorrections = [...order.orderCorrections, correction];
  return createAppliedEffect(createOrderChange({ ...order, orderCorrections }, metadata.updatedAt));
}
