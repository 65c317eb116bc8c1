import type { z } from 'zod';

import type { Account, deleteAccountSchema, updateAccountSchema } from '../schemas/account';
import type { SendRequest } from './http';

export interface AccountApi {
  getAccount(): Promise<Account>;
  updateAccount(body: z.input<typeof updateAccountSchema>): Promise<Account>;
  deleteAccount(body: z.input<typeof deleteAccountSchema>): Promise<void>;
  signOut(): Promise<void>;
}

export function createAccountApi(sendRequest: SendRequest): AccountApi {
  return {
    getAccount: () => sendRequest({ url: '/me' }),
    updateAccount: (data) => sendRequest({ method: 'PATCH', url: '/me', data }),
    deleteAccount: (data) => sendRequest({ method: 'DELETE', url: '/me', data }),
    signOut: () => sendRequest({ method: 'POST', url: '/auth/sign-out' }),
  };
}
