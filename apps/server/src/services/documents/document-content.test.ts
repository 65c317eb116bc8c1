import { describe, expect, it } from 'vitest';

import { LOCALES } from '@suindara/shared/schemas/company';

import {
  buildCompletedOrder,
  buildCorrection,
  buildEquipmentInstall,
  buildPhoto,
  type OrderOverrides,
  TANK,
} from '../../../../../packages/shared/test/completed-order';
import { createDocumentRenderer, PUBLIC_URL } from '../../../test/document-rendering';

const renderDocument = createDocumentRenderer();

const PRODUCT_SAFETY_VALUES = [
  'Deltametrina',
  '3.0000.0001.001-9',
  'Piretroide',
  'Tratamento sintomático',
  '0800 722 6001',
];

const EXPECTED_TEXTS = {
  'pt-BR': {
    fileName: 'Certificado-OS-128-Padaria-Central.pdf',
    certificate: [
      'Comprovante de Execução de Serviço',
      'Data de execução 10/03/2026',
      'Barata-francesinha Blattella germanica 90 (noventa) dias 08/06/2026',
      'Deltamax 25 CE Deltametrina 25 g/L Piretroide 0,025%',
      'CEVS 354780901-812, válida até 30/11/2026',
      'LO 16009421, válida até 15/05/2027',
    ],
    pests: 'Pragas-alvo',
    cleaningTitle: 'Certificado de Limpeza e Higienização',
    nextCleaning: 'Próxima limpeza 10/09/2026',
    applicationDate: 'Data da aplicação 10/03/2026',
    proof: ['Início 10/03/2026, 21:05', 'Quantidade 2,5 L', 'Fotos ainda não recebidas: 1 de 1'],
    provisional: 'T-3 · Número provisório',
    revision: 'Revisão 1',
    change: 'Lote (Deltamax 25 CE): de LT2600 para LT9999',
  },
  en: {
    fileName: 'Certificate-Order-128-Padaria-Central.pdf',
    certificate: [
      'Certificate of Service Execution',
      'Execution date Mar 10, 2026',
      'Barata-francesinha Blattella germanica 90 (ninety) days Jun 8, 2026',
      'Deltamax 25 CE Deltametrina 25 g/L Piretroide 0.025%',
      'CEVS 354780901-812, valid until Nov 30, 2026',
      'LO 16009421, valid until May 15, 2027',
    ],
    pests: 'Target pests',
    cleaningTitle: 'Cleaning and Sanitation Certificate',
    nextCleaning: 'Next cleaning Sep 10, 2026',
    applicationDate: 'Application date Mar 10, 2026',
    proof: ['Started Mar 10, 2026, 21:05', 'Quantity 2.5 L', 'Photos not received yet: 1 of 1'],
    provisional: 'T-3 · Provisional number',
    revision: 'Revision 1',
    change: 'Batch (Deltamax 25 CE): from LT2600 to LT9999',
  },
};

function expectFragments(text: string, fragments: string[]) {
  for (const fragment of fragments) expect(text).toContain(fragment);
}

describe.each(LOCALES)('documents in %s', (documentLocale) => {
  const expected = EXPECTED_TEXTS[documentLocale];
  const verificationUrl = `${PUBLIC_URL}/verify/7K3M9QXT2B8HWD4N`;
  const tankRow = 'Reservatório 1 Cobertura, 5000 L Cloro residual: 1,5 mg/L';
  const buildOrder = (overrides: OrderOverrides = {}) =>
    buildCompletedOrder({
      ...overrides,
      issuerSnapshot: { ...overrides.issuerSnapshot, documentLocale },
    });

  it('prints the eleven items of article 19 on one page and cites the resolution', async () => {
    const { text, pages, fileName } = await renderDocument('certificate', buildOrder());

    expectFragments(text, [
      ...expected.certificate,
      ...PRODUCT_SAFETY_VALUES,
      'Padaria Central',
      'Av. Dom Pedro II, 1250',
      '800 g/kg (1 sachê por bomba)',
      'Não mova nem abra os porta-iscas.',
      'Helena Prado Figueiredo',
      'CRBio 054321/01-D',
      'Ipê Controle de Pragas',
      'Ipê Serviços Ambientais Ltda.',
      'Rua das Figueiras, 480',
      '(11) 4438-1200',
      'Carlos Mendes, Rita Souza',
      'RDC 622/2022',
      verificationUrl,
    ]);
    expect(pages).toHaveLength(1);
    expect(fileName).toBe(expected.fileName);
  });

  it('omits the citation without an article 19 item, and marks a T- number as provisional', async () => {
    const order = buildOrder({ number: null, issuerSnapshot: { environmentalLicense: null } });
    const { text } = await renderDocument('certificate', order);

    expect(text).not.toContain('RDC');
    expectFragments(text, [expected.provisional, ...PRODUCT_SAFETY_VALUES]);
  });

  it('words a cleaning certificate without pests or the resolution', async () => {
    const order = buildOrder({
      completionSnapshot: { serviceCategories: ['cleaning'], cleaningIntervalMonths: 6 },
      orderPests: [],
      equipmentInstalls: [TANK],
    });
    const { text } = await renderDocument('certificate', order);

    expectFragments(text, [
      expected.cleaningTitle,
      expected.nextCleaning,
      tankRow,
      ...PRODUCT_SAFETY_VALUES,
    ]);
    expect(text).not.toContain(expected.pests);
    expect(text).not.toContain('RDC');
  });

  it('prints both parts of a mixed order', async () => {
    const order = buildOrder({
      completionSnapshot: {
        serviceCategories: ['pest_control', 'cleaning'],
        cleaningIntervalMonths: 6,
      },
      equipmentInstalls: [TANK, buildEquipmentInstall()],
    });
    const { text } = await renderDocument('certificate', order);

    expectFragments(text, [
      expected.pests,
      'RDC 622/2022',
      expected.nextCleaning,
      tankRow,
      ...PRODUCT_SAFETY_VALUES,
    ]);
    expect(text).not.toContain('Doca de recebimento');
  });

  it('prints the items of article 20 on a one-page notice', async () => {
    const { text, pages } = await renderDocument('notice', buildOrder());

    expectFragments(text, [
      expected.applicationDate,
      'Ratibloc · Cumarínico',
      '0800 722 6001',
      'CEVS 354780901-812',
      'LO 16009421',
      verificationUrl,
    ]);
    expect(pages).toHaveLength(1);
  });

  it('prints equipment values on the proof and reports a photo that has not arrived', async () => {
    const order = buildOrder({
      equipmentInstalls: [TANK],
      photos: [buildPhoto('Ralo da cozinha')],
    });
    const { text } = await renderDocument('proof', order);

    expectFragments(text, [
      ...expected.proof,
      tankRow,
      'Ralo da cozinha',
      'João Batista',
      verificationUrl,
    ]);
  });

  it('prints what a correction changed and keeps the earlier revision as it was', async () => {
    const order = buildOrder();
    const correction = buildCorrection('Lote digitado errado', {
      productApplications: [{ id: order.productApplications[0]!.id, batch: 'LT9999' }],
    });
    const correctedOrder = { ...order, orderCorrections: [correction] };

    const original = await renderDocument('certificate', order);
    const current = await renderDocument('certificate', correctedOrder);
    const earlier = await renderDocument('certificate', correctedOrder, { revision: 0 });

    expectFragments(current.text, [
      `${expected.revision}: Lote digitado errado`,
      expected.change,
      'Ana Ribeiro',
    ]);
    expect(current.fileName).toMatch(/-Rev1\.pdf$/);
    expect(earlier.text).toBe(original.text);
  });
});
