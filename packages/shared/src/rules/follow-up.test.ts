import { describe, expect, test } from 'vitest';

import { addDays } from '../formats/calendar-date';
import { listFollowUps, proposeVisitDate } from './follow-up';

const TODAY = '2027-06-15';
const ROWS = {
  serviceTypes: {
    insects: { category: 'pest_control', cleaningIntervalMonths: null },
    termites: { category: 'pest_control', cleaningIntervalMonths: null },
    tank: { category: 'cleaning', cleaningIntervalMonths: 6 },
    sanitizing: { category: 'cleaning', cleaningIntervalMonths: null },
  },
  clients: { formerClient: { deletedAt: '2027-01-01T00:00:00.000Z' } },
  clientSites: { closedSite: { deletedAt: '2027-01-01T00:00:00.000Z' } },
};

function buildOpenOrder(scheduledDate, overrides = {}) {
  return {
    clientId: 'bakery',
    clientSiteId: null,
    status: 'scheduled',
    scheduledDate,
    serviceTypeIds: ['insects'],
    finishedAt: null,
    needsRescheduling: false,
    warrantyDays: [],
    cleaningIntervalMonths: null,
    ...overrides,
  };
}

function buildCompletedOrder(date, overrides = {}) {
  const finishedAt = `${date}T15:00:00.000Z`;
  return buildOpenOrder(date, {
    status: 'completed',
    finishedAt,
    warrantyDays: [90],
    ...overrides,
  });
}

function buildCleaning(date, overrides = {}) {
  const fields = { serviceTypeIds: ['tank'], warrantyDays: [], cleaningIntervalMonths: 6 };
  return buildCompletedOrder(date, { ...fields, ...overrides });
}

function describeFollowUps(...orders) {
  const rows = { getRow: (table, id) => ROWS[table][id] };
  return listFollowUps(orders, { today: TODAY, timeZone: 'America/Sao_Paulo', rows }).map(
    ({ kind, dueDate, serviceTypeIds }) => `${kind} ${dueDate} ${serviceTypeIds}`,
  );
}

describe('open orders', () => {
  test('lists unfinished orders of past days, oldest first', () => {
    expect(
      describeFollowUps(
        buildOpenOrder(TODAY),
        buildOpenOrder('2027-06-14'),
        buildOpenOrder('2027-06-10', { status: 'in_progress' }),
        buildOpenOrder('2027-06-01', { status: 'cancelled' }),
      ),
    ).toEqual(['overdue 2027-06-10 insects', 'overdue 2027-06-14 insects']);
  });

  test.each([TODAY, '2027-06-14'])('lists a visit not performed on %s once', (date) => {
    expect(describeFollowUps(buildOpenOrder(date, { needsRescheduling: true }))).toEqual([
      `notPerformed ${date} insects`,
    ]);
  });
});

describe('warranties', () => {
  const endingOrder = buildCompletedOrder(addDays(TODAY, -80));
  const endingFollowUp = 'warrantyEnding 2027-06-25 insects';

  test.each([
    [-1, 0],
    [0, 1],
    [30, 1],
    [31, 0],
  ])('a warranty that ends in %i days yields %i items', (remainingDays, expectedCount) => {
    const order = buildCompletedOrder(addDays(TODAY, remainingDays - 90));
    expect(describeFollowUps(order)).toHaveLength(expectedCount);
  });

  test('counts from the execution date in the company time zone', () => {
    const order = buildCompletedOrder('2027-04-01', { finishedAt: '2027-04-17T01:30:00.000Z' });
    expect(describeFollowUps(order)).toEqual(['warrantyEnding 2027-07-15 insects']);
  });

  test('uses the earliest warranty that has not ended', () => {
    const order = { ...endingOrder, warrantyDays: [100, 30, 90, 365] };
    expect(describeFollowUps(order)).toEqual([endingFollowUp]);
  });

  test('ignores a pest without warranty', () => {
    expect(describeFollowUps(buildCompletedOrder(TODAY, { warrantyDays: [0] }))).toEqual([]);
  });

  test('omits a warranty when the address has a next visit', () => {
    expect(describeFollowUps(endingOrder, buildOpenOrder('2027-06-20'))).toEqual([]);
  });

  test.each([{ status: 'cancelled' }, { clientSiteId: 'branch' }, { clientId: 'hotel' }])(
    'does not count an order with %o as the next visit',
    (overrides) => {
      const otherOrder = buildOpenOrder('2027-06-20', overrides);
      expect(describeFollowUps(endingOrder, otherOrder)).toEqual([endingFollowUp]);
    },
  );

  test('treats only a later execution of the same service as a renewal', () => {
    const laterOrder = buildCompletedOrder('2027-06-01');
    expect(describeFollowUps(endingOrder, laterOrder)).toEqual([]);
    expect(describeFollowUps(endingOrder, { ...laterOrder, serviceTypeIds: ['termites'] })).toEqual(
      [endingFollowUp],
    );
  });

  test.each([{ clientId: 'formerClient' }, { clientSiteId: 'closedSite' }])(
    'omits the deleted location %o',
    (location) => {
      expect(describeFollowUps({ ...endingOrder, ...location })).toEqual([]);
    },
  );
});

describe('cleanings', () => {
  test.each([
    ['2027-01-16', []],
    ['2027-01-15', ['cleaningDue 2027-07-15 tank']],
    ['2026-08-31', ['cleaningDue 2027-02-28 tank']],
    ['2025-12-14', []],
  ])('a cleaning on %s yields %j', (date, expectedFollowUps) => {
    expect(describeFollowUps(buildCleaning(date))).toEqual(expectedFollowUps);
  });

  test('omits a cleaning that is scheduled or done again, but not for another service', () => {
    const dueCleaning = buildCleaning('2026-12-20');
    const nextCleaning = buildOpenOrder('2027-06-20', { serviceTypeIds: ['tank'] });
    expect(describeFollowUps(dueCleaning, nextCleaning)).toEqual([]);
    expect(describeFollowUps(dueCleaning, buildCleaning('2027-06-10'))).toEqual([]);
    expect(describeFollowUps(dueCleaning, buildOpenOrder('2027-06-20'))).toHaveLength(1);
  });

  test('splits a mixed order by service', () => {
    const order = buildCleaning('2026-12-20', {
      serviceTypeIds: ['insects', 'tank', 'sanitizing'],
      warrantyDays: [180],
    });
    expect(describeFollowUps(order)).toEqual([
      'warrantyEnding 2027-06-18 insects',
      'cleaningDue 2027-06-20 tank',
    ]);
  });
});

test.each([
  ['a future due date', '2027-03-19', '2027-03-10', '2027-03-19'],
  ['Monday for a due date on Sunday', '2027-03-21', '2027-03-10', '2027-03-22'],
  ['tomorrow when the due date is today', '2027-03-10', '2027-03-10', '2027-03-11'],
  ['Monday for a past due date when today is Saturday', '2027-03-01', '2027-03-13', '2027-03-15'],
])('proposeVisitDate returns %s', (_description, dueDate, today, expectedDate) => {
  expect(proposeVisitDate(dueDate, today)).toBe(expectedDate);
});
