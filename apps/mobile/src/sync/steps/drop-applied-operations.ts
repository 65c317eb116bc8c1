import type { SyncContext } from '../sync-context';

/** Runs only when the confirmed rows contain every acknowledged operation. */
export async function dropAppliedOperations({ database }: SyncContext): Promise<void> {
  const checkpoint = database.getCheckpoint();
  const appliedIds = [...database.operations.records]
    .filter(([, item]) => item.state === 'applied')
    .map(([id]) => id);
  if (!checkpoint || appliedIds.length === 0) return;
  // One write takes them all out of the view. The removal is not atomic, and an earlier edit that
  // outlived a later one would be shown over it.
  await database.writeCheckpoint({
    ...checkpoint,
    settlementCount: checkpoint.settlementCount + 1,
  });
  await database.operations.removeRecords(appliedIds);
}
