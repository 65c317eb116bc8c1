import { selectWorkingSet } from '../store/session-selectors';
import { useAppSelector } from './useAppSelector';

/** The server's public address, as of the last pull. */
export function usePublicUrl(): string {
  return useAppSelector((state) => selectWorkingSet(state).publicUrl);
}
