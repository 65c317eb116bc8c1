import { Router } from 'express';

import type { ServerDependencies } from '../services/dependencies';
import { findOrderByDocumentCode } from '../services/documents/order-queries';
import {
  renderUnknownCodePage,
  renderVerificationPage,
} from '../services/documents/verification-page';
import { MINUTE_MS } from '../services/durations';
import type { RateLimit } from '../services/rate-limits';
import { limitByIpAddress } from './middleware/rate-limit';

const VERIFICATION_LIMIT: RateLimit = { name: 'verifications', maxCount: 60, windowMs: MINUTE_MS };

export function createVerificationRouter(dependencies: ServerDependencies): Router {
  const { database, clock } = dependencies;
  return Router().get(
    '/verify/:documentCode',
    limitByIpAddress(dependencies, VERIFICATION_LIMIT),
    async (request, response) => {
      const order = await findOrderByDocumentCode(database, String(request.params.documentCode));
      response.setHeader('X-Robots-Tag', 'noindex');
      if (order) {
        response.send(renderVerificationPage(order, clock.getNow()));
      } else {
        const locale = request.acceptsLanguages('pt', 'en') === 'en' ? 'en' : 'pt-BR';
        response.status(404).send(renderUnknownCodePage(locale));
      }
    },
  );
}
