import type { Request, RequestHandler } from 'express';
import { z } from 'zod';

import { idSchema } from '@suindara/shared/schemas/fields';
import { COMPANY_HEADER } from '@suindara/shared/schemas/protocol';

import { AppError } from '../../errors/app-error';
import { type AccessPolicy, assertAccess } from '../../services/access';
import { type Actor, authenticateToken, type Session } from '../../services/accounts/sessions';
import type { ServerDependencies } from '../../services/dependencies';
import { MINUTE_MS } from '../../services/durations';
import {
  type BatchingRateLimiter,
  createBatchingRateLimiter,
  type RateLimit,
} from '../../services/rate-limits';
import { parseInput } from '../parse-input';

/** Leaves room for a device that uploads a month of photos while others poll. */
const USER_REQUEST_LIMIT: RateLimit = { name: 'userRequests', maxCount: 3000, windowMs: MINUTE_MS };
export const USER_REQUEST_BATCH_SIZE = 25;

const companyHeaderSchema = z.object({ [COMPANY_HEADER]: idSchema.nullable().default(null) });

const sessionsByRequest = new WeakMap<Request, Session>();
const userLimitersByApp = new WeakMap<ServerDependencies, BatchingRateLimiter>();

function getUserLimiter(dependencies: ServerDependencies): BatchingRateLimiter {
  const limiter =
    userLimitersByApp.get(dependencies) ??
    createBatchingRateLimiter(dependencies, USER_REQUEST_LIMIT, USER_REQUEST_BATCH_SIZE);
  userLimitersByApp.set(dependencies, limiter);
  return limiter;
}

async function authenticateRequest(
  dependencies: ServerDependencies,
  request: Request,
): Promise<void> {
  const token = /^Bearer +(\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
  if (!token) throw new AppError('unauthenticated', 'the Authorization header has no bearer token');
  const companyId = parseInput(companyHeaderSchema, request.headers)[COMPANY_HEADER];
  const session = await authenticateToken(dependencies, token, companyId);
  sessionsByRequest.set(request, session);
  await getUserLimiter(dependencies)(session.user.id);
}

/** Admits any signed-in user, with or without a company. */
export function requireUser(dependencies: ServerDependencies): RequestHandler {
  return async (request, _response, next) => {
    await authenticateRequest(dependencies, request);
    next();
  };
}

/** Admits a signed-in member of a company who satisfies `policy`. */
export function requireMember(
  dependencies: ServerDependencies,
  policy: AccessPolicy = {},
): RequestHandler {
  return async (request, _response, next) => {
    await authenticateRequest(dependencies, request);
    assertAccess(getActor(request), policy, dependencies.clock.getNow().toISOString());
    next();
  };
}

export function findSession(request: Request): Session | undefined {
  return sessionsByRequest.get(request);
}

/** For handlers behind `requireUser` or `requireMember`. */
export function getSession(request: Request): Session {
  const session = findSession(request);
  if (!session) throw new TypeError('the route has no requireUser or requireMember middleware');
  return session;
}

/** For handlers behind `requireMember`. */
export function getActor(request: Request): Actor {
  const { actor } = getSession(request);
  if (actor) return actor;
  // Member rows are deleted only with their company, so a device that names it must erase it.
  throw request.get(COMPANY_HEADER)
    ? new AppError('member_removed', `the user is no member of the company in ${COMPANY_HEADER}`)
    : new AppError('company_required', 'the user belongs to no company');
}
