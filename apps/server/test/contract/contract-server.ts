import type { ApiClient } from '@suindara/shared/api/client';
import type { SubscriptionDates } from '@suindara/shared/rules/subscription';

import { createMemoryServer } from '../../../../dev/memory-server';
import { setSubscriptionDates } from '../../src/services/companies/subscription';
import { createTestClock, type TestClock } from '../test-clock';
import { createTestEmail, startTestServer, type TestUser } from '../test-server';

/** What the contract suites need besides the HTTP routes. */
export interface ContractServer {
  api: ApiClient;
  clock: TestClock;
  signInAsUser(name: string): Promise<TestUser>;
  getSignInCode(email: string): Promise<string>;
  updateSubscription(companyId: string, dates: Partial<SubscriptionDates>): unknown;
  close(): unknown;
}

export async function startPostgresServer(): Promise<ContractServer> {
  const server = await startTestServer();
  return {
    ...server,
    async getSignInCode(email) {
      const response = await fetch(`${server.baseUrl}/dev/inbox?to=${email}`, {
        headers: { Accept: 'application/json' },
      });
      return (await response.json()).messages[0].code;
    },
    updateSubscription: (companyId, dates) =>
      setSubscriptionDates(server.dependencies, companyId, dates),
  };
}

export async function startMemoryServer(): Promise<ContractServer> {
  const clock = createTestClock();
  const server = createMemoryServer({ clock });
  return {
    ...server,
    clock,
    async signInAsUser(name) {
      const session = server.signIn(createTestEmail(name));
      return { ...session, api: server.api.createSessionApi(session.token) };
    },
    getSignInCode: async (email) => server.getSignInCode(email)!,
    close: () => undefined,
  };
}
