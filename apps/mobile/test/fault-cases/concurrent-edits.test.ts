import { afterAll, describe, expect, it } from 'vitest';

import { PRODUCT_FIELDS } from '../../../../packages/shared/test/operations';
import { startTestServer } from '../../../server/test/test-server';
import {
  discardOperation,
  dismissReassignedOrder,
  retryOperation,
} from '../../src/store/sync-thunks';
import type { Interceptor } from '../device/faulty-network';
import { startDevice, syncDevices } from '../device/test-device';
import { createTestTeam, DAY_MS } from '../device/test-team';
import {
  addPhoto,
  addProduct,
  addSignature,
  createClient,
  createImageBytes,
  createOrder,
  deleteRow,
  finishOrder,
  getMemberId,
  performVisit,
  startOrder,
  updateOrder,
  upsertRow,
} from '../device/user-actions';

const server = await startTestServer();
afterAll(server.close);

/** Adds fields that the app's own validation would refuse to the first operation of a push. */
function extendFirstPayload(fields: object): Interceptor {
  return (config, forward) => {
    const body = JSON.parse(config.data);
    Object.assign(body.ops[0].payload, fields);
    config.data = JSON.stringify(body);
    return forward();
  };
}

describe('a Finish recorded offline', () => {
  it.each(['rescheduled', 'cancelled', 'deleted', 'reassigned'] as const)(
    'completes an order that the office has %s',
    async (conflict) => {
      const { attendant, technicianA, technicianB, orderId } = await createTestTeam(server);
      const visit = await performVisit(technicianA, orderId);
      const payloads = {
        rescheduled: { scheduledDate: '2027-03-11' },
        cancelled: { cancelledAt: attendant.getNow() },
        reassigned: { technicianId: getMemberId(technicianB) },
      };
      if (conflict === 'deleted') await deleteRow(attendant, 'serviceOrders', orderId);
      else await updateOrder(attendant, orderId, payloads[conflict]);

      await syncDevices(attendant, technicianB, technicianA, attendant, technicianB);

      const order = await attendant.getOrder(orderId);
      expect(order).toMatchObject({
        status: 'completed',
        deletedAt: null,
        technicianId: getMemberId(technicianA),
        completionConflicts: [conflict],
        productApplications: [{ id: visit.applicationId }],
        photos: [{ remoteKey: visit.photoKey }],
        signatures: [{ imagePath: visit.signatureKey }],
      });
      expect(await technicianA.getOrder(orderId)).toEqual(order);
      expect(await technicianB.listOrderIds()).toEqual([]);
    },
  );

  it('is held for the office, with its files, when another technician finished first', async () => {
    const { users, attendant, technicianA, technicianB, orderId } = await createTestTeam(server);
    await updateOrder(attendant, orderId, { technicianId: getMemberId(technicianB) });
    await syncDevices(attendant, technicianB);
    const firstVisit = await performVisit(technicianB, orderId);
    const secondVisit = await performVisit(technicianA, orderId);

    await syncDevices(technicianB, technicianA, attendant);

    expect(await attendant.getOrder(orderId)).toMatchObject({
      technicianId: getMemberId(technicianB),
      productApplications: [{ id: firstVisit.applicationId }],
    });
    expect([...attendant.getWorkingSet().tables.heldWork.values()]).toMatchObject([
      {
        memberId: getMemberId(technicianA),
        finishedAt: secondVisit.finishPayload.finishedAt,
        productApplications: [{ id: secondVisit.applicationId }],
      },
    ]);
    const { downloadMedia } = users.attendant.api.media;
    expect(await downloadMedia(secondVisit.photoKey)).toEqual(
      await createImageBytes(secondVisit.photoKey),
    );
    expect(await downloadMedia(secondVisit.signatureKey)).toEqual(
      await createImageBytes(secondVisit.signatureKey),
    );
    expect(technicianA.listSyncItems().at(-1)).toMatchObject({
      state: 'rejected',
      lastError: 'order_completed',
      isHeld: true,
      subject: { orderNumber: '1', name: 'Padaria Central' },
    });
    expect(await technicianA.listOrderIds()).toEqual([]);
  });

  it('keeps the recorded data of a product and a client that were edited and deleted', async () => {
    const { admin, technicianA, orderId, productId, clientId } = await createTestTeam(server);
    await performVisit(technicianA, orderId);
    await upsertRow(admin, 'products', { antidote: 'Atropina' }, productId);
    await upsertRow(admin, 'clients', { name: 'Outro Nome' }, clientId);
    await deleteRow(admin, 'products', productId);
    await deleteRow(admin, 'clients', clientId);

    await syncDevices(admin, technicianA, admin);

    expect(await admin.getOrder(orderId)).toMatchObject({
      completionSnapshot: { clientName: 'Padaria Central' },
      productApplications: [{ productSnapshot: PRODUCT_FIELDS }],
    });
  });
});

