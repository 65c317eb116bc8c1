import express, { type Request, type RequestHandler } from 'express';

import { AppError } from '../../errors/app-error';

const DEFAULT_MAX_JSON_BYTES = 16 * 1024;
const MAX_JSON_DEPTH = 64;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Mount it after authentication, so that an anonymous caller cannot make the server buffer. */
export function parseJsonBody(maxBytes = DEFAULT_MAX_JSON_BYTES): RequestHandler {
  const parseJson = express.json({ limit: maxBytes });
  return (request, response, next) => {
    parseJson(request, response, (error?: unknown) => {
      // Deeper values could overflow the stack in validation or in JSON.stringify.
      if (error || !exceedsDepth(request.body, MAX_JSON_DEPTH)) return next(error);
      next(
        new AppError('invalid_request', `body depth exceeds MAX_JSON_DEPTH (${MAX_JSON_DEPTH})`),
      );
    });
  };
}

/** Buffers the body whatever its Content-Type; `getBodyBytes` returns it. */
export function parseBinaryBody(maxBytes: number): RequestHandler {
  return express.raw({ limit: maxBytes, type: () => true });
}

export function getBodyBytes(request: Request): Buffer {
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}
