import isDeepEqual from 'fast-deep-equal';

import { hasErrorCode } from '@suindara/shared/api/api-error';
import type { PullResponse } from '@suindara/shared/schemas/sync';

import { yieldToInput } from '../../platform/input-priority';
import type { Checkpoint } from '../../storage/records';
import { addNestedMediaKeys } from '../nested-media';
import { isRefused } from '../queue';
import { storeChanges } from '../store-changes';
import type { SyncContext } from '../sync-context';

const GENERATION_LENGTH = 8;

async function requestPage({ api }: SyncContext, cursor: string | null): Promise<PullResponse> {
  try {
    return await api.sync.pullChanges(cursor);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_cursor')) throw error;
    return { ...(await api.sync.pullChanges(null)), resetRequired: true };
  }
}

/** A restored database may lack what the server had acknowledged. Repeating it is harmless. */
function requeueOperations({ database, mediaFiles }: SyncContext): Promise<void> {
  return database.runExclusive('queue', async () => {
    const items = await Promise.all(
      [...database.operations.records.values()]
        .filter((item) => !isRefused(item))
        .map((item) => addNestedMediaKeys(mediaFiles, { ...item, state: 'pending' })),
    );
    await database.operations.writeRecords(items.map((item) => [item.operation.id, item]));
  });
}

/** The stored rows stay usable during a first pull; those that it does not bring are then swept. */
async function startGeneration(
  { database, random }: SyncContext,
  firstPage: PullResponse,
): Promise<Checkpoint> {
  const totalOrderCount =
    firstPage.progress?.totalOrderCount ?? firstPage.changes.serviceOrders.length;
  const checkpoint = {
    company: null,
    publicUrl: '',
    settlementCount: 0,
    ...database.getCheckpoint(),
    cursor: null,
    hasMore: true,
    generation: random.createId().slice(0, GENERATION_LENGTH),
    needsSweep: true,
    progress: totalOrderCount > 0 ? { pulledOrderCount: 0, totalOrderCount } : null,
  };
  await database.writeCheckpoint(checkpoint);
  return checkpoint;
}

/**
 * Stores one page, rows before cursor. Returns true when that page was a whole incremental pull:
 * the confirmed rows then contain every operation that the server had acknowledged before it.
 */
export async function pullPage(context: SyncContext): Promise<boolean> {
  const { clock, database } = context;
  const stored = database.getCheckpoint();
  const page = await clock.measureRequest(() => requestPage(context, stored?.cursor ?? null));
  if (page.resetReason === 'database_restored') await requeueOperations(context);
  const previous =
    stored?.cursor && !page.resetRequired ? stored : await startGeneration(context, page);
  await storeChanges(context, page, previous.generation);

  const { cursor, hasMore, progress, company, publicUrl } = page;
  const checkpoint = { ...previous, cursor, hasMore, progress, company, publicUrl };
  const hasChanges = !isDeepEqual(checkpoint, previous);
  if (hasMore) await yieldToInput();
  if (hasChanges) await database.writeCheckpoint(checkpoint);
  await clock.recordSync(page.serverTime, hasChanges);
  return !previous.hasMore && !hasMore;
}
