import dayjs from 'dayjs';

import type { Locale } from '@suindara/shared/schemas/company';
import { dateSchema, timeSchema } from '@suindara/shared/schemas/fields';

const DATE_FORMAT_BY_LOCALE: Record<Locale, string> = { 'pt-BR': 'DD/MM/YYYY', en: 'MM/DD/YYYY' };

const SEPARATED_DATE = /^(\d{1,2})[/.\- ](\d{1,2})[/.\- ](\d{4}|\d{2})$/;
const COMPACT_DATE = /^(\d{2})(\d{2})(\d{4}|\d{2})$/;
const HOUR_AND_MINUTE = /^(\d{1,2})[:h.,]?(\d{2})$/i;
const HOUR_ONLY = /^(\d{1,2})[:h]?$/i;

function padNumber(digits: string): string {
  return digits.padStart(2, '0');
}

/** YYYY-MM-DD for a date typed in the locale's order or as ISO; null when `text` is not a date. */
export function parseDateText(text: string, locale: Locale): string | null {
  const trimmedText = text.trim();
  const match = SEPARATED_DATE.exec(trimmedText) ?? COMPACT_DATE.exec(trimmedText);
  if (!match) return dateSchema.safeParse(trimmedText).data ?? null;

  const [, first = '', second = '', year = ''] = match;
  const [day, month] = locale === 'en' ? [second, first] : [first, second];
  const date = `${year.padStart(4, '20')}-${padNumber(month)}-${padNumber(day)}`;
  return dateSchema.safeParse(date).data ?? null;
}

/** A `value` that is not YYYY-MM-DD is returned unchanged. */
export function formatDateText(value: string, locale: Locale): string {
  return dateSchema.safeParse(value).success
    ? dayjs(value).format(DATE_FORMAT_BY_LOCALE[locale])
    : value;
}

/** Inserts the slashes that a numeric keypad lacks, each when the digit after it is typed. */
export function maskDateText(text: string): string {
  return text.replace(/^(\d{2}|\d{1,2}\/\d{2})(\d)$/, '$1/$2');
}

/** HH:mm for "8", "830", "8h30" or "08:30"; null when `text` is not a time. */
export function parseTimeText(text: string): string | null {
  const match = HOUR_ONLY.exec(text.trim()) ?? HOUR_AND_MINUTE.exec(text.trim());
  if (!match) return null;
  const [, hour = '', minute = '00'] = match;
  return timeSchema.safeParse(`${padNumber(hour)}:${minute}`).data ?? null;
}

/** Inserts the colon that a numeric keypad lacks, once four digits leave no doubt about it. */
export function maskTimeText(text: string): string {
  return text.replace(/^(\d{2})(\d{2})$/, '$1:$2');
}
