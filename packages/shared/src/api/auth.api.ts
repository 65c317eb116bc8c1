import type { z } from 'zod';

import type { requestCodeSchema, SignInResponse, verifyCodeSchema } from '../schemas/account';
import type { SendRequest } from './http';

export interface AuthApi {
  requestCode(body: z.input<typeof requestCodeSchema>): Promise<void>;
  verifyCode(body: z.input<typeof verifyCodeSchema>): Promise<SignInResponse>;
}

export function createAuthApi(sendRequest: SendRequest): AuthApi {
  return {
    requestCode: (data) => sendRequest({ method: 'POST', url: '/auth/request-code', data }),
    verifyCode: (data) => sendRequest({ method: 'POST', url: '/auth/verify', data }),
  };
}
