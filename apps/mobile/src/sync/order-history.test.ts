import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { addDays } from '@suindara/shared/formats/calendar-date';
import { MAX_PULL_PAGE_ORDERS } from '@suindara/shared/schemas/limits';

import { dropRequest } from '../../test/device/faulty-network';
import { TestDevice } from '../../test/device/test-device';
import { createMemoryTestServer, createTestTeam } from '../../test/device/test-team';
import { addProduct, buildSchedule, getMemberId, startOrder } from '../../test/device/user-actions';
import * as inputPriority from '../platform/input-priority';
import { loadOrders, watchOrders } from '../store/order-thunks';
import { preloadMatchingOrders, preloadOrder, preloadOrderIndex } from '../store/preload-thunks';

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
