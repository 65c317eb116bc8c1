import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../storage';

/** `multiSet` and `multiRemove` reject with an array of errors. */
function throwFirstError(rejection: unknown): never {
  throw Array.isArray(rejection) ? rejection[0] : rejection;
}

export const keyValueStore: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  async getItems(keys) {
    if (keys.length === 0) return [];
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async setItems(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries).catch(throwFirstError);
  },
  async removeItems(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys).catch(throwFirstError);
  },
  async listKeys(prefix) {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  },
};
