import { describe, expect, it } from 'vitest';

import {
  buildCompletedOrder,
  buildCorrection,
  buildEquipmentInstall,
  createId,
  ISSUER,
} from '../../test/completed-order';
import { listRevisions } from '../documents/revisions';
import { getDocumentLanguage } from '../documents/texts/document-texts';
import { orderCorrectionFieldsSchema } from '../schemas/order-correction';
import {
  type CorrectionDraft,
  correctionDraftSchema,
  diffCompanyData,
  diffCorrectionDraft,
} from './correction-draft';
import { applyCorrections } from './corrections';

const order = buildCompletedOrder({ equipmentInstalls: [buildEquipmentInstall({ activity: 1 })] });
const equipmentType = {
  readingKind: 'options',
  readingOptions: [{ label: 'Consumo total', activityLevel: 2 }],
};

function diffEdit(editDraft: (draft: CorrectionDraft) => unknown) {
  const draft = correctionDraftSchema.parse({
    ...order,
    reason: 'Erro',
    executionDate: '2026-03-10',
  });
  editDraft(draft);
  return diffCorrectionDraft(order, draft, { getRow: () => equipmentType });
}

function appendCorrections(...valuesList: unknown[]) {
  const orderCorrections = valuesList.map((values) =>
    buildCorrection('Erro', orderCorrectionFieldsSchema.shape.values.parse(values)),
  );
  return { ...order, orderCorrections };
}

function describeChanges(values: unknown) {
  const [revision] = listRevisions(appendCorrections(values), getDocumentLanguage('en'));
  return revision!.changes.map(
    ({ label, previousText, text }) => `${label}: ${previousText} > ${text}`,
  );
}

describe('diffCorrectionDraft', () => {
  it('is undefined for an unedited draft', () => {
    expect(diffEdit(() => {})).toBeUndefined();
  });

  it('holds only the edited field of the edited row', () => {
    expect(diffEdit((draft) => (draft.productApplications[1]!.batch = 'X1'))).toEqual({
      productApplications: [{ id: order.productApplications[1]!.id, batch: 'X1' }],
    });
  });

  it('moves the start and the finish to the corrected date', () => {
    expect(describeChanges(diffEdit((draft) => (draft.executionDate = '2026-02-28')))).toEqual([
      'Started: Mar 10, 2026, 21:05 > Feb 28, 2026, 21:05',
      'Finished: Mar 10, 2026, 22:30 > Feb 28, 2026, 22:30',
    ]);
  });

  it.each([
    ['consumo TOTAL', 2],
    ['Quebrado', null],
  ])('gives the reading %j the activity %j', (value, activity) => {
    expect(diffEdit((draft) => (draft.equipmentInstalls[0]!.value = value))).toMatchObject({
      equipmentInstalls: [{ value, activity }],
    });
  });

  it('adds and removes pests', () => {
    const pest = { pestId: createId(), pestName: 'Pulga', scientificName: null, warrantyDays: 30 };

    expect(describeChanges(diffEdit((draft) => draft.orderPests.splice(1, 2, pest)))).toEqual([
      'Target pests: Barata-francesinha, Ratazana, Cupim-subterrâneo > Barata-francesinha, Pulga',
      'Technical assistance period (Pulga): blank > 30 (thirty) days',
    ]);
  });
});

describe('diffCompanyData', () => {
  it('is undefined when the order has the current data', () => {
    expect(diffCompanyData(order, ISSUER)).toBeUndefined();
  });

  it('takes changed fields but keeps a signature that the company has removed', () => {
    const company = {
      ...ISSUER,
      license: 'CEVS 2',
      logoPath: `logos/${createId()}.png`,
      techSignaturePath: null,
    };

    expect(describeChanges(diffCompanyData(order, company))).toEqual([
      'Sanitary license: CEVS 354780901-812 > CEVS 2',
      'Logo: previous image > new image',
    ]);
  });
});

it('applies corrections in order up to the requested revision', () => {
  const storedOrder = appendCorrections(
    { completionSnapshot: { clientName: 'Primeira', address: 'Rua Nova, 1' } },
    { completionSnapshot: { clientName: 'Segunda' } },
  );

  expect(
    [0, 1, undefined].map((revision) => applyCorrections(storedOrder, revision).completionSnapshot),
  ).toMatchObject([
    order.completionSnapshot,
    { clientName: 'Primeira', address: 'Rua Nova, 1' },
    { clientName: 'Segunda', address: 'Rua Nova, 1' },
  ]);
});
