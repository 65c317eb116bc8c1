import 'fake-indexeddb/auto';

import { forceCloseDatabase } from 'fake-indexeddb';
import { unwrap } from 'idb';
import { describe, expect, it, vi } from 'vitest';

import { describeStorageContract } from '../../../test/storage-contract';
import { openDatabase } from './database';
import { createFileStore } from './file-store';
import { keyValueStore } from './key-value-store';
import { tokenStore } from './token-store';

describeStorageContract({ describe, expect, it }, { keyValueStore, fileStore: createFileStore() });

it('reconnects after the browser closes the database', async () => {
  const database = unwrap(await openDatabase());
  await new Promise((resolve) => {
    database.addEventListener('close', resolve);
    forceCloseDatabase(database);
  });

  await keyValueStore.setItem('reconnect', 'saved');

  expect(await keyValueStore.getItem('reconnect')).toBe('saved');
});

it('requests persistent storage only once there is a session', async () => {
  const persist = vi.fn(async () => true);
  vi.stubGlobal('navigator', { storage: { persist } });

  expect(await tokenStore.getToken()).toBeNull();
  expect(persist).not.toHaveBeenCalled();

  await tokenStore.setToken('session-token');
  expect(persist).toHaveBeenCalledOnce();
  expect(await tokenStore.getToken()).toBe('session-token');

  await tokenStore.removeToken();
  expect(await tokenStore.getToken()).toBeNull();
});
