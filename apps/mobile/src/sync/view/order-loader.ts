import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { processInBackground } from '../../storage/chunks';
import type { LocalDatabase } from '../../storage/local-database';
import type { OrderSummary } from '../../storage/order-summary';
import { type OrderQuery, runOrderQuery } from './order-query';
import { getShardSearchText } from './order-search-text';
import type { WorkingSet } from './working-set';

/** Above this many loaded orders, those that neither a screen nor the queue needs are unloaded. */
const MAX_LOADED_ORDERS = 200;
/** About 10 MB of memory. A query loads the older part of a larger index when it needs it. */
const MAX_PRELOADED_SUMMARIES = 10_000;

/** Brings orders and their index from storage into the working set on demand. */
export class OrderLoader {
  private readonly database: LocalDatabase;
  private readonly getWorkingSet: () => WorkingSet;
  private readonly pins = new Set<{ orderIds: readonly string[] }>();

  constructor(database: LocalDatabase, getWorkingSet: () => WorkingSet) {
    this.database = database;
    this.getWorkingSet = getWorkingSet;
  }

  /** Keeps the orders loaded until the returned function is called. */
  pinOrders(orderIds: readonly string[]): () => void {
    const pin = { orderIds };
    this.pins.add(pin);
    if (this.database.orders.records.size > MAX_LOADED_ORDERS) {
      const pinnedIds = [...this.pins].flatMap((item) => item.orderIds);
      this.database.orders.unloadRecordsExcept(new Set([...pinnedIds, ...this.listQueuedIds()]));
    }
    return () => this.pins.delete(pin);
  }

  /** The queue can be replayed only on loaded orders. */
  loadQueuedOrders(): Promise<void> {
    return this.database.orders.loadRecords(this.listQueuedIds());
  }

  /** The existing orders among `orderIds` as the screens show them, without keeping them loaded. */
  async readOrders(orderIds: readonly string[]): Promise<ServiceOrder[]> {
    const entries = await this.database.orders.readRecords(orderIds);
    const { localOrders } = this.getWorkingSet();
    return entries.flatMap(([id, order]) => localOrders.get(id) ?? order ?? []);
  }

  async querySummaries(query: OrderQuery): Promise<OrderSummary[]> {
    for (;;) {
      const workingSet = this.getWorkingSet();
      const result = runOrderQuery(workingSet, query, workingSet.tables.clients);
      if (result.missingShardIds.length === 0) return result.summaries;
      await this.database.orderIndex.loadRecords(result.missingShardIds);
    }
  }

  /** The orders stay loaded until MAX_LOADED_ORDERS is next exceeded. */
  preloadOrders(orderIds: readonly string[]): Promise<void> {
    const unpinOrders = this.pinOrders(orderIds);
    return this.database.orders.loadRecords(orderIds).finally(unpinOrders);
  }

  /** Loads the index in the background, newest day first, so that a search finds it in memory. */
  async preloadIndex(shardIds: ReadonlySet<string>, signal: AbortSignal): Promise<void> {
    const { orderIndex } = this.database;
    let summaryCount = 0;
    await processInBackground([...shardIds].sort().reverse(), async (chunk) => {
      if (signal.aborted || summaryCount >= MAX_PRELOADED_SUMMARIES) return;
      await orderIndex.loadRecords(chunk);
      const { clients } = this.getWorkingSet().tables;
      for (const shardId of chunk) {
        const shard = orderIndex.records.get(shardId) ?? [];
        getShardSearchText(shard, clients);
        summaryCount += shard.length;
      }
    });
  }

  private listQueuedIds(): string[] {
    const items = [...this.database.operations.records.values()];
    return items.flatMap(({ subject }) => subject.orderId ?? []);
  }
}
