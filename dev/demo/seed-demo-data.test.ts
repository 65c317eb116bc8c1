import { describe, expect, test } from 'vitest';

import { isValidPhone } from '@suindara/shared/formats/phone';
import { isValidTaxId } from '@suindara/shared/formats/tax-id';
import { getLocalDate } from '@suindara/shared/formats/time-zone';
import { listWeekDates } from '@suindara/shared/formats/week';
import { findDoubleBooking } from '@suindara/shared/rules/double-booking';
import { FOLLOW_UP_KINDS, listFollowUps, proposeVisitDate } from '@suindara/shared/rules/follow-up';
import { isOpenOrder } from '@suindara/shared/rules/order-status';
import { RowSet } from '@suindara/shared/rules/row-set';
import { ORDER_STATUSES } from '@suindara/shared/schemas/service-order';

import { summarizeOrder } from '../../apps/mobile/src/storage/order-summary';
import { createMemoryServer } from '../memory-server';
import { DEMO_CLIENTS } from './demo-clients';
import { DEMO_COMPANIES, DEMO_TIME_ZONE } from './demo-companies';
import { seedDemoData } from './seed-demo-data';

async function seedAndPull(now: Date) {
  const { api, signIn } = createMemoryServer({ clock: { getNow: () => now } });
  const demo = await seedDemoData({ api, signIn: async (email) => signIn(email), now });
  const { sync } = api.createSessionApi(demo.sessions.admin.token);
  const rows = new RowSet();
  let page;
  do {
    page = await sync.pullChanges(page?.cursor ?? null);
    for (const [table, changedRows] of Object.entries(page.changes)) {
      for (const row of changedRows) rows.setRow(table, row);
    }
  } while (page.hasMore);
  return { rows, getOrder: (key) => rows.getRow('serviceOrders', demo.orderIds[key]) };
}

/** Monday to Sunday, at the ends of months and years, and on both sides of midnight. */
const LOCAL_TIMES = [
  '2027-05-31T22:30',
  '2028-02-29T00:00',
  '2027-03-31T23:59',
  '2027-07-01T00:01',
  '2027-12-31T23:59',
  '2028-01-01T08:00',
  '2027-01-31T12:00',
];

describe('seedDemoData', () => {
  test.each(LOCAL_TIMES)('shows every status and feature at %s', async (localTime) => {
    const now = new Date(`${localTime}-03:00`);
    const today = getLocalDate(now, DEMO_TIME_ZONE);
    const { rows, getOrder } = await seedAndPull(now);
    const orders = rows.listRows('serviceOrders');
    const todayStatuses = orders.flatMap((order) =>
      order.scheduledDate === today ? order.status : [],
    );
    const followUps = listFollowUps(
      orders.map((order) => summarizeOrder(order)),
      { today, timeZone: DEMO_TIME_ZONE, rows },
    );

    expect(new Set(todayStatuses)).toEqual(new Set(ORDER_STATUSES));
    expect(
      FOLLOW_UP_KINDS.map((kind) => followUps.filter((followUp) => followUp.kind === kind).length),
    ).toEqual([1, 1, 2, 2]);
    expect(
      followUps.filter(({ order, dueDate }) =>
        findDoubleBooking({ ...order, scheduledDate: proposeVisitDate(dueDate, today) }, orders),
      ),
    ).toEqual([]);
    expect(orders.map(({ scheduledDate }) => scheduledDate)).toEqual(
      expect.arrayContaining(listWeekDates(today).slice(0, 6)),
    );
    expect(
      orders.filter((order) => isOpenOrder(order) && findDoubleBooking(order, orders)),
    ).toEqual([]);
    expect(getOrder('repeatVisit').previousVisit).toMatchObject({
      orderPests: { length: 2 },
      productApplications: { length: 2 },
    });
    expect(getOrder('conflicted').completionConflicts).toEqual(['cancelled']);
    expect(getOrder('corrected').orderCorrections).toHaveLength(1);
    expect(rows.listRows('heldWork')).toMatchObject([{ orderId: getOrder('heldWork').id }]);
  });

  test('uses tax ids and phone numbers that raise no warning in the forms', () => {
    const companies = Object.values(DEMO_COMPANIES);
    const clients = Object.values(DEMO_CLIENTS);
    const taxIds = [
      ...companies.map(({ taxId }) => taxId),
      ...clients.map(({ document }) => document),
    ];
    expect(taxIds.filter((taxId) => !isValidTaxId(taxId))).toEqual([]);
    expect([...companies, ...clients].filter(({ phone }) => !isValidPhone(phone))).toEqual([]);
  });
});
