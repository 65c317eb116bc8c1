import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../../server/test/test-server';
import { watchOrders } from '../../src/store/order-thunks';
import {
  completeSignIn,
  redownloadData,
  restoreSession,
  signOut,
} from '../../src/store/session-thunks';
import { FaultyStorage } from '../device/faulty-storage';
import { syncDevices, type TestDevice } from '../device/test-device';
import { createTestTeam } from '../device/test-team';
import {
  addPhoto,
  addProduct,
  addSignature,
  buildSchedule,
  createClient,
  createOrder,
  deleteRow,
  finishOrder,
  getMemberId,
  performVisit,
  startOrder,
  updateOrder,
} from '../device/user-actions';

const server = await startTestServer();
afterAll(server.close);

/** Repeats a scenario with a kill at its first write, then at its second, until it runs to its end. */
async function killAtEachWrite<State>(
  device: TestDevice,
  scenario: {
    prepare: () => Promise<State>;
    run: (state: State) => Promise<unknown>;
    verify: (state: State) => Promise<void>;
  },
) {
  for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
    const state = await scenario.prepare();
    device.storage.scheduleFault('kill', writeCount);
    await scenario.run(state).catch((error) => {
      if (!device.storage.isKilled) throw error;
    });
    wasKilled = device.storage.isKilled;
    await device.restart();
    await scenario.verify(state);
  }
}

/** One save of a new client and an order for it, as the order form makes. */
function saveClientWithOrder(device: TestDevice, clientId: string, orderId: string) {
  const schedule = buildSchedule({ clientId, technicianId: getMemberId(device) });
  return device.save([
    { table: 'clients', rowId: clientId, op: 'upsert', payload: { name: 'A', address: 'B' } },
    { table: 'serviceOrders', rowId: orderId, op: 'upsert', payload: schedule },
  ]);
}

