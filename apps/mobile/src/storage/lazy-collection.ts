import isDeepEqual from 'fast-deep-equal';

import { Collection } from './collection';
import type { RecordEntry } from './json-store';

/** A collection that grows with the company's history: memory holds only what was asked for. */
export class LazyCollection<Value> extends Collection<Value> {
  /** Replaced, never mutated. Null marks a loaded id that has no record. */
  records: ReadonlyMap<string, Value | null> = new Map();
  private readonly requestedIds = new Set<string>();

  loadRecords(ids: readonly string[]): Promise<void> {
    const isMissing = (id: string): boolean => !this.records.has(id);
    const missingIds = [...new Set(ids)].filter(isMissing);
    for (const id of missingIds) this.requestedIds.add(id);
    return this.transferChunks(missingIds, async (chunk) => {
      // A concurrent call may have loaded them while this chunk waited.
      const unreadIds = chunk.filter(isMissing);
      return unreadIds.length > 0 ? this.store.readEntries(unreadIds) : [];
    });
  }

  override refreshRecords(ids: readonly string[]): Promise<void> {
    return super.refreshRecords(ids.filter((id) => this.requestedIds.has(id)));
  }

  /** Frees the memory of every loaded record outside `keptIds`. */
  unloadRecordsExcept(keptIds: ReadonlySet<string>): void {
    for (const id of this.records.keys()) {
      if (!keptIds.has(id)) this.requestedIds.delete(id);
    }
    this.records = new Map([...this.records].filter(([id]) => keptIds.has(id)));
    this.options.onChange();
  }

  protected cacheEntries(entries: readonly RecordEntry<Value>[]): boolean {
    const changes = entries.filter(
      ([id, value]) => this.requestedIds.has(id) && !isDeepEqual(this.records.get(id), value),
    );
    if (changes.length > 0) this.records = new Map([...this.records, ...changes]);
    return changes.length > 0;
  }
}
