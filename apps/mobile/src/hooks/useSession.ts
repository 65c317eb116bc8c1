import { selectSession, type Session } from '../store/session-selectors';
import { useAppSelector } from './useAppSelector';

export function useSession(): Session {
  return useAppSelector(selectSession);
}
