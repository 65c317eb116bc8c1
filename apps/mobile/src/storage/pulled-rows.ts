import type { ServiceOrder } from '@suindara/shared/schemas/service-order';
import type { RootRow } from '@suindara/shared/schemas/tables';

import type { KeyValueStore } from '../platform/storage';
import { processInBackground } from './chunks';
import { JsonStore } from './json-store';
import type { LocalDatabase } from './local-database';
import { type DatabaseOwner, getDatabaseNamespace, SINGLETON_ID } from './namespaces';
import { getIndexShardId } from './order-index';
import { summarizeOrder } from './order-summary';
import type { IndexJournal, ResidentTable } from './records';
import { getTableShardId, updateShards } from './shards';

interface RowUpdate<Row> {
  rows: readonly Row[];
  removedIds: readonly string[];
  generation: string;
}

export function writePulledRows(
  database: LocalDatabase,
  table: ResidentTable,
  { rows, removedIds, generation }: RowUpdate<RootRow>,
): Promise<void> {
  const rowIds = [...removedIds, ...rows.map((row) => row.id)];
  return updateShards(
    database.tables[table],
    { shardIds: rowIds.map(getTableShardId), rowIds, rows, generation },
    (row) => getTableShardId(row.id),
  );
}

export async function readPulledOrders(
  database: LocalDatabase,
  orderIds: readonly string[],
): Promise<ServiceOrder[]> {
  return (await database.orders.readRecords(orderIds)).flatMap(([, order]) => order ?? []);
}

async function completeJournal(
  database: LocalDatabase,
  { orderIds, shardIds, generation }: IndexJournal,
  orders: readonly ServiceOrder[],
): Promise<void> {
  const rows = orders.map(summarizeOrder);
  await updateShards(
    database.orderIndex,
    { shardIds, rowIds: orderIds, rows, generation },
    getIndexShardId,
  );
  await database.indexJournals.removeRecords([SINGLETON_ID]);
}

async function completeStoredJournal(database: LocalDatabase): Promise<void> {
  await database.indexJournals.refreshRecords([SINGLETON_ID]);
  const journal = database.indexJournals.records.get(SINGLETON_ID);
  if (!journal) return;
  await completeJournal(database, journal, await readPulledOrders(database, journal.orderIds));
}

/**
 * An order and its index entry have different keys. The journal, written first, names both, so
 * that they can be made to agree after a kill between the two writes.
 */
export async function writePulledOrders(
  database: LocalDatabase,
  { rows, removedIds, generation }: RowUpdate<ServiceOrder>,
): Promise<void> {
  const entries = new Map<string, ServiceOrder | null>(removedIds.map((id) => [id, null]));
  for (const order of rows) entries.set(order.id, order);
  if (entries.size === 0) return;

  await database.runExclusive('index', async () => {
    await completeStoredJournal(database);
    const orderIds = [...entries.keys()];
    const shardIds = new Set(rows.map(getIndexShardId));
    await processInBackground(orderIds, async (chunk) => {
      for (const order of await readPulledOrders(database, chunk))
        shardIds.add(getIndexShardId(order));
    });
    if (shardIds.size === 0) return;

    const journal = { orderIds, shardIds: [...shardIds], generation };
    await database.indexJournals.writeRecords([[SINGLETON_ID, journal]]);
    await processInBackground([...entries], (chunk) => database.orders.writeRecords(chunk));
    await completeJournal(database, journal, rows);
  });
}

export function repairOrderIndex(database: LocalDatabase): Promise<void> {
  return database.runExclusive('index', () => completeStoredJournal(database));
}

/** Erases what a first pull can bring back. The database must be closed. */
export async function erasePulledRows(
  keyValueStore: KeyValueStore,
  owner: DatabaseOwner,
): Promise<void> {
  // The cursor goes first: rows without a cursor are swept, a cursor without rows would hide them.
  for (const name of ['pulled/checkpoint', 'pulled']) {
    await new JsonStore(
      keyValueStore,
      `${getDatabaseNamespace(owner)}/${name}/`,
    ).removeAllEntries();
  }
}
