/** Every method rejects on failure; null means that the key does not exist. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  /** Values in the order of `keys`. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  /** Not atomic: a killed process may have written any subset of `entries`. */
  setItems(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

export interface StoredFile {
  path: string;
  byteCount: number;
  modifiedAtMs: number;
}

/** Paths are relative and slash-separated, because the iOS container path changes on update. */
export interface FileStore {
  /** Atomic: a reader sees all of `bytes` or no file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  readFile(path: string): Promise<Uint8Array | null>;
  /** A URI that an Image component can load, or null when the file does not exist. */
  getFileUri(path: string): Promise<string | null>;
  /** Every file below `directory`, at any depth. */
  listFiles(directory: string): Promise<StoredFile[]>;
  removeFiles(paths: readonly string[]): Promise<void>;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

/** Coordinates the app instances that share one storage: browser tabs. A phone has one. */
export interface InstanceCoordinator {
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  /** Delivers `message` to the other instances only. */
  publishMessage(message: string): void;
  subscribe(listener: (message: string) => void): () => void;
}
