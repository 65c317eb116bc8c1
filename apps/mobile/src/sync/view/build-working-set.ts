import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';

import { RowSet } from '@suindara/shared/rules/row-set';
import type { Company } from '@suindara/shared/schemas/company';
import type { Member } from '@suindara/shared/schemas/member';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';
import type { RootRow } from '@suindara/shared/schemas/tables';

import type { LocalDatabase } from '../../storage/local-database';
import { type OrderSummary, summarizeOrder } from '../../storage/order-summary';
import { mapResidentTables, RESIDENT_TABLES } from '../../storage/records';
import type { Shard } from '../../storage/shards';
import { listUnsettledItems } from '../queue';
import { createQueueReplayer } from './queue-replayer';
import { type Tables, type WorkingSet } from './working-set';

type Entries<Value> = (readonly [id: string, value: Value])[];

const EMPTY_MAP: ReadonlyMap<string, never> = new Map<string, never>();

const getSummary = weakMapMemoize(summarizeOrder);

function joinShards(shards: ReadonlyMap<string, Shard<RootRow>>): ReadonlyMap<string, RootRow> {
  const rows = new Map<string, RootRow>();
  for (const shard of shards.values()) for (const { row } of shard) rows.set(row.id, row);
  return rows;
}

/** The function lays `entries` over `base`, and returns its previous map for equal arguments. */
function createMapMerger<Value>(): (
  entries: Entries<Value>,
  base?: ReadonlyMap<string, Value>,
) => ReadonlyMap<string, Value> {
  const stabilizeEntries = lruMemoize((entries: Entries<Value>) => entries, isDeepEqual);
  const mergeEntries = lruMemoize((entries: Entries<Value>, base: ReadonlyMap<string, Value>) =>
    entries.length > 0 ? new Map([...base, ...entries]) : base,
  );
  return (entries, base = EMPTY_MAP) => mergeEntries(stabilizeEntries(entries), base);
}

/** The function returns its previous argument while that holds the same maps. */
function createTablesStabilizer(): (tables: Tables) => Tables {
  return lruMemoize(
    (tables: Tables) => tables,
    (left: Tables, right: Tables) => RESIDENT_TABLES.every((table) => left[table] === right[table]),
  );
}

/** `signInMember` stands for the member until the members table has been pulled. */
export function createWorkingSetBuilder(
  database: LocalDatabase,
  signInMember: Member,
): () => WorkingSet {
  const getQueue = lruMemoize(listUnsettledItems);
  const shardJoiners = mapResidentTables(() => lruMemoize(joinShards));
  const tableMergers = mapResidentTables(createMapMerger<RootRow>);
  const mergeOrders = createMapMerger<ServiceOrder>();
  const mergeSummaries = createMapMerger<OrderSummary>();
  const stabilizeCompany = lruMemoize((company: Company | null) => company, isDeepEqual);
  const stabilizeConfirmedTables = createTablesStabilizer();
  const stabilizeTables = createTablesStabilizer();
  const replayQueue = createQueueReplayer();

  return () => {
    const checkpoint = database.getCheckpoint();
    const queue = getQueue(database.operations.records, checkpoint?.settlementCount ?? 0);
    const tables = stabilizeConfirmedTables(
      mapResidentTables((table) => shardJoiners[table](database.tables[table].records)) as Tables,
    );
    const confirmedOrders = database.orders.records;
    const retainedOrders = database.retainedOrders.records;
    const member = tables.members.get(signInMember.id) ?? signInMember;
    const company = stabilizeCompany(checkpoint?.company ?? null);
    const overlay =
      company && replayQueue({ company, member, tables, confirmedOrders, retainedOrders }, queue);
    const changedRows = overlay?.changedRows ?? new RowSet();
    const localOrders = changedRows.listRows('serviceOrders');
    return {
      company: overlay?.company ?? null,
      member,
      cursor: checkpoint?.cursor ?? null,
      publicUrl: checkpoint?.publicUrl ?? '',
      historyProgress: checkpoint?.progress ?? null,
      tables: stabilizeTables(
        mapResidentTables((table) =>
          tableMergers[table](
            changedRows.listRows(table).map((row) => [row.id, row]),
            tables[table],
          ),
        ) as Tables,
      ),
      confirmedOrders,
      localOrders: mergeOrders(localOrders.map((order) => [order.id, order])),
      localSummaries: mergeSummaries(localOrders.map((order) => [order.id, getSummary(order)])),
      indexShardIds: database.orderIndex.shardIds,
      indexShards: database.orderIndex.records,
      retainedOrders,
      queue,
      uploads: database.uploads.records,
      values: database.values.records,
    };
  };
}
