import { Router } from 'express';
import { z } from 'zod';

import { MAX_PUSH_BYTES } from '@suindara/shared/schemas/limits';
import { pushRequestSchema } from '@suindara/shared/schemas/sync';

import type { ServerDependencies } from '../services/dependencies';
import { executePull } from '../services/sync/pull';
import { executePush } from '../services/sync/push';
import { getActor, requireMember } from './middleware/authentication';
import { parseJsonBody } from './middleware/request-body';
import { parseInput } from './parse-input';

const pullQuerySchema = z.object({ since: z.string().default('') });

export function createSyncRouter(dependencies: ServerDependencies): Router {
  const router = Router();

  router.post(
    '/sync/push',
    requireMember(dependencies, { allowRemoved: true }),
    parseJsonBody(MAX_PUSH_BYTES),
    async (request, response) => {
      const { ops } = parseInput(pushRequestSchema, request.body);
      response.json(await executePush(dependencies, getActor(request), ops));
    },
  );

  router.get('/sync/pull', requireMember(dependencies), async (request, response) => {
    const { since } = parseInput(pullQuerySchema, request.query);
    response.type('json').send(await executePull(dependencies, getActor(request), since));
  });

  return router;
}
