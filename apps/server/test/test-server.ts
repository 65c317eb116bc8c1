import { randomUUID } from 'node:crypto';

import { createApiClient, type SessionApi } from '@suindara/shared/api/client';
import type { SignInResponse } from '@suindara/shared/schemas/account';

import { type DevServerOptions, startTemporaryServer } from '../../../dev/server/dev-server';
import { signInUser } from '../src/services/accounts/accounts';
import { createTestClock } from './test-clock';

export interface TestUser extends SignInResponse {
  api: SessionApi;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export function createTestEmail(name: string) {
  return `${name.toLowerCase().replace(/\W/g, '')}@${randomUUID()}.example.com`;
}

/** The real app on a loopback port and its own database. Start one per test file. */
export async function startTestServer(options: DevServerOptions = {}) {
  const clock = createTestClock();
  const server = await startTemporaryServer({ clock, ...options });
  const api = createApiClient({ baseUrl: server.baseUrl });

  async function signInWithEmail(email: string): Promise<TestUser> {
    const session = await signInUser(server.dependencies, email);
    return { ...session, api: api.createSessionApi(session.token) };
  }

  return {
    ...server,
    api,
    /** The server's clock, unless `options` has another. */
    clock,
    signInWithEmail,
    /** Every call creates another user. */
    signInAsUser: (name: string) => signInWithEmail(createTestEmail(name)),
    resetRateLimits: () => server.dependencies.database.sequelize.query('DELETE FROM "rateLimits"'),
  };
}
