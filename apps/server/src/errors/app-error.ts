import type { ErrorCode, FieldError } from '@suindara/shared/schemas/errors';

interface AppErrorOptions extends ErrorOptions {
  fieldErrors?: FieldError[];
  retryAfterSeconds?: number;
}

/**
 * A failure with a code from the error catalog. `message` is sent to the caller and may be logged,
 * so it names fields, ids and limits, and never quotes user data.
 */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly fieldErrors?: FieldError[];
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.fieldErrors = options.fieldErrors;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
