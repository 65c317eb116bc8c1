import type { PushResponse } from '@suindara/shared/schemas/sync';
import type { Push } from '@suindara/shared/sync/push/apply-pushes';

/** Beyond this size, sharing a transaction saves little and delays the first push's response. */
export const MAX_OPERATIONS_PER_BATCH = 100;

/** Commits all of `pushes` or none, and resolves with their responses in order. */
type ExecuteBatch = (companyId: string, pushes: readonly Push[]) => Promise<PushResponse[]>;
type EnqueuePush = (companyId: string, push: Push) => Promise<PushResponse>;

interface QueuedPush {
  push: Push;
  resolve: (response: PushResponse) => void;
  reject: (error: unknown) => void;
}

/** Removes the first push from `queue`, with the following ones that fit in its batch. */
function dequeueBatch(queue: QueuedPush[]): QueuedPush[] {
  let operationCount = 0;
  const endIndex = queue.findIndex(({ push }, index) => {
    operationCount += push.inputs.length;
    return index > 0 && operationCount > MAX_OPERATIONS_PER_BATCH;
  });
  return queue.splice(0, endIndex === -1 ? queue.length : endIndex);
}

/**
 * Group commit per company. Pushes that arrive during a transaction of their company would only
 * wait for its lock, each on a pooled connection. They wait here instead, and share the next one.
 */
export function createPushQueue(executeBatch: ExecuteBatch): EnqueuePush {
  const queuesByCompanyId = new Map<string, QueuedPush[]>();

  async function settleBatch(companyId: string, batch: QueuedPush[]): Promise<void> {
    try {
      const pushes = batch.map(({ push }) => push);
      const responses = await executeBatch(companyId, pushes);
      responses.forEach((response, index) => batch[index]?.resolve(response));
    } catch (error) {
      if (batch.length === 1) return batch[0]?.reject(error);
      // One push must not fail the others. Receipts make the repetition harmless, and running
      // them concurrently keeps the timeouts of an unreachable database from adding up.
      await Promise.all(batch.map((queuedPush) => settleBatch(companyId, [queuedPush])));
    }
  }

  async function drainQueue(companyId: string, queue: QueuedPush[]): Promise<void> {
    queuesByCompanyId.set(companyId, queue);
    while (queue.length > 0) await settleBatch(companyId, dequeueBatch(queue));
    queuesByCompanyId.delete(companyId);
  }

  return (companyId, push) =>
    new Promise((resolve, reject) => {
      const queuedPush = { push, resolve, reject };
      const queue = queuesByCompanyId.get(companyId);
      if (queue) queue.push(queuedPush);
      else void drainQueue(companyId, [queuedPush]);
    });
}
