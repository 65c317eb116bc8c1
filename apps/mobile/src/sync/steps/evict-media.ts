import { listCompanyMediaKeys, listOrderMediaKeys } from '../media-keys';
import { reloadQueue } from '../queue';
import type { SyncContext } from '../sync-context';

/** Frees space by removing files that can be downloaded again, and no others. */
export async function evictMedia({
  database,
  getWorkingSet,
  mediaFiles,
}: SyncContext): Promise<void> {
  if (!mediaFiles.mayExceedCacheSize()) return;
  // The lock protects the file of a save whose operation has not been written yet.
  await database.runExclusive('queue', async () => {
    await reloadQueue(database);
    const { company, queue, retainedOrders, uploads } = getWorkingSet();
    await mediaFiles.evictFiles([
      ...queue.flatMap((item) => item.mediaKeys),
      ...uploads.keys(),
      ...[...retainedOrders.values()].flatMap(({ order }) => listOrderMediaKeys(order)),
      ...listCompanyMediaKeys(company),
    ]);
  });
}
