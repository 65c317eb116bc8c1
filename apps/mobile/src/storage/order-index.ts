import { isOpenOrder } from '@suindara/shared/rules/order-status';

import type { RecordEntry } from './json-store';
import { LazyCollection } from './lazy-collection';
import type { OrderSummary } from './order-summary';
import type { Shard } from './shards';

/** Open orders have their own shards, so that finding the overdue ones reads no history. */
export function getIndexGroup(order: Pick<OrderSummary, 'status' | 'deletedAt'>): string {
  return isOpenOrder(order) && !order.deletedAt ? 'open' : 'closed';
}

export function getIndexShardId(
  order: Pick<OrderSummary, 'scheduledDate' | 'status' | 'deletedAt'>,
): string {
  return `${order.scheduledDate}/${getIndexGroup(order)}`;
}

export function parseIndexShardId(shardId: string): { date: string; group: string } {
  const separatorIndex = shardId.indexOf('/');
  return { date: shardId.slice(0, separatorIndex), group: shardId.slice(separatorIndex + 1) };
}

/** The summaries of the stored orders, sharded by day. Memory holds every shard's id. */
export class OrderIndex extends LazyCollection<Shard<OrderSummary>> {
  /** Replaced, never mutated. It may include shards that have become empty. */
  shardIds: ReadonlySet<string> = new Set();

  async loadShardIds(): Promise<void> {
    this.addShardIds(await this.store.listIds());
  }

  override refreshRecords(ids: readonly string[]): Promise<void> {
    if (this.addShardIds(ids)) this.options.onChange();
    return super.refreshRecords(ids);
  }

  protected override cacheEntries(entries: readonly RecordEntry<Shard<OrderSummary>>[]): boolean {
    const hasNewShards = this.addShardIds(entries.map(([id]) => id));
    return super.cacheEntries(entries) || hasNewShards;
  }

  private addShardIds(ids: readonly string[]): boolean {
    if (ids.every((id) => this.shardIds.has(id))) return false;
    this.shardIds = new Set([...this.shardIds, ...ids]);
    return true;
  }
}
