import { appendOperations } from '../storage/append-operations';
import type { MediaFile, OperationDraft } from './operation-draft';
import { getDraftOrderId, prepareOperations } from './prepare-operations';
import type { SyncContext } from './sync-context';

const ORDER_COUNTER_ID = 'temporaryOrderNumber';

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
    await appendOperations(database, items);
  });
}
