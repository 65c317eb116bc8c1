import 'dayjs/locale/pt-br.js';

import dayjs from 'dayjs';

import type { Locale } from '../schemas/company';

// dayjs parses YYYY-MM-DD as local time, so no function here passes a date through UTC.
const ISO_DATE_FORMAT = 'YYYY-MM-DD';

const DATE_FORMATS = {
  'pt-BR': {
    short: 'DD/MM/YYYY',
    long: 'D [de] MMMM [de] YYYY',
    dayMonth: 'D [de] MMM',
    weekday: 'ddd',
    weekdayLong: 'dddd, D [de] MMMM',
    monthYear: 'MMM YYYY',
  },
  en: {
    short: 'MMM D, YYYY',
    long: 'MMMM D, YYYY',
    dayMonth: 'MMM D',
    weekday: 'ddd',
    weekdayLong: 'dddd, MMMM D',
    monthYear: 'MMM YYYY',
  },
} satisfies Record<Locale, Record<string, string>>;

export type DateStyle = keyof (typeof DATE_FORMATS)[Locale];

export function formatDate(date: string, locale: Locale, style: DateStyle = 'short'): string {
  return dayjs(date).locale(locale.toLowerCase()).format(DATE_FORMATS[locale][style]);
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

/** A day that the target month lacks becomes that month's last day. */
export function addMonths(date: string, monthCount: number): string {
  return dayjs(date).add(monthCount, 'month').format(ISO_DATE_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return Math.round(dayjs(endDate).diff(startDate, 'day', true));
}
