import { AgendaPage } from './pages/agenda-page';
import { AppShellPage } from './pages/app-shell-page';
import { CatalogPage } from './pages/catalog-page';
import { CompanySettingsPage } from './pages/company-settings-page';
import { CompanySetupPage } from './pages/company-setup-page';
import { DocumentsPage } from './pages/documents-page';
import { OrderDetailPage } from './pages/order-detail-page';
import { SignInPage } from './pages/sign-in-page';
import { TeamPage } from './pages/team-page';
import { DESKTOP } from './support/devices';
import { expect, test } from './support/fixtures';
import { createPhotoFiles } from './support/photos';

const PRODUCT = {
  Name: 'Deltrina 25 CE',
  'Active ingredient': 'Deltametrina',
  Concentration: '25 g/L',
  'Chemical group': 'Piretroide',
  'Registration number': '3.0000.0001.001-0',
  Antidote: 'Tratamento sintomático',
};

const COMPANY_DETAILS = {
  'Legal name': 'Aurora Controle de Pragas Ltda.',
  Address: 'Rua do Sol, 40, Campinas',
  'Environmental license': 'LO 0002',
  'Technical manager name': 'Helena Braga',
  'Council registration': 'CRQ 000003',
};

test('a new company schedules an order, performs it offline and issues the certificate', async ({
  openDevice,
}) => {
  const officePage = await openDevice(DESKTOP);
  const technicianPage = await openDevice();
  const officeShell = new AppShellPage(officePage);
  const officeAgenda = new AgendaPage(officePage);
  const technicianShell = new AppShellPage(technicianPage);

  await test.step('the admin creates the company and a technician joins', async () => {
    await new SignInPage(officePage).signIn('ana@example.com');
    await new CompanySetupPage(officePage).createCompany();
    await officeShell.openFromMore('Team');
    const code = await new TeamPage(officePage).createInvite('Technician');
    await new SignInPage(technicianPage).signIn('davi@example.com');
    await new CompanySetupPage(technicianPage).joinCompany({ code, memberName: 'Davi Rocha' });
    await expect(technicianPage.getByText('No orders for this day')).toBeVisible();
  });

  await test.step('the admin fills in the catalogs and Company Settings', async () => {
    await officeShell.openFromMore('Products');
    await new CatalogPage(officePage).addItem(PRODUCT);
    await officeShell.openFromMore('Equipment');
    await new CatalogPage(officePage).addItem({ Name: 'Placa adesiva' });
    await officeShell.openFromMore('Company');
    const settings = new CompanySettingsPage(officePage);
    await settings.saveFields({
      ...COMPANY_DETAILS,
      'Sanitary license expiry': '2099-01-31',
      'Environmental license expiry': '2099-06-30',
    });
    await settings.saveSignature('Technical manager signature');
    await settings.saveSignature('Representative signature', 'Ana Prado');
  });

  await test.step('the office schedules an order, whose number becomes final on sync', async () => {
    await officePage.context().setOffline(true);
    await officeShell.openTab('Agenda');
    const orderForm = await officeAgenda.openNewOrder();
    await orderForm.saveOrder({
      newClient: { name: 'Padaria Central', address: 'Rua das Flores, 120' },
      technician: 'Davi Rocha',
      time: '09:00',
      services: ['Desinsetização'],
    });
    await expect(officeAgenda.getOrderCard()).toContainText('Order T-1');
    await officePage.context().setOffline(false);
    await expect(officeAgenda.getOrderCard()).toContainText('Order 1');
    await officeShell.waitUntilSynced();
  });

  await test.step('offline, the technician performs it and previews the certificate', async () => {
    await technicianPage.reload();
    await expect(new AgendaPage(technicianPage).getOrderCard('Padaria Central')).toBeVisible();
    await technicianShell.waitUntilSynced();
    await technicianPage.context().setOffline(true);

    const order = new OrderDetailPage(technicianPage);
    await order.startService();
    await order.getButton('Finish').click();
    await order.dialog.getByRole('button', { name: 'At least one product' }).click();
    await expect(order.getTab('Products')).toHaveAttribute('aria-selected', 'true');
    await order.addProduct({
      product: PRODUCT.Name,
      quantity: '2,5',
      unit: 'L',
      dilution: '10 ml/L',
      batch: 'L-778',
      batchExpiry: '12/2099',
      area: 'Cozinha',
    });
    await order.markPest('Barata-de-esgoto');
    await order.addEquipment({ type: 'Placa adesiva', location: 'Estoque', value: '3 capturas' });
    await order.addPhotos(await createPhotoFiles(1), 'Ralo da cozinha');
    await order.collectSignature('Beatriz Lima');
    await order.finishOrder();
    await expect(new DocumentsPage(technicianPage).getPreview()).toContainText('Deltametrina');
    await expect(technicianShell.statusBanners).toContainText(/Offline.*\d+ pending/);
  });

  await test.step('online again, the office sees the work and downloads the PDF', async () => {
    await technicianPage.context().setOffline(false);
    await technicianShell.waitUntilSynced();
    await officeAgenda.openOrder('Completed');
    const order = new OrderDetailPage(officePage);
    await order.openTab('Photos');
    await expect(order.getButton(/Ralo da cozinha/).locator('img[src^="blob:"]')).toBeAttached();
    await order.openTab('Signatures');
    await expect(officePage.getByAltText('Signature of Beatriz Lima')).toBeAttached();

    await order.getButton('Documents').click();
    const { fileName, text } = await new DocumentsPage(officePage).downloadPdf();
    expect(fileName).toBe('Certificado-OS-1-Padaria-Central.pdf');
    const expectedTexts = [
      ...Object.values(PRODUCT),
      ...Object.values(COMPANY_DETAILS),
      'Padaria Central',
      'Barata-de-esgoto',
      '0,025%',
      'L-778',
      '0800 722 6001',
      'Beatriz Lima',
      '622/2022',
    ];
    for (const expectedText of expectedTexts) expect(text).toContain(expectedText);
  });
});
