import { selectSyncStatus, type SyncStatus } from '../store/sync-status';
import { useAppSelector } from './useAppSelector';

export function useSyncStatus(): SyncStatus {
  return useAppSelector(selectSyncStatus);
}
