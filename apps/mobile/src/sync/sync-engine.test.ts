import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { addDays } from '@suindara/shared/formats/calendar-date';
import { MAX_PULL_PAGE_ORDERS } from '@suindara/shared/schemas/limits';

import { dropRequest, respondWithError } from '../../test/device/faulty-network';
import { syncDevices, TestDevice } from '../../test/device/test-device';
import { createMemoryTestServer, createTestTeam } from '../../test/device/test-team';
import {
  addPhoto,
  addProduct,
  buildSchedule,
  getMemberId,
  setCompanySignature,
  startOrder,
} from '../../test/device/user-actions';
import * as inputPriority from '../platform/input-priority';
import { loadMedia } from '../store/media-thunks';
import { loadOrders, watchOrders } from '../store/order-thunks';
import { preloadMatchingOrders, preloadOrder, preloadOrderIndex } from '../store/preload-thunks';
import { discardOperation, setForeground } from '../store/sync-thunks';
import { MEDIA_CACHE_BYTES } from './steps/evict-media';
import { RowOverlay } from './view/row-overlay';

afterEach(() => void vi.useRealTimers());

/** Cancelled orders, one per day from 2020 on. */
async function addHistory(device: TestDevice, clientId: string, orderCount: number) {
  const fields = { clientId, technicianId: getMemberId(device), cancelledAt: device.getNow() };
  await device.save(
    Array.from({ length: orderCount }, (_, index) => ({
      table: 'serviceOrders',
      rowId: randomUUID(),
      op: 'upsert',
      payload: buildSchedule({ ...fields, scheduledDate: addDays('2020-01-01', index) }),
    })),
  );
  await device.sync();
}

async function countRequests(device: TestDevice, urlPrefix: string, durationMs: number) {
  device.network.requestUrls = [];
  await vi.advanceTimersByTimeAsync(durationMs);
  return device.network.requestUrls.filter((url) => url.startsWith(urlPrefix)).length;
}

describe('an online device', () => {
  async function createOnlineTeam() {
    vi.useFakeTimers();
    const team = await createTestTeam(createMemoryTestServer());
    for (const { platform } of [team.attendant, team.technicianA])
      platform.connectivity.setOnline(true);
    await vi.advanceTimersByTimeAsync(1);
    return team;
  }

  it('polls every 3 s for the office in the foreground, and otherwise every 60 s', async () => {
    const { attendant, technicianA } = await createOnlineTeam();

    expect(await countRequests(attendant, '/sync/pull', 60_000)).toBe(20);
    expect(await countRequests(technicianA, '/sync/pull', 60_000)).toBe(1);
    attendant.dispatch(setForeground(false));
    expect(await countRequests(attendant, '/sync/pull', 60_000)).toBe(1);
    attendant.dispatch(setForeground(true));
    expect(await countRequests(attendant, '/sync/pull', 1)).toBe(1);
  });

  it('reports the sync at launch as running, whatever it brings', async () => {
    const { technicianA } = await createOnlineTeam();
    let statusDuringPull;
    technicianA.network.interceptNextRequest('/sync/pull', (_config, forward) => {
      statusDuringPull = technicianA.getStatus();
      return forward();
    });

    await technicianA.restart();
    await technicianA.waitUntil(() => !technicianA.getStatus().isSyncing);

    expect(statusDuringPull).toMatchObject({ isSyncing: true });
  });

  it('pushes a save at once', async () => {
    const { attendant, technicianA, orderId } = await createOnlineTeam();

    await startOrder(technicianA, orderId);
    await vi.advanceTimersByTimeAsync(3000);

    expect((await attendant.getOrder(orderId)).status).toBe('in_progress');
  });

  it('neither writes nor replaces the working set or the status in a poll without changes', async () => {
    const { attendant } = await createOnlineTeam();
    const values = new Set<object>([attendant.getWorkingSet(), attendant.getStatus()]);
    attendant.store.subscribe(() =>
      values.add(attendant.getWorkingSet()).add(attendant.getStatus()),
    );
    attendant.storage.writes = [];

    expect(await countRequests(attendant, '/sync/pull', 30_000)).toBe(10);

    expect(attendant.storage.writes).toEqual([]);
    expect(values.size).toBe(2);
  });

  it('retries a failed upload after 5, 10, 20 and 40 s, then stops', async () => {
    const { technicianA, orderId } = await createOnlineTeam();
    technicianA.network.interceptRequests('/photos', respondWithError('media_unavailable'));
    await addPhoto(technicianA, orderId);

    const attemptCounts = [];
    for (const seconds of [1, 5, 10, 20, 40, 600]) {
      attemptCounts.push(await countRequests(technicianA, '/photos', seconds * 1000));
    }

    expect(attemptCounts).toEqual([1, 1, 1, 1, 1, 0]);
  });
});

