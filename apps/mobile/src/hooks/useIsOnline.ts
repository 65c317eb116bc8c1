import { selectSyncStatus } from '../store/sync-status';
import { useAppSelector } from './useAppSelector';

/** Unlike `useSyncStatus`, does not re-render at the start and end of each sync. */
export function useIsOnline(): boolean {
  return useAppSelector((state) => selectSyncStatus(state).isOnline);
}
