import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';

import type { SyncState } from '../sync/sync-state';
import type { RootState } from './app-store';
import { selectSyncItems, type SyncItem } from './sync-items';

interface QueueCounts {
  /** Operations and files that have yet to reach the server, deferred and failed ones included. */
  pendingCount: number;
  deferredCount: number;
  rejectedCount: number;
  supersededCount: number;
  failedUploadCount: number;
  /** What the server lacks: pending items, rejected ones that it does not hold, and lost orders. */
  unsentCount: number;
}

export interface SyncStatus extends Omit<SyncState, 'lastSyncedAt'>, QueueCounts {
  /** Orders pulled so far; null once the whole history is on the device. */
  historyProgress: { loadedCount: number; totalCount: number } | null;
  isAppOutdated: boolean;
}

const selectMissingOrderCount = createSelector(
  [(state: RootState) => state.workingSet?.retainedOrders],
  (retainedOrders) =>
    [...(retainedOrders?.values() ?? [])].filter(({ reason }) => reason === 'missingOnServer')
      .length,
);

const selectQueueCounts = createSelector(
  [selectSyncItems, selectMissingOrderCount],
  (items, missingOrderCount): QueueCounts => {
    const countItems = (...states: SyncItem['state'][]): number =>
      items.filter((item) => states.includes(item.state)).length;
    const pendingCount = countItems('pending', 'deferred', 'failed');
    return {
      pendingCount,
      deferredCount: countItems('deferred'),
      rejectedCount: countItems('rejected'),
      supersededCount: countItems('superseded'),
      failedUploadCount: countItems('failed'),
      unsentCount:
        pendingCount +
        missingOrderCount +
        items.filter((item) => item.state === 'rejected' && !item.isHeld).length,
    };
  },
);

/** It leaves out `lastSyncedAt`, so that a pull without changes keeps the reference. */
export const selectSyncStatus = createSelector(
  [
    (state: RootState) => state.sync,
    (state: RootState) => state.workingSet?.historyProgress,
    selectQueueCounts,
  ],
  ({ lastSyncedAt, ...syncState }, progress, counts): SyncStatus => ({
    ...syncState,
    ...counts,
    historyProgress: progress
      ? { loadedCount: progress.pulledOrderCount, totalCount: progress.totalOrderCount }
      : null,
    isAppOutdated: syncState.errorCode === 'app_outdated',
  }),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isDeepEqual } },
);
