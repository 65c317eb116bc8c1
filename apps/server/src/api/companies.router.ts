import { Router } from 'express';

import { createCompanySchema } from '@suindara/shared/schemas/account';

import { createCompany } from '../services/companies/company-creation';
import { getSubscription } from '../services/companies/subscription';
import type { ServerDependencies } from '../services/dependencies';
import { getActor, getSession, requireMember, requireUser } from './middleware/authentication';
import { parseJsonBody } from './middleware/request-body';
import { parseInput } from './parse-input';

export function createCompaniesRouter(dependencies: ServerDependencies): Router {
  const router = Router();

  router.post(
    '/companies',
    requireUser(dependencies),
    parseJsonBody(),
    async (request, response) => {
      const body = parseInput(createCompanySchema, request.body);
      response.json(await createCompany(dependencies, getSession(request).user, body));
    },
  );

  router.get(
    '/companies/current/subscription',
    requireMember(dependencies),
    (request, response) => {
      response.json(getSubscription(dependencies, getActor(request).company));
    },
  );

  return router;
}
