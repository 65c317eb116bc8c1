import isDeepEqual from 'fast-deep-equal';

import { MAX_OPERATIONS_PER_PUSH } from '@suindara/shared/schemas/limits';
import type { OperationResult, SyncOperation } from '@suindara/shared/schemas/sync';

import { splitIntoChunks } from '../../storage/chunks';
import type { QueuedOperation, QueuedUpload } from '../../storage/records';
import { addNestedMediaKeys } from '../nested-media';
import { isWaiting } from '../queue';
import type { SyncContext } from '../sync-context';
import type { WorkingSet } from '../view/working-set';

/** Far below the server's limit, so that a batch fits the request timeout on a weak connection. */
const MAX_BATCH_CHARACTERS = 500_000;
/** A save waits for the same lock as the storing of a push's results. */
const RESULTS_PER_LOCK = 100;

/** While the company is read-only, deferred operations are sent only along with new ones. */
export function listPushableItems({ queue, company }: WorkingSet): QueuedOperation[] {
  const waitingItems = queue.filter(isWaiting);
  const isBlocked =
    company?.subscriptionStatus === 'expired' &&
    waitingItems.every((item) => item.state === 'deferred');
  return isBlocked ? [] : waitingItems;
}

/** Removes the next batch from the start of `operations`. */
function takeBatch(operations: SyncOperation[]): SyncOperation[] {
  let operationCount = 0;
  let characterCount = 0;
  for (const operation of operations.slice(0, MAX_OPERATIONS_PER_PUSH)) {
    characterCount += JSON.stringify(operation).length;
    if (operationCount > 0 && characterCount > MAX_BATCH_CHARACTERS) break;
    operationCount++;
  }
  return operations.splice(0, operationCount);
}

function applyResult(
  item: QueuedOperation,
  result: OperationResult,
  settlementCount: number,
): QueuedOperation {
  return {
    ...item,
    state: result.outcome,
    attempts: item.attempts + (result.outcome === 'rejected' ? 1 : 0),
    lastError: result.code ?? null,
    isHeld: result.isHeld ?? false,
    settlementCount,
  };
}

/** Also for a refused operation, because a Finish that the server took may nest the same row. */
function listUploads(item: QueuedOperation): QueuedUpload[] {
  const { createdAt, subject } = item;
  return (isWaiting(item) ? [] : item.mediaKeys).map((mediaKey) => ({
    mediaKey,
    createdAt,
    subject,
    state: 'pending',
    attempts: 0,
    lastError: null,
  }));
}

async function storeResults(
  { database, mediaFiles }: SyncContext,
  results: OperationResult[],
): Promise<void> {
  const settlementCount = database.getCheckpoint()?.settlementCount ?? 0;
  const changedItems: QueuedOperation[] = [];
  for (const result of results) {
    // The user may have discarded the operation during the request.
    const item = database.operations.records.get(result.id);
    if (!item) continue;
    let answeredItem = applyResult(item, result, settlementCount);
    if (result.code === 'order_not_found')
      answeredItem = await addNestedMediaKeys(mediaFiles, answeredItem);
    if (!isDeepEqual(answeredItem, item)) changedItems.push(answeredItem);
  }
  // Uploads first: after a kill in between, the operations are pushed and answered again.
  await database.uploads.writeRecords(
    changedItems.flatMap(listUploads).map((upload) => [upload.mediaKey, upload]),
  );
  await database.operations.writeRecords(changedItems.map((item) => [item.operation.id, item]));
}

/** Sends the operations in order, and stores each outcome. */
export async function sendOperations(
  context: SyncContext,
  items: readonly QueuedOperation[],
): Promise<void> {
  const { api, database } = context;
  const operations = items.map((item) => item.operation);
  while (operations.length > 0) {
    const { results } = await api.sync.pushOperations(takeBatch(operations));
    for (const chunk of splitIntoChunks(results, RESULTS_PER_LOCK)) {
      await database.runExclusive('queue', () => storeResults(context, chunk));
    }
  }
}

/** Returns whether there was anything to push. */
export async function pushOperations(context: SyncContext): Promise<boolean> {
  // The lock keeps a save that is still being written, and may be rolled back, out of the push.
  const items = await context.database.runExclusive('queue', () =>
    Promise.resolve(listPushableItems(context.getWorkingSet())),
  );
  await sendOperations(context, items);
  return items.length > 0;
}
