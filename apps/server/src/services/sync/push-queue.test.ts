import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { createPushQueue, MAX_OPERATIONS_PER_BATCH } from './push-queue';

/** A batch fails when it holds the actor `invalid`. Each response names the actor of its push. */
function createRecordingQueue() {
  const batches: string[][] = [];
  const enqueuePush = createPushQueue(async (_companyId, pushes) => {
    const actorIds = pushes.map(({ actorId }) => actorId);
    batches.push(actorIds);
    await setImmediate();
    if (actorIds.includes('invalid')) throw new Error('batch failed');
    return actorIds.map((id) => ({ results: [{ id, outcome: 'applied' }], serverTime: '' }));
  });
  const sendPush = (actorId: string, { companyId = 'first', operationCount = 1 } = {}) =>
    enqueuePush(companyId, { actorId, inputs: Array(operationCount) }).then(
      ({ results }) => results[0].id,
      (error: Error) => error.message,
    );
  return { batches, sendPush };
}

test('batches the pushes that arrive during a transaction of their own company', async () => {
  const { batches, sendPush } = createRecordingQueue();
  const responses = [
    sendPush('a'),
    sendPush('b'),
    sendPush('c', { companyId: 'second' }),
    sendPush('d'),
  ];

  expect(await Promise.all(responses)).toEqual(['a', 'b', 'c', 'd']);
  expect(await sendPush('e')).toBe('e');
  expect(batches).toEqual([['a'], ['c'], ['b', 'd'], ['e']]);
});

test('limits a batch to MAX_OPERATIONS_PER_BATCH, and runs a larger push alone', async () => {
  const { batches, sendPush } = createRecordingQueue();
  const operationCounts = [1, MAX_OPERATIONS_PER_BATCH - 1, 1, 1, MAX_OPERATIONS_PER_BATCH + 1, 1];
  await Promise.all(
    operationCounts.map((operationCount, index) => sendPush(String(index), { operationCount })),
  );

  expect(batches).toEqual([['0'], ['1', '2'], ['3'], ['4'], ['5']]);
});

test('rejects only the push that fails its batch', async () => {
  const { sendPush } = createRecordingQueue();
  const responses = ['a', 'b', 'invalid', 'c'].map((actorId) => sendPush(actorId));

  expect(await Promise.all(responses)).toEqual(['a', 'b', 'batch failed', 'c']);
  expect(await sendPush('d')).toBe('d');
});
