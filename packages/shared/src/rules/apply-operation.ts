import type { RejectionCode, SyncOperation } from '../schemas/sync';
import { appendOrderCorrection, appendVisitAttempt } from './operations/append-operations';
import { applyChildOperation } from './operations/child-operation';
import { applyCompanyOperation } from './operations/company-operation';
import { isOperationDeferred } from './operations/deferral';
import {
  DEFERRED_EFFECT,
  type OperationContext,
  type OperationEffect,
  OperationRejection,
} from './operations/effects';
import { holdRejectedWork } from './operations/held-work';
import { applyOrderOperation } from './operations/order-operation';
import { deleteRootRow, upsertRootRow } from './operations/root-operation';
import { canWriteTable } from './permissions';

/** Rejections that no deferred operation, once applied, could turn into a success. */
const PERMANENT_REJECTION_CODES: readonly RejectionCode[] = ['forbidden', 'protected_field'];

function dispatchOperation(operation: SyncOperation, context: OperationContext): OperationEffect {
  const { table } = operation;
  const { actor } = context;
  if (table === 'members' || !canWriteTable(actor.role, table)) {
    throw new OperationRejection('forbidden', `role ${actor.role} cannot write table ${table}`);
  }
  if (!actor.active) throw new OperationRejection('member_removed', 'the member is not active');

  switch (table) {
    case 'companies':
      return applyCompanyOperation(operation, context);
    case 'serviceOrders':
      return applyOrderOperation(operation, context);
    case 'orderPests':
    case 'productApplications':
    case 'equipmentInstalls':
    case 'photos':
    case 'signatures':
      return applyChildOperation(table, operation, context);
    case 'visitAttempts':
      return appendVisitAttempt(operation, context);
    case 'orderCorrections':
      return appendOrderCorrection(operation, context);
    default:
      if (operation.op === 'delete') return deleteRootRow(table, operation, context);
      if (table === 'heldWork') {
        throw new OperationRejection('forbidden', 'heldWork accepts only delete');
      }
      return upsertRootRow(table, operation, context);
  }
}

/**
 * Evaluates one operation against the current rows and returns the rows that it changes, without
 * modifying anything. The device's optimistic view and both servers share this implementation.
 */
export function applyOperation(
  operation: SyncOperation,
  context: OperationContext,
): OperationEffect {
  const isDeferred = isOperationDeferred(operation, context);
  try {
    const effect = dispatchOperation(operation, context);
    return isDeferred ? DEFERRED_EFFECT : effect;
  } catch (error) {
    if (!(error instanceof OperationRejection)) throw error;
    if (isDeferred && !PERMANENT_REJECTION_CODES.includes(error.code)) return DEFERRED_EFFECT;
    const heldChanges = holdRejectedWork(operation, error.code, context);
    return {
      outcome: 'rejected',
      code: error.code,
      message: error.message,
      ...(heldChanges && { isHeld: true }),
      changes: heldChanges ?? [],
    };
  }
}
