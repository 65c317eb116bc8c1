import { MAX_LIST_LENGTH } from '../../schemas/limits';
import type { ChildMetadata } from '../../schemas/order-children';
import { orderCorrectionFieldsSchema, PATCHED_TABLES } from '../../schemas/order-correction';
import type { ServiceOrder } from '../../schemas/service-order';
import type { SyncOperation } from '../../schemas/sync';
import { type VisitAttempt, visitAttemptFieldsSchema } from '../../schemas/visit-attempt';
import { findChildRow } from './child-rows';
import {
  createAppliedEffect,
  type OperationContext,
  type OperationEffect,
  OperationRejection,
} from './effects';
import { assertProtectedFields, assertRowId, assertUpsert, parseFields } from './payload';
import { getLaterStamp, resolveStamp } from './stamps';
import { assertNotCompleted, createOrderChange, getExecutableOrder } from './target-order';

/** The metadata of a new append-only row, or null when `rows` already has `rowId`. */
function prepareAppend(
  rows: readonly ChildMetadata[],
  orderId: string,
  operation: SyncOperation,
  context: OperationContext,
): (ChildMetadata & { memberName: string }) | null {
  const { table, rowId, payload } = operation;
  assertUpsert(operation);
  assertRowId(rowId);
  assertProtectedFields(payload, { id: rowId, companyId: context.company.id });
  if (rows.some((row) => row.id === rowId)) return null;
  if (rows.length >= MAX_LIST_LENGTH) {
    throw new OperationRejection(
      'row_limit_exceeded',
      `${table} length has reached MAX_LIST_LENGTH (${MAX_LIST_LENGTH})`,
    );
  }
  const { stamp } = resolveStamp(payload, null, context.now);
  return { id: rowId, orderId, updatedAt: stamp, memberName: context.actor.name };
}

/** Returns null when `order` already has the attempt. */
export function parseVisitAttempt(
  order: Pick<ServiceOrder, 'id' | 'visitAttempts'> & Partial<ServiceOrder>,
  operation: SyncOperation,
  context: OperationContext,
): VisitAttempt | null {
  const metadata = prepareAppend(order.visitAttempts, order.id, operation, context);
  if (!metadata) return null;
  const { scheduledDate, scheduledTime } = order;
  const defaults = { notes: null, attemptedAt: metadata.updatedAt, scheduledDate, scheduledTime };
  return {
    ...metadata,
    ...parseFields(visitAttemptFieldsSchema, { ...defaults, ...operation.payload }),
  };
}

export function appendVisitAttempt(
  operation: SyncOperation,
  context: OperationContext,
): OperationEffect {
  const order = getExecutableOrder(operation, context);
  const attempt = parseVisitAttempt(order, operation, context);
  if (!attempt) return createAppliedEffect();
  assertNotCompleted(order);

  // The attempt ends the visit that it describes, but not one that was started after it.
  const startedAt =
    order.startedAt && order.startedAt > attempt.attemptedAt ? order.startedAt : null;
  const visitAttempts = [...order.visitAttempts, attempt];
  // The stamp supersedes a Start from before the attempt that arrives after it.
  const executionUpdatedAt = getLaterStamp(attempt.updatedAt, order.executionUpdatedAt);
  return createAppliedEffect(
    createOrderChange(
      { ...order, startedAt, executionUpdatedAt, visitAttempts },
      attempt.updatedAt,
    ),
  );
}

export function appendOrderCorrection(
  operation: SyncOperation,
  context: OperationContext,
): OperationEffect {
  const order = getExecutableOrder(operation, context);
  const metadata = prepareAppend(order.orderCorrections, order.id, operation, context);
  if (!metadata) return createAppliedEffect();
  if (!order.finishedAt) {
    throw new OperationRejection('order_not_completed', `order ${order.id} is not completed`);
  }

  const correction = {
    ...metadata,
    ...parseFields(orderCorrectionFieldsSchema, operation.payload),
  };
  for (const table of PATCHED_TABLES) {
    if (correction.values[table]?.some(({ id }) => !findChildRow(order, table, id))) {
      throw new OperationRejection(
        'reference_not_found',
        `values.${table} names a row that the order lacks`,
      );
    }
  }
  const orderCorrections = [...order.orderCorrections, correction];
  return createAppliedEffect(createOrderChange({ ...order, orderCorrections }, metadata.updatedAt));
}
