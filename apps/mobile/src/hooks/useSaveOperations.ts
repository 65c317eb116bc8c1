import { useCallback } from 'react';

import { saveOperations } from '../store/sync-thunks';
import type { MediaFile, OperationDraft } from '../sync/operation-draft';
import { useAppDispatch } from './useAppDispatch';

/**
 * The only way to change synced data. The function resolves once everything is in storage, and
 * otherwise rejects with a SaveError or a StorageError.
 */
export function useSaveOperations(): (
  drafts: readonly OperationDraft[],
  media?: readonly MediaFile[],
) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback((drafts, media) => dispatch(saveOperations(drafts, media)), [dispatch]);
}
