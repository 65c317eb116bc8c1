import { afterAll, expect, it } from 'vitest';

import { createApp } from '@suindara/server/src/app';
import { listRoutes } from '@suindara/server/test/list-routes';
import { startTestServer } from '@suindara/server/test/test-server';

import { createServerPathPattern } from './server-paths';

const server = await startTestServer();
afterAll(server.close);
const serverPathPattern = createServerPathPattern();

it('matches every route of the server', () => {
  const routePaths = listRoutes(createApp(server.dependencies).router).map(
    (route) => route.split(' ')[1],
  );

  expect(routePaths).toContain('/health');
  expect(routePaths.filter((path) => !serverPathPattern.test(path))).toEqual([]);
});

it.each(['/VERIFY/7K3M9QXT2B8HWD4N', '/verify?code=7K3M', '/health/'])('matches %s', (url) => {
  expect(url).toMatch(serverPathPattern);
});

it.each([
  '/',
  '/company',
  '/export',
  '/sync-status',
  '/clients/import',
  '/orders/1/documents?type=proof',
])("does not match the app's %s", (url) => expect(url).not.toMatch(serverPathPattern));
