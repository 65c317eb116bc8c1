import { rollBackInterruptedSaves } from '../storage/append-operations';
import type { LocalDatabase } from '../storage/local-database';
import type { QueuedOperation } from '../storage/records';
import { refersToMedia } from './media-keys';

/** The server has not taken the operation yet, and it is pushed without the user's help. */
export function isWaiting({ state }: Pick<QueuedOperation, 'state'>): boolean {
  return state === 'pending' || state === 'deferred';
}

/** The server did not apply the operation. It stays listed until the user retries or discards it. */
export function isRefused({ state }: Pick<QueuedOperation, 'state'>): boolean {
  return state === 'rejected' || state === 'superseded';
}

/** The operations that no pull has confirmed, in the order of their saves. */
export function listUnsettledItems(
  records: ReadonlyMap<string, QueuedOperation>,
  settlementCount: number,
): QueuedOperation[] {
  // Operations that two tabs saved without seeing each other's tie, and their ids decide.
  return [...records.values()]
    .filter((item) => item.state !== 'applied' || item.settlementCount >= settlementCount)
    .sort(
      (left, right) =>
        left.sequence - right.sequence || (left.operation.id < right.operation.id ? -1 : 1),
    );
}

/** Picks up what another tab stored without announcing it. The caller holds the `queue` lock. */
export async function reloadQueue(database: LocalDatabase): Promise<void> {
  await rollBackInterruptedSaves(database);
  await database.operations.loadAllRecords();
  await database.uploads.loadAllRecords();
}

export function retryOperation(database: LocalDatabase, operationId: string): Promise<void> {
  return database.runExclusive('queue', async () => {
    const item = database.operations.records.get(operationId);
    if (item?.state !== 'rejected') return;
    await database.operations.writeRecords([[operationId, { ...item, state: 'pending' }]]);
  });
}

/** A Finish nests the rows of earlier operations, and needs their files even without them. */
function transferMediaKeys(database: LocalDatabase, source: QueuedOperation): Promise<void> {
  return database.operations.writeRecords(
    [...database.operations.records].flatMap(([id, item]) => {
      if (item === source || !isWaiting(item)) return [];
      const mediaKeys = source.mediaKeys.filter((key) => refersToMedia(item.operation, key));
      if (mediaKeys.length === 0) return [];
      return [
        [id, { ...item, mediaKeys: [...new Set([...item.mediaKeys, ...mediaKeys])] }] as const,
      ];
    }),
  );
}

/** An applied operation cannot be discarded: the server has it. */
export function discardOperation(database: LocalDatabase, operationId: string): Promise<void> {
  return database.runExclusive('queue', async () => {
    const item = database.operations.records.get(operationId);
    if (!item || item.state === 'applied') return;
    if (isWaiting(item)) await transferMediaKeys(database, item);
    await database.operations.removeRecords([operationId]);
  });
}

export function retryUpload(database: LocalDatabase, mediaKey: string): Promise<void> {
  return database.runExclusive('queue', async () => {
    const upload = database.uploads.records.get(mediaKey);
    if (!upload) return;
    await database.uploads.writeRecords([[mediaKey, { ...upload, state: 'pending', attempts: 0 }]]);
  });
}

export function discardUpload(database: LocalDatabase, mediaKey: string): Promise<void> {
  return database.runExclusive('queue', () => database.uploads.removeRecords([mediaKey]));
}
