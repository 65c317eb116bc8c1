import { applyOperation } from '../../rules/apply-operation';
import { isIssuerComplete } from '../../rules/issuer-snapshot';
import { getReadOnlySince } from '../../rules/subscription';
import type { ServiceOrder } from '../../schemas/service-order';
import type { OperationResult, SyncOperation } from '../../schemas/sync';
import type { OperationReceipt, SyncTransaction } from '../sync-store';
import type { UnitOfWork } from '../unit-of-work';
import { backfillIssuerSnapshots } from './backfill-issuer-snapshots';
import { type AddressChange, listAddressChanges } from './propagate-addresses';
import { releaseHeldRows } from './release-held-rows';

/** What the pushes of one transaction have read and changed so far. */
export interface PushState {
  unitOfWork: UnitOfWork;
  storedReceipts: readonly OperationReceipt[];
  newReceipts: OperationReceipt[];
  addressChanges: AddressChange[];
}

function buildReplayResult({ operationId: id, outcome }: OperationReceipt): OperationResult {
  return outcome === 'applied' ? { id, outcome } : { id, outcome, code: 'newer_edit_exists' };
}

/** Applies one member's operations in order. An entry that is already a result passes through. */
export async function evaluatePush(
  entries: readonly (SyncOperation | OperationResult)[],
  actorId: string,
  { unitOfWork, storedReceipts, newReceipts, addressChanges }: PushState,
  transaction: SyncTransaction,
): Promise<OperationResult[]> {
  const { store, now, createDocumentCode } = transaction;
  // Read under the company lock, because a role change or removal may commit while a push waits.
  const actor = unitOfWork.getRow('members', actorId);
  if (!actor) throw new TypeError(`actorId ${actorId} matches no member`);
  unitOfWork.actorId = actorId;
  const receipts = new Map(
    [...storedReceipts, ...newReceipts]
      .filter(({ memberId }) => memberId === actorId)
      .map((receipt) => [receipt.operationId, receipt]),
  );

  const readOnlySince = getReadOnlySince(transaction.company, now);
  const results: OperationResult[] = [];
  const previousOrders = new Map<string, ServiceOrder | undefined>();
  for (const entry of entries) {
    const receipt = receipts.get(entry.id);
    if ('outcome' in entry) {
      results.push(entry);
    } else if (receipt) {
      results.push(buildReplayResult(receipt));
    } else {
      const { company } = unitOfWork;
      const context = { rows: unitOfWork, company, actor, now, readOnlySince, createDocumentCode };
      const { changes, outcome, ...details } = applyOperation(entry, context);
      results.push({ id: entry.id, outcome, ...details });
      for (const change of changes) {
        const { table, row } = change;
        if (table === 'serviceOrders' && !previousOrders.has(row.id)) {
          previousOrders.set(row.id, unitOfWork.getRow(table, row.id));
        }
        addressChanges.push(...listAddressChanges(change, unitOfWork));
        unitOfWork.applyChange(change);
      }
      if (outcome === 'applied' || outcome === 'superseded') {
        const newReceipt = { memberId: actorId, operationId: entry.id, outcome };
        receipts.set(entry.id, newReceipt);
        newReceipts.push(newReceipt);
      }
      // Inside the loop, because the orders take the first complete block and not a later edit.
      if (!isIssuerComplete(company) && isIssuerComplete(unitOfWork.company)) {
        await backfillIssuerSnapshots(unitOfWork, store);
      }
    }
  }
  releaseHeldRows(previousOrders, actorId, unitOfWork, now);
  return results;
}
