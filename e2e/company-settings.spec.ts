import { addDays } from '@suindara/shared/formats/calendar-date';
import { getLocalDate } from '@suindara/shared/formats/time-zone';

import { AppShellPage } from './pages/app-shell-page';
import { CatalogPage } from './pages/catalog-page';
import { CompanySettingsPage } from './pages/company-settings-page';
import { CompanySetupPage } from './pages/company-setup-page';
import { OrderEditPage } from './pages/order-edit-page';
import { SignInPage } from './pages/sign-in-page';
import { TeamPage } from './pages/team-page';
import { expect, test, WEB_DIRECTORY } from './support/fixtures';

test('a new admin follows the checklist until it disappears', async ({ openDevice }) => {
  const page = await openDevice();
  const appShell = new AppShellPage(page);
  const settings = new CompanySettingsPage(page);
  const openStep = (name: string) => page.getByRole('button', { name }).click();
  await new SignInPage(page).signIn('ana@example.com');
  await new CompanySetupPage(page).createCompany();
  await expect(page.getByText('0 of 5 done')).toBeVisible();

  await test.step('company data, with a license that is about to expire', async () => {
    const today = getLocalDate(new Date(), 'America/Sao_Paulo');
    await openStep('Complete the company data');
    await settings.saveFields({
      'Legal name': 'Aurora Serviços Ltda.',
      Address: 'Rua das Flores, 10',
      'Sanitary license expiry': addDays(today, 20),
      'Environmental license': 'LO 1234',
      'Environmental license expiry': addDays(today, 365),
      'Technical manager name': 'Helena Prado',
    });
    await appShell.goBack();
    await expect(
      page.getByText(/^The sanitary license expires in \d+ days, on [^.]+\.$/),
    ).toBeVisible();
  });

  await test.step('a signature is saved together with the values typed before it', async () => {
    await openStep('Add the signatures');
    await expect(settings.getField('Council registration')).toBeInViewport();
    await settings.getField('Council registration').fill('CRBio 1234');
    await settings.saveSignature('Technical manager signature');
    await settings.saveSignature('Representative signature', 'Marcos Tavares');
    await expect(settings.getField('Representative name')).toHaveValue('Marcos Tavares');
  });

  await test.step('an image can be refused, added and removed', async () => {
    await settings.chooseLogo({
      name: 'logo.png',
      mimeType: 'image/png',
      buffer: Buffer.from('text'),
    });
    await expect(page.getByRole('alert').filter({ hasText: 'image' })).toBeVisible();
    await settings.chooseLogo(`${WEB_DIRECTORY}/icons/icon-192.png`);
    await expect(settings.getImage('Logo')).toBeVisible();
    await settings.removeImage('Logo');
    await expect(settings.getImage('Logo')).toBeHidden();
    await appShell.goBack();
    await expect(page.getByText('2 of 5 done')).toBeVisible();
  });

  await openStep('Register your first product');
  await new CatalogPage(page).addItem({
    Name: 'Deltrina 25',
    'Active ingredient': 'Deltametrina',
    Concentration: '25 g/L',
    'Chemical group': 'Piretroide',
    'Registration number': '3.0000.0001',
    Antidote: 'Tratamento sintomático',
  });
  await appShell.goBack();

  await openStep('Invite your team');
  await new TeamPage(page).createInvite('Technician');
  await appShell.goBack();
  await expect(page.getByText('4 of 5 done')).toBeVisible();

  await openStep('Schedule your first order');
  await new OrderEditPage(page).saveOrder({
    newClient: { name: 'Padaria Central', address: 'Av. Brasil, 100' },
    time: '09:00',
    services: ['Desratização'],
  });
  await expect(page.getByText('Get ready for your first certificate')).not.toBeAttached();
  await appShell.waitUntilSynced();
});
