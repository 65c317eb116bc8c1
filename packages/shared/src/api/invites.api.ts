import type { z } from 'zod';

import type { Invite, Membership, redeemInviteSchema } from '../schemas/account';
import type { Role } from '../schemas/member';
import type { SendRequest } from './http';

export interface InvitesApi {
  listOpenInvites(): Promise<{ invites: Invite[] }>;
  createInvite(role: Role): Promise<Invite>;
  revokeInvite(code: string): Promise<void>;
  redeemInvite(body: z.input<typeof redeemInviteSchema>): Promise<Membership>;
}

export function createInvitesApi(sendRequest: SendRequest): InvitesApi {
  return {
    listOpenInvites: () => sendRequest({ url: '/invites' }),
    createInvite: (role) => sendRequest({ method: 'POST', url: '/invites', data: { role } }),
    revokeInvite: (code) => sendRequest({ method: 'DELETE', url: `/invites/${code}` }),
    redeemInvite: (data) => sendRequest({ method: 'POST', url: '/invites/redeem', data }),
  };
}
