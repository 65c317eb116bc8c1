import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { COMPANY_REQUEST, createTestAdmin } from '../../../server/test/test-company';
import { startTestServer } from '../../../server/test/test-server';
import { loadMedia, retryUpload } from '../../src/store/media-thunks';
import { createCompany, joinCompany } from '../../src/store/session-thunks';
import { selectUploadState } from '../../src/store/sync-items';
import { discardOperation } from '../../src/store/sync-thunks';
import {
  dropRequest,
  dropResponse,
  respondAsCaptivePortal,
  respondWithError,
} from '../device/faulty-network';
import { startDevice, syncDevices, TestDevice } from '../device/test-device';
import { createTestTeam } from '../device/test-team';
import {
  addPhoto,
  createImageBytes,
  createOrder,
  deleteRow,
  performVisit,
  setCompanySignature,
} from '../device/user-actions';

const server = await startTestServer();
afterAll(server.close);

describe('a lost response', () => {
  async function startDeviceWithoutCompany() {
    const device = await new TestDevice(server).restart();
    return device.signIn(await server.signInAsUser('Elisa'));
  }

  it('of a push yields one order and one number', async () => {
    const { attendant, technicianA } = await createTestTeam(server);
    const orderId = await createOrder(attendant, technicianA);
    attendant.network.interceptNextRequest('/sync/push', dropResponse);

    await attendant.sync();
    expect(attendant.getStatus()).toMatchObject({ pendingCount: 2, errorCode: 'unreachable' });
    const nextOrderId = await createOrder(attendant, technicianA);
    await attendant.sync();

    expect(attendant.listSyncItems()).toEqual([]);
    expect((await attendant.getOrder(orderId)).number).toBe(2);
    expect((await attendant.getOrder(nextOrderId)).number).toBe(3);
  });

  it('of a Finish and of its uploads is reported as success on the repeat', async () => {
    const { attendant, technicianA, orderId } = await createTestTeam(server);
    const { photoKey } = await performVisit(technicianA, orderId);
    for (const urlPrefix of ['/sync/push', '/signatures', '/photos']) {
      technicianA.network.interceptNextRequest(urlPrefix, dropResponse);
      await technicianA.sync();
      expect(technicianA.getStatus().errorCode).toBe('unreachable');
    }

    await syncDevices(technicianA, attendant);

    expect(technicianA.listSyncItems()).toEqual([]);
    expect((await attendant.getOrder(orderId)).photos).toMatchObject([{ remoteKey: photoKey }]);
    expect(attendant.getWorkingSet().tables.heldWork.size).toBe(0);
  });

  it('of a company creation is followed by one company', async () => {
    const device = await startDeviceWithoutCompany();
    device.network.interceptNextRequest('/companies', dropResponse);
    const { companies } = server.dependencies.database.models;
    const expectedCount = (await companies.count()) + 1;

    await expect(device.dispatch(createCompany(COMPANY_REQUEST))).rejects.toThrow('timed out');
    await device.dispatch(createCompany(COMPANY_REQUEST));
    await device.sync();

    expect(device.getSession().status).toBe('ready');
    expect(await companies.count()).toBe(expectedCount);
  });

  it.each(['repeat', 'restart'])('of an invite redemption is recovered by a %s', async (action) => {
    const admin = await createTestAdmin(server);
    const { code } = await admin.api.invites.createInvite('technician');
    const device = await startDeviceWithoutCompany();
    device.network.interceptNextRequest('/invites/redeem', dropResponse);

    await expect(device.dispatch(joinCompany({ code }))).rejects.toThrow('timed out');
    await (action === 'repeat' ? device.dispatch(joinCompany({ code })) : device.restart());
    await device.waitUntil(() => device.getSession().status === 'firstSync');
    await device.sync();

    expect(device.getWorkingSet().tables.members.size).toBe(2);
  });
});

