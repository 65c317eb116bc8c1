import { setSubscriptionDates } from '../../src/services/companies/subscription';
import {
  addTestMember,
  createTestAdmin,
  createTestCompany,
  expireSubscription,
} from '../test-company';
import { pullAllRows, saveCompletedOrder, saveReferenceRows } from '../test-orders';
import type { TestServer, TestUser } from '../test-server';

/**
 * One company with a completed order, and everyone who might ask for its data. `assignedTechnician`
 * has the company's orders; `expiredAdmin` is its admin while the subscription is expired.
 */
export async function createScenario(server: TestServer) {
  const { company, admin, attendant, technicianA, technicianB } = await createTestCompany(server);
  const removedAdmin = await addTestMember(server, admin, 'admin', 'Elisa');
  await admin.api.members.removeMember(removedAdmin.member.id);
  const rows = await saveReferenceRows(admin.api, technicianA.member.id);
  const completedOrder = await saveCompletedOrder(admin.api, technicianA.api, rows);
  const [{ documentCode }] = (await pullAllRows(admin.api)).serviceOrders;
  const callers = {
    anonymous: { token: '', api: server.api.createSessionApi('') },
    noCompany: await server.signInAsUser('Fabio'),
    removedAdmin,
    otherCompanyAdmin: await createTestAdmin(server, 'Gabriela'),
    otherTechnician: technicianB,
    assignedTechnician: technicianA,
    attendant,
    expiredAdmin: await server.signInWithEmail(admin.user.email),
    admin,
  };

  /**
   * The result of `sendRequest` by caller name. `prepareTarget` runs before each request, while
   * the subscription is valid, and its result is the request's second argument.
   */
  async function collectResults(
    sendRequest: (caller: TestUser, target: unknown) => Promise<unknown>,
    prepareTarget?: () => Promise<unknown>,
  ) {
    const results = {};
    for (const [name, caller] of Object.entries(callers)) {
      const target = await prepareTarget?.();
      const isExpired = name === 'expiredAdmin';
      if (isExpired) await expireSubscription(server, company.id);
      results[name] = await sendRequest(caller, target).finally(async () => {
        const { id, trialEndsAt } = company;
        if (isExpired) await setSubscriptionDates(server.dependencies, id, { trialEndsAt });
      });
    }
    return results;
  }

  return { ...callers, ...rows, ...completedOrder, company, documentCode, collectResults };
}
