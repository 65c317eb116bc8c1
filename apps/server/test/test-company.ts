import type { Member, Role } from '@suindara/shared/schemas/member';

import { setSubscriptionDates } from '../src/services/companies/subscription';
import type { TestServer, TestUser } from './test-server';

export interface TestMember extends TestUser {
  member: Member;
}

type UserSource = Pick<TestServer, 'signInAsUser'>;

export const COMPANY_REQUEST = {
  name: 'Dedetizadora Aurora',
  taxId: '11.222.333/0001-81',
  license: 'CEVS 0001',
  phone: '(11) 3456-7890',
};

/** A company whose only member is its admin. */
export async function createTestAdmin(server: UserSource, memberName = 'Alice') {
  const user = await server.signInAsUser(memberName);
  const membership = await user.api.companies.createCompany({ ...COMPANY_REQUEST, memberName });
  return { ...user, ...membership };
}

export async function addTestMember(
  server: UserSource,
  admin: TestUser,
  role: Role,
  memberName: string,
): Promise<TestMember> {
  const user = await server.signInAsUser(memberName);
  const { code } = await admin.api.invites.createInvite(role);
  const { member } = await user.api.invites.redeemInvite({ code, memberName });
  return { ...user, member };
}

export async function createTestCompany(server: UserSource) {
  const { company, ...admin } = await createTestAdmin(server);
  const [attendant, technicianA, technicianB] = await Promise.all([
    addTestMember(server, admin, 'attendant', 'Beatriz'),
    addTestMember(server, admin, 'technician', 'Carlos'),
    addTestMember(server, admin, 'technician', 'Diego'),
  ]);
  return { company, admin, attendant, technicianA, technicianB };
}

/** Ends the trial now, which makes the company read-only. */
export function expireSubscription({ dependencies }: TestServer, companyId: string) {
  return setSubscriptionDates(dependencies, companyId, {
    trialEndsAt: dependencies.clock.getNow().toISOString(),
    subscriptionExpiresAt: null,
  });
}
