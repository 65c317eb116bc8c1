import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../storage';
import { KeyIndex } from './key-index';

/** `multiGet` removes duplicate keys with `indexOf`, in quadratic time. */
const MAX_KEYS_PER_READ = 250;

export function createKeyValueStore(): KeyValueStore {
  // AsyncStorage has no prefix query, and `getAllKeys` returns a key for every stored order.
  let keyIndex: Promise<KeyIndex> | undefined;

  /** A failed batch may have changed any subset of its keys. */
  function resetIndexAndThrow(rejection: unknown): never {
    keyIndex = undefined;
    // `multiSet` and `multiRemove` reject with an array of errors.
    throw Array.isArray(rejection) ? rejection[0] : rejection;
  }

  const setItems: KeyValueStore['setItems'] = async (entries) => {
    if (entries.length === 0) return;
    await AsyncStorage.multiSet(entries).catch(resetIndexAndThrow);
    await updateIndex(
      'add',
      entries.map(([key]) => key),
    );
  };

  async function updateIndex(change: 'add' | 'delete', keys: readonly string[]): Promise<void> {
    // The write has succeeded even if a concurrent load of the index fails.
    const loadedIndex = await keyIndex?.catch(() => undefined);
    loadedIndex?.applyChange(change, keys);
  }

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    async getItems(keys) {
      const values: (string | null)[] = [];
      for (let offset = 0; offset < keys.length; offset += MAX_KEYS_PER_READ) {
        const entries = await AsyncStorage.multiGet(keys.slice(offset, offset + MAX_KEYS_PER_READ));
        values.push(...entries.map(([, value]) => value ?? null));
      }
      return values;
    },
    setItem: (key, value) => setItems([[key, value]]),
    setItems,
    async removeItems(keys) {
      if (keys.length === 0) return;
      await AsyncStorage.multiRemove(keys).catch(resetIndexAndThrow);
      await updateIndex('delete', keys);
    },
    async listKeys(prefix) {
      keyIndex ??= AsyncStorage.getAllKeys().then((keys) => new KeyIndex(keys), resetIndexAndThrow);
      return (await keyIndex).listKeys(prefix);
    },
  };
}