describe('a kill at any storage write', () => {
  it('of a visit and its sync loses nothing that was reported as saved', async () => {
    const { users, attendant, technicianA } = await createTestTeam(server);
    await killAtEachWrite(technicianA, {
      async prepare() {
        const orderId = await createOrder(attendant, technicianA);
        await syncDevices(attendant, technicianA);
        return { orderId, savedFields: {}, mediaKeys: [] as string[] };
      },
      async run({ orderId, savedFields, mediaKeys }) {
        await startOrder(technicianA, orderId);
        Object.assign(savedFields, { startedAt: expect.any(String) });
        const id = await addProduct(technicianA, orderId);
        Object.assign(savedFields, { productApplications: [{ id }] });
        mediaKeys.push(await addPhoto(technicianA, orderId));
        mediaKeys.push(await addSignature(technicianA, orderId));
        await finishOrder(technicianA, orderId);
        Object.assign(savedFields, { status: 'completed' });
        await technicianA.sync();
      },
      async verify({ orderId, savedFields, mediaKeys }) {
        expect(await technicianA.getOrder(orderId)).toMatchObject(savedFields);
        await technicianA.sync();
        // With an empty queue, the device shows the server's row.
        expect(technicianA.getWorkingSet().queue).toEqual([]);
        expect(await technicianA.getOrder(orderId)).toMatchObject(savedFields);
        for (const mediaKey of mediaKeys) await users.admin.api.media.downloadMedia(mediaKey);
      },
    });
  });

  it('of a sync never shows an earlier edit over a later one', async () => {
    const { attendant, technicianA, clientId } = await createTestTeam(server);
    // The server clamps stamps from the future, so the queued ones stay newer than its rows.
    technicianA.clockSkewMs = 500;
    await killAtEachWrite(technicianA, {
      async prepare() {
        const orderId = await createOrder(attendant, technicianA, { clientId });
        await syncDevices(attendant, technicianA);
        await updateOrder(technicianA, orderId, { technicianNotes: 'First' });
        await updateOrder(technicianA, orderId, { technicianNotes: 'Second' });
        return orderId;
      },
      run: () => technicianA.sync(),
      async verify(orderId) {
        expect((await technicianA.getOrder(orderId)).technicianNotes).toBe('Second');
      },
    });
  });

  it('of a save with two operations keeps both or neither', async () => {
    const { attendant } = await createTestTeam(server);
    await killAtEachWrite(attendant, {
      prepare: () => attendant.sync(),
      run: () => saveClientWithOrder(attendant, randomUUID(), randomUUID()),
      async verify() {
        expect([0, 2]).toContain(attendant.getStatus().pendingCount);
        await attendant.sync();
        expect(attendant.listSyncItems()).toEqual([]);
      },
    });
  });

  it('of a pull leaves each order in the index once, under its date', async () => {
    const { attendant, technicianA, orderId } = await createTestTeam(server);
    let dayCount = 0;
    async function moveOrder() {
      await updateOrder(attendant, orderId, { scheduledDate: `${2030 + dayCount++}-01-01` });
      await attendant.sync();
    }
    await killAtEachWrite(technicianA, {
      prepare: moveOrder,
      run: () => technicianA.sync(),
      async verify() {
        const { scheduledDate } = await technicianA.getOrder(orderId);
        expect(await technicianA.listOrderIds()).toEqual([orderId]);
        expect(await technicianA.listOrderIds({ fromDate: scheduledDate })).toEqual([orderId]);
        await moveOrder();
        await technicianA.sync();
        expect(await technicianA.listOrderIds()).toEqual([orderId]);
      },
    });
  });

  it("of a sign-in never sends one user's queue under another's token", async () => {
    const { users, admin, attendant } = await createTestTeam(server);
    await killAtEachWrite(attendant, {
      async prepare() {
        await attendant.signIn(users.attendant);
        attendant.network.requestUrls = [];
        return createClient(attendant);
      },
      run: () => attendant.dispatch(completeSignIn(users.admin)),
      async verify(clientId) {
        const token = await attendant.platform.tokenStore.getToken();
        await syncDevices(attendant, admin);
        expect(admin.getWorkingSet().tables.clients.has(clientId)).toBe(
          token === users.attendant.token,
        );
      },
    });
  });

  it('of a sign-out is followed by complete data at the next sign-in', async () => {
    const { users, technicianA, orderId } = await createTestTeam(server);
    const { pests } = technicianA.getWorkingSet().tables;
    await killAtEachWrite(technicianA, {
      prepare: async () => undefined,
      run: () => technicianA.dispatch(signOut()),
      async verify() {
        await technicianA.signIn(await server.signInWithEmail(users.technicianA.user.email));
        expect(await technicianA.listOrderIds()).toEqual([orderId]);
        expect(technicianA.getWorkingSet().tables.pests.size).toBe(pests.size);
      },
    });
  });
});

describe('full storage', () => {
  it('fails the save visibly and queues no part of it', async () => {
    const { attendant } = await createTestTeam(server);
    attendant.storage.scheduleFault('full', 2);

    await expect(saveClientWithOrder(attendant, randomUUID(), randomUUID())).rejects.toMatchObject({
      code: 'storage_full',
    });

    await attendant.restart();
    expect(attendant.listSyncItems()).toEqual([]);
  });

  it('fails the sync visibly, and the same rows arrive once there is space', async () => {
    const { attendant, technicianA, orderId } = await createTestTeam(server);
    await deleteRow(attendant, 'serviceOrders', orderId);
    const nextOrderId = await createOrder(attendant, technicianA);
    technicianA.storage.scheduleFault('full', 3);

    await syncDevices(attendant, technicianA);
    expect(technicianA.getStatus().storageErrorCode).toBe('storage_full');
    technicianA.storage.clearFaults();
    await technicianA.sync();

    expect(technicianA.getStatus().storageErrorCode).toBeNull();
    expect(await technicianA.listOrderIds()).toEqual([nextOrderId]);
  });

  it('keeps neither the app from opening nor a visit and its files from the server', async () => {
    const { attendant, technicianA, orderId } = await createTestTeam(server);
    const { photoKey } = await performVisit(technicianA, orderId);
    const fullStorage = new FaultyStorage();
    fullStorage.scheduleFault('full');

    await technicianA.restart(fullStorage);
    await syncDevices(technicianA, technicianA, attendant);

    expect(technicianA.getSession().status).toBe('ready');
    expect(await attendant.getOrder(orderId)).toMatchObject({
      status: 'completed',
      photos: [{ remoteKey: photoKey }],
    });
    expect(technicianA.network.requestUrls.filter((url) => /photos/.test(url))).toHaveLength(1);
  });
});

