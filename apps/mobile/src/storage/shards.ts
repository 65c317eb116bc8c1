import { processInBackground, yieldIfLarge } from './chunks';
import type { Collection } from './collection';
import type { RecordEntry } from './json-store';

/** Rows that share one storage key, each with the `Checkpoint.generation` that stored it. */
export type Shard<Row> = { generation: string; row: Row }[];

const SHARDS_PER_TABLE = 64;

/** Spreads a table evenly, so that no value nears Android's limit of 2 MB. */
export function getTableShardId(rowId: string): string {
  let checksum = 0;
  for (let index = 0; index < rowId.length; index++) checksum += rowId.charCodeAt(index);
  return String(checksum % SHARDS_PER_TABLE);
}

interface ShardUpdate<Row> {
  /** Every shard that holds one of `rowIds` or receives one of `rows`. */
  shardIds: readonly string[];
  /** The rows to take out, before `rows` are put in. */
  rowIds: readonly string[];
  rows: readonly Row[];
  generation: string;
}

export async function updateShards<Row extends { id: string }>(
  collection: Collection<Shard<Row>>,
  { shardIds, rowIds, rows, generation }: ShardUpdate<Row>,
  getShardId: (row: Row) => string,
): Promise<void> {
  const replacedIds = new Set(rowIds);
  const addedEntries = new Map(shardIds.map((shardId): [string, Shard<Row>] => [shardId, []]));
  for (const row of rows) addedEntries.get(getShardId(row))?.push({ generation, row });
  const entries: RecordEntry<Shard<Row>>[] = [];
  await processInBackground([...addedEntries.keys()], async (chunk) => {
    for (const [shardId, storedShard] of await collection.readRecords(chunk)) {
      const keptEntries = storedShard?.filter(({ row }) => !replacedIds.has(row.id)) ?? [];
      const shard = keptEntries.concat(addedEntries.get(shardId) ?? []);
      entries.push([shardId, shard.length > 0 ? shard : null]);
    }
  });
  await yieldIfLarge(rowIds.length);
  // One write, so that the screens never show a row that moves between shards twice or not at all.
  await collection.writeRecords(entries);
}

/** The ids of the rows that `generation` did not store. */
export async function listStaleRowIds<Row extends { id: string }>(
  collection: Collection<Shard<Row>>,
  generation: string,
): Promise<string[]> {
  const staleIds: string[] = [];
  await collection.scanRecords((shard) => {
    for (const entry of shard) if (entry.generation !== generation) staleIds.push(entry.row.id);
  });
  return staleIds;
}
