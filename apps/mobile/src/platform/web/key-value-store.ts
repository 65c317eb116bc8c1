import { unwrap } from 'idb';

import type { KeyValueStore } from '../storage';
import { commitWrites, createPrefixRange, openDatabase } from './database';

export const keyValueStore: KeyValueStore = {
  async getItem(key) {
    const database = await openDatabase();
    return (await database.get('values', key)) ?? null;
  },
  async getItems(keys) {
    const transaction = (await openDatabase()).transaction('values');
    // Raw requests, because a promise and two listeners per key dominate a read of thousands.
    const store = unwrap(transaction.store);
    const requests = keys.map((key) => store.get(key) as IDBRequest<string | undefined>);
    await transaction.done;
    return requests.map(({ result }) => result ?? null);
  },
  setItem: (key, value) => commitWrites('values', (store) => [store.put(value, key)]),
  setItems: (entries) =>
    commitWrites('values', (store) => entries.map(([key, value]) => store.put(value, key))),
  removeItems: (keys) => commitWrites('values', (store) => keys.map((key) => store.delete(key))),
  async listKeys(prefix) {
    const database = await openDatabase();
    return database.getAllKeys('values', createPrefixRange(prefix));
  },
};
