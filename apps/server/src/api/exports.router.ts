import { Router } from 'express';

import { getLocalDate } from '@suindara/shared/formats/time-zone';

import { writeExportArchive } from '../services/companies/export-archive';
import { authorizeExport, createExportUrl, EXPORT_POLICY } from '../services/companies/export-link';
import type { ServerDependencies } from '../services/dependencies';
import { HOUR_MS } from '../services/durations';
import { consumeRateLimit, type RateLimit } from '../services/rate-limits';
import { getActor, requireMember } from './middleware/authentication';
import { limitByUser } from './middleware/rate-limit';

const EXPORT_LINK_LIMIT: RateLimit = { name: 'exportLinks', maxCount: 10, windowMs: HOUR_MS };
const EXPORT_DOWNLOAD_LIMIT: RateLimit = { name: 'exports', maxCount: 30, windowMs: HOUR_MS };

export function createExportsRouter(dependencies: ServerDependencies): Router {
  const router = Router();

  router.post(
    '/exports',
    requireMember(dependencies, EXPORT_POLICY),
    limitByUser(dependencies, EXPORT_LINK_LIMIT),
    (request, response) => {
      response.json({ url: createExportUrl(dependencies, getActor(request)) });
    },
  );

  router.get('/exports/:token', async (request, response) => {
    const company = await authorizeExport(dependencies, request.params.token);
    await consumeRateLimit(dependencies, EXPORT_DOWNLOAD_LIMIT, company.id);
    const date = getLocalDate(dependencies.clock.getNow(), company.timeZone);
    await writeExportArchive(dependencies, company, response.attachment(`suindara-${date}.zip`));
  });

  return router;
}
