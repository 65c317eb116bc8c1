import { applyOperation } from '../../rules/apply-operation';
import { isIssuerComplete } from '../../rules/issuer-snapshot';
import { getReadOnlySince } from '../../rules/subscription';
import type { OperationResult, PushResponse } from '../../schemas/sync';
import { commitChanges } from '../commit-changes';
import { reconcileAffectedPlans } from '../reconcile-plans';
import { refreshPreviousVisits } from '../refresh-previous-visits';
import type { OperationReceipt, SyncTransaction } from '../sync-store';
import { UnitOfWork } from '../unit-of-work';
import { backfillIssuerSnapshots } from './backfill-issuer-snapshots';
import { loadAffectedRows } from './load-affected-rows';
import { parseOperation } from './parse-operation';
import { type AddressChange, listAddressChanges, propagateAddresses } from './propagate-addresses';
import { releaseHeldRows } from './release-held-rows';

function buildReplayResult({ operationId: id, outcome }: OperationReceipt): OperationResult {
  return outcome === 'applied' ? { id, outcome } : { id, outcome, code: 'newer_edit_exists' };
}

/** Evaluates the unvalidated `inputs` in order, and returns one result for each. */
export async function pushOperations(
  inputs: readonly unknown[],
  actorId: string,
  transaction: SyncTransaction,
): Promise<PushResponse> {
  const { store, now, createDocumentCode } = transaction;
  const entries = inputs.map(parseOperation);
  const operations = entries.filter((entry) => 'table' in entry);
  const unitOfWork = new UnitOfWork(transaction.company, actorId);
  const storedReceipts = await loadAffectedRows(operations, actorId, unitOfWork, store);
  const receipts = new Map(storedReceipts.map((receipt) => [receipt.operationId, receipt]));
  // Read under the company lock, because a role change or removal may commit while a push waits.
  const actor = unitOfWork.getRow('members', actorId);
  if (!actor) throw new TypeError(`actorId ${actorId} matches no member`);

  const readOnlySince = getReadOnlySince(transaction.company, now);
  const results: OperationResult[] = [];
  const newReceipts: OperationReceipt[] = [];
  const addressChanges: AddressChange[] = [];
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

  releaseHeldRows(unitOfWork, actorId, now);
  await propagateAddresses(addressChanges, unitOfWork, store);
  await reconcileAffectedPlans(unitOfWork, transaction);
  await refreshPreviousVisits(unitOfWork, store);
  await commitChanges(unitOfWork, transaction, newReceipts);
  return { results, serverTime: now };
}
