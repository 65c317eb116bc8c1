import { SINGLETON_ID } from '../../storage/namespaces';
import { reloadQueue } from '../queue';
import type { SyncContext } from '../sync-context';

/** Another tab may have held the sync lock last, and may have been closed in the middle of a step. */
export async function reloadStoredState({ database, orderLoader }: SyncContext): Promise<void> {
  await Promise.all([
    database.runExclusive('queue', () => reloadQueue(database)),
    database.retainedOrders.loadAllRecords(),
    database.checkpoints.refreshRecords([SINGLETON_ID]),
  ]);
  await orderLoader.loadQueuedOrders();
}
