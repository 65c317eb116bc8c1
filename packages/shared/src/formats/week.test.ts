import { expect, test } from 'vitest';

import { getWeekRange, listWeekDates } from './week';

const NEW_YEAR_WEEK = [
  '2026-12-28',
  '2026-12-29',
  '2026-12-30',
  '2026-12-31',
  '2027-01-01',
  '2027-01-02',
  '2027-01-03',
];

test.each(NEW_YEAR_WEEK)('returns Monday to Sunday across the year boundary for %s', (date) => {
  expect(listWeekDates(date)).toEqual(NEW_YEAR_WEEK);
  expect(getWeekRange(date)).toEqual({ fromDate: '2026-12-28', toDate: '2027-01-03' });
});
