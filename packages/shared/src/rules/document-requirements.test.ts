import { expect, it } from 'vitest';

import { buildCompletedOrder, ISSUER } from '../../test/completed-order';
import {
  listExpiredLicenses,
  canCiteResolution,
  listMissingRegulatedItems,
  listMissingRequirements,
  REGULATED_ISSUER_FIELDS,
} from './document-requirements';

it.each([
  [
    'certificate',
    [
      'completedOrder',
      'clientSignature',
      'repSignaturePath',
      'techSignaturePath',
      'poisonCenterPhone',
    ],
  ],
  ['proof', ['completedOrder']],
  ['notice', ['completedOrder', 'product', 'poisonCenterPhone']],
] as const)('lists what blocks the %s', (type, expectedRequirements) => {
  const order = buildCompletedOrder();
  const emptyOrder = { ...order, finishedAt: null, signatures: [], productApplications: [] };
  const emptyIssuer = {
    ...ISSUER,
    repSignaturePath: null,
    techSignaturePath: null,
    poisonCenterPhone: null,
  };

  expect(listMissingRequirements(type, order, ISSUER)).toEqual([]);
  expect(listMissingRequirements(type, emptyOrder, emptyIssuer)).toEqual(expectedRequirements);
});

it.each([
  ...REGULATED_ISSUER_FIELDS.certificate.map((field) => [
    field,
    { issuerSnapshot: { [field]: null } },
  ]),
  ['targetPests', { orderPests: [] }],
  ['clientInstructions', { clientInstructions: null }],
])('withholds the citation, but not the certificate, without %s', (item, overrides) => {
  const order = buildCompletedOrder(overrides);

  expect(listMissingRegulatedItems('certificate', order)).toEqual([item]);
  expect(canCiteResolution('certificate', order)).toBe(false);
  expect(listMissingRequirements('certificate', order, order.issuerSnapshot)).toEqual([]);
});

it('asks no article 19 item of a cleaning order', () => {
  const order = buildCompletedOrder({
    orderPests: [],
    completionSnapshot: { serviceCategories: ['cleaning'] },
  });

  expect(listMissingRegulatedItems('certificate', order)).toEqual([]);
  expect(canCiteResolution('certificate', order)).toBe(false);
});

it.each([
  ['2026-11-30', []],
  ['2026-12-01', ['licenseExpiryDate']],
  ['2027-05-16', ['licenseExpiryDate', 'environmentalLicenseExpiryDate']],
])('lists the licenses that had expired on %s', (date, expectedFields) => {
  expect(listExpiredLicenses(ISSUER, date)).toEqual(expectedFields);
});
