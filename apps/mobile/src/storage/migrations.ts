import type { KeyValueStore } from '../platform/storage';
import { JsonStore } from './json-store';
import { ROOT_PREFIX } from './namespaces';
import { StorageError } from './storage-error';

/** It must be safe to run again, because the app can be killed before the version is written. */
type Migration = (keyValueStore: KeyValueStore) => Promise<void>;

/** The entry at index N converts format version N + 1 to N + 2. */
const MIGRATIONS: readonly Migration[] = [];

const VERSION_ID = 'formatVersion';

/** Brings every user's stored data to the current format. It changes nothing of a newer format. */
export async function migrateStorage(
  keyValueStore: KeyValueStore,
  migrations = MIGRATIONS,
): Promise<void> {
  const store = new JsonStore<number>(keyValueStore, ROOT_PREFIX);
  const currentVersion = migrations.length + 1;
  let version = await store.readValue(VERSION_ID);
  if (version === null) return store.writeValue(VERSION_ID, currentVersion);
  if (version > currentVersion) {
    throw new StorageError(
      'storage_too_new',
      `stored ${VERSION_ID} ${version} exceeds the supported version (${currentVersion})`,
    );
  }
  for (const runMigration of migrations.slice(version - 1)) {
    await runMigration(keyValueStore);
    await store.writeValue(VERSION_ID, ++version);
  }
}
