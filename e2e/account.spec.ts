import { AccountPage } from './pages/account-page';
import { AgendaPage } from './pages/agenda-page';
import { AppShellPage } from './pages/app-shell-page';
import { CompanySetupPage } from './pages/company-setup-page';
import { SignInPage } from './pages/sign-in-page';
import { SubscriptionPage } from './pages/subscription-page';
import { captureDownload } from './support/downloads';
import { expect, test } from './support/fixtures';

test('an account keeps its unsent work from the first sign-in until it is deleted', async ({
  openDevice,
  server,
}) => {
  const email = 'ana@example.com';
  const { users, sessions } = server.dependencies.database.models;
  const page = await openDevice({ path: '/subscription' });
  const shell = new AppShellPage(page);
  const signInPage = new SignInPage(page);
  const account = new AccountPage(page);
  const agenda = new AgendaPage(page);

  await test.step('sign-in explains an unreachable server and a wrong code', async () => {
    await signInPage.emailField.waitFor();
    await page.context().route('/auth/request-code', (route) => route.abort(), { times: 1 });
    await signInPage.requestCode(` ${email.toUpperCase()}`);
    await expect(page.getByRole('alert')).toContainText('Check your connection and try again');
    await signInPage.emailField.press('Enter');

    const code = await signInPage.readCode(email);
    await signInPage.submitCode(code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toContainText('That code is not right');
    await signInPage.submitCode(`${code.slice(0, 3)} ${code.slice(3)}`);
    await new CompanySetupPage(page).createCompany({ name: 'Dedetizadora Aurora' });
  });

  await test.step('the link opens its screen, where a failed purchase changes nothing', async () => {
    const subscription = new SubscriptionPage(page);
    await subscription.restorePurchase();
    await expect(page.getByText('No active subscription was found')).toBeVisible();
    await subscription.setSimulator('Failing');
    await subscription.subscribe();
    await expect(page.getByRole('alert')).toContainText('try again');
    await expect(subscription.status).toHaveText('Free trial: 7 days left');
    await shell.goBack();
    await expect(page.getByRole('tab', { name: 'More', selected: true })).toBeVisible();
    await shell.openTab('Agenda');
  });

  await test.step('sign-out asks before it erases unsent work', async () => {
    await page.context().setOffline(true);
    await (
      await agenda.openNewOrder()
    ).saveOrder({
      newClient: { name: 'Padaria Central', address: 'Rua das Flores, 10' },
      time: '0930',
      services: ['Desinsetização'],
    });
    await expect(shell.statusBanners).toContainText('Offline · 2 pending');

    await shell.openFromMore('Account');
    await account.signOut();
    await expect(page.getByRole('dialog')).toContainText('2 changes exist only on this device');
    await page.getByRole('button', { name: 'Cancel' }).click();
  });

  await test.step('the queue survives a 401 and drains after a new sign-in', async () => {
    const user = await users.findOne({ where: { email } });
    await sessions.destroy({ where: { userId: user.get().id } });
    await page.context().setOffline(false);
    await shell.statusBanners.getByRole('button', { name: 'Sign in again' }).click();
    await expect(shell.statusBanners).toContainText('2 pending');
    await expect(signInPage.emailField).toHaveValue(email);

    await signInPage.signIn(email);
    await expect(agenda.getOrderCard('Padaria Central')).toContainText('Order 1');
  });

  await test.step('name, theme and language survive a reload', async () => {
    await shell.openFromMore('Account');
    await account.rename('Ana Lima');
    await page.getByRole('radio', { name: 'Dark' }).click();
    await page.getByRole('radio', { name: 'Português' }).click();
    await expect(page).toHaveTitle('Conta · Suindara');
    await page.reload();

    await expect(page.getByRole('radio', { name: 'Escuro' })).toBeChecked();
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
    await expect(page.getByText('Ana Lima').filter({ visible: true })).toHaveCount(1);
    await page.getByRole('radio', { name: 'English' }).click();
  });

  await test.step('the only admin exports the company and deletes it with the account', async () => {
    await account.openDeletion();
    const deleteButton = page.getByRole('button', { name: 'Delete account and company' });
    await expect(deleteButton).toBeDisabled();
    const { fileName } = await captureDownload(page, () =>
      page.getByRole('button', { name: 'Download the full export' }).click(),
    );
    expect(fileName).toMatch(/\.zip$/);

    await page.getByRole('checkbox', { name: 'Also delete Dedetizadora Aurora' }).click();
    await deleteButton.click();
    await page.getByRole('button', { name: 'Delete for good' }).click();
    await expect(signInPage.emailField).toBeVisible();
    expect(await users.count({ where: { email } })).toBe(0);
  });
});
