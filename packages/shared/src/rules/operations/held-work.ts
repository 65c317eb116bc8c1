import { z } from 'zod';

import {
  buildHeldWorkId,
  HELD_REJECTION_CODES,
  type HeldWork,
  type HoldReason,
} from '../../schemas/held-work';
import { CHILD_TABLES } from '../../schemas/order-children';
import { completionSnapshotSchema } from '../../schemas/order-snapshots';
import { executionFieldsSchema, type ServiceOrder } from '../../schemas/service-order';
import type { RejectionCode, SyncOperation } from '../../schemas/sync';
import { isWithinGracePeriod } from '../subscription';
import {
  assertRowCount,
  createEmptyChildren,
  findChildRow,
  parseChildRow,
  parseNestedChildren,
  removeChildRow,
  setChildRow,
} from './child-rows';
import { type OperationContext, OperationRejection, type RowChange } from './effects';
import { assertRowId, parseFields } from './payload';
import { findOwnRow } from './references';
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

function addOperationToHeldWork(
  heldWork: HeldWork,
  { table, op, rowId, payload }: SyncOperation,
  context: OperationContext,
): HeldWork | undefined {
  const metadata = { orderId: heldWork.orderId, updatedAt: context.now };
  if (table === 'serviceOrders') {
    if (!isFinishPayload(payload) && !payload.technicianNotes) return undefined;
    return {
      ...heldWork,
      ...parseFields(heldFinishSchema, { ...heldWork, ...payload }),
      ...parseNestedChildren(payload, metadata, heldWork, context),
    };
  }
  const childTable = CHILD_TABLES.find((name) => name === table);
  if (!childTable) return undefined;
  if (op === 'delete') {
    return findChildRow(heldWork, childTable, rowId) && removeChildRow(heldWork, childTable, rowId);
  }
  assertRowCount(childTable, heldWork[childTable].length + 1);
  return setChildRow(
    heldWork,
    childTable,
    parseChildRow(childTable, payload, { ...metadata, id: rowId }, heldWork, context),
  );
}

function isHoldable(
  { payload }: SyncOperation,
  reason: HoldReason,
  { actor, now }: OperationContext,
): boolean {
  if (reason === 'member_removed')
    return actor.removedAt !== null && isWithinGracePeriod(actor.removedAt, now);
  // An office member who finished an order offline may have been made a technician since.
  return reason !== 'order_not_assigned' || isFinishPayload(payload);
}

/** The HeldWork row that stores a rejected operation, or undefined if it is not valid field work. */
export function holdRejectedWork(
  operation: SyncOperation,
  code: RejectionCode,
  context: OperationContext,
): HeldWork | undefined {
  const reason = HELD_REJECTION_CODES.find((heldCode) => heldCode === code);
  const orderId = getTargetOrderId(operation, context.rows);
  if (!reason || !orderId || !isHoldable(operation, reason, context)) return undefined;
  try {
    assertRowId(orderId);
    findOwnRow('serviceOrders', orderId, context);
    return addOperationToHeldWork(
      openHeldWork(orderId, context.actor.id, reason, context),
      operation,
      context,
    );
  } catch (error) {
    if (error instanceof OperationRejection) return undefined;
    throw error;
  }
}
