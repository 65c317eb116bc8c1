import type { KeyValueStore } from '../platform/storage';
import { processInBackground, splitIntoChunks } from './chunks';
import { JsonStore, type RecordEntry } from './json-store';

export interface CollectionOptions {
  keyValueStore: KeyValueStore;
  prefix: string;
  /** Records per storage call. It bounds how long JSON work blocks the UI thread. */
  chunkSize: number;
  /** Called after the records in memory have changed. */
  onChange: () => void;
  /** Called after this instance has written the records `ids`. */
  onWrite: (ids: string[]) => void;
}

/** Stored records with a copy in memory, which changes only after storage has. */
export abstract class Collection<Value> {
  protected readonly store: JsonStore<Value>;
  protected readonly options: CollectionOptions;
  private lastTask: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(options: CollectionOptions) {
    this.options = options;
    this.store = new JsonStore(options.keyValueStore, options.prefix);
  }

  /** Reads from storage, whatever is in memory, and caches nothing. */
  async readRecords(ids: readonly string[]): Promise<RecordEntry<Value>[]> {
    const entries: RecordEntry<Value>[] = [];
    for (const chunk of splitIntoChunks(ids, this.options.chunkSize)) {
      entries.push(...(await this.store.readEntries(chunk)));
    }
    return entries;
  }

  /** Visits every stored record in the background, holding one chunk in memory at a time. */
  async scanRecords(visitRecord: (value: Value) => void): Promise<void> {
    await processInBackground(await this.store.listIds(), async (chunk) => {
      for (const [, value] of await this.store.readEntries(chunk)) {
        if (value !== null) visitRecord(value);
      }
    });
  }

  writeRecords(entries: readonly RecordEntry<Value>[]): Promise<void> {
    return this.transferChunks(entries, async (chunk) => {
      if (this.isClosed) throw new Error(`collection ${this.options.prefix} is closed`);
      await this.store.writeEntries(chunk);
      this.options.onWrite(chunk.map(([id]) => id));
      return chunk;
    });
  }

  removeRecords(ids: readonly string[]): Promise<void> {
    return this.writeRecords(ids.map((id) => [id, null]));
  }

  /** Brings the copy in memory up to date after another instance wrote the records `ids`. */
  refreshRecords(ids: readonly string[]): Promise<void> {
    return this.transferChunks(ids, (chunk) => this.store.readEntries(chunk));
  }

  /** Resolves when the running write has ended. Later writes reject. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastTask;
  }

  /** Returns whether the copy in memory changed. */
  protected abstract cacheEntries(entries: readonly RecordEntry<Value>[]): boolean;

  protected async transferChunks<Item>(
    items: readonly Item[],
    transferChunk: (chunk: Item[]) => Promise<RecordEntry<Value>[]>,
  ): Promise<void> {
    let hasChanged = false;
    try {
      for (const chunk of splitIntoChunks(items, this.options.chunkSize)) {
        // One chunk at a time, so that a slow read cannot cache its result over a later write's.
        const task = this.lastTask.then(async () => this.cacheEntries(await transferChunk(chunk)));
        this.lastTask = Promise.allSettled([task]);
        if (await task) hasChanged = true;
      }
    } finally {
      if (hasChanged) this.options.onChange();
    }
  }
}
