import { useAppSelector } from './useAppSelector';

/** Apart from `useSyncStatus`, because it changes at every poll. */
export function useLastSyncedAt(): string | null {
  return useAppSelector((state) => state.sync.lastSyncedAt);
}
