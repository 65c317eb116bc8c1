import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  APPLICATION_FIELDS,
  buildDelete,
  buildFinish,
  buildOrderUpdate,
  buildUpsert,
  CLIENT_FIELDS,
  PRODUCT_FIELDS,
} from '../../../../packages/shared/test/operations';
import { addDuration, DAY_MS } from '../../src/services/durations';
import { buildList, createSyncCompany } from '../sync/sync-company';
import type { ContractServer } from './contract-server';

export function definePushTests(server: ContractServer) {
  it('completes an order for a client that sends whole rows with only the required fields', async () => {
    const { company, admin, technicianA, schedule, productId, equipmentTypeId } =
      await createSyncCompany(server);
    const [pest] = await admin.pullRows('pests');
    const [service] = admin.listRows('serviceTypes');
    const orderId = randomUUID();
    const order = {
      id: orderId,
      companyId: company.id,
      number: 'T-1',
      ...schedule,
      serviceTypeIds: [service!.id],
      startedAt: null,
      finishedAt: null,
      deletedAt: null,
    };
    await admin.applyOperations(buildOrderUpdate(orderId, { ...order, status: 'scheduled' }));
    const operations = [
      buildOrderUpdate(orderId, { ...order, number: 1, status: 'in_progress' }),
      buildUpsert('orderPests', { orderId, pestId: pest!.id }, `${orderId}:${pest!.id}`),
      buildUpsert('productApplications', { orderId, productId, ...APPLICATION_FIELDS }),
      buildUpsert('equipmentInstalls', { orderId, equipmentTypeId, quantity: 2, value: '30%' }),
      buildUpsert('photos', { orderId, localPath: '/data/1.jpg', uploadState: 'pending' }),
      buildUpsert('signatures', { orderId, signerName: 'João' }),
      buildOrderUpdate(orderId, { ...order, status: 'completed' }),
    ];
    for (const operation of operations) await technicianA.applyOperations(operation);

    const completedOrder = await admin.pullOrder(orderId);
    expect(completedOrder).toMatchObject({
      number: 1,
      status: 'completed',
      orderPests: [{ pestName: pest!.name, warrantyDays: pest!.defaultWarrantyDays }],
      productApplications: [{ quantity: '2.5', productSnapshot: PRODUCT_FIELDS }],
      equipmentInstalls: [{ equipmentSnapshot: { name: 'Porta-isca' } }],
      completionSnapshot: {
        clientName: CLIENT_FIELDS.name,
        serviceNames: [service!.name],
        teamNames: ['Carlos'],
      },
    });
    expect(completedOrder.photos[0]).not.toHaveProperty('localPath');
  });

  it('changes nothing when applied and superseded operations are replayed', async () => {
    const { admin, clientId, buildOrder } = await createSyncCompany(server);
    const order = buildOrder();
    const operations = [
      order,
      order,
      buildUpsert('clients', { name: 'Old', updatedAt: '2020-01-01T00:00:00Z' }, clientId),
    ];
    const expectedOutcomes = ['applied', 'applied', 'newer_edit_exists'];
    expect(await admin.pushOperations(...operations)).toEqual(expectedOutcomes);
    await admin.applyOperations(buildOrderUpdate(order.rowId, { scheduledTime: '15:00' }));
    await admin.pullAllPages();

    expect(await admin.pushOperations(...operations)).toEqual(expectedOutcomes);
    expect(Object.values((await admin.pullPage()).changes).flat()).toEqual([]);
    expect(admin.listRows('serviceOrders')).toMatchObject([{ number: 1, scheduledTime: '15:00' }]);
  });

  it("does not mistake another member's operation id for a replay", async () => {
    const { admin, attendant, buildOrder } = await createSyncCompany(server);
    await admin.applyOperations({ ...buildOrder(), id: '1' });
    await attendant.applyOperations({ ...buildOrder(), id: '1' });

    expect(await admin.pullRows('serviceOrders')).toHaveLength(2);
  });

  it('evaluates a rejected operation again', async () => {
    const { admin, buildOrder } = await createSyncCompany(server);
    const client = buildUpsert('clients', CLIENT_FIELDS);
    const order = buildOrder({ clientId: client.rowId });

    expect(await admin.pushOperations(order, client)).toEqual(['reference_not_found', 'applied']);
    expect(await admin.pushOperations(order)).toEqual(['applied']);
  });

  it('rejects each malformed operation alone, and leaves no gap in the order numbers', async () => {
    const { admin, buildOrder } = await createSyncCompany(server);
    const malformedOperations = [
      null,
      'upsert',
      { ...buildOrder(), table: 'users' },
      { ...buildOrder(), op: 'merge' },
      { ...buildOrder(), rowId: 'order-1' },
      { ...buildOrder(), payload: [] },
      buildOrder({ scheduledDate: '2026-02-30' }),
      buildOrder({ notes: 'x'.repeat(4001) }),
    ];
    const oversizedOperation = buildOrder({ serviceTypeIds: Array(100_000).fill(0) });

    expect(
      await admin.pushOperations(
        buildOrder(),
        ...malformedOperations,
        oversizedOperation,
        buildOrder(),
      ),
    ).toEqual([
      'applied',
      ...malformedOperations.map(() => 'invalid_payload'),
      'row_limit_exceeded',
      'applied',
    ]);
    expect((await admin.pullRows('serviceOrders')).map(({ number }) => number).sort()).toEqual([
      1, 2,
    ]);
  });

  it('refuses more than 1,000 operations', async () => {
    const { admin, buildOrder } = await createSyncCompany(server);

    await expect(admin.pushOperations(...buildList(1001, () => buildOrder()))).rejects.toThrow(
      'ops length 1001 exceeds MAX_OPERATIONS_PER_PUSH (1000)',
    );
  });

  it('gives two T-1 orders distinct numbers and keeps their document codes', async () => {
    const { admin, attendant, buildOrder } = await createSyncCompany(server);
    const buildOfflineOrder = (documentCode: string) =>
      buildOrder({ temporaryNumber: 'T-1', documentCode });
    const [firstId] = await admin.applyOperations(buildOfflineOrder('AAAAAAAAAAAAAAAA'));
    const [secondId] = await attendant.applyOperations(buildOfflineOrder('BBBBBBBBBBBBBBBB'));

    expect(await admin.pullOrder(firstId)).toMatchObject({
      number: 1,
      documentCode: 'AAAAAAAAAAAAAAAA',
    });
    expect(await admin.pullOrder(secondId)).toMatchObject({
      number: 2,
      documentCode: 'BBBBBBBBBBBBBBBB',
    });
  });

  it('finds a child row without orderId, and keeps its id reserved after its deletion', async () => {
    const { admin, buildOrder } = await createSyncCompany(server);
    const [orderId, otherOrderId] = await admin.applyOperations(buildOrder(), buildOrder());
    const imageId = randomUUID();
    const [signatureId] = await admin.applyOperations(
      buildUpsert('signatures', {
        orderId,
        signerName: 'Ana',
        imagePath: `signatures/${imageId}.png`,
      }),
    );
    await admin.applyOperations(buildDelete('signatures', signatureId));
    const reuses = [signatureId, imageId].map((id) =>
      buildUpsert('signatures', { orderId: otherOrderId, signerName: 'Ana' }, id),
    );

    expect((await admin.pullOrder(orderId)).signatures).toEqual([]);
    for (const reuse of reuses) expect(await admin.pushOperations(reuse)).toEqual(['duplicate_id']);
  });

  it("rejects every use of another company's ids", async () => {
    const [own, other] = [await createSyncCompany(server), await createSyncCompany(server)];
    const [orderId] = await own.admin.applyOperations(own.buildOrder());
    const [otherOrderId] = await other.admin.applyOperations(other.buildOrder());
    const [otherPhotoId] = await other.admin.applyOperations(
      buildUpsert('photos', { orderId: otherOrderId }),
    );
    const { documentCode } = await other.admin.pullOrder(otherOrderId);
    await own.admin.pullAllPages();
    const operations = [
      buildUpsert('companies', { name: 'Taken' }, other.company.id),
      buildUpsert('clients', CLIENT_FIELDS, other.clientId),
      buildUpsert('clients', { ...CLIENT_FIELDS, companyId: other.company.id }),
      buildDelete('clients', other.clientId),
      own.buildOrder({ clientId: other.clientId }),
      own.buildOrder({ technicianId: other.technicianA.member.id }),
      own.buildOrder({ parentOrderId: otherOrderId }),
      own.buildOrder({ documentCode }),
      buildOrderUpdate(otherOrderId, own.schedule),
      buildFinish(otherOrderId, own.productId),
      buildFinish(orderId, other.productId),
      buildUpsert(
        'orderPests',
        { pestName: 'Rato', warrantyDays: 1 },
        `${orderId}:${other.admin.listRows('pests')[0]!.id}`,
      ),
      buildUpsert('photos', { orderId: otherOrderId }),
      buildUpsert('photos', { orderId }, otherPhotoId),
      buildDelete('photos', otherPhotoId),
    ];

    for (const operation of operations) {
      expect((await own.admin.api.sync.pushOperations([operation])).results).toMatchObject([
        { outcome: 'rejected' },
      ]);
    }
    for (const { admin } of [own, other]) {
      expect(Object.values((await admin.pullPage()).changes).flat()).toEqual([]);
    }
  });

  it('defers the edits of an expired company until payment, except for started work', async () => {
    const { company, admin, technicianA, buildOrder, productId } = await createSyncCompany(server);
    const [orderId] = await admin.applyOperations(buildOrder({ status: 'in_progress' }));
    const newOrder = buildOrder();
    server.clock.advanceTime(8 * DAY_MS);

    expect((await admin.api.sync.pushOperations([newOrder])).results).toEqual([
      { id: newOrder.id, outcome: 'deferred', code: 'subscription_expired' },
    ]);
    expect(await technicianA.pushOperations(buildFinish(orderId, productId))).toEqual(['applied']);
    expect((await admin.pullPage()).company.subscriptionStatus).toBe('expired');

    await server.updateSubscription(company.id, {
      subscriptionExpiresAt: addDuration(server.clock.getNow(), DAY_MS),
    });
    expect(await admin.pushOperations(newOrder)).toEqual(['applied']);
  });
}
