import { type ErrorRequestHandler, type Request, Router } from 'express';

import type { Locale } from '@suindara/shared/schemas/company';
import { STATUS_BY_ERROR_CODE } from '@suindara/shared/schemas/errors';

import { toAppError } from '../errors/to-app-error';
import type { ServerDependencies } from '../services/dependencies';
import { findOrderByDocumentCode } from '../services/documents/order-queries';
import { renderFailurePage, renderVerificationPage } from '../services/documents/verification-page';
import { MINUTE_MS } from '../services/durations';
import type { RateLimit } from '../services/rate-limits';
import { limitByIpAddress } from './middleware/rate-limit';

const VERIFICATION_LIMIT: RateLimit = { name: 'verifications', maxCount: 60, windowMs: MINUTE_MS };

function negotiateLocale(request: Request): Locale {
  return request.acceptsLanguages('pt', 'en') === 'en' ? 'en' : 'pt-BR';
}

/** The caller is a person who scanned a QR code, so an error is a page too. */
const sendErrorPage: ErrorRequestHandler = (thrownError, request, response, _next) => {
  const error = toAppError(thrownError);
  response.locals.error = error;
  if (error.retryAfterSeconds) response.setHeader('Retry-After', error.retryAfterSeconds);
  const failure = error.code === 'invalid_request' ? 'unknownCode' : 'unavailable';
  response
    .status(STATUS_BY_ERROR_CODE[error.code])
    .send(renderFailurePage(failure, negotiateLocale(request)));
};

export function createVerificationRouter(dependencies: ServerDependencies): Router {
  const { database, clock } = dependencies;
  const router = Router();

  router.get(
    '/verify/:documentCode',
    limitByIpAddress(dependencies, VERIFICATION_LIMIT),
    async (request, response) => {
      const order = await findOrderByDocumentCode(database, String(request.params.documentCode));
      response.setHeader('X-Robots-Tag', 'noindex');
      if (order) response.send(renderVerificationPage(order, clock.getNow()));
      else response.status(404).send(renderFailurePage('unknownCode', negotiateLocale(request)));
    },
  );
  router.use('/verify', sendErrorPage);

  return router;
}
