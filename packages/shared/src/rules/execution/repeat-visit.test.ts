import { expect, test } from 'vitest';

import { buildRepeatProposal } from './repeat-visit';
import { buildUsageDefaults } from './usage-defaults';

const previousUse = {
  productId: 'gel',
  quantity: '30',
  area: 'Kitchen',
  batch: 'A1',
  batchExpiry: '05/2027',
};
const previousVisit = {
  finishedAt: '2026-12-07T12:00:00.000Z',
  orderPests: [{ pestId: 'roach', warrantyDays: 45 }],
  productApplications: [previousUse],
  equipmentInstalls: [{ equipmentTypeId: 'trap', quantity: 3, location: 'Dock' }],
};

function buildProposal({ recordedRows = {}, deletedIds = [], completedOrders = [] } = {}) {
  const order = {
    previousVisit,
    orderPests: [],
    productApplications: [],
    equipmentInstalls: [],
    ...recordedRows,
  };
  const rows = {
    getRow: (_table, id) => ({
      id,
      deletedAt: deletedIds.includes(id) ? previousVisit.finishedAt : null,
    }),
  };
  return buildRepeatProposal(order, rows, buildUsageDefaults(order, completedOrders));
}

test('proposes the pests, products and equipment of the previous visit', () => {
  expect(buildProposal()).toMatchObject({
    pests: [{ pest: { id: 'roach' }, warrantyDays: 45 }],
    products: [{ product: { id: 'gel' }, use: previousUse }],
    equipment: [{ equipmentType: { id: 'trap' }, quantity: 3, location: 'Dock' }],
  });
});

test('takes only the batch and expiry from a later use at another address', () => {
  const newBatch = { batch: 'B2', batchExpiry: '09/2028' };
  const laterUse = {
    productId: 'gel',
    quantity: '5',
    area: 'Garage',
    updatedAt: '2027-01-05T12:00:00.000Z',
    ...newBatch,
  };
  const { products } = buildProposal({
    completedOrders: [{ orderPests: [], productApplications: [laterUse] }],
  });
  expect(products[0].use).toEqual({ ...previousUse, ...newBatch });
});

test('omits rows deleted from the catalogs', () => {
  expect(buildProposal({ deletedIds: ['gel', 'trap'] })).toMatchObject({
    products: [],
    equipment: [],
  });
});

test('a station reading does not count as the repeated equipment', () => {
  const equipmentInstalls = [{ equipmentTypeId: 'trap', stationId: 'station' }];
  expect(buildProposal({ recordedRows: { equipmentInstalls } }).equipment).toHaveLength(1);
});

test('returns null once the order has every entry', () => {
  const { orderPests, productApplications } = previousVisit;
  const equipmentInstalls = [{ equipmentTypeId: 'trap', stationId: null }];
  expect(
    buildProposal({ recordedRows: { orderPests, productApplications, equipmentInstalls } }),
  ).toBeNull();
});
