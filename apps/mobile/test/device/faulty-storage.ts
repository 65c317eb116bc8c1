import type { DataServices } from '../../src/store/store-runtime';

type Stores = Pick<DataServices, 'keyValueStore' | 'fileStore' | 'tokenStore'>;

/** One process's access to a device's storage. Each key of a batch is a separate write. */
export class FaultyStorage {
  /** A killed process has no further effect: every call that it makes fails. */
  isKilled = false;
  writes: { key: string; byteCount: number }[] = [];
  readKeys: string[] = [];
  unreadableKeyPattern: RegExp | null = null;
  private fault: { type: 'kill' | 'full'; remainingWriteCount: number } | null = null;

  /** Lets `writeCount` more writes succeed. A full storage still allows removals. */
  scheduleFault(type: 'kill' | 'full', writeCount = 0) {
    this.fault = { type, remainingWriteCount: writeCount };
  }

  clearFaults() {
    this.fault = null;
    this.unreadableKeyPattern = null;
  }

  assertAlive() {
    if (this.isKilled) throw new Error('the process was killed');
  }

  wrapStores({ keyValueStore, fileStore, tokenStore }: Stores): Stores {
    const setItem = (key: string, value: string) =>
      this.runWrite(key, Buffer.byteLength(value), () => keyValueStore.setItem(key, value));
    return {
      keyValueStore: {
        getItem: (key) => this.runRead([key], () => keyValueStore.getItem(key)),
        getItems: (keys) => this.runRead(keys, () => keyValueStore.getItems(keys)),
        listKeys: (prefix) => this.runRead([], () => keyValueStore.listKeys(prefix)),
        setItem,
        setItems: async (entries) => {
          // Last key first: a batch that is cut short need not be a prefix of itself.
          for (const [key, value] of entries.toReversed()) await setItem(key, value);
        },
        removeItems: async (keys) => {
          for (const key of keys.toReversed()) {
            await this.runWrite(key, 0, () => keyValueStore.removeItems([key]));
          }
        },
      },
      fileStore: {
        readFile: (path) => this.runRead([path], () => fileStore.readFile(path)),
        getFileUri: (path) => this.runRead([], () => fileStore.getFileUri(path)),
        listFiles: (directory) => this.runRead([], () => fileStore.listFiles(directory)),
        writeFile: (path, bytes) =>
          this.runWrite(path, bytes.length, () => fileStore.writeFile(path, bytes)),
        removeFiles: async (paths) => {
          for (const path of paths)
            await this.runWrite(path, 0, () => fileStore.removeFiles([path]));
        },
      },
      tokenStore: {
        getToken: () => this.runRead(['token'], () => tokenStore.getToken()),
        setToken: (token) => this.runWrite('token', token.length, () => tokenStore.setToken(token)),
        removeToken: () => this.runWrite('token', 0, () => tokenStore.removeToken()),
      },
    };
  }

  private async runRead<Result>(keys: readonly string[], read: () => Promise<Result>) {
    this.assertAlive();
    this.readKeys.push(...keys);
    if (keys.some((key) => this.unreadableKeyPattern?.test(key))) throw new Error('I/O error');
    return read();
  }

  private async runWrite(key: string, byteCount: number, write: () => Promise<void>) {
    if (this.fault && this.fault.remainingWriteCount-- <= 0) {
      if (this.fault.type === 'kill') this.isKilled = true;
      else if (byteCount > 0) throw new Error('database or disk is full');
    }
    this.assertAlive();
    this.writes.push({ key, byteCount });
    await write();
  }
}
