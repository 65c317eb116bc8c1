import { z } from 'zod';

import {
  executionFieldsSchema,
  ORDER_STATUSES,
  orderIdentitySchema,
  scheduleFieldsSchema,
  type ServiceOrder,
} from '../../schemas/service-order';
import type { Payload, SyncOperation } from '../../schemas/sync';
import { assignOrder } from '../assign-order';
import { createOrder, SCHEDULE_DEFAULTS } from '../create-order';
import { hasPermission } from '../permissions';
import {
  createAppliedEffect,
  type OperationContext,
  type OperationEffect,
  OperationRejection,
  SUPERSEDED_EFFECT,
} from './effects';
import { finishOrder } from './finish-order';
import {
  assertProtectedFields,
  assertRowId,
  hasAnyField,
  hasChangedFields,
  parseFields,
} from './payload';
import { assertKeyAvailable, assertReferences, findOwnRow } from './references';
import { resolveStamp } from './stamps';
import {
  assertNotCompleted,
  createOrderChange,
  getExecutableOrder,
  isFinishPayload,
} from './target-order';

const statusFieldSchema = z.object({ status: z.enum(ORDER_STATUSES).optional() });

/** Status is derived, so a pushed `status` or a delete is rewritten as the matching timestamp. */
function normalizePayload(
  { op, payload }: SyncOperation,
  order: ServiceOrder | undefined,
  now: string,
): Payload {
  const { stamp } = resolveStamp(payload, order?.updatedAt, now);
  if (op === 'delete') return { updatedAt: stamp, deletedAt: stamp };
  switch (parseFields(statusFieldSchema, payload).status) {
    case 'scheduled':
      return order?.cancelledAt
        ? { cancelledAt: null, cancellationReason: null, ...payload }
        : payload;
    case 'in_progress':
      return { ...payload, startedAt: payload.startedAt ?? order?.startedAt ?? stamp };
    case 'completed':
      return { ...payload, finishedAt: payload.finishedAt ?? stamp };
    case 'cancelled':
      return { ...payload, cancelledAt: payload.cancelledAt ?? order?.cancelledAt ?? stamp };
    case undefined:
      return payload;
  }
}

function assertCanSchedule({ actor }: OperationContext): void {
  if (!hasPermission(actor.role, 'scheduleOrders')) {
    throw new OperationRejection('forbidden', `role ${actor.role} cannot write schedule fields`);
  }
}

function assertProtectedOrderFields(payload: Payload, order: ServiceOrder): void {
  const {
    id,
    companyId,
    number,
    documentCode,
    formerTechnicianIds,
    servicePlanId,
    planOccurrenceDate,
    orderCorrections,
  } = order;
  assertProtectedFields(payload, {
    id,
    companyId,
    documentCode,
    servicePlanId,
    planOccurrenceDate,
    orderCorrections,
  });
  // A device that has not pulled yet still knows the order by null or by its temporary number.
  if (typeof payload.number === 'number') assertProtectedFields(payload, { number });
  if (!isFinishPayload(payload)) assertProtectedFields(payload, { formerTechnicianIds });
}

function createOrderFromPayload(
  id: string,
  payload: Payload,
  context: OperationContext,
): ServiceOrder {
  assertCanSchedule(context);
  assertRowId(id);
  const identity = parseFields(orderIdentitySchema, {
    documentCode: payload.documentCode ?? context.createDocumentCode(),
    temporaryNumber:
      payload.temporaryNumber ?? (typeof payload.number === 'string' ? payload.number : null),
  });
  assertKeyAvailable(identity.documentCode, id, context);
  const address = findOwnRow('clients', payload.clientId, context)?.address;
  const schedule = parseFields(scheduleFieldsSchema, { ...SCHEDULE_DEFAULTS, address, ...payload });
  assertReferences(schedule, undefined, context);
  const { stamp } = resolveStamp(payload, null, context.now);
  return createOrder({ id, companyId: context.company.id, ...identity }, schedule, stamp);
}

/** Returns null when a newer edit of the schedule fields exists. */
function updateSchedule(
  order: ServiceOrder,
  payload: Payload,
  context: OperationContext,
): ServiceOrder | null {
  if (!hasAnyField(payload, scheduleFieldsSchema) && !payload.deletedAt) return order;
  const { stamp, isStale } = resolveStamp(payload, order.scheduleUpdatedAt, context.now);
  const fields = {
    ...parseFields(scheduleFieldsSchema, { ...order, ...payload }),
    deletedAt: order.deletedAt ?? (payload.deletedAt ? stamp : null),
  };
  const isRepeatedWithExecution =
    hasAnyField(payload, executionFieldsSchema) && !hasChangedFields(order, fields);
  if (isRepeatedWithExecution) return order;
  assertCanSchedule(context);
  assertReferences(fields, order, context);
  if (isStale) return null;
  return {
    ...assignOrder(order, fields.technicianId),
    ...fields,
    scheduleUpdatedAt: stamp,
    isDetachedFromPlan: order.servicePlanId !== null,
  };
}

/** Returns null when a newer edit of the execution fields exists. */
function updateExecution(order: ServiceOrder, payload: Payload, now: string): ServiceOrder | null {
  const startedAt = payload.startedAt ?? order.startedAt;
  const fields = parseFields(executionFieldsSchema, { ...order, ...payload, startedAt });
  if (!hasChangedFields(order, fields)) return order;
  const { stamp, isStale } = resolveStamp(payload, order.executionUpdatedAt, now);
  return isStale ? null : { ...order, ...fields, executionUpdatedAt: stamp };
}

export function applyOrderOperation(
  operation: SyncOperation,
  context: OperationContext,
): OperationEffect {
  const storedOrder = findOwnRow('serviceOrders', operation.rowId, context);
  const payload = normalizePayload(operation, storedOrder, context.now);
  const isCreation = !storedOrder && hasAnyField(payload, scheduleFieldsSchema);
  const order = isCreation
    ? createOrderFromPayload(operation.rowId, payload, context)
    : getExecutableOrder(operation, context);
  assertNotCompleted(order);
  assertProtectedOrderFields(payload, order);

  // A Finish wins whatever its stamp, and schedule fields that it repeats are ignored.
  if (isFinishPayload(payload)) return finishOrder(order, payload, context);

  const scheduledOrder = isCreation ? order : updateSchedule(order, payload, context);
  const changedOrder = scheduledOrder && updateExecution(scheduledOrder, payload, context.now);
  if (!changedOrder) return SUPERSEDED_EFFECT;
  if (changedOrder === storedOrder) return createAppliedEffect();
  const { stamp } = resolveStamp(payload, order.updatedAt, context.now);
  return createAppliedEffect(createOrderChange(changedOrder, stamp));
}
