import type { ErrorRequestHandler, RequestHandler } from 'express';

import { type ErrorResponse, STATUS_BY_ERROR_CODE } from '@suindara/shared/schemas/errors';

import { AppError } from '../../errors/app-error';
import { toAppError } from '../../errors/to-app-error';
import { REQUEST_ID_HEADER } from './request-logging';

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new AppError('not_found', `no ${request.method} route matches the path`);
};

export const handleError: ErrorRequestHandler = (thrownError, _request, response, _next) => {
  const error = toAppError(thrownError);
  response.locals.error = error;
  if (response.headersSent) {
    // Only a broken connection tells the caller that a streamed body is incomplete.
    response.destroy();
    return;
  }
  if (error.retryAfterSeconds) response.setHeader('Retry-After', error.retryAfterSeconds);
  // The handler may already have described the file that it meant to send.
  response.removeHeader('Content-Disposition');
  response.setHeader('Cache-Control', 'no-store');
  response.status(STATUS_BY_ERROR_CODE[error.code]).type('json');
  response.json({
    code: error.code,
    message: error.message,
    requestId: String(response.getHeader(REQUEST_ID_HEADER)),
    errors: error.fieldErrors,
  } satisfies ErrorResponse);
};
