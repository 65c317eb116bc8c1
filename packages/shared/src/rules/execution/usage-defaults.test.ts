import { expect, test } from 'vitest';

import { buildUsageDefaults, sortPestsByUse } from './usage-defaults';

const NEW_ORDER = { productApplications: [], previousVisit: null };

function createUse(day: number, fields: object) {
  return {
    productId: 'gel',
    area: 'Kitchen',
    updatedAt: `2027-01-${day}T12:00:00.000Z`,
    ...fields,
  };
}

function createCompletedOrder(fields: object) {
  return { orderPests: [], productApplications: [], ...fields };
}

test.each([
  ['2027-01-15T12:00:00.000Z', 'own-newest'],
  ['2027-01-25T12:00:00.000Z', 'previous-visit'],
])('with a previous visit at %s, the last used batch is %s', (finishedAt, expectedBatch) => {
  const previousVisit = {
    finishedAt,
    orderPests: [],
    productApplications: [{ productId: 'gel', area: 'Kitchen', batch: 'previous-visit' }],
  };
  const defaults = buildUsageDefaults({ ...NEW_ORDER, previousVisit }, [
    createCompletedOrder({ productApplications: [createUse(10, { batch: 'own-oldest' })] }),
    createCompletedOrder({ productApplications: [createUse(20, { batch: 'own-newest' })] }),
  ]);
  expect(defaults.lastUseByProductId.get('gel').batch).toBe(expectedBatch);
});

test("recentAreas lists the address's areas first, once each, and at most six", () => {
  const previousVisit = {
    finishedAt: '2026-12-01T12:00:00.000Z',
    orderPests: [],
    productApplications: [{ productId: 'gel', area: 'Depósito' }],
  };
  const productApplications = ['A', 'B', 'C', 'D', 'E', 'F', 'deposito'].map((area, index) =>
    createUse(10 + index, { area }),
  );
  const { recentAreas } = buildUsageDefaults({ ...NEW_ORDER, previousVisit }, [
    createCompletedOrder({ productApplications }),
  ]);
  expect(recentAreas).toEqual(['Depósito', 'F', 'E', 'D', 'C', 'B']);
});

test("sortPestsByUse lists the previous visit's pests, the frequent ones, then the rest", () => {
  const previousVisit = { productApplications: [], orderPests: [{ pestId: 'tick' }] };
  const defaults = buildUsageDefaults({ ...NEW_ORDER, previousVisit }, [
    createCompletedOrder({ orderPests: [{ pestId: 'rat' }, { pestId: 'roach' }] }),
    createCompletedOrder({ orderPests: [{ pestId: 'roach' }] }),
  ]);
  const pests = ['ant', 'flea', 'rat', 'roach', 'tick'].map((id) => ({ id }));
  expect(sortPestsByUse(pests, defaults.likelyPestIds).map(({ id }) => id)).toEqual([
    'tick',
    'roach',
    'rat',
    'ant',
    'flea',
  ]);
});
