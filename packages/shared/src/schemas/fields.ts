import { z } from 'zod';

import { MAX_ADDRESS_LENGTH, MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from './limits';

// PostgreSQL text and jsonb reject NUL and unpaired surrogates. With the `u` flag the surrogate
// range matches only unpaired code units.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;
const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, '').trim())
    .max(maxLength);
}

export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
export const requiredTextSchema = shortTextSchema.min(1);
export const addressSchema = createTextSchema(MAX_ADDRESS_LENGTH);
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);

/** Stores blank text as null, so that an optional field has a single empty value. */
export function allowBlank(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());
}

export const idSchema = z.guid().toLowerCase();

/** The test of `idSchema`, without the cost of building an error. */
export function isUuid(value: unknown): value is string {
  return typeof value === 'string' && z.regexes.guid.test(value);
}

export const emailSchema = shortTextSchema.toLowerCase().min(1).pipe(z.email());

/** A calendar date, YYYY-MM-DD, with no time zone. */
export const dateSchema = z.iso.date({ abort: true }).regex(SUPPORTED_YEAR);

/** A wall-clock time, normalized to HH:mm. */
export const timeSchema = z.iso.time().overwrite((time) => time.slice(0, 'HH:mm'.length));

/** An instant, normalized to UTC with milliseconds so that string order is time order. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((timestamp) => new Date(timestamp).toISOString())
  .regex(SUPPORTED_YEAR);

/** A decimal string greater than zero, with a decimal point. */
export const positiveDecimalSchema = z.stringFormat(
  'positiveDecimal',
  /^(?=.*[1-9])\d{1,9}(\.\d{1,6})?$/,
);

export const batchExpirySchema = z.stringFormat('batchExpiry', /^(0[1-9]|1[0-2])\/\d{4}$/);

/** Fields that every company-owned root row has. */
export interface RowMetadata {
  id: string;
  companyId: string;
  updatedAt: string;
  deletedAt: string | null;
}
