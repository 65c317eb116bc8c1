import type { FileStore, KeyValueStore, TokenStore } from '@suindara/mobile/src/platform/storage';
import type { Clock } from '@suindara/shared/formats/clock';

export function createMemoryKeyValueStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    getItems: (keys) => Promise.resolve(keys.map((key) => items.get(key) ?? null)),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    setItems: (entries) =>
      Promise.resolve(entries.forEach(([key, value]) => items.set(key, value))),
    removeItems: (keys) => Promise.resolve(keys.forEach((key) => items.delete(key))),
    listKeys: (prefix) =>
      Promise.resolve([...items.keys()].filter((key) => key.startsWith(prefix))),
  };
}

export function createMemoryFileStore(clock: Clock): FileStore {
  const files = new Map<string, { bytes: Uint8Array; modifiedAtMs: number }>();
  return {
    writeFile(path, bytes) {
      files.set(path, { bytes: Uint8Array.from(bytes), modifiedAtMs: clock.getNow().getTime() });
      return Promise.resolve();
    },
    readFile: (path) => Promise.resolve(files.get(path)?.bytes ?? null),
    getFileUri: (path) => Promise.resolve(files.has(path) ? `file:///memory/${path}` : null),
    listFiles: (directory) =>
      Promise.resolve(
        [...files]
          .filter(([path]) => path.startsWith(directory.replace(/\/?$/, '/')))
          .map(([path, { bytes, modifiedAtMs }]) => ({
            path,
            byteCount: bytes.length,
            modifiedAtMs,
          })),
      ),
    removeFiles: (paths) => Promise.resolve(paths.forEach((path) => files.delete(path))),
  };
}

export function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    getToken: () => Promise.resolve(storedToken),
    setToken: (token) => Promise.resolve(void (storedToken = token)),
    removeToken: () => Promise.resolve(void (storedToken = null)),
  };
}
