import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../../../server/test/test-server';
import { simulateSeed } from './simulate';

const server = await startTestServer();
afterAll(server.close);

it.each([1, 2, 3, 4])('keeps every invariant with seed %i', async (seed) => {
  const environment = await simulateSeed(server, seed, { shrink: false });

  expect(environment.savedFinishes).not.toEqual([]);
});
