import type { SyncContext } from '../sync-context';

/** Runs only when the confirmed rows contain every acknowledged operation. */
export function dropAppliedOperations({ database, getWorkingSet }: SyncContext): Promise<void> {
  const appliedItems = getWorkingSet().queue.filter((item) => item.state === 'applied');
  return database.operations.removeRecords(appliedItems.map((item) => item.operation.id));
}
