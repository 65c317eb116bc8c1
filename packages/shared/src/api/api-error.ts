import type { ErrorCode, FieldError } from '../schemas/errors';

/** `unreachable` covers every failure in which no response came from our server. */
export type ApiErrorCode = ErrorCode | 'unreachable';

interface ApiErrorDetails {
  status?: number;
  fieldErrors?: FieldError[];
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: ApiErrorDetails;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
