import { expect, test } from 'vitest';

import { listClientWarranties } from './client-warranties';

function createOrder(id, date, clientSiteId, warrantyDaysByPest) {
  return {
    id,
    clientSiteId,
    finishedAt: `${date}T15:00:00.000Z`,
    issuerSnapshot: { timeZone: 'America/Sao_Paulo' },
    orderPests: Object.entries(warrantyDaysByPest).map(([pestId, warrantyDays]) => ({
      orderId: id,
      pestId,
      warrantyDays,
    })),
  };
}

test('keeps the warranty that ends last for each pest and address', () => {
  const orders = [
    createOrder('march', '2026-03-01', null, { rat: 30, termite: 30, fly: 0 }),
    createOrder('branch', '2026-02-15', 'site', { rat: 30 }),
    createOrder('february', '2026-02-01', null, { rat: 30 }),
    createOrder('january', '2026-01-01', null, { rat: 30, termite: 365 }),
  ];
  const entries = listClientWarranties(orders).flatMap(({ order, warranties }) =>
    warranties.map(({ pestId, endDate }) => [order.id, pestId, endDate]),
  );
  expect(entries).toEqual([
    ['march', 'rat', '2026-03-31'],
    ['branch', 'rat', '2026-03-17'],
    ['january', 'termite', '2027-01-01'],
  ]);
});
