import { randomUUID } from 'node:crypto';

import { afterAll, expect, it, vi } from 'vitest';

import { buildFinish } from '../../../../packages/shared/test/operations';
import { createDocumentScenario } from '../../test/document-scenario';
import { extractPdfText } from '../../test/pdf-text';
import { addTestMember, createTestAdmin } from '../../test/test-company';
import {
  createOrderUpsert,
  saveCompletedOrder,
  saveOperations,
  saveReferenceRows,
} from '../../test/test-orders';
import { startTestServer } from '../../test/test-server';
import { createLogger } from '../logger';

const server = await startTestServer({ logger: createLogger('silent') });
afterAll(server.close);

async function createPrintableScenario() {
  const scenario = await createDocumentScenario(server);
  await scenario.uploadClientSignature();
  return { ...scenario, reference: { orderId: scenario.orderId, type: 'certificate' } as const };
}

function removeTimestamps(pdf: Uint8Array) {
  return Buffer.from(pdf)
    .toString('latin1')
    .replace(/\(D:\d{14}[^)]*\)/g, '');
}

it('reprints the same bytes after the catalogs, the client and the company change', async () => {
  const { api, reference, pushRow, saveCompany, ...ids } = await createPrintableScenario();
  const firstPrint = await api.documents.downloadDocument(reference);

  await pushRow('products', { antidote: 'Atropina' }, ids.productId);
  await pushRow('pests', { name: 'Outra praga', defaultWarrantyDays: 5 }, ids.pestId);
  await pushRow('clients', { name: 'Outro cliente' }, ids.clientId);
  await pushRow('products', null, ids.productId);
  await pushRow('pests', null, ids.pestId);
  await pushRow('clients', null, ids.clientId);
  await saveCompany({
    techManagerName: 'Outra pessoa',
    techSignaturePath: null,
    documentLocale: 'en',
  });
  const reprint = await api.documents.downloadDocument(reference);

  expect(await extractPdfText(reprint)).toMatch(
    /Padaria <Central>.*Barata-americana 20 \(vinte\) dias.*Tratamento sintomático.*Helena Prado/,
  );
  expect(removeTimestamps(reprint) === removeTimestamps(firstPrint)).toBe(true);
});

it('refuses the certificate until every signature exists and its bytes are uploaded', async () => {
  const scenario = await createDocumentScenario(server, { techSignaturePath: null });
  const downloadCertificate = () =>
    scenario.api.documents.downloadDocument({ orderId: scenario.orderId, type: 'certificate' });
  const expectMissingField = (field: unknown) =>
    expect(downloadCertificate()).rejects.toMatchObject({
      code: 'document_incomplete',
      details: { fieldErrors: [{ field }] },
    });

  await expectMissingField('techSignaturePath');
  await scenario.saveCompany({});
  await expectMissingField(expect.stringMatching(/^signatures\//));
  await scenario.uploadClientSignature();

  expect(await extractPdfText(await downloadCertificate())).toContain('João Batista');
});

it("prints no signature of another technician's order that a Finish names", async () => {
  const admin = await createTestAdmin(server);
  const { api, member } = await addTestMember(server, admin, 'technician', 'Carlos');
  const rows = await saveReferenceRows(admin.api, admin.member.id);
  const { signatureKey } = await saveCompletedOrder(admin.api, admin.api, rows);
  const order = createOrderUpsert(rows);
  order.payload.technicianId = member.id;
  const issuerSnapshot = { techSignaturePath: signatureKey };
  await saveOperations(admin.api, order);
  await saveOperations(api, buildFinish(order.rowId, rows.productId, { issuerSnapshot }));

  await expect(
    api.documents.downloadDocument({ orderId: order.rowId, type: 'certificate' }),
  ).rejects.toMatchObject({
    code: 'document_incomplete',
    message: expect.stringContaining(signatureKey),
  });
});

it('answers not_found for a revision that the order lacks', async () => {
  const { api, reference } = await createPrintableScenario();

  await expect(api.documents.downloadDocument({ ...reference, revision: 1 })).rejects.toMatchObject(
    { code: 'not_found' },
  );
});

it('answers pdf_unavailable when Chromium fails', async () => {
  const { api, reference } = await createPrintableScenario();
  vi.spyOn(server.dependencies.pdfRenderer, 'renderPdf').mockRejectedValueOnce(new Error('crash'));

  await expect(api.documents.downloadDocument(reference)).rejects.toMatchObject({
    code: 'pdf_unavailable',
  });
});

it('e-mails the PDF with its verification link and limits the attempts per hour', async () => {
  const { api, reference, user, documentCode } = await createPrintableScenario();
  const sendMail = vi.spyOn(server.dependencies.mailer, 'sendMail');

  await api.documents.emailDocument(reference, ' Cliente@Example.com ');

  const [message] = sendMail.mock.calls[0]!;
  expect(message).toMatchObject({
    to: 'cliente@example.com',
    replyTo: user.email,
    text: expect.stringContaining(`/verify/${documentCode}`),
    attachments: [{ filename: 'Certificado-OS-1-Padaria-Central.pdf' }],
  });
  expect(await extractPdfText(message.attachments![0]!.content)).toContain(documentCode);

  const errorCodes = await Promise.all(
    Array.from({ length: 30 }, () =>
      api.documents.emailDocument(reference, 'invalid').catch((error) => error.code),
    ),
  );
  expect(errorCodes.sort()).toEqual([...Array(29).fill('invalid_request'), 'rate_limited']);
});

it('reports the station readings of one location', async () => {
  const { api, clientId, documentCode } = await createDocumentScenario(server);

  const text = await extractPdfText(
    await api.documents.downloadActivityReport({ clientId, clientSiteId: null }),
  );

  expect(text).toContain('Placa adesiva nº 7 Forno 13');
  expect(text).toContain(documentCode);
  await expect(
    api.documents.downloadActivityReport({ clientId, clientSiteId: randomUUID() }),
  ).rejects.toMatchObject({ code: 'not_found' });
});
