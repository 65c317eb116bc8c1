import { describe, expect, it } from 'vitest';

import { createMemoryTestServer, createTestTeam } from '../../../test/device/test-team';
import {
  createClient,
  createOrder,
  deleteRow,
  getMemberId,
  updateOrder,
  upsertRow,
} from '../../../test/device/user-actions';
import type { OrderQuery } from './order-query';

const { admin, technicianA, technicianB, orderId } = await createTestTeam(createMemoryTestServer());
const clientId = await createClient(admin, 'João & Filhos Ltda.');
const orderIds = {
  first: orderId,
  morning: await createOrder(admin, technicianB, { clientId, scheduledTime: '07:00' }),
  cancelled: await createOrder(admin, technicianA, {
    scheduledDate: '2027-03-12',
    cancelledAt: admin.getNow(),
  }),
  moved: await createOrder(admin, technicianA, { address: 'Av. Ipê, 500' }),
  deleted: await createOrder(admin, technicianA),
  unsent: '',
};
await admin.sync();
await updateOrder(admin, orderIds.moved, { scheduledDate: '2027-03-01' });
await deleteRow(admin, 'serviceOrders', orderIds.deleted);
orderIds.unsent = await createOrder(admin, technicianA);

describe('runOrderQuery', () => {
  it.each<[string, OrderQuery, (keyof typeof orderIds)[]]>([
    ['date, time and number order', {}, ['moved', 'morning', 'first', 'unsent', 'cancelled']],
    ['one day', { fromDate: '2027-03-10', toDate: '2027-03-10' }, ['morning', 'first', 'unsent']],
    ['the newest within a limit', { limit: 2 }, ['cancelled', 'unsent']],
    ['the oldest within a limit', { limit: 1, newestFirst: false }, ['moved']],
    ['a status', { statuses: ['cancelled'] }, ['cancelled']],
    ['a client', { clientId }, ['morning']],
    ['a technician', { technicianId: getMemberId(technicianB) }, ['morning']],
    ['a client name without accents', { search: 'FILHOS joao' }, ['morning']],
    ['an address', { search: 'av ipe' }, ['moved']],
    ['nothing for words of two orders of one day', { search: 'filhos central' }, []],
    ['a temporary number', { search: 'T-6' }, ['unsent']],
    ['the exact number before newer matches', { search: '#1', limit: 2 }, ['first', 'cancelled']],
  ])('returns %s, with the queue applied', async (_name, query, expectedNames) => {
    expect(await admin.listOrderIds(query)).toEqual(expectedNames.map((name) => orderIds[name]));
  });

  it('finds an order by the new name of its client', async () => {
    await upsertRow(admin, 'clients', { name: 'Mercado Sol' }, clientId);

    expect(await admin.listOrderIds({ search: 'mercado' })).toEqual([orderIds.morning]);
  });
});
