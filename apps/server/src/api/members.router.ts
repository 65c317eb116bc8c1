import { Router } from 'express';
import { z } from 'zod';

import { roleRequestSchema } from '@suindara/shared/schemas/account';
import { idSchema } from '@suindara/shared/schemas/fields';

import {
  changeMemberRole,
  listActiveMembers,
  removeMember,
  TEAM_POLICY,
} from '../services/companies/members';
import type { ServerDependencies } from '../services/dependencies';
import { getActor, requireMember } from './middleware/authentication';
import { parseJsonBody } from './middleware/request-body';
import { parseInput } from './parse-input';

const memberParametersSchema = z.object({ memberId: idSchema });

export function createMembersRouter(dependencies: ServerDependencies): Router {
  const router = Router();
  const requireAdmin = requireMember(dependencies, TEAM_POLICY);

  router.get('/members', requireAdmin, async (request, response) => {
    response.json({ members: await listActiveMembers(dependencies, getActor(request).company.id) });
  });

  router.patch('/members/:memberId', requireAdmin, parseJsonBody(), async (request, response) => {
    const { memberId } = parseInput(memberParametersSchema, request.params);
    const { role } = parseInput(roleRequestSchema, request.body);
    const member = await changeMemberRole(dependencies, getActor(request), memberId, role);
    response.json({ member });
  });

  router.delete('/members/:memberId', requireAdmin, async (request, response) => {
    const { memberId } = parseInput(memberParametersSchema, request.params);
    await removeMember(dependencies, getActor(request), memberId);
    response.status(204).end();
  });

  return router;
}
