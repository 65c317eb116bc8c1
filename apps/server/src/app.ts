import { constants as zlibConstants } from 'node:zlib';

import compression from 'compression';
import express, { type Express, type Router } from 'express';

import { createAccountRouter } from './api/account.router';
import { createAuthRouter } from './api/auth.router';
import { createClientsRouter } from './api/clients.router';
import { createCompaniesRouter } from './api/companies.router';
import { createDocumentsRouter } from './api/documents.router';
import { createExportsRouter } from './api/exports.router';
import { createHealthRouter } from './api/health.router';
import { createInvitesRouter } from './api/invites.router';
import { createMediaRouter } from './api/media.router';
import { createMembersRouter } from './api/members.router';
import { handleError, rejectUnknownRoute } from './api/middleware/error-handler';
import { rejectOutdatedApp } from './api/middleware/protocol-version';
import { logRequests } from './api/middleware/request-logging';
import { setResponseHeaders } from './api/middleware/response-headers';
import { createSyncRouter } from './api/sync.router';
import { createVerificationRouter } from './api/verification.router';
import { createWebAppRouter } from './api/web-app.router';
import type { ServerDependencies } from './services/dependencies';

const ROUTER_FACTORIES = [
  createSyncRouter,
  createMediaRouter,
  createHealthRouter,
  createAuthRouter,
  createAccountRouter,
  createCompaniesRouter,
  createInvitesRouter,
  createMembersRouter,
  createExportsRouter,
  createClientsRouter,
  createDocumentsRouter,
  createVerificationRouter,
];

/** Pull pages are repetitive JSON, which the fastest level already shrinks severalfold. */
const COMPRESSION_LEVEL = 1;
/** A smaller response fits in the initial TCP window, so compressing it only adds latency. */
const COMPRESSION_THRESHOLD_BYTES = 14_000;

/** `additionalRouters` are mounted after the API's, with the same headers and error handling. */
export function createApp(
  dependencies: ServerDependencies,
  additionalRouters: Router[] = [],
): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);

  app.use(logRequests(logger), setResponseHeaders(), rejectOutdatedApp);
  app.use(
    compression({
      threshold: COMPRESSION_THRESHOLD_BYTES,
      level: COMPRESSION_LEVEL,
      brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: COMPRESSION_LEVEL } },
    }),
  );
  app.use(
    ROUTER_FACTORIES.map((createRouter) => createRouter(dependencies)),
    additionalRouters,
  );
  if (config.webDirectory) app.use(createWebAppRouter(config.webDirectory));
  app.use(rejectUnknownRoute, handleError);
  return app;
}