describe('a company with history', async () => {
  const server = createMemoryTestServer();
  const { users, admin, clientId, orderId } = await createTestTeam(server);
  await admin.restart();
  const keysReadWithoutHistory = [...admin.storage.readKeys];
  await addHistory(admin, clientId, 1100);

  it('starts by reading the same keys as without it', async () => {
    await admin.restart();

    expect(admin.storage.readKeys).toEqual(keysReadWithoutHistory);
  });

  it('lists a day, and the open orders, from one key each', async () => {
    await admin.restart();
    admin.storage.readKeys = [];

    expect(await admin.listOrderIds({ fromDate: '2020-02-01', toDate: '2020-02-01' })).toHaveLength(
      1,
    );
    expect(await admin.listOrderIds({ statuses: ['scheduled', 'in_progress'] })).toEqual([orderId]);
    expect(admin.storage.readKeys).toHaveLength(2);
  });

  it('answers a query whose shards a longer query is loading', async () => {
    await admin.restart();
    const { keyValueStore } = admin.platform;
    const { getItems } = keyValueStore;
    const slowRead = vi
      .spyOn(keyValueStore, 'getItems')
      .mockImplementation((keys) => setImmediate().then(() => getItems(keys)));
    onTestFinished(() => slowRead.mockRestore());

    const results = await Promise.all([
      admin.listOrderIds(),
      admin.listOrderIds({ toDate: '2020-01-02' }),
    ]);

    expect(results.map(({ length }) => length)).toEqual([1101, 2]);
  });

  it('reads each index shard once for concurrent queries', async () => {
    await admin.restart();

    await Promise.all([admin.listOrderIds(), admin.listOrderIds()]);

    const keys = admin.storage.readKeys.filter((key) => key.includes('/index/'));
    expect(keys).toHaveLength(admin.getWorkingSet().indexShardIds.size);
  });

  it('preloads the index newest first, and stops when it is cancelled', async () => {
    await admin.restart();
    const { indexShardIds } = admin.getWorkingSet();
    const newestShardId = [...indexShardIds].sort().at(-1);

    admin.dispatch(preloadOrderIndex(indexShardIds))();
    await admin.sync();
    expect(admin.getWorkingSet().indexShards.size).toBe(0);

    admin.dispatch(preloadOrderIndex(indexShardIds));
    await admin.waitUntil(() => admin.getWorkingSet().indexShards.size === indexShardIds.size);
    expect([...admin.getWorkingSet().indexShards.keys()][0]).toBe(newestShardId);
  });

  it('stays usable when a record that it only preloads is unreadable', async () => {
    await admin.restart();
    admin.storage.unreadableKeyPattern = /\/pulled\/(orders|index)\//;

    admin.dispatch(preloadOrderIndex(admin.getWorkingSet().indexShardIds));
    admin.dispatch(preloadMatchingOrders({ limit: 1 }));
    admin.dispatch(preloadOrder(orderId));
    await admin.sync();
    admin.storage.clearFaults();

    expect(admin.storage.readKeys).toContainEqual(expect.stringContaining(`/orders/${orderId}`));
    expect(admin.getSession().status).toBe('ready');
  });

  it('keeps a bounded number of orders loaded, the watched ones among them', async () => {
    admin.dispatch(watchOrders([orderId]));

    for (const id of await admin.listOrderIds({ toDate: '2020-12-31' })) {
      const stopWatching = admin.dispatch(watchOrders([id]));
      await admin.waitUntil(() => admin.getWorkingSet().confirmedOrders.has(id));
      stopWatching?.();
    }

    expect(admin.getWorkingSet().confirmedOrders.size).toBeLessThan(200);
    expect(admin.getWorkingSet().confirmedOrders.has(orderId)).toBe(true);
  });

  it('is usable on a new device after the first page, and resumes from it', async () => {
    const device = await new TestDevice(server).restart();
    device.network.interceptNextRequest('/sync/pull', (_config, forward) => forward());
    device.network.interceptNextRequest('/sync/pull', dropRequest);

    await device.signIn(users.attendant);
    await device.restart();
    expect(device.getSession().status).toBe('ready');
    expect(device.getStatus().historyProgress).toEqual({
      loadedCount: MAX_PULL_PAGE_ORDERS,
      totalCount: 1101,
    });
    await startOrder(device, orderId);
    device.network.requestUrls = [];
    await device.sync();

    expect(device.network.requestUrls[0]).toBe('/sync/push');
    expect(device.getStatus().historyProgress).toBeNull();
    expect(await device.listOrderIds()).toHaveLength(1101);
  });

  it('saves and reads while a pull waits for the end of the input', async () => {
    const device = await new TestDevice(server).restart();
    device.network.interceptNextRequest('/sync/pull', (_config, forward) => forward());
    device.network.interceptNextRequest('/sync/pull', dropRequest);
    await device.signIn(users.attendant);
    await startOrder(device, orderId);
    let productCount = 0;
    // Each step of the second page waits for a save and a query, which would deadlock behind it.
    const yieldToInput = vi.spyOn(inputPriority, 'yieldToInput').mockImplementation(async () => {
      if (device.getStatus().historyProgress?.loadedCount !== MAX_PULL_PAGE_ORDERS) return;
      await Promise.all([addProduct(device, orderId), device.listOrderIds()]);
      productCount += 1;
    });

    await device.sync().finally(() => yieldToInput.mockRestore());

    const [order] = await device.dispatch(loadOrders([orderId]));
    expect(productCount).toBeGreaterThan(5);
    expect(order.productApplications).toHaveLength(productCount);
    expect(device.getStatus()).toMatchObject({ pendingCount: 0, historyProgress: null });
  });

  it('pushes a save and pulls a few changes without waiting for the end of the input', async () => {
    await admin.sync();
    const yieldToInput = vi.spyOn(inputPriority, 'yieldToInput');

    await addProduct(admin, orderId);
    await admin.sync();

    expect(admin.getWorkingSet().queue).toEqual([]);
    expect(yieldToInput).not.toHaveBeenCalled();
  });

  it('stores a save in one write', async () => {
    admin.storage.writes = [];

    await addProduct(admin, orderId);

    expect(admin.storage.writes).toMatchObject([{ key: expect.stringContaining('/operations/') }]);
  });
});

