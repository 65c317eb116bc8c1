import { expect, it } from 'vitest';

import { addDays, addMonths } from '@suindara/shared/formats/calendar-date';

import {
  APPLICATION_FIELDS,
  buildDelete,
  buildFinish,
  buildIssuerSignatures,
  buildOrderUpdate,
  buildUpsert,
  CLIENT_FIELDS,
} from '../../../../packages/shared/test/operations';
import { buildList, createSyncCompany } from '../sync/sync-company';
import type { ContractServer } from './contract-server';

export function defineDerivedRowTests(server: ContractServer) {
  it('takes the issuer snapshot when the company first has every required item', async () => {
    const { company, admin, buildOrder, productId } = await createSyncCompany(server);
    const { repSignaturePath, techSignaturePath } = buildIssuerSignatures();
    const [orderId] = await admin.applyOperations(buildOrder());
    await admin.applyOperations(buildFinish(orderId, productId));
    await admin.applyOperations(buildUpsert('companies', { repSignaturePath }, company.id));
    expect((await admin.pullOrder(orderId)).issuerSnapshot?.repSignaturePath).toBeNull();

    await admin.applyOperations(
      buildUpsert('companies', { techSignaturePath, techManagerName: 'Helena' }, company.id),
      buildUpsert('companies', { techSignaturePath: null }, company.id),
      buildUpsert(
        'companies',
        { ...buildIssuerSignatures(), techManagerName: 'Otávio' },
        company.id,
      ),
    );
    expect((await admin.pullOrder(orderId)).issuerSnapshot).toMatchObject({
      repSignaturePath,
      techSignaturePath,
      techManagerName: 'Helena',
    });
    expect((await admin.pullPage()).company.techManagerName).toBe('Otávio');
  });

  it("gives open orders the last visit at their location, also another technician's", async () => {
    const { admin, technicianA, technicianB, buildOrder, clientId, productId } =
      await createSyncCompany(server);
    const technicianId = technicianB.member.id;
    const [clientSiteId] = await admin.applyOperations(
      buildUpsert('clientSites', { clientId, ...CLIENT_FIELDS }),
    );
    const [lastId, olderId, waitingId, siteOrderId] = await admin.applyOperations(
      buildOrder(),
      buildOrder(),
      buildOrder({ technicianId }),
      buildOrder({ technicianId, clientSiteId }),
    );
    await technicianA.applyOperations(
      buildFinish(lastId, productId, { finishedAt: '2026-02-01T12:00:00Z' }),
    );
    await technicianA.applyOperations(
      buildFinish(olderId, productId, { finishedAt: '2026-01-01T12:00:00Z' }),
    );
    const [newId] = await admin.applyOperations(buildOrder({ technicianId }));

    for (const orderId of [waitingId, newId]) {
      expect((await technicianB.pullOrder(orderId)).previousVisit).toEqual({
        finishedAt: '2026-02-01T12:00:00.000Z',
        signerName: 'João Batista',
        orderPests: [],
        productApplications: [{ productId, ...APPLICATION_FIELDS, appliedConcentration: null }],
        equipmentInstalls: [],
      });
    }
    expect((await technicianB.pullOrder(siteOrderId!)).previousVisit).toBeNull();
    expect(technicianB.listIds('serviceOrders')).toEqual(new Set([waitingId, newId, siteOrderId]));
  });

  it('carries a correction into previousVisit', async () => {
    const { admin, buildOrder, productId } = await createSyncCompany(server);
    const [orderId, nextId] = await admin.applyOperations(buildOrder(), buildOrder());
    await admin.applyOperations(buildFinish(orderId, productId));
    const { id } = (await admin.pullOrder(orderId)).productApplications[0]!;
    await admin.applyOperations(
      buildUpsert('orderCorrections', {
        orderId,
        reason: 'Lote',
        values: { productApplications: [{ id, batch: 'LT9' }] },
      }),
    );

    expect((await admin.pullOrder(nextId)).previousVisit?.productApplications).toMatchObject([
      { batch: 'LT9' },
    ]);
  });

  it("creates and numbers a plan's orders once, and moves them with the plan", async () => {
    const { admin, attendant, technicianA, technicianB, buildPlan, today } =
      await createSyncCompany(server);
    const plan = buildPlan();
    await Promise.all([admin.applyOperations(plan), attendant.applyOperations(plan)]);
    const orders = await technicianA.pullRows('serviceOrders');
    expect(orders.map(({ number, scheduledDate }) => [number, scheduledDate]).sort()).toEqual(
      buildList(9, (index) => [index + 1, addDays(today, 7 * index)]),
    );

    await admin.applyOperations(
      buildUpsert('servicePlans', { technicianId: technicianB.member.id }, plan.rowId),
    );
    expect(await technicianA.pullRows('serviceOrders')).toEqual([]);
    expect(await technicianB.pullRows('serviceOrders')).toMatchObject(
      orders.map(({ id }) => ({ id })),
    );
  });

  it("gives a client's edited address to its plans and unstarted orders", async () => {
    const { admin, buildOrder, buildPlan, clientId, schedule, today } =
      await createSyncCompany(server);
    const [clientSiteId] = await admin.applyOperations(
      buildUpsert('clientSites', { clientId, ...CLIENT_FIELDS }),
    );
    const keptOrders = [
      buildOrder({ status: 'in_progress' }),
      buildOrder({ clientSiteId }),
      buildOrder({ address: 'Rua Z' }),
    ];
    await admin.applyOperations(buildPlan({ endDate: today }), buildOrder(), ...keptOrders);
    await admin.applyOperations(
      buildUpsert('clients', { address: 'Rua B' }, clientId),
      buildOrder({ address: 'Rua B' }),
      buildUpsert('clients', { address: 'Rua C' }, clientId),
    );

    const orders = await admin.pullRows('serviceOrders');
    expect(orders.map(({ address }) => address).sort()).toEqual([
      'Rua C',
      'Rua C',
      'Rua C',
      'Rua Z',
      schedule.address,
      schedule.address,
    ]);
    for (const { rowId, payload } of keptOrders) {
      expect((await admin.pullOrder(rowId)).address).toBe(payload.address);
    }
    expect(orders.filter(({ isDetachedFromPlan }) => isDetachedFromPlan)).toEqual([]);
    expect(admin.listRows('servicePlans')).toMatchObject([{ address: 'Rua C' }]);
  });

  it('ends a visit with its plan after a move of the visit was undone', async () => {
    const { admin, buildPlan, today } = await createSyncCompany(server);
    const [planId] = await admin.applyOperations(buildPlan({ endDate: today }));
    const [{ id, scheduledTime }] = await admin.pullRows('serviceOrders');
    await admin.applyOperations(buildOrderUpdate(id, { scheduledTime: '15:00' }));
    await admin.applyOperations(buildOrderUpdate(id, { scheduledTime }));
    await admin.applyOperations(buildDelete('servicePlans', planId));

    expect((await admin.pullOrder(id)).deletedAt).not.toBeNull();
  });

  it('creates the next visit as soon as the only upcoming one is closed', async () => {
    const { admin, buildPlan, today } = await createSyncCompany(server);
    await admin.applyOperations(buildPlan({ intervalUnit: 'month', intervalCount: 6 }));
    const [order] = await admin.pullRows('serviceOrders');
    await admin.applyOperations(buildOrderUpdate(order!.id, { status: 'cancelled' }));

    expect(
      (await admin.pullRows('serviceOrders')).map(({ scheduledDate }) => scheduledDate).sort(),
    ).toEqual([today, addMonths(today, 6)]);
  });

  it.each(['servicePlans', 'clients'] as const)(
    'deletes the planned visits with their row of %s',
    async (table) => {
      const { admin, buildPlan, clientId } = await createSyncCompany(server);
      const [planId] = await admin.applyOperations(buildPlan());
      await admin.applyOperations(buildDelete(table, table === 'clients' ? clientId : planId));

      expect((await admin.pullRows('serviceOrders')).map(({ deletedAt }) => deletedAt)).toEqual(
        buildList(9, () => expect.any(String)),
      );
    },
  );
}
