import { ApiError, type ApiErrorCode } from '@suindara/shared/api/api-error';

import { StorageError, type StorageErrorCode } from '../storage/storage-error';

export interface SyncState {
  isOnline: boolean;
  /** False during a background poll, which would otherwise flicker every few seconds. */
  isSyncing: boolean;
  lastSyncedAt: string | null;
  isClockWrong: boolean;
  /** Why the last sync failed, when the server or the network was the cause. */
  errorCode: ApiErrorCode | null;
  storageErrorCode: StorageErrorCode | null;
}

export const INITIAL_SYNC_STATE: SyncState = {
  isOnline: true,
  isSyncing: false,
  lastSyncedAt: null,
  isClockWrong: false,
  errorCode: null,
  storageErrorCode: null,
};

export function classifyError(error: unknown): Pick<SyncState, 'errorCode' | 'storageErrorCode'> {
  if (error instanceof StorageError) return { errorCode: null, storageErrorCode: error.code };
  if (error instanceof ApiError) return { errorCode: error.code, storageErrorCode: null };
  return { errorCode: error ? 'internal_error' : null, storageErrorCode: null };
}
