import type { TeamMember } from '../schemas/account';
import type { Member, Role } from '../schemas/member';
import type { SendRequest } from './http';

export interface MembersApi {
  listActiveMembers(): Promise<{ members: TeamMember[] }>;
  changeRole(memberId: string, role: Role): Promise<{ member: Member }>;
  removeMember(memberId: string): Promise<void>;
}

export function createMembersApi(sendRequest: SendRequest): MembersApi {
  return {
    listActiveMembers: () => sendRequest({ url: '/members' }),
    changeRole: (memberId, role) =>
      sendRequest({ method: 'PATCH', url: `/members/${memberId}`, data: { role } }),
    removeMember: (memberId) => sendRequest({ method: 'DELETE', url: `/members/${memberId}` }),
  };
}
