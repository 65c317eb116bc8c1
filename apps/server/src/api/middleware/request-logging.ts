import { randomUUID } from 'node:crypto';

import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';

import type { AppError } from '../../errors/app-error';
import { findSession } from './authentication';

export const REQUEST_ID_HEADER = 'x-request-id';

function describeRequest(request: Request, response: Response): object {
  const session = findSession(request);
  const error = response.locals.error as AppError | undefined;
  return {
    method: request.method,
    // The pattern stands in for the URL, which can hold an invite code or a document code.
    route: (request.route as { path: unknown } | undefined)?.path,
    status: response.statusCode,
    isAborted: response.writableFinished ? undefined : true,
    userId: session?.user.id,
    companyId: session?.actor?.company.id,
    errorCode: error?.code,
    error: error?.cause ? error : undefined,
  };
}

/** Assigns the request id and logs one line per request, without its URL, headers or body. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const level = response.statusCode >= 500 ? 'error' : 'info';
      logger[level]({ requestId, ...describeRequest(request, response), durationMs }, 'request');
    });
    next();
  };
}
