import { describe, expect, it, vi } from 'vitest';

import { createMemoryPlatform } from '../../../../dev/memory-platform';
import { dropRequest } from '../../test/device/faulty-network';
import { TestDevice } from '../../test/device/test-device';
import formatVersion1 from '../../test/fixtures/device-storage-v1.json';
import { loadMedia } from '../store/media-thunks';
import { loadOrders } from '../store/order-thunks';
import { migrateStorage } from './migrations';

const VERSION_KEY = 'suindara/formatVersion';

async function openStorageDump({ items, filePaths }: { items: object; filePaths: string[] }) {
  const device = new TestDevice({});
  const { keyValueStore, fileStore, tokenStore } = device.platform;
  await keyValueStore.setItems(
    Object.entries(items).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  for (const path of filePaths) await fileStore.writeFile(path, Uint8Array.of(0));
  await tokenStore.setToken('token');
  return device.restart();
}

// The fixture is what a released app has on its users' phones. Never regenerate it: add another.
describe('storage of format version 1', () => {
  it('opens with its orders, the queue applied on top', async () => {
    const device = await openStorageDump(formatVersion1);

    expect(await device.dispatch(loadOrders(await device.listOrderIds()))).toMatchObject([
      { number: 1, status: 'completed', photos: [{ remoteKey: null }] },
      { number: 2, status: 'in_progress' },
      { number: 3, status: 'completed' },
      {
        number: 4,
        status: 'completed',
        completionSnapshot: { clientName: 'Padaria Central' },
        productApplications: [{ batch: 'L-001' }],
        signatures: [{ signerName: 'Maria' }],
      },
    ]);
    const { retainedOrders, values } = device.getWorkingSet();
    expect([...retainedOrders.values()]).toMatchObject([{ reason: 'reassigned' }]);
    expect(values.get('draft')).toEqual({ batch: 'L-0' });
  });

  it('keeps its unsent work, and pushes it in order', async () => {
    const device = await openStorageDump(formatVersion1);
    const pushedTables: string[] = [];
    device.network.interceptRequests('/', (config, forward) => {
      pushedTables.push(...JSON.parse(config.data).ops.map(({ table }) => table));
      return dropRequest(config, forward);
    });

    await device.sync();

    expect(pushedTables).toEqual([
      'serviceOrders',
      'productApplications',
      'photos',
      'signatures',
      'serviceOrders',
    ]);
    expect(device.getStatus()).toMatchObject({
      pendingCount: 8,
      failedUploadCount: 1,
      rejectedCount: 1,
    });
    for (const { id } of device.listSyncItems().filter(({ kind }) => kind === 'upload')) {
      expect(await device.dispatch(loadMedia(id))).not.toBeNull();
    }
  });
});

describe('migrateStorage', () => {
  it('leaves storage of a newer format untouched, and asks for an update', async () => {
    const items = { ...formatVersion1.items, [VERSION_KEY]: 999 };

    const device = await openStorageDump({ ...formatVersion1, items });

    expect(device.getSession()).toMatchObject({
      status: 'storageError',
      storageErrorCode: 'storage_too_new',
    });
    expect(device.storage.writes).toEqual([]);
  });

  it('resumes at the migration that was interrupted', async () => {
    const { keyValueStore } = createMemoryPlatform();
    await migrateStorage(keyValueStore, []);
    const migrations = [vi.fn(), vi.fn().mockRejectedValueOnce(new Error('killed'))];

    await expect(migrateStorage(keyValueStore, migrations)).rejects.toThrow('killed');
    await migrateStorage(keyValueStore, migrations);

    expect(migrations.map(({ mock }) => mock.calls.length)).toEqual([1, 2]);
    expect(await keyValueStore.getItem(VERSION_KEY)).toBe('3');
  });
});
