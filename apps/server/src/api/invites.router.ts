import { Router } from 'express';

import { redeemInviteSchema, roleRequestSchema } from '@suindara/shared/schemas/account';

import { redeemInvite } from '../services/companies/invite-redemption';
import { createInvite, listOpenInvites, revokeInvite } from '../services/companies/invites';
import { TEAM_POLICY } from '../services/companies/members';
import type { ServerDependencies } from '../services/dependencies';
import { getActor, getSession, requireMember, requireUser } from './middleware/authentication';
import { parseJsonBody } from './middleware/request-body';
import { parseInput } from './parse-input';

const inviteParametersSchema = redeemInviteSchema.pick({ code: true });

export function createInvitesRouter(dependencies: ServerDependencies): Router {
  const router = Router();
  const requireAdmin = requireMember(dependencies, TEAM_POLICY);

  router.get('/invites', requireAdmin, async (request, response) => {
    response.json({ invites: await listOpenInvites(dependencies, getActor(request).company.id) });
  });

  router.post('/invites', requireAdmin, parseJsonBody(), async (request, response) => {
    const { role } = parseInput(roleRequestSchema, request.body);
    response.json(await createInvite(dependencies, getActor(request), role));
  });

  router.delete('/invites/:code', requireAdmin, async (request, response) => {
    const { code } = parseInput(inviteParametersSchema, request.params);
    await revokeInvite(dependencies, getActor(request), code);
    response.status(204).end();
  });

  router.post(
    '/invites/redeem',
    requireUser(dependencies),
    parseJsonBody(),
    async (request, response) => {
      const body = parseInput(redeemInviteSchema, request.body);
      response.json(await redeemInvite(dependencies, getSession(request).user, body));
    },
  );

  return router;
}
