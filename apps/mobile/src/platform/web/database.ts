import {
  type DBSchema,
  type IDBPDatabase,
  type IDBPObjectStore,
  openDB,
  type StoreNames,
} from 'idb';

interface Schema extends DBSchema {
  values: { key: string; value: string };
  files: { key: string; value: { path: string; blob: Blob; modifiedAtMs: number } };
  credentials: { key: string; value: string };
}

let connection: Promise<IDBPDatabase<Schema>> | undefined;

/** The shared connection. It reopens after a failure, or after the browser closed it. */
export function openDatabase(): Promise<IDBPDatabase<Schema>> {
  connection ??= openDB<Schema>('suindara', 1, {
    upgrade(database) {
      database.createObjectStore('values');
      database.createObjectStore('files', { keyPath: 'path' });
      database.createObjectStore('credentials');
    },
    terminated() {
      connection = undefined;
    },
  }).catch((error: unknown) => {
    connection = undefined;
    throw error;
  });
  return connection;
}

/** Resolves once the requests are flushed to disk, so that they survive a power loss. */
export async function commitWrites<Name extends StoreNames<Schema>>(
  storeName: Name,
  createRequests: (store: IDBPObjectStore<Schema, [Name], Name, 'readwrite'>) => Promise<unknown>[],
): Promise<void> {
  const database = await openDatabase();
  const transaction = database.transaction(storeName, 'readwrite', { durability: 'strict' });
  await Promise.all([transaction.done, ...createRequests(transaction.objectStore(storeName))]);
}

export function createPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}