describe('an unreadable key', async () => {
  const { attendant, technicianA, orderId } = await createTestTeam(server);
  await startOrder(technicianA, orderId);

  it.each([/user$/, /token/, /member$/, /operations/, /checkpoint/, /clients/, /orders/])(
    'matching %s is an error at launch, and nothing is erased',
    async (keyPattern) => {
      const storage = Object.assign(new FaultyStorage(), { unreadableKeyPattern: keyPattern });

      await technicianA.restart(storage);

      expect(technicianA.getSession()).toMatchObject({
        status: 'storageError',
        storageErrorCode: 'storage_unreadable',
      });
      expect(await technicianA.dispatch(signOut())).toBe(false);
      expect(storage.writes).toEqual([]);
      storage.clearFaults();
      await technicianA.dispatch(restoreSession());
      expect(technicianA.getStatus().pendingCount).toBe(1);
    },
  );

  it('of a corrupt order is an error, which downloading again repairs with the queue intact', async () => {
    const clientId = await createClient(attendant);
    const { items } = await attendant.dumpStorage();
    const orderKey = Object.keys(items).find((key) => key.endsWith(orderId))!;
    await attendant.platform.keyValueStore.setItem(orderKey, '{"id":');

    attendant.dispatch(watchOrders([orderId]));
    await attendant.waitUntil(() => attendant.getSession().status === 'storageError');
    await attendant.dispatch(redownloadData());
    expect(attendant.getStatus().pendingCount).toBe(1);
    await attendant.sync();

    expect(await attendant.getOrder(orderId)).toMatchObject({ number: 1 });
    expect(attendant.getWorkingSet().tables.clients.has(clientId)).toBe(true);
  });
});

describe('two browser tabs', () => {
  it('lose no operation and send none twice', async () => {
    const { attendant, technicianA, clientId } = await createTestTeam(server);
    const tabs = [attendant, await attendant.openTab()];
    const pushedIds: string[] = [];
    const orderIds: string[] = [];

    await Promise.all(
      tabs.map(async (tab) => {
        tab.network.interceptRequests('/sync/push', (config, forward) => {
          pushedIds.push(...JSON.parse(config.data).ops.map(({ rowId }) => rowId));
          return forward();
        });
        for (let count = 0; count < 5; count++) {
          orderIds.push(await createOrder(tab, technicianA, { clientId }));
          await tab.sync();
        }
      }),
    );

    expect(pushedIds.toSorted()).toEqual(orderIds.toSorted());
    for (const tab of tabs) {
      const orders = await Promise.all(orderIds.map((id) => tab.getOrder(id)));
      expect(new Set(orders.map((order) => order.temporaryNumber)).size).toBe(10);
      expect(await tab.listOrderIds()).toHaveLength(11);
    }
  });

  it("show each other's saves offline, and one sends what the other left", async () => {
    const { attendant, technicianA, orderId } = await createTestTeam(server);
    const otherTab = await technicianA.openTab();

    await performVisit(otherTab, orderId);
    await otherTab.kill();
    await technicianA.waitUntil(
      () => technicianA.getWorkingSet().localOrders.get(orderId)?.status === 'completed',
    );
    await syncDevices(technicianA, attendant);

    expect((await attendant.getOrder(orderId)).status).toBe('completed');
    expect(technicianA.listSyncItems()).toEqual([]);
  });

  it('sign out together', async () => {
    const { attendant } = await createTestTeam(server);
    const otherTab = await attendant.openTab();

    await attendant.dispatch(signOut());
    await otherTab.waitUntil(() => otherTab.getSession().status === 'signedOut');

    expect(Object.keys((await otherTab.dumpStorage()).items)).toEqual(['suindara/formatVersion']);
  });
});
