import { type DateStyle, formatDate } from '@suindara/shared/formats/calendar-date';
import type { Locale } from '@suindara/shared/schemas/company';

/** Portuguese weekday names are lower case, except at the start of a heading. */
export function formatDateHeading(date: string, locale: Locale, style: DateStyle): string {
  return formatDate(date, locale, style).replace(/^./, (letter) => letter.toUpperCase());
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(-2));
}
