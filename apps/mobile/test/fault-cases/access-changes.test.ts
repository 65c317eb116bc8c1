import { afterAll, afterEach, describe, expect, it } from 'vitest';

import { COMPANY_REQUEST, expireSubscription } from '../../../server/test/test-company';
import { startTestServer } from '../../../server/test/test-server';
import { signOut } from '../../src/store/session-thunks';
import { dropRequest } from '../device/faulty-network';
import { syncDevices, type TestDevice } from '../device/test-device';
import { createTestTeam, DAY_MS, renewSubscription } from '../device/test-team';
import {
  addPhoto,
  addProduct,
  addSignature,
  createClient,
  createImageBytes,
  createOrder,
  finishOrder,
  getMemberId,
  performVisit,
  startOrder,
} from '../device/user-actions';

const server = await startTestServer();
afterAll(server.close);
afterEach(server.clock.resetTime);

async function dumpStorageText(device: TestDevice) {
  return JSON.stringify(await device.dumpStorage());
}

describe('a session', () => {
  it('that expired in 30 days offline keeps its queue for the same user, and from another', async () => {
    const { company, users, technicianA: device, orderId } = await createTestTeam(server);
    await renewSubscription(server, company.id);
    await performVisit(device, orderId);
    server.clock.advanceTime(31 * DAY_MS);

    await device.sync();
    expect(device.getSession()).toMatchObject({ status: 'ready', isExpired: true });
    expect(await device.dispatch(signOut())).toBe(false);

    device.network.requestUrls = [];
    await device.signIn(await server.signInWithEmail(users.admin.user.email));
    expect(device.network.requestUrls).not.toContain('/sync/push');
    expect(device.listSyncItems()).toEqual([]);
    expect((await device.getOrder(orderId)).status).toBe('scheduled');
    expect(await device.dispatch(signOut())).toBe(true);

    await device.signIn(await server.signInWithEmail(users.technicianA.user.email));
    expect(device.getWorkingSet().queue).toEqual([]);
    expect((await device.getOrder(orderId)).status).toBe('completed');
  });

  it('with only a file pending ends only after confirmation, and leaves nothing', async () => {
    const { users, technicianA, orderId } = await createTestTeam(server);
    await addPhoto(technicianA, orderId);
    technicianA.network.interceptRequests('/photos', dropRequest);
    await technicianA.sync();
    const revocation = new Promise((resolve) =>
      technicianA.network.interceptNextRequest('/auth/sign-out', (_config, forward) =>
        forward().finally(() => resolve(undefined)),
      ),
    );

    expect(technicianA.getStatus().pendingCount).toBe(1);
    expect(await technicianA.dispatch(signOut())).toBe(false);
    expect(await technicianA.dispatch(signOut({ discardUnsentWork: true }))).toBe(true);

    await revocation;
    expect(await dumpStorageText(technicianA)).not.toContain(users.technicianA.user.id);
    expect(await technicianA.platform.tokenStore.getToken()).toBeNull();
    await expect(users.technicianA.api.account.getAccount()).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

describe('a role', () => {
  it('decides which rows a device stores, from the next sync on', async () => {
    const { users, admin, technicianA, technicianB, orderId } = await createTestTeam(server);
    const otherOrderId = await createOrder(admin, technicianB);
    const { clientId: otherClientId } = await admin.getOrder(otherOrderId);
    await admin.sync();

    for (const role of ['technician', 'attendant', 'technician'] as const) {
      await users.admin.api.members.changeRole(getMemberId(technicianA), role);
      await technicianA.sync();

      const isOffice = role === 'attendant';
      expect(technicianA.getWorkingSet().member.role).toBe(role);
      expect(await technicianA.listOrderIds()).toEqual(
        isOffice ? [orderId, otherOrderId] : [orderId],
      );
      expect((await dumpStorageText(technicianA)).includes(otherClientId)).toBe(isOffice);
    }
  });
});

describe('a removed member', () => {
  it.each([
    [6, 1],
    [8, 0],
  ])(
    'who syncs after %i days leaves %i visits, and no data on the device',
    async (dayCount, expectedCount) => {
      const { company, users, admin, technicianA, orderId } = await createTestTeam(server);
      const { photoKey } = await performVisit(technicianA, orderId);
      await users.admin.api.members.removeMember(getMemberId(technicianA));
      server.clock.advanceTime(dayCount * DAY_MS);

      await technicianA.sync();
      await technicianA.waitUntil(() => technicianA.getSession().wasRemoved);
      await admin.sync();

      expect([...admin.getWorkingSet().tables.heldWork.values()]).toMatchObject(
        Array(expectedCount).fill({ reason: 'member_removed', photos: [{ remoteKey: photoKey }] }),
      );
      expect(technicianA.getSession().status).toBe('noCompany');
      expect(await dumpStorageText(technicianA)).not.toContain(company.id);
    },
  );

  it('erases nothing while a file of the handed-over work is unsent', async () => {
    const { users, technicianA, orderId } = await createTestTeam(server);
    const { signatureKey } = await performVisit(technicianA, orderId);
    await users.admin.api.members.removeMember(getMemberId(technicianA));
    technicianA.network.interceptNextRequest('/signatures', dropRequest);

    await technicianA.sync();
    expect(technicianA.getStatus().pendingCount).toBeGreaterThan(0);
    await technicianA.sync();
    await technicianA.waitUntil(() => technicianA.getSession().wasRemoved);

    expect(await users.admin.api.media.downloadMedia(signatureKey)).toEqual(
      await createImageBytes(signatureKey),
    );
  });

  it('who has joined another company pushes nothing into it', async () => {
    const { users, attendant } = await createTestTeam(server);
    await createClient(attendant);
    await users.admin.api.members.removeMember(getMemberId(attendant));
    const { company } = await users.attendant.api.companies.createCompany(COMPANY_REQUEST);

    await attendant.signIn(await server.signInWithEmail(users.attendant.user.email));
    await attendant.waitUntil(() => attendant.getSession().status === 'firstSync');
    await attendant.sync();

    expect(attendant.getWorkingSet().company?.id).toBe(company.id);
    expect(attendant.getWorkingSet().tables.clients.size).toBe(0);
  });
});

describe('a subscription that expires while a device is offline', () => {
  it('takes the started order, and defers the rest until payment', async () => {
    const { company, attendant, technicianA, orderId } = await createTestTeam(server);
    const laterOrderId = await createOrder(attendant, technicianA);
    await syncDevices(attendant, technicianA);
    await startOrder(technicianA, orderId);
    server.clock.advanceTime(1000);
    await expireSubscription(server, company.id);
    server.clock.advanceTime(DAY_MS);
    await performVisit(technicianA, laterOrderId);

    await technicianA.sync();
    await addProduct(technicianA, orderId);
    await addSignature(technicianA, orderId);
    await finishOrder(technicianA, orderId);
    await syncDevices(technicianA, attendant);

    const query = { statuses: ['completed'] } as const;
    expect(await attendant.listOrderIds(query)).toEqual([orderId]);
    expect(await technicianA.listOrderIds(query)).toEqual([orderId, laterOrderId]);
    expect(technicianA.getStatus()).toMatchObject({ deferredCount: 5, pendingCount: 7 });
    await expect(createClient(attendant)).rejects.toMatchObject({ code: 'subscription_expired' });

    await renewSubscription(server, company.id);
    await syncDevices(technicianA, attendant);
    expect(technicianA.listSyncItems()).toEqual([]);
    expect(await attendant.listOrderIds(query)).toEqual([orderId, laterOrderId]);
  });
});
