import { AppShellPage } from './pages/app-shell-page';
import { DocumentsPage } from './pages/documents-page';
import { DESKTOP } from './support/devices';
import { captureDownload } from './support/downloads';
import { expect, test } from './support/fixtures';

test('a browser hands a document over by WhatsApp, e-mail, Web Share and, offline, printing', async ({
  demo,
  server,
  signInAs,
}) => {
  const page = await signInAs('technicianA', {
    path: `/orders/${demo.orderIds.completed}/documents`,
  });
  const documents = new DocumentsPage(page);
  await expect(documents.getPreview()).toContainText('Comprovante de Execução de Serviço');

  await page.evaluate(() => {
    window.open = (url) => void sessionStorage.setItem('openedUrl', String(url));
  });
  const shareDialog = await documents.openShareDialog();
  const { fileName } = await captureDownload(page, () =>
    shareDialog.getByRole('button', { name: /^WhatsApp/ }).click(),
  );
  expect(fileName).toMatch(/^Certificado-OS-\d+-Padaria-Trigo-Dourado\.pdf$/);
  expect(await page.evaluate(() => sessionStorage.getItem('openedUrl'))).toMatch(
    /^https:\/\/wa\.me\/55\d+\?text=.*certificado.*verify/,
  );

  const recipient = 'cliente@example.com';
  await documents.openShareDialog();
  await shareDialog.getByRole('button', { name: /^E-mail/ }).click();
  await page.getByRole('textbox', { name: 'Recipient’s e-mail' }).fill(recipient);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText(`Sent to ${recipient}`)).toBeVisible();
  expect(server.mailer.listMessages(recipient)).toMatchObject([
    { attachments: [{ filename: fileName }] },
  ]);

  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async (data) => sessionStorage.setItem('sharedFile', data!.files![0]!.name);
  });
  await documents.selectDocument('Notice');
  await documents.getShareButton().click();
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem('sharedFile')))
    .toBe(fileName.replace('Certificado', 'Aviso'));
  await documents.selectDocument('Certificate');

  await page.context().setOffline(true);
  await expect(page.getByRole('status', { name: 'Sync status' })).toContainText('Offline');
  await documents.openShareDialog();
  await shareDialog.getByRole('button', { name: 'Print or save as PDF' }).click();
  const printedDocument = page.frameLocator('body > iframe');
  await expect(printedDocument.locator('article')).toContainText('Padaria Trigo Dourado');
  await expect(printedDocument.locator('img[src^="data:"]')).toHaveCount(4);
});

test('an admin corrects an order, and each revision stays readable', async ({
  demo,
  signInAs,
  openDevice,
}) => {
  const path = `/orders/${demo.orderIds.completed}/documents`;
  const page = await signInAs('admin', { ...DESKTOP, path });
  const documents = new DocumentsPage(page);
  const saveButton = page.getByRole('button', { name: 'Save correction' });

  await page.getByRole('button', { name: 'Correct order' }).click();
  await page.getByRole('textbox', { name: 'Reason for the correction' }).fill('Lote errado');
  await saveButton.click();
  await expect(page.getByText('Change at least one value')).toBeVisible();
  await page.getByRole('button', { name: /^Deltrina 25 CE/ }).click();
  await page.getByRole('textbox', { name: 'Batch', exact: true }).fill('DT-9999');
  await page.getByRole('button', { name: /^Guidance/ }).click();
  await page.getByRole('textbox', { name: 'Guidance for the client' }).clear();
  await saveButton.click();
  expect(await documents.confirmRevision()).toContain('Batch (Deltrina 25 CE): DT-4417 → DT-9999');

  await expect(documents.getPreview()).toContainText('Revisão 1: Lote errado');
  await expect(documents.getPreview()).not.toContainText('RDC 622');
  await expect(documents.getMissingItems()).toContainText('Guidance for the client');

  await page.getByRole('radio', { name: /^Original/ }).click();
  await expect(page.getByText('This is an earlier version')).toBeVisible();
  await expect(documents.getPreview()).toContainText(/Lote DT-4417.*RDC 622/s);

  await page.goto('/company');
  await page.getByRole('textbox', { name: 'Sanitary license', exact: true }).fill('CEVS 77');
  await page.getByRole('textbox', { name: 'Sanitary license expiry' }).fill('2020-01-31');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.goto(path);
  await page.getByRole('button', { name: 'Update to current company data' }).click();
  expect(await documents.confirmRevision()).toContain('→ CEVS 77');
  await expect(documents.getPreview()).toContainText('Revisão 2');
  await expect(page.getByRole('group', { name: /^License expired/ })).toContainText(
    'Sanitary license expiry',
  );
  await new AppShellPage(page).waitUntilSynced();

  const { fileName, text } = await documents.downloadPdf();
  expect(fileName).toMatch(/-Rev2\.pdf$/);
  expect(text).toMatch(/Licença sanitária CEVS 77.*Lote DT-9999/);
  const publicPage = await openDevice({
    path: text.match(/\/verify\/\w+/)![0],
    javaScriptEnabled: false,
  });
  await expect(publicPage.getByRole('main')).toContainText(/Documento autêntico.*Revisão 2/s);
});
