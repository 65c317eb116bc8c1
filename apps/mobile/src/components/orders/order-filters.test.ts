import { expect, test } from 'vitest';

import { buildOrderQuery, EMPTY_ORDER_FILTERS } from './order-filters';

const TODAY = '2028-03-31';

function buildQuery(filters) {
  return buildOrderQuery({ ...EMPTY_ORDER_FILTERS, ...filters }, TODAY);
}

test('runs backward from today when nothing is filtered', () => {
  expect(buildQuery({ search: '  ' })).toEqual({ toDate: TODAY, newestFirst: true });
});

test.each([
  ['today', TODAY, TODAY],
  ['thisWeek', '2028-03-27', '2028-04-02'],
  ['upcoming', '2028-04-01', undefined],
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['day', '2027-12-25', '2027-12-25'],
])('period %s spans %s to %s', (period, fromDate, toDate) => {
  expect(buildQuery({ period, date: '2027-12-25' })).toEqual({
    fromDate,
    toDate,
    newestFirst: false,
  });
});

test.each([
  [null, '2028-03-30'],
  ['thisWeek', '2028-03-30'],
  ['upcoming', '2028-03-30'],
  ['lastMonth', '2028-02-29'],
])('the overdue status limits period %s to open orders until %s', (period, toDate) => {
  expect(buildQuery({ status: 'overdue', period })).toMatchObject({
    toDate,
    statuses: ['scheduled', 'in_progress'],
  });
});

test.each([
  ['OS 35', '35'],
  ['o.s. nº 0035', '35'],
  ['Order #35', '35'],
  ['os T-3', 'T-3'],
  ['Os 3 Irmãos', 'Os 3 Irmãos'],
  ['01310', '01310'],
])('searches for %s as %s', (search, expectedSearch) => {
  expect(buildQuery({ search }).search).toBe(expectedSearch);
});
