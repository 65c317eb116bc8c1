import type { KeyValueStore } from '../storage';
import { commitWrites, createPrefixRange, openDatabase } from './database';

export const keyValueStore: KeyValueStore = {
  async getItem(key) {
    const database = await openDatabase();
    return (await database.get('values', key)) ?? null;
  },
  async getItems(keys) {
    const { store } = (await openDatabase()).transaction('values');
    const values = await Promise.all(keys.map((key) => store.get(key)));
    return values.map((value) => value ?? null);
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
