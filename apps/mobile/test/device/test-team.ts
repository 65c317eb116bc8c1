import { randomUUID } from 'node:crypto';

import { createMemoryServer } from '../../../../dev/memory-server';
import { PRODUCT_FIELDS } from '../../../../packages/shared/test/operations';
import { setSubscriptionDates } from '../../../server/src/services/companies/subscription';
import { createTestClock } from '../../../server/test/test-clock';
import { createTestCompany } from '../../../server/test/test-company';
import type { TestServer } from '../../../server/test/test-server';
import { type ServerAddress, startDevice, syncDevices } from './test-device';
import { createOrder, upsertRow } from './user-actions';

export const DAY_MS = 24 * 60 * 60 * 1000;

type TeamServer = ServerAddress & Pick<TestServer, 'signInAsUser'>;

/** The in-memory server, for tests of the device alone. */
export function createMemoryTestServer() {
  const clock = createTestClock();
  const server = createMemoryServer({ clock });
  async function signInAsUser(name: string) {
    const session = server.signIn(`${name}@${randomUUID()}.example.com`);
    return { ...session, api: server.api.createSessionApi(session.token) };
  }
  return { ...server, clock, signInAsUser };
}

/** A company with a synced device for each member, a product, and one order for `technicianA`. */
export async function createTestTeam(server: TeamServer) {
  const { company, ...users } = await createTestCompany(server);
  const [admin, attendant, technicianA, technicianB] = await Promise.all(
    [users.admin, users.attendant, users.technicianA, users.technicianB].map((user) =>
      startDevice(server, user),
    ),
  );
  const productId = await upsertRow(admin, 'products', PRODUCT_FIELDS);
  const orderId = await createOrder(admin, technicianA);
  const { clientId } = await admin.getOrder(orderId);
  await syncDevices(admin, attendant, technicianA, technicianB);
  return {
    company,
    users,
    admin,
    attendant,
    technicianA,
    technicianB,
    productId,
    clientId,
    orderId,
  };
}

export function renewSubscription({ dependencies }: TestServer, companyId: string) {
  return setSubscriptionDates(dependencies, companyId, {
    subscriptionExpiresAt: '2999-01-01T00:00:00.000Z',
  });
}
