import { selectSyncItems, type SyncItem } from '../store/sync-items';
import { useAppSelector } from './useAppSelector';

export function useSyncItems(): SyncItem[] {
  return useAppSelector(selectSyncItems);
}
