import isDeepEqual from 'fast-deep-equal';
import type { z } from 'zod';

import { isUuid } from '../../schemas/fields';
import type { Payload, SyncOperation } from '../../schemas/sync';
import { OperationRejection } from './effects';

export function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

export function parseFields<Schema extends z.ZodType>(
  schema: Schema,
  fields: unknown,
): z.infer<Schema> {
  const result = schema.safeParse(fields);
  if (result.success) return result.data;
  throw new OperationRejection('invalid_payload', describeFirstIssue(result.error));
}

/** Equals `{ ...fields, ...overrides }`, which is several times slower on Node 20. */
export function mergeFields<Fields extends object, Overrides extends object>(
  fields: Fields,
  overrides: Overrides,
): Fields & Overrides {
  return Object.assign({}, fields, overrides);
}

export function hasAnyField(payload: Payload, schema: z.ZodObject): boolean {
  return Object.keys(schema.shape).some((field) => field in payload);
}

/** True when writing `fields` to `row` would change a value. */
export function hasChangedFields(row: object, fields: object): boolean {
  return !isDeepEqual(row, { ...row, ...fields });
}

/** True when `payload` gives a field of `schema` another value than `row` has, valid or not. */
export function hasEditedFields(row: object, payload: Payload, schema: z.ZodObject): boolean {
  const { data: fields } = schema.safeParse({ ...row, ...payload });
  return !fields || hasChangedFields(row, fields);
}

export function omitFields(payload: Payload, schema: z.ZodObject): Payload {
  return Object.fromEntries(Object.entries(payload).filter(([field]) => !(field in schema.shape)));
}

/** Ids are case-insensitive. */
function isSameValue(value: unknown, otherValue: unknown): boolean {
  if (value === otherValue) return true;
  return typeof value === 'string' && typeof otherValue === 'string'
    ? value.toLowerCase() === otherValue.toLowerCase()
    : isDeepEqual(value, otherValue);
}

/** A payload may repeat a protected field's current value, as it does when it is a whole row. */
export function assertProtectedFields(payload: Payload, protectedValues: Payload): void {
  for (const field in protectedValues) {
    if (field in payload && !isSameValue(protectedValues[field], payload[field])) {
      throw new OperationRejection('protected_field', `payload cannot change ${field}`);
    }
  }
}

export function assertUpsert({ op, table }: SyncOperation): void {
  if (op !== 'upsert') throw new OperationRejection('forbidden', `${table} accepts only upsert`);
}

export function assertRowId(rowId: string): void {
  if (!isUuid(rowId)) {
    throw new OperationRejection('invalid_payload', 'the row id must be a UUID');
  }
}
