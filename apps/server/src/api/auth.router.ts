import { Router } from 'express';

import { requestCodeSchema, verifyCodeSchema } from '@suindara/shared/schemas/account';

import { signInUser } from '../services/accounts/accounts';
import { revokeSession } from '../services/accounts/sessions';
import { consumeSignInCode, sendSignInCode } from '../services/accounts/sign-in-codes';
import type { ServerDependencies } from '../services/dependencies';
import { MINUTE_MS } from '../services/durations';
import type { RateLimit } from '../services/rate-limits';
import { getSession, requireUser } from './middleware/authentication';
import { limitByIpAddress } from './middleware/rate-limit';
import { parseJsonBody } from './middleware/request-body';
import { parseInput } from './parse-input';

// An office, or a mobile carrier's NAT, puts many users behind one IP address. The limits per
// e-mail address and per code are the ones that stop guessing.
const WINDOW_MS = 15 * MINUTE_MS;
const CODE_REQUEST_LIMIT: RateLimit = { name: 'codeRequests', maxCount: 300, windowMs: WINDOW_MS };
const CODE_ATTEMPT_LIMIT: RateLimit = { name: 'codeAttempts', maxCount: 600, windowMs: WINDOW_MS };

export function createAuthRouter(dependencies: ServerDependencies): Router {
  const router = Router();

  router.post(
    '/auth/request-code',
    limitByIpAddress(dependencies, CODE_REQUEST_LIMIT),
    parseJsonBody(),
    async (request, response) => {
      const { email, locale } = parseInput(requestCodeSchema, request.body);
      await sendSignInCode(dependencies, email, locale);
      response.status(204).end();
    },
  );

  router.post(
    '/auth/verify',
    limitByIpAddress(dependencies, CODE_ATTEMPT_LIMIT),
    parseJsonBody(),
    async (request, response) => {
      const credentials = parseInput(verifyCodeSchema, request.body);
      await consumeSignInCode(dependencies, credentials);
      response.json(await signInUser(dependencies, credentials.email));
    },
  );

  router.post('/auth/sign-out', requireUser(dependencies), async (request, response) => {
    await revokeSession(dependencies, getSession(request));
    response.status(204).end();
  });

  return router;
}
