import type { RootTable } from '@suindara/shared/schemas/tables';

import type { LocalDatabase } from '../../storage/local-database';
import { RESIDENT_TABLES } from '../../storage/records';
import { listStaleRowIds } from '../../storage/shards';
import { storeChanges } from '../store-changes';
import type { SyncContext } from '../sync-context';

async function listStaleIdsByTable(
  database: LocalDatabase,
  generation: string,
): Promise<Partial<Record<RootTable, string[]>>> {
  const staleIds: Partial<Record<RootTable, string[]>> = {
    serviceOrders: await listStaleRowIds(database.orderIndex, generation),
  };
  for (const table of RESIDENT_TABLES) {
    staleIds[table] = await listStaleRowIds(database.tables[table], generation);
  }
  return staleIds;
}

/** After a first pull, removes the rows that it did not bring: those of a former role or database. */
export async function sweepStaleRows(context: SyncContext): Promise<void> {
  const { database } = context;
  const checkpoint = database.getCheckpoint();
  if (!checkpoint?.needsSweep) return;
  const removals = await listStaleIdsByTable(database, checkpoint.generation);
  await storeChanges(context, { changes: {}, removals }, checkpoint.generation);
  await database.writeCheckpoint({ ...checkpoint, needsSweep: false });
}
