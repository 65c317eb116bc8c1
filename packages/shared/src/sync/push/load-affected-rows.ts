import {
  addStoredReferences,
  collectReadSet,
  createReadSet,
} from '../../rules/operations/read-set';
import type { SyncOperation } from '../../schemas/sync';
import { ROOT_TABLES } from '../../schemas/tables';
import type { SyncStore } from '../sync-store';
import type { UnitOfWork } from '../unit-of-work';

/** Loads every row that `applyOperation` reads for `operations`, in two rounds. */
export async function loadAffectedRows(
  operations: readonly SyncOperation[],
  unitOfWork: UnitOfWork,
  store: SyncStore,
): Promise<void> {
  const { rows, orderKeys } = await store.loadReadSet(collectReadSet(operations));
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
}
