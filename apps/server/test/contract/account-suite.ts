import { expect, it } from 'vitest';

import { DAY_MS } from '../../src/services/durations';
import { COMPANY_REQUEST, createTestAdmin } from '../test-company';
import { createTestEmail } from '../test-server';
import type { ContractServer } from './contract-server';

export function defineAccountTests(server: ContractServer) {
  it('signs in once with the mailed code, and revokes the token at sign-out', async () => {
    const email = createTestEmail('Alice');
    await server.api.auth.requestCode({ email });
    const request = { email, code: await server.getSignInCode(email) };
    const { token, ...account } = await server.api.auth.verifyCode(request);
    const api = server.api.createSessionApi(token);

    expect(account).toMatchObject({ user: { email }, member: null });
    await expect(server.api.auth.verifyCode(request)).rejects.toMatchObject({ code: 'code_used' });
    await expect(api.sync.pullChanges(null)).rejects.toMatchObject({ code: 'company_required' });
    await api.account.signOut();
    await expect(api.account.getAccount()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('creates one company with a trial and its own catalogs, also when the request is repeated', async () => {
    const { api, company, member } = await createTestAdmin(server);
    const { changes, ...page } = await api.sync.pullChanges(null);

    expect(await api.companies.createCompany(COMPANY_REQUEST)).toEqual({ company, member });
    expect(page.company).toEqual({ ...company, subscriptionStatus: 'trial' });
    expect(changes.members).toEqual([member]);
    expect(changes.serviceTypes).toHaveLength(10);
    expect(changes.pests.filter(({ companyId }) => companyId === company.id)).toHaveLength(20);
  });

  it('redeems an invite for one user, within 7 days', async () => {
    const { api } = await createTestAdmin(server);
    const [user, otherUser] = [
      await server.signInAsUser('Carlos'),
      await server.signInAsUser('Diego'),
    ];
    const [invite, unusedInvite] = [
      await api.invites.createInvite('technician'),
      await api.invites.createInvite('admin'),
    ];
    const membership = await user.api.invites.redeemInvite(invite);

    expect(membership.member.role).toBe('technician');
    expect(await user.api.invites.redeemInvite(invite)).toEqual(membership);
    expect(await api.invites.listOpenInvites()).toEqual({ invites: [unusedInvite] });
    await expect(otherUser.api.invites.redeemInvite(invite)).rejects.toMatchObject({
      code: 'invite_used',
      details: { status: 410 },
    });
    await expect(user.api.invites.createInvite('admin')).rejects.toMatchObject({
      code: 'forbidden',
    });
    server.clock.advanceTime(7 * DAY_MS);
    await expect(otherUser.api.invites.redeemInvite(unusedInvite)).rejects.toMatchObject({
      code: 'invite_expired',
    });
  });

  it('keeps the last admin', async () => {
    const { api, member } = await createTestAdmin(server);

    await expect(api.members.changeRole(member.id, 'attendant')).rejects.toMatchObject({
      code: 'last_admin',
    });
    await expect(api.members.removeMember(member.id)).rejects.toMatchObject({ code: 'last_admin' });
    expect(await api.members.listActiveMembers()).toMatchObject({ members: [member] });
  });
}
