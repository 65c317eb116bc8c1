import type { RequestHandler } from 'express';

import { PROTOCOL_HEADER } from '@suindara/shared/schemas/protocol';

import { AppError } from '../../errors/app-error';

/** Raise it when the server stops accepting the requests of an older app. */
const MIN_PROTOCOL_VERSION = 1;

/** A request without the header comes from a browser page or a script, and passes. */
export const rejectOutdatedApp: RequestHandler = (request, _response, next) => {
  const version = request.get(PROTOCOL_HEADER);
  if (version === undefined || Number(version) >= MIN_PROTOCOL_VERSION) return next();
  throw new AppError(
    'app_outdated',
    `${PROTOCOL_HEADER} is below MIN_PROTOCOL_VERSION (${MIN_PROTOCOL_VERSION})`,
  );
};
