import { Router } from 'express';
import { z } from 'zod';

import { MAX_PUSH_BYTES } from '@suindara/shared/schemas/limits';
import { pushRequestSchema } from '@suindara/shared/schemas/sync';

import type { ServerDependencies } from '../services/dependencies';
import { executePull } from '../services/sync/pull';
import { executePushes } from '../services/sync/push';
import { createPushQueue } from '../services/sync/push-queue';
import { getActor, requireMember } from './middleware/authentication';
import { parseJsonBody } from './middleware/request-body';
import { parseInput } from './parse-input';

const pullQuerySchema = z.object({ since: z.string().default('') });

export function createSyncRouter(dependencies: ServerDependencies): Router {
  const router = Router();
  const enqueuePush = createPushQueue((companyId, pushes) =>
    executePushes(dependencies, companyId, pushes),
  );

  router.post(
    '/sync/push',
    requireMember(dependencies, { allowRemoved: true }),
    parseJsonBody(MAX_PUSH_BYTES),
    async (request, response) => {
      const { ops } = parseInput(pushRequestSchema, request.body);
      const { company, member } = getActor(request);
      response.json(await enqueuePush(company.id, { actorId: member.id, inputs: ops }));
    },
  );

  router.get('/sync/pull', requireMember(dependencies), async (request, response) => {
    const { since } = parseInput(pullQuerySchema, request.query);
    response.type('json').send(await executePull(dependencies, getActor(request), since));
  });

  return router;
}
