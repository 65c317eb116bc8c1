import { Router } from 'express';

import { deleteAccountSchema, updateAccountSchema } from '@suindara/shared/schemas/account';

import { deleteAccount } from '../services/accounts/account-deletion';
import { getAccount, renameAccount } from '../services/accounts/accounts';
import type { ServerDependencies } from '../services/dependencies';
import { getActor, getSession, requireMember, requireUser } from './middleware/authentication';
import { parseJsonBody } from './middleware/request-body';
import { parseInput } from './parse-input';

export function createAccountRouter(dependencies: ServerDependencies): Router {
  const router = Router();

  router.get('/me', requireUser(dependencies), (request, response) => {
    response.json(getAccount(getSession(request)));
  });

  router.patch('/me', requireMember(dependencies), parseJsonBody(), async (request, response) => {
    const { name } = parseInput(updateAccountSchema, request.body);
    response.json(await renameAccount(dependencies, getActor(request), name));
  });

  router.delete('/me', requireUser(dependencies), parseJsonBody(), async (request, response) => {
    const options = parseInput(deleteAccountSchema, request.body);
    await deleteAccount(dependencies, getSession(request).user, options);
    response.status(204).end();
  });

  return router;
}
