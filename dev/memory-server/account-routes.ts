import { randomUUID } from 'node:crypto';

import { parseInput } from '@suindara/server/src/api/parse-input';
import { AppError } from '@suindara/server/src/errors/app-error';
import { addDuration, MINUTE_MS } from '@suindara/server/src/services/durations';
import { createRandomCode } from '@suindara/server/src/services/random-code';
import {
  type Account,
  requestCodeSchema,
  SIGN_IN_CODE_LENGTH,
  type SignInResponse,
  updateAccountSchema,
  verifyCodeSchema,
} from '@suindara/shared/schemas/account';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@suindara/shared/schemas/limits';

import type { MemoryDatabase } from './memory-database';
import {
  findActiveMember,
  getActor,
  getUser,
  type MemoryRoutes,
  saveMember,
} from './memory-request';

export function signInUser(database: MemoryDatabase, email: string): SignInResponse {
  const user = database.usersByEmail.get(email) ?? { id: randomUUID(), email };
  const token = randomUUID();
  database.usersByEmail.set(email, user);
  database.usersByToken.set(token, user);
  return { token, user, member: findActiveMember(database, user) };
}

export const ACCOUNT_ROUTES: MemoryRoutes = {
  'GET /health': () => ({ status: 'ok' }),

  'POST /auth/request-code': ({ database, body, now }) => {
    database.signInCodesByEmail.set(parseInput(requestCodeSchema, body).email, {
      code: createRandomCode('0123456789', SIGN_IN_CODE_LENGTH),
      expiresAt: addDuration(now, SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
      isUsed: false,
    });
  },

  'POST /auth/verify': ({ database, body, now }): SignInResponse => {
    const { email, code } = parseInput(verifyCodeSchema, body);
    const signInCode = database.signInCodesByEmail.get(email);
    if (signInCode?.code !== code) throw new AppError('code_invalid', 'code does not match');
    if (signInCode.isUsed) throw new AppError('code_used', 'the code was already used');
    if (signInCode.expiresAt <= now) throw new AppError('code_expired', 'the code has expired');
    signInCode.isUsed = true;
    return signInUser(database, email);
  },

  'POST /auth/sign-out': ({ database, token }) => void database.usersByToken.delete(token),

  'GET /me': (request): Account => {
    const user = getUser(request);
    return { user, member: findActiveMember(request.database, user) };
  },

  'PATCH /me': (request): Account => {
    const { member } = getActor(request);
    const { name } = parseInput(updateAccountSchema, request.body);
    return { user: getUser(request), member: saveMember(request, { ...member, name }) };
  },
};
