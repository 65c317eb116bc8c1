import { hasErrorCode } from '@suindara/shared/api/api-error';

import { StorageError } from '../storage/storage-error';
import { downloadCompanyMedia } from './steps/download-company-media';
import { dropAppliedOperations } from './steps/drop-applied-operations';
import { evictMedia } from './steps/evict-media';
import { flushUnsentWork } from './steps/flush-unsent-work';
import { handleFullStorage } from './steps/handle-full-storage';
import { pullPage } from './steps/pull-page';
import { listPushableItems, pushOperations } from './steps/push-operations';
import { reloadStoredState } from './steps/reload-stored-state';
import { sweepStaleRows } from './steps/sweep-stale-rows';
import { updateRetainedOrders } from './steps/update-retained-orders';
import { uploadNextFile } from './steps/upload-next-file';
import type { SyncContext } from './sync-context';

async function pullAndUpload(context: SyncContext): Promise<boolean> {
  const isCaughtUp = await pullPage(context);
  if (isCaughtUp) {
    await sweepStaleRows(context);
    await updateRetainedOrders(context);
    await dropAppliedOperations(context);
    await evictMedia(context);
  }
  await downloadCompanyMedia(context);
  const hasAttemptedUpload = await uploadNextFile(context);
  return !isCaughtUp || hasAttemptedUpload;
}

async function runSteps(context: SyncContext): Promise<boolean> {
  await reloadStoredState(context);
  const hasPushed = await pushOperations(context).catch(async (error: unknown) => {
    // A batch that the server cannot process must not keep new orders from arriving.
    if (hasErrorCode(error, 'internal_error', 'invalid_request', 'payload_too_large')) {
      await pullAndUpload(context);
    }
    throw error;
  });
  const hasMoreWork = await pullAndUpload(context);
  // The pull may have brought the payment for which deferred operations were waiting.
  return hasMoreWork || (!hasPushed && listPushableItems(context.getWorkingSet()).length > 0);
}

/**
 * Pushes the queue, pulls one page and uploads one file. Returns whether another pass has work.
 * It rejects with `member_removed` only after the unsent work has been sent.
 */
export function runSyncPass(context: SyncContext): Promise<boolean> {
  return context.database.runExclusive('sync', async () => {
    try {
      return await runSteps(context);
    } catch (error) {
      if (hasErrorCode(error, 'member_removed')) await flushUnsentWork(context);
      if (error instanceof StorageError && error.code === 'storage_full') {
        await handleFullStorage(context);
      }
      throw error;
    }
  });
}
