import { rollBackInterruptedSaves } from './append-operations';
import type { LocalDatabase } from './local-database';
import { repairOrderIndex } from './pulled-rows';

/** Undoes a save, and completes a write of orders, that a kill interrupted. */
export async function recoverInterruptedWrites(database: LocalDatabase): Promise<void> {
  if (database.saveJournals.records.size > 0) {
    await database.runExclusive('queue', () => rollBackInterruptedSaves(database));
  }
  if (database.indexJournals.records.size > 0) {
    // Full storage must not keep the app from opening. The next pull retries and reports it.
    await Promise.allSettled([repairOrderIndex(database)]);
  }
}
