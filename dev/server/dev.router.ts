import { type RequestHandler, Router } from 'express';
import { z } from 'zod';

import { getActor, requireMember } from '@suindara/server/src/api/middleware/authentication';
import { parseJsonBody } from '@suindara/server/src/api/middleware/request-body';
import { parseInput } from '@suindara/server/src/api/parse-input';
import { AppError } from '@suindara/server/src/errors/app-error';
import { signInUser } from '@suindara/server/src/services/accounts/accounts';
import {
  getSubscription,
  setSubscriptionDates,
} from '@suindara/server/src/services/companies/subscription';
import type { ServerDependencies } from '@suindara/server/src/services/dependencies';
import { addDuration, DAY_MS } from '@suindara/server/src/services/durations';
import type { SubscriptionDates } from '@suindara/shared/rules/subscription';
import { requestCodeSchema } from '@suindara/shared/schemas/account';
import type { SubscriptionStatus } from '@suindara/shared/schemas/company';
import { TRIAL_DAYS } from '@suindara/shared/schemas/limits';

const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

const subscriptionRequestSchema = z.object({ status: z.enum(['trial', 'active', 'expired']) });

function buildSubscriptionDates(status: SubscriptionStatus, now: Date): SubscriptionDates {
  return {
    trialEndsAt: addDuration(now, status === 'trial' ? TRIAL_DAYS * DAY_MS : 0),
    subscriptionExpiresAt: status === 'active' ? addDuration(now, SUBSCRIPTION_PERIOD_MS) : null,
  };
}

/** These routes need no credentials, so other sites in the developer's browser may not call them. */
const rejectForeignOrigin: RequestHandler = (request, _response, next) => {
  const origin = request.get('origin');
  const allowedHostnames = [request.hostname, 'localhost', '127.0.0.1'];
  if (!origin || allowedHostnames.includes(URL.parse(origin)?.hostname ?? '')) return next();
  throw new AppError('forbidden', `origin ${origin} may not call the development routes`);
};

export function createDevRouter(dependencies: ServerDependencies): Router {
  const router = Router().use('/dev', rejectForeignOrigin);

  router.post('/dev/sign-in', parseJsonBody(), async (request, response) => {
    const { email } = parseInput(requestCodeSchema, request.body);
    response.json(await signInUser(dependencies, email));
  });

  router.post(
    '/dev/subscription',
    requireMember(dependencies),
    parseJsonBody(),
    async (request, response) => {
      const { status } = parseInput(subscriptionRequestSchema, request.body);
      const dates = buildSubscriptionDates(status, dependencies.clock.getNow());
      const company = await setSubscriptionDates(dependencies, getActor(request).company.id, dates);
      response.json(getSubscription(dependencies, company));
    },
  );

  return router;
}
