import { ConnectionError, DatabaseError } from 'sequelize';

import { AppError } from './app-error';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;

function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  // Only an error that PostgreSQL itself sent has a severity. The others are socket failures.
  const { severity, code = '' } = error.parent as { severity?: string; code?: string };
  return !severity || severity === 'FATAL' || UNAVAILABLE_SQLSTATE.test(code);
}

/** Express and body-parser mark the errors that a malformed request causes with a 4xx `status`. */
function isHttpClientError(error: unknown): error is Error & { status: number; limit?: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (isDatabaseUnavailable(error)) {
    return new AppError('database_unavailable', 'the database is unavailable', { cause: error });
  }
  if (!isHttpClientError(error)) {
    return new AppError('internal_error', 'internal server error', { cause: error });
  }
  switch (error.status) {
    case 404:
      return new AppError('not_found', 'the requested file does not exist');
    case 413:
      return new AppError('payload_too_large', `request body exceeds ${error.limit} bytes`);
    default:
      return new AppError('invalid_request', 'request URL, headers or body are malformed');
  }
}
