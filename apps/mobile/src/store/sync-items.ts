import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { SyncOperation } from '@suindara/shared/schemas/sync';

import type { QueuedOperation, QueuedUpload } from '../storage/records';
import { isWaiting } from '../sync/queue';
import type { RootState } from './app-store';

interface ItemFields extends Pick<
  QueuedOperation,
  'createdAt' | 'subject' | 'attempts' | 'isHeld'
> {
  /** The operation's id, or the media key. */
  id: string;
  state: Exclude<QueuedOperation['state'], 'applied'> | QueuedUpload['state'];
  lastError: QueuedOperation['lastError'] | QueuedUpload['lastError'];
}

/** An operation or a file that the server has not accepted. */
export type SyncItem = ItemFields &
  ({ kind: 'operation'; operation: SyncOperation } | { kind: 'upload'; mediaKey: string });

function createUploadItem(upload: QueuedUpload): SyncItem {
  return { ...upload, kind: 'upload', id: upload.mediaKey, isHeld: false };
}

const listOperationItems = weakMapMemoize((item: QueuedOperation): SyncItem[] => {
  const { operation, state, createdAt, subject, attempts, lastError, isHeld } = item;
  if (state === 'applied') return [];
  const origin = { createdAt, subject };
  return [
    {
      ...origin,
      kind: 'operation',
      id: operation.id,
      operation,
      state,
      attempts,
      lastError,
      isHeld,
    },
    ...(isWaiting(item) ? item.mediaKeys : []).map((mediaKey) =>
      createUploadItem({ ...origin, mediaKey, state: 'pending', attempts: 0, lastError: null }),
    ),
  ];
});

export const selectSyncItems = createSelector(
  [(state: RootState) => state.workingSet?.queue, (state: RootState) => state.workingSet?.uploads],
  (queue = [], uploads): SyncItem[] => {
    const items = [
      ...[...(uploads?.values() ?? [])].map(createUploadItem),
      ...queue.flatMap((item) => listOperationItems(item)),
    ];
    // A file is in both lists while its operation's outcome is being stored.
    return [...new Map(items.map((item) => [item.id, item])).values()];
  },
);

/** The ids of the orders whose local state the server's documents would not show yet. */
export const selectUnsyncedOrderIds = createSelector(
  [selectSyncItems],
  (items) =>
    new Set(
      items
        .filter(({ state }) => state !== 'rejected' && state !== 'superseded')
        .map(({ subject }) => subject.orderId),
    ),
);

export type UploadState = QueuedUpload['state'] | 'uploaded';

export function selectUploadState(state: RootState, mediaKey: string | null): UploadState {
  const item = selectSyncItems(state).find(({ id }) => id === mediaKey);
  if (!item) return 'uploaded';
  return item.state === 'failed' ? 'failed' : 'pending';
}
