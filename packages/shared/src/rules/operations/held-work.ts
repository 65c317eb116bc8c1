import { z } from 'zod';

import { isUuid } from '../../schemas/fields';
import {
  buildHeldWorkId,
  HELD_REJECTION_CODES,
  type HeldWork,
  type HoldReason,
} from '../../schemas/held-work';
import { CHILD_TABLES, type ChildRow, type OrderChildren } from '../../schemas/order-children';
import { completionSnapshotSchema } from '../../schemas/order-snapshots';
import { executionFieldsSchema, type ServiceOrder } from '../../schemas/service-order';
import type { RejectionCode, SyncOperation } from '../../schemas/sync';
import { isWithinGracePeriod } from '../subscription';
import { parseVisitAttempt } from './append-operations';
import {
  assertRowCount,
  createEmptyChildren,
  findChildRow,
  removeChildRow,
  setChildRow,
} from './child-rows';
import { type OperationContext, OperationRejection, type RowChange } from './effects';
import { normalizeOrderPayload } from './order-payload';
import { parseChildRow, parseNestedChildren } from './parse-child-row';
import { hasChangedFields, parseFields } from './payload';
import { findOwnRow } from './references';
import { resolveStamp } from './stamps';
import { getTargetOrderId, isFinishPayload } from './target-order';

const heldFinishSchema = z.object({
  ...executionFieldsSchema.shape,
  completionSnapshot: completionSnapshotSchema.partial().nullable(),
});

/** The HeldWork row of an order and author, reopened for review if it exists. */
function openHeldWork(
  orderId: string,
  memberId: string | null,
  reason: HoldReason,
  context: OperationContext,
): HeldWork {
  const id = buildHeldWorkId(orderId, memberId);
  return {
    id,
    companyId: context.company.id,
    orderId,
    memberId,
    startedAt: null,
    finishedAt: null,
    clientInstructions: null,
    technicianNotes: null,
    completionSnapshot: null,
    visitAttempts: [],
    ...createEmptyChildren(),
    ...findOwnRow('heldWork', id, context),
    reason,
    updatedAt: context.now,
    deletedAt: null,
  };
}

/** Keeps the stored child rows that a Finish replaced without having seen them. */
export function holdDisplacedRows(
  storedOrder: ServiceOrder,
  completedOrder: ServiceOrder,
  context: OperationContext,
): RowChange[] {
  let heldWork: HeldWork | undefined;
  for (const table of CHILD_TABLES) {
    for (const row of storedOrder[table]) {
      if (findChildRow(completedOrder, table, row.id)) continue;
      heldWork = setChildRow(
        heldWork ?? openHeldWork(storedOrder.id, null, 'displaced', context),
        table,
        row,
      );
    }
  }
  return heldWork ? [{ table: 'heldWork', row: heldWork }] : [];
}

function addChildRows(heldWork: HeldWork, children: Partial<OrderChildren>): HeldWork {
  const entries = CHILD_TABLES.map((table) => {
    const rows: ChildRow[] = [...heldWork[table], ...(children[table] ?? [])];
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    assertRowCount(table, rowsById.size);
    return [table, [...rowsById.values()]] as const;
  });
  return { ...heldWork, ...Object.fromEntries(entries) };
}

function addOrderOperation(
  heldWork: HeldWork,
  operation: SyncOperation,
  order: ServiceOrder | undefined,
  context: OperationContext,
): HeldWork | undefined {
  const payload = normalizeOrderPayload(operation, undefined, context);
  const hasFieldWork = payload.finishedAt ?? payload.technicianNotes ?? payload.clientInstructions;
  // An edited copy of the completed order repeats its Finish; it is not a second one.
  const isCopy =
    order?.finishedAt &&
    payload.finishedAt === order.finishedAt &&
    payload.executionUpdatedAt === order.executionUpdatedAt;
  if (!hasFieldWork || isCopy) return undefined;
  const { stamp } = resolveStamp(payload, null, context.now);
  return addChildRows(
    { ...heldWork, ...parseFields(heldFinishSchema, { ...heldWork, ...payload }) },
    parseNestedChildren(
      payload,
      { orderId: heldWork.orderId, updatedAt: stamp },
      heldWork,
      context,
    ),
  );
}

function addOperation(
  heldWork: HeldWork,
  operation: SyncOperation,
  context: OperationContext,
): HeldWork | undefined {
  const { orderId, visitAttempts } = heldWork;
  const { op, rowId, payload } = operation;
  const order = findOwnRow('serviceOrders', orderId, context);
  if (operation.table === 'serviceOrders') {
    return addOrderOperation(heldWork, operation, order, context);
  }
  if (operation.table === 'visitAttempts') {
    const attempt = parseVisitAttempt({ ...order, id: orderId, visitAttempts }, operation, context);
    return attempt ? { ...heldWork, visitAttempts: [...visitAttempts, attempt] } : heldWork;
  }

  const table = CHILD_TABLES.find((name) => name === operation.table);
  if (!table) return undefined;
  if (op === 'delete') {
    return findChildRow(heldWork, table, rowId) && removeChildRow(heldWork, table, rowId);
  }
  const { stamp } = resolveStamp(payload, null, context.now);
  const row = parseChildRow(
    table,
    payload,
    { id: rowId, orderId, updatedAt: stamp },
    heldWork,
    context,
  );
  return addChildRows(heldWork, { [table]: [row] });
}

function isHoldable(
  { payload }: SyncOperation,
  reason: HoldReason,
  { actor, now }: OperationContext,
): boolean {
  if (reason === 'member_removed') {
    return actor.removedAt !== null && isWithinGracePeriod(actor.removedAt, now);
  }
  // An office member who finished an order offline may have been made a technician since.
  return reason !== 'order_not_assigned' || isFinishPayload(payload);
}

/**
 * The changes that store a rejected operation for the office, or undefined if it is not valid
 * field work. A retry that adds nothing changes nothing, so reviewed work stays reviewed.
 */
export function holdRejectedWork(
  operation: SyncOperation,
  code: RejectionCode,
  context: OperationContext,
): RowChange[] | undefined {
  const reason = HELD_REJECTION_CODES.find((heldCode) => heldCode === code);
  const orderId = getTargetOrderId(operation, context.rows);
  if (!reason || !isUuid(orderId) || !isHoldable(operation, reason, context)) return undefined;
  try {
    const row = addOperation(
      openHeldWork(orderId, context.actor.id, reason, context),
      operation,
      context,
    );
    if (!row) return undefined;
    const { updatedAt, deletedAt, ...content } = row;
    const isChanged = hasChangedFields(context.rows.getRow('heldWork', row.id) ?? {}, content);
    return isChanged ? [{ table: 'heldWork', row }] : [];
  } catch (error) {
    if (error instanceof OperationRejection) return undefined;
    throw error;
  }
}