describe('a device with queued work', () => {
  async function createDeviceWithQueue() {
    const { technicianA: device, orderId } = await createTestTeam(createMemoryTestServer());
    await startOrder(device, orderId);
    const applicationIds = [await addProduct(device, orderId), await addProduct(device, orderId)];
    const listApplicationIds = async () =>
      (await device.getOrder(orderId)).productApplications.map(({ id }) => id);
    return { device, orderId, applicationIds, listApplicationIds };
  }

  it('replays only the operation that a save adds', async () => {
    const { device, orderId, applicationIds, listApplicationIds } = await createDeviceWithQueue();
    const replayOperation = vi.spyOn(RowOverlay.prototype, 'replayOperation');
    onTestFinished(() => replayOperation.mockRestore());

    const applicationId = await addProduct(device, orderId);

    expect(replayOperation.mock.calls).toMatchObject([[{ rowId: applicationId }]]);
    expect(await listApplicationIds()).toEqual([...applicationIds, applicationId]);
  });

  it.each([0, 1])('drops the row of the discarded operation at index %i', async (index) => {
    const { device, applicationIds, listApplicationIds } = await createDeviceWithQueue();
    const { operation } = device.getWorkingSet().queue.slice(-2)[index];

    await device.dispatch(discardOperation(operation.id));

    expect(await listApplicationIds()).toEqual([applicationIds[1 - index]]);
  });
});

describe('the media cache', () => {
  it("counts the company's signatures as part of the first sync", async () => {
    const server = createMemoryTestServer();
    const { users, admin } = await createTestTeam(server);
    await setCompanySignature(admin);
    await admin.sync();
    const device = await new TestDevice(server).restart();
    let statusDuringDownload;
    device.network.interceptNextRequest('/signatures', (config, forward) => {
      statusDuringDownload = device.getStatus();
      return dropRequest(config, forward);
    });

    await device.signIn(users.technicianA);

    expect(statusDuringDownload).toMatchObject({ isSyncing: true });
    expect(device.getStatus().errorCode).toBe('unreachable');
  });

  it('evicts the oldest uploaded files, never an unsent or a company file, and downloads them again', async () => {
    const server = createMemoryTestServer();
    const { admin, technicianA, orderId } = await createTestTeam(server);
    const signatureKey = await setCompanySignature(admin);
    await syncDevices(admin, technicianA);
    const photoKeys = [];
    for (let count = 0; count < 4; count++) {
      server.clock.advanceTime(1000);
      photoKeys.push(await addPhoto(technicianA, orderId));
    }
    technicianA.network.interceptRequests(
      `/${photoKeys[0].slice(0, -4)}`,
      respondWithError('media_unavailable'),
    );
    await technicianA.sync();
    const { fileStore, connectivity } = technicianA.platform;
    const files = await fileStore.listFiles('suindara');
    vi.spyOn(fileStore, 'listFiles').mockResolvedValueOnce(
      files.map((file) => ({ ...file, byteCount: MEDIA_CACHE_BYTES / 2 })),
    );

    await technicianA.restart();
    await technicianA.sync();

    const { filePaths } = await technicianA.dumpStorage();
    const expectedKeys = [signatureKey, photoKeys[0], photoKeys[3]];
    expect(filePaths).toEqual(expectedKeys.map((mediaKey) => expect.stringContaining(mediaKey)));
    expect(await technicianA.dispatch(loadMedia(photoKeys[1]))).toBeNull();
    connectivity.setOnline(true);
    expect(await technicianA.dispatch(loadMedia(photoKeys[1]))).not.toBeNull();
    await technicianA.kill();
  });
});
