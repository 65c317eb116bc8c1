import isDeepEqual from 'fast-deep-equal';

import { Collection } from './collection';
import type { RecordEntry } from './json-store';

/** A collection that is held in memory whole. */
export class ResidentCollection<Value> extends Collection<Value> {
  /** Replaced, never mutated. An unchanged record keeps its reference. */
  records: ReadonlyMap<string, Value> = new Map();

  /** Reads the records that memory lacks and drops those that storage lacks; rereads no other. */
  async loadAllRecords(): Promise<void> {
    const storedIds = new Set(await this.store.listIds());
    await this.refreshRecords([
      ...[...storedIds].filter((id) => !this.records.has(id)),
      ...[...this.records.keys()].filter((id) => !storedIds.has(id)),
    ]);
  }

  protected cacheEntries(entries: readonly RecordEntry<Value>[]): boolean {
    const changes = entries.filter(
      ([id, value]) => !isDeepEqual(this.records.get(id) ?? null, value),
    );
    if (changes.length === 0) return false;
    const records = new Map(this.records);
    for (const [id, value] of changes) {
      if (value === null) records.delete(id);
      else records.set(id, value);
    }
    this.records = records;
    return true;
  }
}
