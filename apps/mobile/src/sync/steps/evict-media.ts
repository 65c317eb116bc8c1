import { listCompanyMediaKeys, listOrderMediaKeys } from '../media-keys';
import { reloadQueue } from '../queue';
import type { SyncContext } from '../sync-context';

export const MEDIA_CACHE_BYTES = 200 * 1024 * 1024;

/** Keeps the files that can be downloaded again within `cacheBytes`, and removes no others. */
export async function evictMedia(
  { database, getWorkingSet, mediaFiles }: SyncContext,
  cacheBytes = MEDIA_CACHE_BYTES,
): Promise<void> {
  if (!mediaFiles.mayExceedSize(cacheBytes)) return;
  // The lock protects the file of a save whose operation has not been written yet.
  await database.runExclusive('queue', async () => {
    await reloadQueue(database);
    const { company, queue, retainedOrders, uploads } = getWorkingSet();
    await mediaFiles.evictFiles(cacheBytes, [
      ...queue.flatMap((item) => item.mediaKeys),
      ...uploads.keys(),
      ...[...retainedOrders.values()].flatMap(({ order }) => listOrderMediaKeys(order)),
      ...listCompanyMediaKeys(company),
    ]);
  });
}
