import { expect, it } from 'vitest';

import { getPresetRange } from './date-range';

it.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2027-01-07', '2026-12-01', '2026-12-31'],
  ['last12Months', '2027-01-07', '2026-01-08', '2027-01-07'],
  ['thisYear', '2027-06-15', '2027-01-01', '2027-12-31'],
  ['lastYear', '2027-01-01', '2026-01-01', '2026-12-31'],
] as const)('%s on %s is %s to %s', (preset, today, fromDate, toDate) => {
  expect(getPresetRange(preset, today)).toEqual({ fromDate, toDate });
});
