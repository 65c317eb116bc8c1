import type { LocalDatabase } from '../storage/local-database';
import type { QueuedOperation } from '../storage/records';
import type { MediaFile, OperationDraft } from './operation-draft';
import { getDraftOrderId, prepareOperations } from './prepare-operations';
import type { SyncContext } from './sync-context';

const ORDER_COUNTER_ID = 'temporaryOrderNumber';

async function writeOperations(database: LocalDatabase, items: QueuedOperation[]): Promise<void> {
  try {
    await database.operations.writeRecords(items.map((item) => [item.operation.id, item]));
  } catch (error) {
    // The user is told that nothing was saved, so a part of the save must not be pushed.
    await database.operations.removeRecords(items.map((item) => item.operation.id));
    throw error;
  }
}

/**
 * Resolves once every operation and file is in storage. Rejects with a SaveError or a
 * StorageError, and then none of the operations is queued.
 */
export function saveOperations(
  { clock, database, getWorkingSet, mediaFiles, random }: SyncContext,
  drafts: readonly OperationDraft[],
  media: readonly MediaFile[] = [],
): Promise<void> {
  return database.runExclusive('queue', async () => {
    if (drafts.some((draft) => draft.table === 'serviceOrders')) {
      await database.counters.refreshRecords([ORDER_COUNTER_ID]);
    }
    await database.orders.loadRecords(drafts.flatMap((draft) => getDraftOrderId(draft) ?? []));

    const storedOrderCount = database.counters.records.get(ORDER_COUNTER_ID) ?? 0;
    let orderCount = storedOrderCount;
    const items = prepareOperations(drafts, {
      workingSet: getWorkingSet(),
      mediaKeys: media.map((file) => file.mediaKey),
      now: clock.getNow().toISOString(),
      random,
      takeTemporaryNumber: () => `T-${++orderCount}`,
    });

    // The operations go last: a kill leaves at worst a skipped number or an unreferenced file.
    if (orderCount > storedOrderCount) {
      await database.counters.writeRecords([[ORDER_COUNTER_ID, orderCount]]);
    }
    for (const { mediaKey, bytes } of media) await mediaFiles.writeFile(mediaKey, bytes);
    await writeOperations(database, items);
  });
}