describe('a reassigned order', () => {
  async function reassignStartedOrder() {
    const team = await createTestTeam(server);
    const { attendant, technicianA, technicianB, orderId } = team;
    await startOrder(technicianA, orderId);
    await updateOrder(attendant, orderId, { technicianId: getMemberId(technicianB) });
    await syncDevices(attendant, technicianA);
    return team;
  }

  it('reaches the new device with its client and leaves the old one', async () => {
    const { attendant, technicianA, technicianB, orderId, clientId } = await createTestTeam(server);
    await updateOrder(attendant, orderId, { technicianId: getMemberId(technicianB) });

    await syncDevices(attendant, technicianA, technicianB);

    expect(await technicianB.listOrderIds()).toEqual([orderId]);
    expect([...technicianB.getWorkingSet().tables.clients.keys()]).toEqual([clientId]);
    expect(JSON.stringify(await technicianA.dumpStorage())).not.toContain(clientId);
  });

  it('stays where it was started, through syncs and restarts, until it is finished', async () => {
    const { attendant, technicianA, orderId } = await reassignStartedOrder();
    const applicationId = await addProduct(technicianA, orderId);
    await addSignature(technicianA, orderId);
    await technicianA.sync();
    await technicianA.restart();
    expect(technicianA.getWorkingSet().retainedOrders.get(orderId)?.reason).toBe('reassigned');
    expect(await technicianA.listOrderIds({ statuses: ['in_progress'] })).toEqual([orderId]);

    await finishOrder(technicianA, orderId);
    await syncDevices(technicianA, attendant);

    expect(await attendant.getOrder(orderId)).toMatchObject({
      completionSnapshot: { clientName: 'Padaria Central' },
      productApplications: [{ id: applicationId }],
    });
    expect(technicianA.getWorkingSet().retainedOrders.size).toBe(0);
    expect(await technicianA.listOrderIds({ statuses: ['completed'] })).toEqual([orderId]);
  });

  it('leaves with its client when the technician dismisses it', async () => {
    const { technicianA, orderId, clientId } = await reassignStartedOrder();

    await technicianA.dispatch(dismissReassignedOrder(orderId));

    expect(await technicianA.listOrderIds()).toEqual([]);
    expect(JSON.stringify(await technicianA.dumpStorage())).not.toContain(clientId);
  });
});

describe('edits on two devices', () => {
  it('gives distinct, gapless numbers to two orders created offline as T-1', async () => {
    const { users, attendant, technicianA } = await createTestTeam(server);
    const devices = [attendant, await startDevice(server, users.admin)];
    const drafts = await Promise.all(
      devices.map(async (device) => device.getOrder(await createOrder(device, technicianA))),
    );
    expect(drafts.map((order) => order.temporaryNumber)).toEqual(['T-1', 'T-1']);

    await Promise.all(devices.map((device) => device.sync()));

    const orders = await Promise.all(drafts.map(({ id }, index) => devices[index].getOrder(id)));
    expect(orders.map((order) => order.number).sort()).toEqual([2, 3]);
    expect(orders).toMatchObject(drafts.map(({ documentCode }) => ({ documentCode })));
  });

  it('keeps ten of twelve photos and reports the other two', async () => {
    const { attendant, technicianA, orderId } = await createTestTeam(server);
    for (const device of [attendant, technicianA]) {
      for (let count = 0; count < 6; count++) await addPhoto(device, orderId);
    }

    await syncDevices(attendant, technicianA);

    const expectedItem = { state: 'rejected', lastError: 'photo_limit_exceeded', isHeld: true };
    expect((await technicianA.getOrder(orderId)).photos).toHaveLength(10);
    expect(technicianA.listSyncItems()).toMatchObject([expectedItem, expectedItem]);
  });

  it('lists a superseded edit until the user dismisses it', async () => {
    const { admin, attendant, clientId } = await createTestTeam(server);
    await upsertRow(attendant, 'clients', { name: 'Older' }, clientId);
    server.clock.advanceTime(1000);
    await upsertRow(admin, 'clients', { name: 'Newer' }, clientId);

    await syncDevices(admin, attendant);
    await attendant.restart();

    expect(attendant.getWorkingSet().tables.clients.get(clientId)?.name).toBe('Newer');
    expect(attendant.getStatus()).toMatchObject({ supersededCount: 1, unsentCount: 0 });
    await attendant.dispatch(discardOperation(attendant.listSyncItems()[0].id));
    expect(attendant.listSyncItems()).toEqual([]);
  });

  it('keeps an edit that is saved while a pull of its order is in flight', async () => {
    const { attendant, technicianA, orderId } = await createTestTeam(server);
    await updateOrder(attendant, orderId, { scheduledTime: '14:00' });
    await attendant.sync();
    let orderBeforePush;
    technicianA.network.interceptNextRequest('/sync/pull', async (_config, forward) => {
      const response = await forward();
      await updateOrder(technicianA, orderId, { technicianNotes: 'Ralo aberto' });
      return response;
    });
    technicianA.network.interceptNextRequest('/sync/push', async (_config, forward) => {
      orderBeforePush = await technicianA.getOrder(orderId);
      return forward();
    });

    await syncDevices(technicianA, attendant);

    const expectedFields = { scheduledTime: '14:00', technicianNotes: 'Ralo aberto' };
    expect(orderBeforePush).toMatchObject(expectedFields);
    expect(await attendant.getOrder(orderId)).toMatchObject(expectedFields);
  });
});

