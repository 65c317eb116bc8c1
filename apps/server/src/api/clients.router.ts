import { Router } from 'express';
import { z } from 'zod';

import { IMPORT_FIELDS, MAX_IMPORT_BYTES } from '@suindara/shared/schemas/client-import';

import { previewClientImport } from '../services/client-import/import-preview';
import { MAX_IMPORT_COLUMNS } from '../services/client-import/sheet-limits';
import type { ServerDependencies } from '../services/dependencies';
import { MINUTE_MS } from '../services/durations';
import { getActor, requireMember } from './middleware/authentication';
import { limitByUser } from './middleware/rate-limit';
import { getBodyBytes, parseBinaryBody } from './middleware/request-body';
import { parseInput } from './parse-input';

const importQuerySchema = z.object({
  fileName: z.string().trim().min(1),
  mapping: z
    .string()
    .transform((text) => text.split(',').map((field) => field || null))
    .pipe(z.array(z.enum(IMPORT_FIELDS).nullable()).max(MAX_IMPORT_COLUMNS))
    .optional(),
});

export function createClientsRouter(dependencies: ServerDependencies): Router {
  return Router().post(
    '/clients/import-preview',
    requireMember(dependencies, { permission: 'manageClients', requireSubscription: true }),
    limitByUser(dependencies, { name: 'importPreviews', maxCount: 120, windowMs: MINUTE_MS }),
    parseBinaryBody(MAX_IMPORT_BYTES),
    async (request, response) => {
      const importRequest = {
        ...parseInput(importQuerySchema, request.query),
        bytes: getBodyBytes(request),
      };
      response.json(
        await previewClientImport(dependencies, getActor(request).company.id, importRequest),
      );
    },
  );
}
