import type { PushResponse } from '../../schemas/sync';
import { commitChanges } from '../commit-changes';
import { reconcileAffectedPlans } from '../reconcile-plans';
import { refreshPreviousVisits } from '../refresh-previous-visits';
import type { SyncTransaction } from '../sync-store';
import { UnitOfWork } from '../unit-of-work';
import { evaluatePush, type PushState } from './evaluate-push';
import { loadAffectedRows } from './load-affected-rows';
import { parseOperation } from './parse-operation';
import { propagateAddresses } from './propagate-addresses';

export interface Push {
  actorId: string;
  /** The operations as they arrived, unvalidated. */
  inputs: readonly unknown[];
}

/**
 * Evaluates pushes to one company in order, and returns one response for each. They share their
 * reads and their write, so the number of queries does not depend on the number of pushes. The
 * rows that the server derives, such as a plan's visits, change only after the last push.
 */
export async function applyPushes(
  pushes: readonly Push[],
  transaction: SyncTransaction,
): Promise<PushResponse[]> {
  const { store, now } = transaction;
  const parsedPushes = pushes.map(({ actorId, inputs }) => ({
    actorId,
    entries: inputs.map(parseOperation),
  }));
  const unitOfWork = new UnitOfWork(transaction.company);
  const storedReceipts = await loadAffectedRows(
    parsedPushes.flatMap(({ entries }) => entries.filter((entry) => 'table' in entry)),
    pushes.map(({ actorId }) => actorId),
    unitOfWork,
    store,
  );

  const state: PushState = { unitOfWork, storedReceipts, newReceipts: [], addressChanges: [] };
  const responses: PushResponse[] = [];
  for (const { actorId, entries } of parsedPushes) {
    const results = await evaluatePush(entries, actorId, state, transaction);
    responses.push({ results, serverTime: now });
  }

  unitOfWork.actorId = null;
  await propagateAddresses(state.addressChanges, unitOfWork, store);
  await reconcileAffectedPlans(unitOfWork, transaction);
  await refreshPreviousVisits(unitOfWork, store);
  await commitChanges(unitOfWork, transaction, state.newReceipts);
  return responses;
}