describe('a failing server', async () => {
  const { technicianA: device, orderId: finishedOrderId } = await createTestTeam(server);
  await performVisit(device, finishedOrderId);
  const expectedStorage = await device.dumpStorage();

  it.each([
    ['a 500', respondWithError('internal_error'), 'internal_error'],
    ['a 429', respondWithError('rate_limited', { 'retry-after': '30' }), 'rate_limited'],
    ['a 426', respondWithError('app_outdated'), 'app_outdated'],
    ['a timeout', dropRequest, 'unreachable'],
    ["a captive portal's 200", respondAsCaptivePortal, 'unreachable'],
  ])('leaves storage untouched after ten times %s', async (_name, interceptor, errorCode) => {
    device.network.interceptRequests('/', interceptor);
    onTestFinished(() => device.network.clearFaults());

    for (let count = 0; count < 10; count++) await device.sync();

    expect(device.getStatus()).toMatchObject({ pendingCount: 7, errorCode });
    expect(await device.dumpStorage()).toEqual(expectedStorage);
  });

  it('receives the whole queue once it works again', async () => {
    await device.sync();

    expect(device.getStatus()).toMatchObject({ unsentCount: 0, errorCode: null });
    expect((await device.getOrder(finishedOrderId)).status).toBe('completed');
  });

  it('that fails only the push still delivers new orders', async () => {
    const { admin, technicianA, orderId } = await createTestTeam(server);
    await addPhoto(technicianA, orderId);
    const newOrderId = await createOrder(admin, technicianA);
    technicianA.network.interceptRequests('/sync/push', respondWithError('internal_error'));

    await syncDevices(admin, technicianA);

    expect(await technicianA.listOrderIds()).toEqual([orderId, newOrderId]);
    expect(technicianA.getStatus()).toMatchObject({ pendingCount: 2, errorCode: 'internal_error' });
  });

  it('does not keep the app from opening, with unopened orders and the company signatures', async () => {
    const { admin, technicianA, orderId } = await createTestTeam(server);
    const mediaKey = await setCompanySignature(admin);
    await syncDevices(admin, technicianA);
    technicianA.network.interceptRequests('/', dropRequest);

    await technicianA.restart();
    await technicianA.sync();

    expect(technicianA.getSession()).toMatchObject({ status: 'ready', isExpired: false });
    expect(await technicianA.listOrderIds({ fromDate: '2027-03-10' })).toEqual([orderId]);
    expect(await technicianA.getOrder(orderId)).toMatchObject({ number: 1 });
    expect(await technicianA.dispatch(loadMedia(mediaKey))).toMatchObject({
      bytes: await createImageBytes(mediaKey),
    });
  });
});

describe('an upload', () => {
  it('counts no attempt while offline, and is accepted after the order is completed', async () => {
    const { users, technicianA, orderId } = await createTestTeam(server);
    const { photoKey } = await performVisit(technicianA, orderId);
    technicianA.network.interceptRequests('/photos', dropRequest);

    for (let count = 0; count < 10; count++) await technicianA.sync();
    expect(technicianA.listSyncItems()).toMatchObject([
      { mediaKey: photoKey, state: 'pending', attempts: 0 },
    ]);
    technicianA.network.clearFaults();
    await technicianA.sync();

    expect(await users.admin.api.media.downloadMedia(photoKey)).toEqual(
      await createImageBytes(photoKey),
    );
  });

  it('fails after five attempts while online, and waits for Retry', async () => {
    const { technicianA, orderId } = await createTestTeam(server);
    onTestFinished(() => technicianA.kill());
    const photoKey = await addPhoto(technicianA, orderId);
    const getUploadState = () => selectUploadState(technicianA.store.getState(), photoKey);
    technicianA.network.interceptRequests('/photos', dropRequest);
    technicianA.platform.connectivity.setOnline(true);

    const states = [];
    for (let count = 0; count < 6; count++) {
      await technicianA.sync();
      states.push(getUploadState());
    }

    expect(states).toEqual(['pending', 'pending', 'pending', 'pending', 'failed', 'failed']);
    expect(technicianA.network.requestUrls.filter((url) => url.startsWith('/photos'))).toHaveLength(
      5,
    );
    expect(technicianA.getStatus()).toMatchObject({ pendingCount: 1, failedUploadCount: 1 });
    technicianA.network.clearFaults();
    await technicianA.dispatch(retryUpload(photoKey));
    await technicianA.waitUntil(() => getUploadState() === 'uploaded');
  });

  it('is dropped when the server refused its row and nothing refers to the file', async () => {
    const { users, admin } = await createTestTeam(server);
    const otherDevice = await startDevice(server, users.admin);
    await setCompanySignature(admin);
    server.clock.advanceTime(1000);
    await setCompanySignature(otherDevice);

    await syncDevices(otherDevice, admin);

    expect(admin.listSyncItems()).toMatchObject([{ kind: 'operation', state: 'superseded' }]);
  });

  it('of a signature that a queued Finish nests survives discarding its own operation', async () => {
    const { users, technicianA, orderId } = await createTestTeam(server);
    const { signatureKey } = await performVisit(technicianA, orderId);
    const item = technicianA
      .getWorkingSet()
      .queue.find(({ mediaKeys }) => mediaKeys.includes(signatureKey));

    await technicianA.dispatch(discardOperation(item!.operation.id));
    await technicianA.sync();

    expect(await users.admin.api.media.downloadMedia(signatureKey)).toEqual(
      await createImageBytes(signatureKey),
    );
  });

  it('leaves nothing pending for a photo that was deleted before it synced', async () => {
    const { technicianA, orderId } = await createTestTeam(server);
    await addPhoto(technicianA, orderId);
    const [photo] = (await technicianA.getOrder(orderId)).photos;
    await deleteRow(technicianA, 'photos', photo.id, { orderId });

    await technicianA.sync();

    expect(technicianA.listSyncItems()).toEqual([]);
    expect((await technicianA.getOrder(orderId)).photos).toEqual([]);
  });
});
