import type { z } from 'zod';

import { AppError } from '../errors/app-error';

const MAX_FIELD_ERRORS = 20;

/** Validates a request's body, query or parameters; throws `invalid_request` with field errors. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  // Express leaves `request.body` undefined when the request has none.
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  const fieldErrors = result.error.issues
    .slice(0, MAX_FIELD_ERRORS)
    .map(({ path, message }) => ({ field: path.join('.') || 'body', message }));
  const summary = fieldErrors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  throw new AppError('invalid_request', summary, { fieldErrors });
}
