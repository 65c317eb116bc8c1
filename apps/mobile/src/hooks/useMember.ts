import type { Member } from '@suindara/shared/schemas/member';

import { selectMember } from '../store/session-selectors';
import { useAppSelector } from './useAppSelector';

/** The signed-in user's member row. */
export function useMember(): Member {
  return useAppSelector(selectMember);
}
