import {
  addStoredReferences,
  collectReadSet,
  createReadSet,
} from '../../rules/operations/read-set';
import type { SyncOperation } from '../../schemas/sync';
import { ROOT_TABLES } from '../../schemas/tables';
import type { OperationReceipt, SyncStore } from '../sync-store';
import type { UnitOfWork } from '../unit-of-work';

/**
 * Loads the actors and every row that `applyOperation` reads for `operations`, in two rounds.
 * Returns the receipts of the operations that are replays.
 */
export async function loadAffectedRows(
  operations: readonly SyncOperation[],
  actorIds: string[],
  unitOfWork: UnitOfWork,
  store: SyncStore,
): Promise<OperationReceipt[]> {
  const readSet = collectReadSet(operations);
  for (const actorId of actorIds) readSet.rowIds.members.add(actorId);
  const { rows, orderKeys, operationReceipts } = await store.loadReadSet(readSet, {
    memberIds: actorIds,
    operationIds: operations.map(({ id }) => id),
  });
  unitOfWork.addStoredRows(rows);

  const indirectReadSet = createReadSet();
  for (const { key, orderId } of orderKeys) {
    unitOfWork.setOrderKey(key, orderId);
    indirectReadSet.rowIds.serviceOrders.add(orderId);
  }
  for (const operation of operations) addStoredReferences(indirectReadSet, operation, unitOfWork);
  for (const table of ROOT_TABLES) {
    for (const { id } of rows[table] ?? []) indirectReadSet.rowIds[table].delete(id);
  }
  unitOfWork.addStoredRows((await store.loadReadSet(indirectReadSet)).rows);
  return operationReceipts;
}
