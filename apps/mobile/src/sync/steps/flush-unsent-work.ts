import { hasErrorCode } from '@suindara/shared/api/api-error';

import { StorageError } from '../../storage/storage-error';
import { discardUpload, isWaiting, reloadQueue } from '../queue';
import type { SyncContext } from '../sync-context';
import { sendOperations } from './push-operations';
import { sendFile } from './upload-next-file';

async function sendAllFiles(context: SyncContext): Promise<void> {
  for (const mediaKey of context.database.uploads.records.keys()) {
    await sendFile(context, mediaKey).catch((error: unknown) => {
      const isPermanent =
        error instanceof StorageError ||
        hasErrorCode(
          error,
          'not_found',
          'forbidden',
          'invalid_media',
          'media_conflict',
          'payload_too_large',
        );
      if (!isPermanent) throw error;
    });
    await discardUpload(context.database, mediaKey);
  }
}

/** The lock keeps a save from succeeding between the check and the close. */
function closeIfDrained({ database, getWorkingSet }: SyncContext): Promise<boolean> {
  return database.runExclusive('queue', async () => {
    await reloadQueue(database);
    const isDrained = getWorkingSet().queue.every((item) => item.state !== 'pending');
    if (isDrained) await database.close();
    return isDrained;
  });
}

/**
 * For a removed member: sends every operation and file, for the server to hold for the office,
 * then closes the database. When it resolves, the company's data can be erased.
 */
export async function flushUnsentWork(context: SyncContext): Promise<void> {
  try {
    do {
      await sendOperations(context, context.getWorkingSet().queue.filter(isWaiting));
      await sendAllFiles(context);
    } while (!(await closeIfDrained(context)));
  } catch (error) {
    // The grace period is over, and the server takes nothing more.
    if (!hasErrorCode(error, 'member_removed')) throw error;
  }
}
