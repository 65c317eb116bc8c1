import type { Member } from '@suindara/shared/schemas/member';

import { useRows } from '../../hooks/useRows';

/** The members who normally perform visits: the technicians, or everyone when there are none. */
export function useFieldMembers(): Member[] {
  const activeMembers = useRows('members');
  const technicians = activeMembers.filter((member) => member.role === 'technician');
  return technicians.length > 0 ? technicians : activeMembers;
}
