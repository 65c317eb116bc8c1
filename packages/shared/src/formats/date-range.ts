import { addDays, addMonths } from './calendar-date';

/** Calendar dates, both inclusive. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export const DATE_RANGE_PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
  'last12Months',
] as const;
export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

function createMonthRange(fromDate: string, monthCount: number): DateRange {
  return { fromDate, toDate: addDays(addMonths(fromDate, monthCount), -1) };
}

export function getPresetRange(preset: DateRangePreset, today: string): DateRange {
  const monthStartDate = today.replace(/\d\d$/, '01');
  const yearStartDate = today.replace(/\d\d-\d\d$/, '01-01');
  switch (preset) {
    case 'thisMonth':
      return createMonthRange(monthStartDate, 1);
    case 'lastMonth':
      return createMonthRange(addMonths(monthStartDate, -1), 1);
    case 'last12Months':
      return { fromDate: addDays(addMonths(today, -12), 1), toDate: today };
    case 'thisYear':
      return createMonthRange(yearStartDate, 12);
    case 'lastYear':
      return createMonthRange(addMonths(yearStartDate, -12), 12);
  }
}

export function isDateInRange(date: string, { fromDate, toDate }: DateRange): boolean {
  return fromDate <= date && date <= toDate;
}

export function isSameRange(first: DateRange, second: Partial<DateRange>): boolean {
  return first.fromDate === second.fromDate && first.toDate === second.toDate;
}
