import { afterAll, afterEach, expect, test } from 'vitest';

import { countOutcomes, getOutcome } from '../../test/request-outcomes';
import {
  addTestMember,
  COMPANY_REQUEST,
  createTestAdmin,
  expireSubscription,
} from '../../test/test-company';
import { startTestServer } from '../../test/test-server';
import { DAY_MS, HOUR_MS } from '../services/durations';

const server = await startTestServer();
afterAll(server.close);
afterEach(server.clock.resetTime);

async function createTeam(colleagueRole = 'technician') {
  const admin = await createTestAdmin(server);
  return { admin, colleague: await addTestMember(server, admin, colleagueRole, 'Carlos') };
}

test('applies a role change to the next request', async () => {
  const { admin, colleague } = await createTeam();
  expect(await getOutcome(colleague.api.members.listActiveMembers())).toBe('forbidden');

  await admin.api.members.changeRole(colleague.member.id, 'admin');
  await colleague.api.members.changeRole(admin.member.id, 'attendant');

  expect(await getOutcome(admin.api.members.listActiveMembers())).toBe('forbidden');
});

test('refuses to demote or remove the last admin', async () => {
  const { api, member } = (await createTeam()).admin;
  expect(await getOutcome(api.members.changeRole(member.id, 'attendant'))).toBe('last_admin');
  expect(await getOutcome(api.members.removeMember(member.id))).toBe('last_admin');
});

test.each([
  [
    'demote each other',
    'forbidden',
    ({ api }, other) => api.members.changeRole(other.member.id, 'technician'),
  ],
  [
    'remove each other',
    'member_removed',
    ({ api }, other) => api.members.removeMember(other.member.id),
  ],
  [
    'demote themselves',
    'last_admin',
    ({ api, member }) => api.members.changeRole(member.id, 'technician'),
  ],
  ['delete their accounts', 'last_admin', ({ api }) => api.account.deleteAccount({})],
])('keeps one admin when two admins %s in parallel', async (_, expectedCode, sendRequest) => {
  for (let round = 0; round < 3; round++) {
    const { admin, colleague } = await createTeam('admin');
    const requests = [sendRequest(admin, colleague), sendRequest(colleague, admin)];
    expect(await countOutcomes(requests)).toEqual({ ok: 1, [expectedCode]: 1 });
  }
});

test('delivers member changes to an incremental pull', async () => {
  const { admin, colleague } = await createTeam();
  const { cursor } = await admin.api.sync.pullChanges(null);

  const { member } = await colleague.api.account.updateAccount({ name: ' Carlos Lima ' });

  expect(member.name).toBe('Carlos Lima');
  expect((await admin.api.sync.pullChanges(cursor)).changes.members).toEqual([member]);
});

test('lets a removed member push for 7 days, which a repeated removal does not extend', async () => {
  const { admin, colleague } = await createTeam();
  await admin.api.members.removeMember(colleague.member.id);
  expect((await colleague.api.account.getAccount()).member).toBeNull();

  server.clock.advanceTime(7 * DAY_MS - HOUR_MS);
  await admin.api.members.removeMember(colleague.member.id);
  expect(await getOutcome(colleague.api.sync.pushOperations([]))).toBe('ok');

  server.clock.advanceTime(2 * HOUR_MS);
  expect(await getOutcome(colleague.api.sync.pushOperations([]))).toBe('member_removed');
});

test('reactivates the same member row when a removed user is invited again', async () => {
  const { admin, colleague } = await createTeam();
  await admin.api.members.removeMember(colleague.member.id);
  const { code } = await admin.api.invites.createInvite('attendant');

  const { member } = await colleague.api.invites.redeemInvite({ code });

  expect(member).toEqual({ ...colleague.member, role: 'attendant', updatedAt: member.updatedAt });
});

test("keeps a device that is bound to a former company out of the user's new company", async () => {
  const { admin, colleague } = await createTeam();
  const formerDeviceApi = server.api.createSessionApi(colleague.token, admin.company.id);
  await admin.api.members.removeMember(colleague.member.id);
  const { company } = await colleague.api.companies.createCompany(COMPANY_REQUEST);

  expect(await getOutcome(formerDeviceApi.sync.pullChanges(null))).toBe('member_removed');
  expect((await colleague.api.sync.pullChanges(null)).company.id).toBe(company.id);
});

test('lets a read-only company hand over administration and remove members', async () => {
  const { admin, colleague } = await createTeam();
  await expireSubscription(server, admin.company.id);

  expect(await getOutcome(admin.api.members.changeRole(colleague.member.id, 'admin'))).toBe('ok');
  expect(await getOutcome(colleague.api.members.removeMember(admin.member.id))).toBe('ok');
});
