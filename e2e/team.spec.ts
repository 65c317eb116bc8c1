import { DEMO_MEMBERS } from '../dev/demo/demo-logins';
import { AgendaPage } from './pages/agenda-page';
import { AppShellPage } from './pages/app-shell-page';
import { CompanySetupPage } from './pages/company-setup-page';
import { TeamPage } from './pages/team-page';
import { DESKTOP } from './support/devices';
import { expect, test } from './support/fixtures';

const { admin, attendant, technicianA, technicianB } = DEMO_MEMBERS;

test('team changes made at a desk reach the members and their orders', async ({
  signInAs,
  demo,
  server,
}) => {
  const adminPage = await signInAs('admin', DESKTOP);
  const attendantPage = await signInAs('attendant');
  const adminShell = new AppShellPage(adminPage);
  const attendantShell = new AppShellPage(attendantPage);
  const team = new TeamPage(adminPage);

  await test.step('the browser history retraces the header destinations', async () => {
    await adminShell.openTab('Follow-up');
    await adminShell.openFromMore('Team');
    await expect(adminPage).toHaveURL('/team');
    for (const expectedTitle of ['More', 'Follow-up', 'Agenda']) {
      await adminPage.goBack();
      await expect(adminPage).toHaveTitle(`${expectedTitle} · Suindara`);
    }
    await adminShell.openFromMore('Team');
  });

  await test.step('the last admin can be neither demoted nor removed', async () => {
    await team.openMemberMenu(admin.name);
    await expect(adminPage.getByRole('menuitem', { disabled: true })).toHaveCount(2);
    await adminPage.keyboard.press('Escape');
  });

  await test.step('a member who was demoted while offline discards the refused order', async () => {
    await attendantPage.context().setOffline(true);
    const orderEdit = await new AgendaPage(attendantPage).openNewOrder();
    await orderEdit.saveOrder({
      client: 'Cervejaria Capivara',
      technician: admin.name,
      time: '21:00',
      services: ['Manejo de pombos'],
    });
    await team.changeRole(attendant.name, 'Technician');
    await expect(team.getMember(attendant.name)).toContainText('Technician');
    await attendantPage.context().setOffline(false);

    await expect(attendantShell.tabs).toHaveText([/Agenda/, /Orders/, /More/]);
    await attendantPage.getByRole('button', { name: '1 change needs attention' }).click();
    await expect(attendantPage.getByText('Order T-1 · Cervejaria Capivara')).toBeVisible();
    await expect(attendantPage.getByText('Your role does not allow this.')).toBeVisible();
    await attendantPage.getByRole('button', { name: 'Discard' }).click();
    await attendantPage.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(
      attendantPage.getByRole('heading', { name: 'Everything is synced' }),
    ).toBeVisible();
  });

  await test.step('removing a technician reassigns every open order and plan', async () => {
    const { serviceOrders, servicePlans } = server.dependencies.database.models;
    const where = { technicianId: demo.sessions.technicianA.member.id, deletedAt: null };
    const countWorkload = () =>
      Promise.all([
        serviceOrders.count({ where: { ...where, finishedAt: null, cancelledAt: null } }),
        servicePlans.count({ where }),
      ]);
    expect(await countWorkload()).not.toContain(0);

    await team.removeMember(technicianA.name, technicianB.name);
    expect(await countWorkload()).toEqual([0, 0]);
  });

  await test.step('a removed member is told, and returns only with a valid invite', async () => {
    const revokedCode = await team.createInvite('Administrator');
    await team.revokeInvite(revokedCode);
    const validCode = await team.createInvite('Attendant');
    await team.removeMember(attendant.name);
    await attendantPage.reload();
    await expect(attendantPage.getByText('You were removed from the company')).toBeVisible();

    const setup = new CompanySetupPage(attendantPage);
    await setup.joinCompany({ code: revokedCode, memberName: attendant.name });
    await expect(attendantPage.getByRole('alert')).toContainText('This invite was revoked');
    await setup.submitInviteCode(validCode.toLowerCase());
    await expect(attendantShell.tabs).toHaveText([/Agenda/, /Orders/, /Clients/, /More/]);
  });
});
