import dayjs from 'dayjs';

import { addDays } from './calendar-date';

export const DAYS_PER_WEEK = 7;
const SUNDAY = 0;

/** The Monday and the Sunday of the week that contains `date`. */
export function getWeekRange(date: string): { fromDate: string; toDate: string } {
  const daysSinceMonday = (dayjs(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const fromDate = addDays(date, -daysSinceMonday);
  return { fromDate, toDate: addDays(fromDate, DAYS_PER_WEEK - 1) };
}

/** Moves by `workdayCount` days, which may be negative, not counting Sundays. */
export function addWorkdays(date: string, workdayCount: number): string {
  if (workdayCount === 0) return date;
  const step = Math.sign(workdayCount);
  const nextDate = addDays(date, step);
  return addWorkdays(nextDate, workdayCount - (dayjs(nextDate).day() === SUNDAY ? 0 : step));
}

export function listWeekDates(date: string): string[] {
  const { fromDate } = getWeekRange(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(fromDate, index));
}