describe.each([
  ['ahead', 365 * DAY_MS],
  ['behind', -365 * DAY_MS],
])('a clock that is a year %s', (_direction, clockSkewMs) => {
  it('neither loses its own edit nor wins over a later one', async () => {
    const { admin, attendant, clientId } = await createTestTeam(server);
    const getClientName = () => admin.getWorkingSet().tables.clients.get(clientId)?.name;
    attendant.clockSkewMs = clockSkewMs;

    await upsertRow(attendant, 'clients', { name: 'Skewed' }, clientId);
    await syncDevices(attendant, admin);
    expect(getClientName()).toBe('Skewed');

    await upsertRow(attendant, 'clients', { name: 'Earlier' }, clientId);
    server.clock.advanceTime(60_000);
    await upsertRow(admin, 'clients', { name: 'Later' }, clientId);
    await syncDevices(admin, attendant, admin);
    expect(getClientName()).toBe('Later');
  });

  it('is corrected and warned about, also after a restart offline', async () => {
    const { technicianA } = await createTestTeam(server);
    technicianA.clockSkewMs = clockSkewMs;

    await technicianA.sync();
    await technicianA.restart();

    const errorMs = Date.parse(technicianA.getNow()) - server.clock.getNow().getTime();
    expect(Math.abs(errorMs)).toBeLessThan(60_000);
    expect(technicianA.getStatus().isClockWrong).toBe(true);
    technicianA.clockSkewMs = 0;
    await technicianA.sync();
    expect(technicianA.getStatus().isClockWrong).toBe(false);
  });
});

describe('a rejected operation', () => {
  it('blocks no other, is not sent again by itself, and succeeds on Retry', async () => {
    const { attendant } = await createTestTeam(server);
    const clientIds = [await createClient(attendant, 'A'), await createClient(attendant, 'B')];
    const listPresence = () =>
      clientIds.map((id) => attendant.getWorkingSet().tables.clients.has(id));
    attendant.network.interceptNextRequest('/sync/push', extendFirstPayload({ name: '' }));

    await syncDevices(attendant, attendant);

    expect(listPresence()).toEqual([false, true]);
    expect(attendant.listSyncItems()).toMatchObject([
      { state: 'rejected', lastError: 'invalid_payload', attempts: 1, subject: { name: 'A' } },
    ]);
    expect(attendant.getStatus()).toMatchObject({ pendingCount: 0, unsentCount: 1 });

    await attendant.dispatch(retryOperation(attendant.listSyncItems()[0].id));
    await attendant.sync();
    expect(listPresence()).toEqual([true, true]);
    expect(attendant.listSyncItems()).toEqual([]);
  });

  it('changes nothing when it names a protected field, a foreign id or a field outside the role', async () => {
    const { attendant, technicianA, orderId } = await createTestTeam(server);
    const otherTeam = await createTestTeam(server);
    const expectedOrder = await attendant.getOrder(orderId);
    const cases = [
      [attendant, { number: 99 }, 'protected_field'],
      [attendant, { clientId: otherTeam.clientId }, 'forbidden'],
      [technicianA, { scheduledDate: '2027-04-01' }, 'forbidden'],
    ] as const;

    for (const [device, fields, expectedCode] of cases) {
      await updateOrder(device, orderId, { technicianNotes: 'Nota' });
      device.network.interceptNextRequest('/sync/push', extendFirstPayload(fields));
      await device.sync();
      expect(device.listSyncItems().at(-1)?.lastError).toBe(expectedCode);
      expect(await device.getOrder(orderId)).toEqual(expectedOrder);
    }
    await expect(createClient(technicianA)).rejects.toMatchObject({ code: 'forbidden' });
  });
});
