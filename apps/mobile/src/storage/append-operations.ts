import type { LocalDatabase } from './local-database';
import type { QueuedOperation } from './records';

async function rollBackSave(
  database: LocalDatabase,
  journalId: string,
  operationIds: string[],
): Promise<void> {
  await database.operations.removeRecords(operationIds);
  await database.saveJournals.removeRecords([journalId]);
}

/**
 * Stores all of `items` or none. One operation is one write. Several are not written atomically,
 * so a journal names them until the last is stored. The caller holds the `queue` lock.
 */
export async function appendOperations(
  database: LocalDatabase,
  items: readonly QueuedOperation[],
): Promise<void> {
  const entries = items.map((item) => [item.operation.id, item] as const);
  const operationIds = entries.map(([id]) => id);
  const [journalId] = operationIds;
  if (!journalId || entries.length === 1) return database.operations.writeRecords(entries);

  await database.saveJournals.writeRecords([[journalId, operationIds]]);
  try {
    await database.operations.writeRecords(entries);
    await database.saveJournals.removeRecords([journalId]);
  } catch (error) {
    await rollBackSave(database, journalId, operationIds);
    throw error;
  }
}

/** The caller holds the `queue` lock, so a journal that exists belongs to an interrupted save. */
export async function rollBackInterruptedSaves(database: LocalDatabase): Promise<void> {
  await database.saveJournals.loadAllRecords();
  for (const [journalId, operationIds] of database.saveJournals.records) {
    await rollBackSave(database, journalId, operationIds);
  }
}
