import type { ServiceOrder } from '@suindara/shared/schemas/service-order';
import type { RootRow } from '@suindara/shared/schemas/tables';

import type { AppServices } from '../platform/app-services';
import type { Collection, CollectionOptions } from './collection';
import { publishMessage, subscribeToMessages } from './instance-messages';
import { LazyCollection } from './lazy-collection';
import { type DatabaseOwner, getDatabaseNamespace, SINGLETON_ID } from './namespaces';
import { OrderIndex } from './order-index';
import {
  type Checkpoint,
  type ClockSample,
  type IndexJournal,
  mapResidentTables,
  type QueuedOperation,
  type QueuedUpload,
  type ResidentTable,
  type RetainedOrder,
} from './records';
import { ResidentCollection } from './resident-collection';
import type { Shard } from './shards';

interface DatabaseListener {
  onChange: () => void;
  /** Called when a read that no caller awaits has failed. */
  onReadError: (error: unknown) => void;
}

type DatabaseServices = Pick<AppServices, 'keyValueStore' | 'instances'>;

/** Everything that a device stores for one user in one company. */
export class LocalDatabase {
  // What exists only on this device.
  readonly operations: ResidentCollection<QueuedOperation>;
  /** The operation ids of each save that is being written. */
  readonly saveJournals: ResidentCollection<string[]>;
  readonly uploads: ResidentCollection<QueuedUpload>;
  readonly retainedOrders: ResidentCollection<RetainedOrder>;
  readonly values: ResidentCollection<unknown>;
  readonly counters: ResidentCollection<number>;
  readonly clockSamples: ResidentCollection<ClockSample>;
  // The confirmed rows: a copy of the server's, which only a pull writes.
  readonly checkpoints: ResidentCollection<Checkpoint>;
  readonly tables: Record<ResidentTable, ResidentCollection<Shard<RootRow>>>;
  readonly orders: LazyCollection<ServiceOrder>;
  readonly orderIndex: OrderIndex;
  readonly indexJournals: ResidentCollection<IndexJournal>;

  private readonly services: DatabaseServices;
  private readonly namespace: string;
  private readonly collectionsByPrefix = new Map<string, Collection<unknown>>();
  private readonly unsubscribe: () => void;
  private listener: DatabaseListener | null = null;

  constructor(services: DatabaseServices, owner: DatabaseOwner) {
    this.services = services;
    this.namespace = getDatabaseNamespace(owner);
    this.operations = this.addCollection(ResidentCollection<QueuedOperation>, 'operations', 100);
    this.saveJournals = this.addCollection(ResidentCollection<string[]>, 'saves');
    this.uploads = this.addCollection(ResidentCollection<QueuedUpload>, 'uploads');
    this.retainedOrders = this.addCollection(ResidentCollection<RetainedOrder>, 'retained');
    this.values = this.addCollection(ResidentCollection<unknown>, 'values');
    this.counters = this.addCollection(ResidentCollection<number>, 'counters');
    this.clockSamples = this.addCollection(ResidentCollection<ClockSample>, 'clock');
    this.checkpoints = this.addCollection(ResidentCollection<Checkpoint>, 'pulled/checkpoint');
    this.tables = mapResidentTables((table) =>
      this.addCollection(ResidentCollection<Shard<RootRow>>, `pulled/${table}`, 16),
    );
    this.orders = this.addCollection(LazyCollection<ServiceOrder>, 'pulled/orders');
    this.orderIndex = this.addCollection(OrderIndex, 'pulled/index');
    this.indexJournals = this.addCollection(ResidentCollection<IndexJournal>, 'pulled/journal');
    this.unsubscribe = subscribeToMessages(services.instances, (message) => {
      if (message.type !== 'records') return;
      this.collectionsByPrefix
        .get(message.prefix)
        ?.refreshRecords(message.ids)
        .catch((error) => this.listener?.onReadError(error));
    });
  }

  /** Reads everything but the orders and their index, so the time is independent of history. */
  async load(): Promise<void> {
    const residentCollections = [...this.collectionsByPrefix.values()].filter(
      (collection) => collection instanceof ResidentCollection,
    );
    await Promise.all([
      this.orderIndex.loadShardIds(),
      ...residentCollections.map((collection) => collection.loadAllRecords()),
    ]);
  }

  setListener(listener: DatabaseListener): void {
    this.listener = listener;
  }

  getCheckpoint(): Checkpoint | undefined {
    return this.checkpoints.records.get(SINGLETON_ID);
  }

  writeCheckpoint(checkpoint: Checkpoint): Promise<void> {
    return this.checkpoints.writeRecords([[SINGLETON_ID, checkpoint]]);
  }

  /**
   * The locks span browser tabs, and only `sync` is held during a request. Each prevents:
   * - `sync`: a second tab storing an older page over a newer one;
   * - `queue`: a save being validated against rows that another save is about to change;
   * - `index`: a tab that starts taking a running write of orders for an interrupted one.
   */
  runExclusive<Result>(
    lock: 'sync' | 'queue' | 'index',
    task: () => Promise<Result>,
  ): Promise<Result> {
    return this.services.instances.runExclusive(`${this.namespace}/${lock}`, task);
  }

  async close(): Promise<void> {
    this.listener = null;
    this.unsubscribe();
    await Promise.all([...this.collectionsByPrefix.values()].map((item) => item.close()));
  }

  private addCollection<Instance extends Collection<unknown>>(
    CollectionClass: new (options: CollectionOptions) => Instance,
    name: string,
    chunkSize = 50,
  ): Instance {
    const { keyValueStore, instances } = this.services;
    const prefix = `${this.namespace}/${name}/`;
    const collection = new CollectionClass({
      keyValueStore,
      prefix,
      chunkSize,
      onChange: () => this.listener?.onChange(),
      onWrite: (ids) => publishMessage(instances, { type: 'records', prefix, ids }),
    });
    this.collectionsByPrefix.set(prefix, collection);
    return collection;
  }
}
