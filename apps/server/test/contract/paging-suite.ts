import { expect, it } from 'vitest';

import { addDays } from '@suindara/shared/formats/calendar-date';
import { MAX_PULL_PAGE_BYTES, MAX_PULL_PAGE_ORDERS } from '@suindara/shared/schemas/limits';

import {
  buildOrderUpdate,
  buildUpsert,
  CLIENT_FIELDS,
} from '../../../../packages/shared/test/operations';
import { buildList, createSyncCompany } from '../sync/sync-company';
import type { ContractServer } from './contract-server';

const ORDER_COUNT = MAX_PULL_PAGE_ORDERS + 20;

export function definePagingTests(server: ContractServer) {
  it('sends catalogs and current orders with their clients before history, each row once', async () => {
    const { admin, buildOrder, clientId, today } = await createSyncCompany(server);
    const [nextClientId, pastClientId] = await admin.applyOperations(
      ...buildList(2, () => buildUpsert('clients', CLIENT_FIELDS)),
    );
    const currentIds = await admin.applyOperations(
      buildOrder(),
      buildOrder({ clientId: nextClientId, scheduledDate: addDays(today, 5) }),
    );
    await admin.applyOperations(
      ...buildList(ORDER_COUNT, () =>
        buildOrder({ clientId: pastClientId, scheduledDate: '2020-01-01', status: 'cancelled' }),
      ),
    );
    const [firstPage, lastPage] = await admin.pullAllPages();

    expect(firstPage!.changes.pests).toHaveLength(20);
    expect(firstPage!.changes.serviceOrders.slice(0, 2).map(({ id }) => id)).toEqual(currentIds);
    expect(firstPage!.changes.clients.map(({ id }) => id)).toEqual([
      clientId,
      nextClientId,
      pastClientId,
    ]);
    expect(firstPage!.progress).toEqual({
      pulledOrderCount: MAX_PULL_PAGE_ORDERS,
      totalOrderCount: ORDER_COUNT + 2,
    });
    expect(lastPage).toMatchObject({ hasMore: false, progress: null });
    expect(Object.values(lastPage!.changes).flat()).toHaveLength(22);
    expect(admin.listRows('serviceOrders')).toHaveLength(ORDER_COUNT + 2);
  });

  it.each(['first', 'incremental'])(
    'ends a pull that is %s on the current state, although rows change between pages',
    async (kind) => {
      const { admin, attendant, technicianA, technicianB, buildOrder } =
        await createSyncCompany(server);
      const readers = [attendant, technicianA, technicianB];
      const clientIds = await admin.applyOperations(
        ...buildList(ORDER_COUNT, () => buildUpsert('clients', CLIENT_FIELDS)),
      );
      if (kind === 'incremental') await Promise.all(readers.map((reader) => reader.pullAllPages()));
      const orderIds = await admin.applyOperations(
        ...clientIds.map((clientId) => buildOrder({ clientId })),
      );
      await Promise.all(readers.map((reader) => reader.pullPage()));

      const pulledIds = technicianA.listIds('serviceOrders');
      const unpulledIds = orderIds.filter((id) => !pulledIds.has(id));
      expect(unpulledIds).toHaveLength(20);
      await admin.applyOperations(
        buildOrder(),
        ...[[...pulledIds], unpulledIds].flatMap(([editedId, reassignedId]) => [
          buildOrderUpdate(editedId!, { notes: 'Edited' }),
          buildOrderUpdate(reassignedId!, { technicianId: technicianB.member.id }),
        ]),
      );

      for (const reader of readers) {
        await reader.pullAllPages();
        await reader.expectSameRowsAsNewDevice();
      }
      expect(readers.map((reader) => reader.listRows('serviceOrders').length)).toEqual([
        ORDER_COUNT + 1,
        ORDER_COUNT - 1,
        2,
      ]);
    },
  );

  it('bounds a page in bytes', async () => {
    const { admin } = await createSyncCompany(server);
    const notes = '語'.repeat(4000);
    await admin.applyOperations(
      ...buildList(100, () =>
        buildUpsert('clients', { ...CLIENT_FIELDS, notes, accessNotes: notes }),
      ),
    );
    const pages = await admin.pullAllPages();

    expect(pages).toHaveLength(2);
    expect(Buffer.byteLength(JSON.stringify(pages[0]))).toBeLessThan(MAX_PULL_PAGE_BYTES + 30_000);
    expect(admin.listRows('clients')).toHaveLength(101);
  });
}
