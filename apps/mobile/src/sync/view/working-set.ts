import type { RowLookup } from '@suindara/shared/rules/row-set';
import type { Company } from '@suindara/shared/schemas/company';
import type { Member } from '@suindara/shared/schemas/member';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';
import type { PullProgress } from '@suindara/shared/schemas/sync';
import type { RootRow, RootRows, RootTable } from '@suindara/shared/schemas/tables';

import type { OrderSummary } from '../../storage/order-summary';
import type {
  QueuedOperation,
  QueuedUpload,
  ResidentTable,
  RetainedOrder,
} from '../../storage/records';
import type { Shard } from '../../storage/shards';

export type Tables = { [Table in ResidentTable]: ReadonlyMap<string, RootRows[Table]> };

/**
 * What the screens see: the confirmed rows in memory, with the queue applied on top. It is
 * immutable, and each part keeps its reference until its content changes.
 */
export interface WorkingSet {
  /** Null until the first page of the first pull is stored. */
  company: Company | null;
  member: Member;
  /** It changes whenever anything in the company has changed on the server. */
  cursor: string | null;
  publicUrl: string;
  /** Null once the whole history is on the device. */
  historyProgress: PullProgress | null;
  tables: Tables;
  /** The confirmed orders that have been loaded; null for an id that the device lacks. */
  confirmedOrders: ReadonlyMap<string, ServiceOrder | null>;
  /** The retained orders and those that the queue changes. They hide their confirmed copies. */
  localOrders: ReadonlyMap<string, ServiceOrder>;
  localSummaries: ReadonlyMap<string, OrderSummary>;
  indexShardIds: ReadonlySet<string>;
  indexShards: ReadonlyMap<string, Shard<OrderSummary> | null>;
  retainedOrders: ReadonlyMap<string, RetainedOrder>;
  /** In the order of the saves. */
  queue: readonly QueuedOperation[];
  uploads: ReadonlyMap<string, QueuedUpload>;
  values: ReadonlyMap<string, unknown>;
}

type OrderMaps = Pick<WorkingSet, 'localOrders' | 'confirmedOrders'>;

/** Null when the device has no such order, and undefined when it has not been loaded. */
export function getLoadedOrder(orders: OrderMaps, id: string): ServiceOrder | null | undefined {
  return orders.localOrders.get(id) ?? orders.confirmedOrders.get(id);
}

/** Of the orders, it finds only the loaded ones. */
export function createRowLookup(tables: Tables, orders?: OrderMaps): RowLookup {
  const getRow = (table: RootTable, id: string): RootRow | undefined =>
    table === 'serviceOrders'
      ? ((orders && getLoadedOrder(orders, id)) ?? undefined)
      : tables[table].get(id);
  return { getRow } as RowLookup;
}

export function requireCompany({ company }: Pick<WorkingSet, 'company'>): Company {
  if (!company) throw new Error('company is null: the first pull page has not been stored');
  return company;
}
