import type { KeyValueStore } from '../platform/storage';
import { accessStorage } from './storage-error';

/** A null value is an absent record: writing it removes the key. */
export type RecordEntry<Value> = readonly [id: string, value: Value | null];

/** JSON records under one key prefix. Every failure is a StorageError, never an absent record. */
export class JsonStore<Value> {
  private readonly keyValueStore: KeyValueStore;
  private readonly prefix: string;

  constructor(keyValueStore: KeyValueStore, prefix: string) {
    this.keyValueStore = keyValueStore;
    this.prefix = prefix;
  }

  listIds(): Promise<string[]> {
    return accessStorage('read', this.prefix, async () => {
      const keys = await this.keyValueStore.listKeys(this.prefix);
      return keys.map((key) => key.slice(this.prefix.length));
    });
  }

  readEntries(ids: readonly string[]): Promise<RecordEntry<Value>[]> {
    return accessStorage('read', this.prefix, async () => {
      const texts = await this.keyValueStore.getItems(ids.map((id) => this.prefix + id));
      return ids.map((id, index) => [id, JSON.parse(texts[index] ?? 'null') as Value | null]);
    });
  }

  async readValue(id: string): Promise<Value | null> {
    const [entry] = await this.readEntries([id]);
    return entry?.[1] ?? null;
  }

  writeEntries(entries: readonly RecordEntry<Value>[]): Promise<void> {
    const items: [key: string, text: string][] = [];
    const removedKeys: string[] = [];
    for (const [id, value] of entries) {
      if (value === null) removedKeys.push(this.prefix + id);
      else items.push([this.prefix + id, JSON.stringify(value)]);
    }
    return accessStorage('write', this.prefix, async () => {
      if (items.length > 0) await this.keyValueStore.setItems(items);
      if (removedKeys.length > 0) await this.keyValueStore.removeItems(removedKeys);
    });
  }

  writeValue(id: string, value: Value | null): Promise<void> {
    return this.writeEntries([[id, value]]);
  }

  async removeAllEntries(): Promise<void> {
    await this.writeEntries((await this.listIds()).map((id) => [id, null]));
  }
}
