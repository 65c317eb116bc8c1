import { afterAll, afterEach, describe } from 'vitest';

import { defineAccountTests } from './account-suite';
import { startMemoryServer, startPostgresServer } from './contract-server';
import { defineDerivedRowTests } from './derived-rows-suite';
import { defineMediaTests } from './media-suite';
import { definePagingTests } from './paging-suite';
import { definePushTests } from './push-suite';
import { defineVisibilityTests } from './visibility-suite';

describe.each([
  ['PostgreSQL server', await startPostgresServer()],
  ['in-memory server', await startMemoryServer()],
])('%s', (_name, server) => {
  afterEach(server.clock.resetTime);
  afterAll(() => server.close());

  describe('accounts', () => defineAccountTests(server));
  describe('push', () => definePushTests(server));
  describe('derived rows', () => defineDerivedRowTests(server));
  describe('visibility', () => defineVisibilityTests(server));
  describe('paging', () => definePagingTests(server));
  describe('media', () => defineMediaTests(server));
});
