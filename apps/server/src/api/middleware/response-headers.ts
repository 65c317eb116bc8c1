import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@suindara/shared/schemas/protocol';

import { REQUEST_ID_HEADER } from './request-logging';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function setResponseHeaders(): RequestHandler[] {
  return [
    (_request, response, next) => {
      response.setHeader(PROTOCOL_HEADER, PROTOCOL_VERSION);
      response.setHeader('Cache-Control', 'no-store');
      next();
    },
    helmet({
      contentSecurityPolicy: {
        directives: {
          // The web app displays and reads its stored media through object URLs and data URIs.
          imgSrc: ["'self'", 'data:', 'blob:'],
          connectSrc: ["'self'", 'data:', 'blob:'],
          // Every resource is same-origin, and upgrading would break a server reached over HTTP.
          upgradeInsecureRequests: null,
        },
      },
    }),
    // Any origin may call: credentials are bearer tokens, which a browser never attaches itself.
    cors({
      exposedHeaders: [PROTOCOL_HEADER, REQUEST_ID_HEADER, 'Retry-After', 'Content-Disposition'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
  ];
}
