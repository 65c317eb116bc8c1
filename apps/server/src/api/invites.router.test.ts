import { afterAll, afterEach, expect, test } from 'vitest';

import { countOutcomes, getOutcome, repeatInParallel } from '../../test/request-outcomes';
import { addTestMember, createTestAdmin } from '../../test/test-company';
import { startTestServer } from '../../test/test-server';
import { DAY_MS, HOUR_MS } from '../services/durations';

const server = await startTestServer();
afterAll(server.close);
afterEach(server.clock.resetTime);

async function createOpenInvite(role = 'technician') {
  const admin = await createTestAdmin(server);
  const invitee = await server.signInAsUser('Carlos');
  return { admin, invitee, ...(await admin.api.invites.createInvite(role)) };
}

test("adds the member with the invite's role, ignoring case and spaces in the code", async () => {
  const { admin, invitee, code } = await createOpenInvite('attendant');
  const typedCode = ` ${code.slice(0, 3)} ${code.slice(3)} `.toLowerCase();

  const { company, member } = await invitee.api.invites.redeemInvite({
    code: typedCode,
    memberName: 'Carlos Lima',
  });

  expect(company).toEqual(admin.company);
  expect(member).toMatchObject({ name: 'Carlos Lima', role: 'attendant', active: true });
  expect((await admin.api.members.listActiveMembers()).members).toEqual([
    { ...admin.member, email: admin.user.email },
    { ...member, email: invitee.user.email },
  ]);
});

test('creates distinct codes without look-alike characters', async () => {
  const admin = await createTestAdmin(server);
  const invites = await Promise.all(
    repeatInParallel(30, () => admin.api.invites.createInvite('technician')),
  );
  const codes = invites.map(({ code }) => code);

  expect(new Set(codes).size).toBe(30);
  expect(codes.join('')).toMatch(/^[^0O1IL2Z5S8B]{180}$/);
});

test('lists only the open invites of the company', async () => {
  const { admin, code } = await createOpenInvite();
  const { invites } = server.dependencies.database.models;
  await invites.update({ expiresAt: server.clock.getNow() }, { where: { code } });
  await createOpenInvite();
  await addTestMember(server, admin, 'technician', 'Diego');
  await admin.api.invites.revokeInvite((await admin.api.invites.createInvite('admin')).code);
  const openInvite = await admin.api.invites.createInvite('attendant');

  expect(await admin.api.invites.listOpenInvites()).toEqual({ invites: [openInvite] });
});

test('admits one of several users who redeem a code in parallel', async () => {
  const { code } = await createOpenInvite();
  const users = await Promise.all(repeatInParallel(12, () => server.signInAsUser('Carlos')));

  const outcomes = await countOutcomes(users.map(({ api }) => api.invites.redeemInvite({ code })));
  expect(outcomes).toEqual({ ok: 1, invite_used: 11 });
});

test('returns the same member when a redemption is repeated', async () => {
  const { invitee, code } = await createOpenInvite();
  const membership = await invitee.api.invites.redeemInvite({ code });
  for (let attempt = 0; attempt < 6; attempt++) {
    expect(await invitee.api.invites.redeemInvite({ code })).toEqual(membership);
  }
});

test('joins one company when a user redeems two codes in parallel', async () => {
  const invites = [await createOpenInvite(), await createOpenInvite()];
  const { api } = invites[0].invitee;

  const outcomes = await countOutcomes(
    invites.map(({ code }) => api.invites.redeemInvite({ code })),
  );

  expect(outcomes).toEqual({ ok: 1, already_member: 1 });
  const lists = await Promise.all(invites.map(({ admin }) => admin.api.invites.listOpenInvites()));
  expect(lists.flatMap((list) => list.invites)).toHaveLength(1);
});

test('accepts an invite for 7 days and then responds with 410', async () => {
  const [first, second] = [await createOpenInvite(), await createOpenInvite()];
  server.clock.advanceTime(7 * DAY_MS - HOUR_MS);
  expect(await getOutcome(first.invitee.api.invites.redeemInvite({ code: first.code }))).toBe('ok');

  server.clock.advanceTime(HOUR_MS);
  await expect(
    second.invitee.api.invites.redeemInvite({ code: second.code }),
  ).rejects.toMatchObject({
    code: 'invite_expired',
    details: { status: 410 },
  });
});

test('lets only the issuing company revoke an invite', async () => {
  const { admin, invitee, code } = await createOpenInvite();
  const otherAdmin = await createTestAdmin(server);

  expect(await getOutcome(otherAdmin.api.invites.revokeInvite(code))).toBe('invite_not_found');
  await admin.api.invites.revokeInvite(code);
  expect(await getOutcome(invitee.api.invites.redeemInvite({ code }))).toBe('invite_revoked');
});

test('revokes the open invites of an admin who is removed', async () => {
  const { admin, code } = await createOpenInvite('admin');
  const secondAdmin = await addTestMember(server, admin, 'admin', 'Bruno');
  await secondAdmin.api.members.removeMember(admin.member.id);

  expect(await getOutcome(admin.api.invites.redeemInvite({ code }))).toBe('invite_revoked');
});

test('evaluates 5 of 20 parallel wrong codes per user and then refuses the correct one', async () => {
  const { invitee, code } = await createOpenInvite();
  const guesses = repeatInParallel(20, () => invitee.api.invites.redeemInvite({ code: '000000' }));

  expect(await countOutcomes(guesses)).toEqual({ invite_not_found: 5, rate_limited: 15 });
  expect(await getOutcome(invitee.api.invites.redeemInvite({ code }))).toBe('rate_limited');
});
