import { applyCorrections } from '@suindara/shared/rules/corrections';

import { DEMO_PRODUCTS } from '../dev/demo/demo-catalog';
import { PHOTO_DRAWINGS } from '../dev/demo/media/photo-drawings';
import { AgendaPage } from './pages/agenda-page';
import { AppShellPage } from './pages/app-shell-page';
import { CatalogPage } from './pages/catalog-page';
import { CompanySetupPage } from './pages/company-setup-page';
import { DocumentsPage } from './pages/documents-page';
import { ExportPage } from './pages/export-page';
import { OrderDetailPage } from './pages/order-detail-page';
import { SignInPage } from './pages/sign-in-page';
import { SubscriptionPage } from './pages/subscription-page';
import { TeamPage } from './pages/team-page';
import { expect, test } from './support/fixtures';
import { createPhotoFiles } from './support/photos';
import { waitForServiceWorker } from './support/service-worker';

const APPLICATION = {
  product: 'Propomax 200 CE',
  quantity: '250',
  dilution: '50 ml/L',
  batch: 'PM-9',
  batchExpiry: '12/2099',
  area: 'Lavanderia',
};
const NEW_ORDER = {
  client: 'Cervejaria Capivara',
  technician: 'Carlos Menezes',
  time: '06:00',
  services: ['Desratização'],
};

test('1. creating a company gives an admin, a 7-day trial and pre-filled catalogs', async ({
  openDevice,
}) => {
  const page = await openDevice();
  const shell = new AppShellPage(page);
  await new SignInPage(page).signIn('ana@example.com');
  await new CompanySetupPage(page).createCompany();

  await shell.openTab('More');
  await expect(page.getByText('Administrator · Dedetizadora Aurora')).toBeVisible();
  await shell.openFromMore('Subscription');
  await expect(new SubscriptionPage(page).status).toHaveText('Free trial: 7 days left');
  for (const [catalog, item] of [
    ['Pests', 'Barata-de-esgoto'],
    ['Services', 'Desratização'],
  ]) {
    await shell.goBack();
    await shell.openFromMore(catalog);
    await expect(new CatalogPage(page).getItem(item)).toBeVisible();
  }
});

test('2. a device that joins with a technician invite is listed as technician', async ({
  signInAs,
  openDevice,
}) => {
  const team = new TeamPage(await signInAs('admin', { path: '/team' }));
  const code = await team.createInvite('Technician');

  const secondPage = await openDevice();
  await new SignInPage(secondPage).signIn('davi@example.com');
  await new CompanySetupPage(secondPage).joinCompany({ code, memberName: 'Davi Rocha' });

  await expect(team.getMember('Davi Rocha')).toContainText('Technician');
});

test('3. the agenda of a technician shows only their own orders', async ({ signInAs }) => {
  const officePage = await signInAs('attendant');
  for (const order of [
    NEW_ORDER,
    { ...NEW_ORDER, client: 'Drogaria Santa Luzia', technician: 'Rafael Duarte' },
  ]) {
    await (await new AgendaPage(officePage).openNewOrder()).saveOrder(order);
  }
  await new AppShellPage(officePage).waitUntilSynced();

  const agenda = new AgendaPage(
    await signInAs('technicianA', { viewport: { width: 390, height: 2000 } }),
  );
  await expect(agenda.getOrderCard('Cervejaria Capivara')).toBeVisible();
  await expect(agenda.getOrderCard('Drogaria Santa Luzia')).toHaveCount(0);
});

test('4. work done offline is saved, then syncs and reaches the office', async ({
  signInAs,
  demo,
}) => {
  const path = `/orders/${demo.orderIds.scheduled}`;
  const page = await signInAs('technicianA', { path, serviceWorkers: 'allow' });
  const shell = new AppShellPage(page);
  const order = new OrderDetailPage(page);
  await waitForServiceWorker(page);
  await page.context().setOffline(true);

  await order.startService();
  await order.markPest('Escorpião-amarelo');
  await order.addProduct(APPLICATION);
  await order.addPhotos(await createPhotoFiles(1));
  await order.collectSignature('João Batista');
  await order.finishOrder();
  await page.goto(path);
  await expect(order.getButton('Documents')).toBeVisible();
  await expect(shell.statusBanners).toContainText(/\d+ pending/);

  await page.context().setOffline(false);
  await shell.waitUntilSynced();
  const officePage = await signInAs('attendant', { path });
  await expect(officePage.getByText('Completed').filter({ visible: true })).toBeVisible();
  for (const tab of ['Products', 'Photos', 'Signatures'] as const) {
    await expect(new OrderDetailPage(officePage).getTab(tab)).toHaveAccessibleName(`${tab} 1`);
  }
});

test('5. the add-photo button is disabled at 10 photos', async ({ signInAs, demo }) => {
  const order = new OrderDetailPage(
    await signInAs('technicianA', { path: `/orders/${demo.orderIds.scheduled}` }),
  );
  await order.startService();
  await order.addPhotos(await createPhotoFiles(10));

  await expect(order.getTab('Photos')).toHaveAccessibleName('Photos 10');
  await expect(order.getButton('Add photo')).toBeDisabled();
});

