import type { Member } from '@suindara/shared/schemas/member';

import { useRows } from './useRows';

export function useIsLastAdmin(member: Member): boolean {
  const members = useRows('members');
  return (
    member.role === 'admin' && !members.some(({ id, role }) => role === 'admin' && id !== member.id)
  );
}
