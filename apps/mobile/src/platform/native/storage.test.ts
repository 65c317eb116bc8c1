import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import { describeStorageContract } from '../../../test/storage-contract';
import { fileStore } from './file-store';
import { createInstanceCoordinator } from './instance-coordinator';
import { createKeyValueStore } from './key-value-store';
import { tokenStore } from './token-store';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

const keyValueStore = createKeyValueStore();

describeStorageContract({ describe, expect, it }, { keyValueStore, fileStore });

it('rejects a partly written batch with its error, and lists the keys that were written', async () => {
  const diskError = new Error('database or disk is full');
  await keyValueStore.listKeys('batch/');
  AsyncStorage.multiSet.mockImplementationOnce(async ([firstEntry]) => {
    await AsyncStorage.multiSet([firstEntry]);
    throw [diskError];
  });
  const entries = ['batch/a', 'batch/b'].map((key) => [key, 'value']);

  await expect(keyValueStore.setItems(entries)).rejects.toBe(diskError);
  expect(await keyValueStore.listKeys('batch/')).toEqual(['batch/a']);
});

it('stores no file when a write is truncated', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePrefix(bytes) {
    write.call(this, bytes.subarray(0, 1));
  });

  await expect(fileStore.writeFile('full/a.jpg', Uint8Array.of(1, 2))).rejects.toThrow('ENOSPC');
  expect(await fileStore.listFiles('full')).toEqual([]);
});

it('keeps the session token in the secure store, bound to this device', async () => {
  await tokenStore.setToken('session-token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'session-token', {
    keychainAccessible: 'thisDeviceOnly',
  });
  expect(await tokenStore.getToken()).toBe('session-token');

  await tokenStore.removeToken();
  expect(await tokenStore.getToken()).toBeNull();
});

it('runs the tasks of one lock in sequence, also after a failure', async () => {
  const instances = createInstanceCoordinator();
  const startedTasks = [];
  let rejectFirstTask;

  const firstResult = instances.runExclusive(
    'sync',
    () => new Promise((_resolve, reject) => (rejectFirstTask = reject)),
  );
  const secondResult = instances.runExclusive('sync', async () => startedTasks.push('second'));
  await instances.runExclusive('write', async () => startedTasks.push('other lock'));
  expect(startedTasks).toEqual(['other lock']);

  rejectFirstTask(new Error('first task failed'));
  await expect(firstResult).rejects.toThrow('first task failed');
  await secondResult;
  expect(startedTasks).toEqual(['other lock', 'second']);
});
