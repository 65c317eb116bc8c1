import { ApiError, hasErrorCode } from '@suindara/shared/api/api-error';
import { parseMediaKey } from '@suindara/shared/schemas/media';

import type { QueuedUpload } from '../../storage/records';
import { StorageError } from '../../storage/storage-error';
import { listCompanyMediaKeys, listOrderMediaKeys } from '../media-keys';
import { discardUpload } from '../queue';
import type { SyncContext } from '../sync-context';

const MAX_UPLOAD_ATTEMPTS = 5;
const FIRST_RETRY_DELAY_MS = 5000;

/** Milliseconds until the upload's next attempt; infinite for one that waits for the user. */
export function getUploadDelayMs(context: SyncContext, upload: QueuedUpload): number {
  if (upload.state === 'failed') return Infinity;
  const failedAtMs = context.uploadFailureTimes.get(upload.mediaKey);
  if (failedAtMs === undefined || upload.attempts === 0) return 0;
  const elapsedMs = Math.abs(context.clock.getNow().getTime() - failedAtMs);
  return Math.max(0, FIRST_RETRY_DELAY_MS * 2 ** (upload.attempts - 1) - elapsedMs);
}

export async function sendFile({ api, mediaFiles }: SyncContext, mediaKey: string): Promise<void> {
  const bytes = await mediaFiles.readFile(mediaKey);
  if (!bytes) throw new StorageError('storage_unreadable', `file ${mediaKey} does not exist`);
  await api.media.uploadMedia(mediaKey, bytes);
}

async function isFileReferenced(context: SyncContext, upload: QueuedUpload): Promise<boolean> {
  const { orderId } = upload.subject;
  const mediaKeys = orderId
    ? (await context.orderLoader.readOrders([orderId])).flatMap(listOrderMediaKeys)
    : listCompanyMediaKeys(context.getWorkingSet().company);
  return mediaKeys.includes(upload.mediaKey);
}

/** A failure that would hit any request is no attempt of this file. */
function isFileFailure(context: SyncContext, error: unknown): error is ApiError | StorageError {
  if (hasErrorCode(error, 'unreachable')) return context.isOnline();
  if (hasErrorCode(error, 'unauthenticated', 'member_removed', 'app_outdated', 'rate_limited')) {
    return false;
  }
  return error instanceof ApiError || error instanceof StorageError;
}

function recordFailure(
  { clock, database, uploadFailureTimes }: SyncContext,
  mediaKey: string,
  lastError: QueuedUpload['lastError'],
): Promise<void> {
  uploadFailureTimes.set(mediaKey, clock.getNow().getTime());
  return database.runExclusive('queue', async () => {
    const upload = database.uploads.records.get(mediaKey);
    if (!upload) return;
    const attempts = upload.attempts + 1;
    const state = attempts >= MAX_UPLOAD_ATTEMPTS ? 'failed' : 'pending';
    await database.uploads.writeRecords([[mediaKey, { ...upload, state, attempts, lastError }]]);
  });
}

/** Attempts one file, so that a new save never waits behind many. Returns whether there was one. */
export async function uploadNextFile(context: SyncContext): Promise<boolean> {
  const dueUploads = [...context.database.uploads.records.values()].filter(
    (upload) => getUploadDelayMs(context, upload) === 0,
  );
  // The office cannot issue a certificate without its signatures, which are small.
  const upload =
    dueUploads.find(({ mediaKey }) => parseMediaKey(mediaKey).kind !== 'photos') ?? dueUploads[0];
  if (!upload) return false;
  try {
    await sendFile(context, upload.mediaKey);
  } catch (error) {
    if (!isFileFailure(context, error)) throw error;
    const isObsolete = error.code === 'not_found' && !(await isFileReferenced(context, upload));
    if (!isObsolete) {
      await recordFailure(context, upload.mediaKey, error.code);
      return true;
    }
  }
  await discardUpload(context.database, upload.mediaKey);
  return true;
}