test('6. batch expiry 13/2026 blocks the save with a format message', async ({
  signInAs,
  demo,
}) => {
  const order = new OrderDetailPage(
    await signInAs('technicianB', { path: `/orders/${demo.orderIds.inProgress}` }),
  );
  await order.fillProduct({ ...APPLICATION, batchExpiry: '13/2026' });
  await order.getButton('Save').click();

  await expect(order.dialog.getByRole('alert')).toContainText('MM/YYYY');
  await expect(order.getField('Batch expiry')).toHaveValue('13/2026');
});

test('7. the certificate shows the product data and the poison center phone', async ({
  signInAs,
  demo,
}) => {
  const page = await signInAs('technicianA', {
    path: `/orders/${demo.orderIds.completed}/documents`,
  });
  const { text } = await new DocumentsPage(page).downloadPdf();

  const { activeIngredient, registrationNumber, chemicalGroup, antidote } =
    DEMO_PRODUCTS.brodifacoum;
  for (const expectedText of [
    activeIngredient,
    registrationNumber,
    chemicalGroup,
    antidote,
    '0800 722 6001',
  ]) {
    expect(text).toContain(expectedText);
  }
});

test('8. without the technical manager signature, missing items replace the PDF', async ({
  signInAs,
  demo,
  api,
}) => {
  const orderId = demo.orderIds.missingSignature;
  const page = await signInAs('secondAdmin', { path: `/orders/${orderId}/documents` });

  await expect(new DocumentsPage(page).getMissingItems()).toContainText(
    'Technical manager signature',
  );
  await expect(page.getByTitle('Certificate preview')).toHaveCount(0);
  const { documents } = api.createSessionApi(demo.sessions.secondAdmin.token);
  await expect(documents.downloadDocument({ orderId, type: 'certificate' })).rejects.toMatchObject({
    code: 'document_incomplete',
  });
});

test('9. the proof has equipment values and all photos, and can be shared', async ({
  signInAs,
  demo,
}) => {
  const documents = new DocumentsPage(
    await signInAs('attendant', { path: `/orders/${demo.orderIds.completed}/documents` }),
  );
  await documents.selectDocument('Proof');
  const { text, bytes } = await documents.downloadPdf();

  expect(text).toMatch(/Porta-isca.*Consumo parcial/);
  const { floorDrain, baitStation, glueBoard } = PHOTO_DRAWINGS;
  for (const { caption } of [floorDrain, baitStation, glueBoard]) expect(text).toContain(caption);
  expect(bytes.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(3);

  const shareDialog = await documents.openShareDialog();
  await expect(shareDialog.getByRole('button', { name: 'WhatsApp' })).toBeVisible();
  await expect(shareDialog.getByRole('button', { name: 'E-mail' })).toBeVisible();
});

test('10. an expired trial is read-only until the admin subscribes', async ({ signInAs }) => {
  const subscription = new SubscriptionPage(await signInAs('admin', { path: '/subscription' }));
  await subscription.setSimulator('Expired');

  const page = await signInAs('attendant');
  const shell = new AppShellPage(page);
  const agenda = new AgendaPage(page);
  await expect(agenda.getOrderCard('Padaria Trigo Dourado')).toBeVisible();
  const refusedForm = await agenda.openNewOrder();
  await expect(page.getByText('Read-only until the subscription is renewed.')).toBeVisible();
  await expect(refusedForm.getSaveButton()).toHaveCount(0);

  await subscription.subscribe();
  await expect(shell.statusBanners).not.toContainText('Read-only');
  await (await agenda.openNewOrder()).saveOrder(NEW_ORDER);
  await expect(agenda.getOrderCard('Cervejaria Capivara')).toContainText(/Order \d+/);
});

test('11. the export lists each product application with batch and expiry', async ({
  signInAs,
  server,
  demo,
}) => {
  const exportPage = new ExportPage(await signInAs('admin', { path: '/export' }));
  await exportPage.fillRange('2020-01-01', '2099-12-31');
  await exportPage.generateFiles();
  const { bytes } = await exportPage.downloadFile('Products applied');

  const orders = await server.dependencies.database.models.serviceOrders.findAll({
    where: { companyId: demo.companyId },
  });
  const applications = orders.flatMap((order) => applyCorrections(order.get()).productApplications);
  const exportedBatches = bytes.toString().match(/[\w-]+,\d\d\/\d{4}/g);
  expect(exportedBatches?.sort()).toEqual(
    applications.map(({ batch, batchExpiry }) => `${batch},${batchExpiry}`).sort(),
  );
});

test('12. a technician who opens Team is denied access', async ({ signInAs, demo, api }) => {
  const page = await signInAs('technicianA', { path: '/team' });

  await expect(new AppShellPage(page).accessDenied).toBeVisible();
  const { members } = api.createSessionApi(demo.sessions.technicianA.token);
  await expect(members.listActiveMembers()).rejects.toMatchObject({ code: 'forbidden' });
});
