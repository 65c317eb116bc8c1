import {
  executionFieldsSchema,
  orderIdentitySchema,
  scheduleFieldsSchema,
  type ServiceOrder,
} from '../../schemas/service-order';
import type { Payload, SyncOperation } from '../../schemas/sync';
import { rescheduleOrder } from '../assign-order';
import { createOrder, SCHEDULE_DEFAULTS } from '../create-order';
import { hasPermission } from '../permissions';
import { matchesPlan } from '../plan-orders';
import {
  createAppliedEffect,
  type OperationContext,
  type OperationEffect,
  OperationRejection,
  SUPERSEDED_EFFECT,
} from './effects';
import { finishOrder } from './finish-order';
import { normalizeOrderPayload } from './order-payload';
import {
  assertProtectedFields,
  assertRowId,
  hasAnyField,
  hasChangedFields,
  parseFields,
} from './payload';
import { assertKeyAvailable, assertReferences, findOwnRow, listStrings } from './references';
import { resolveStamp } from './stamps';
import {
  assertNotCompleted,
  createOrderChange,
  getExecutableOrder,
  isFinishPayload,
} from './target-order';

const PROTECTED_ORDER_FIELDS = [
  'id',
  'companyId',
  'documentCode',
  'servicePlanId',
  'planOccurrenceDate',
  'orderCorrections',
] as const;

function assertCanSchedule({ actor }: OperationContext): void {
  if (!hasPermission(actor.role, 'scheduleOrders')) {
    throw new OperationRejection('forbidden', `role ${actor.role} cannot write schedule fields`);
  }
}

function assertProtectedOrderFields(payload: Payload, order: ServiceOrder): void {
  assertProtectedFields(
    payload,
    Object.fromEntries(PROTECTED_ORDER_FIELDS.map((field) => [field, order[field]])),
  );
  // A device that has not pulled yet still knows the order by null or by its temporary number,
  // and knows only some of its assignees.
  const { number, technicianId, formerTechnicianIds } = order;
  if (typeof payload.number === 'number') assertProtectedFields(payload, { number });
  const assigneeIds = [technicianId, ...formerTechnicianIds];
  if (listStrings(payload.formerTechnicianIds).some((id) => !assigneeIds.includes(id))) {
    assertProtectedFields(payload, { formerTechnicianIds });
  }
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
  const { stamp } = resolveStamp(payload, null, context.now);
  assertReferences(schedule, undefined, stamp, context);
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
  const isChanged = hasChangedFields(order, fields);
  if (!isChanged && hasAnyField(payload, executionFieldsSchema)) return order;
  assertCanSchedule(context);
  assertReferences(fields, order, stamp, context);
  if (isStale) return null;
  const changedOrder = { ...rescheduleOrder(order, fields), scheduleUpdatedAt: stamp };
  if (!isChanged || order.servicePlanId === null) return changedOrder;
  const plan = context.rows.getRow('servicePlans', order.servicePlanId);
  return { ...changedOrder, isDetachedFromPlan: !matchesPlan(changedOrder, plan) };
}

/** Returns null when a newer edit of the execution fields exists. */
function updateExecution(order: ServiceOrder, payload: Payload, now: string): ServiceOrder | null {
  const fields = parseFields(executionFieldsSchema, { ...order, ...payload });
  if (!hasChangedFields(order, fields)) return order;
  const { stamp, isStale } = resolveStamp(payload, order.executionUpdatedAt, now);
  return isStale ? null : { ...order, ...fields, executionUpdatedAt: stamp };
}

export function applyOrderOperation(
  operation: SyncOperation,
  context: OperationContext,
): OperationEffect {
  const storedOrder = findOwnRow('serviceOrders', operation.rowId, context);
  const payload = normalizeOrderPayload(operation, storedOrder, context);
  const isCreation = !storedOrder && hasAnyField(payload, scheduleFieldsSchema);
  const order = isCreation
    ? createOrderFromPayload(operation.rowId, payload, context)
    : getExecutableOrder(operation, context);
  assertNotCompleted(order);
  assertProtectedOrderFields(payload, order);

  // A Finish wins whatever its stamp, and schedule fields that it repeats are ignored.
  if (isFinishPayload(payload)) return finishOrder(order, payload, context);

  const scheduledOrder =
    isCreation && !payload.deletedAt ? order : updateSchedule(order, payload, context);
  const changedOrder = scheduledOrder && updateExecution(scheduledOrder, payload, context.now);
  if (!changedOrder) return SUPERSEDED_EFFECT;
  if (changedOrder === storedOrder) return createAppliedEffect();
  const { stamp } = resolveStamp(payload, order.updatedAt, context.now);
  return createAppliedEffect(createOrderChange(changedOrder, stamp));
}
