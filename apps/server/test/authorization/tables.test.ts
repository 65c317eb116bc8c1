import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { buildOrderPestId } from '@suindara/shared/schemas/order-children';
import { ROOT_TABLES, SYNC_TABLES } from '@suindara/shared/schemas/tables';

import {
  APPLICATION_FIELDS,
  buildUpsert,
  CLIENT_FIELDS,
  PRODUCT_FIELDS,
} from '../../../../packages/shared/test/operations';
import { createOrderUpsert, pullAllRows, saveOperations } from '../test-orders';
import { startTestServer } from '../test-server';
import { createScenario } from './callers';

const server = await startTestServer();
afterAll(server.close);
const scenario = await createScenario(server);
const { admin, company, clientId, pestId, productId, equipmentTypeId, visitDetails } = scenario;
const { models } = server.dependencies.database;

const PLAN_FIELDS = {
  ...visitDetails,
  intervalUnit: 'month',
  intervalCount: 12,
  startDate: '2026-03-10',
};

// Each set of expected outcomes widens the one before it.
const NOBODY = {
  anonymous: 'unauthenticated',
  noCompany: 'company_required',
  removedAdmin: 'rejected',
  otherCompanyAdmin: 'rejected',
  otherTechnician: 'rejected',
  assignedTechnician: 'rejected',
  attendant: 'rejected',
  expiredAdmin: 'rejected',
  admin: 'rejected',
};
const ADMINS = { ...NOBODY, expiredAdmin: 'deferred', admin: 'applied' };
const OFFICE = { ...ADMINS, attendant: 'applied' };
const EXECUTORS = { ...OFFICE, assignedTechnician: 'applied' };

/**
 * The admin saves a new open order and, if the entry has `fields`, the row. The caller then
 * sends `changes`. `getRowId` receives the id of that order.
 */
const WRITE_MATRIX = [
  {
    table: 'companies',
    expected: ADMINS,
    getRowId: () => company.id,
    fields: { name: 'A' },
    changes: { name: 'B' },
  },
  {
    table: 'members',
    expected: NOBODY,
    getRowId: () => scenario.attendant.member.id,
    changes: { role: 'admin' },
  },
  {
    table: 'serviceOrders',
    expected: OFFICE,
    getRowId: (orderId) => orderId,
    changes: { scheduledTime: '15:00' },
    isDeletable: true,
  },
  {
    table: 'serviceOrders',
    expected: OFFICE,
    getRowId: (orderId) => orderId,
    changes: { status: 'cancelled' },
  },
  { table: 'serviceOrders', expected: OFFICE, changes: createOrderUpsert(scenario).payload },
  {
    table: 'serviceOrders',
    expected: EXECUTORS,
    getRowId: (orderId) => orderId,
    changes: { status: 'in_progress' },
  },
  { table: 'visitAttempts', expected: EXECUTORS, changes: { reason: 'weather' } },
  {
    table: 'orderCorrections',
    expected: ADMINS,
    changes: {
      reason: 'Texto errado',
      orderId: scenario.orderId,
      values: { clientInstructions: 'Ventile.' },
    },
  },
  { table: 'heldWork', expected: NOBODY, changes: { reason: 'displaced' } },
  ...[
    ['serviceTypes', ADMINS, { name: 'A' }, { name: 'B' }],
    ['pests', ADMINS, { name: 'A' }, { name: 'B' }],
    ['products', ADMINS, PRODUCT_FIELDS, { name: 'B' }],
    ['equipmentTypes', ADMINS, { name: 'A' }, { name: 'B' }],
    ['clients', OFFICE, CLIENT_FIELDS, { name: 'B' }],
    ['clientSites', OFFICE, { clientId, name: 'A', address: 'Rua A' }, { name: 'B' }],
    ['servicePlans', OFFICE, PLAN_FIELDS, { notes: 'B' }],
    ['monitoringStations', EXECUTORS, { clientId, equipmentTypeId, number: 2 }, { number: 3 }],
    [
      'orderPests',
      EXECUTORS,
      { pestId },
      { warrantyDays: 1 },
      (orderId) => buildOrderPestId(orderId, pestId),
    ],
    ['productApplications', EXECUTORS, { productId, ...APPLICATION_FIELDS }, { batch: 'B' }],
    [
      'equipmentInstalls',
      EXECUTORS,
      { equipmentTypeId, quantity: 1, location: 'A', value: 'A' },
      { value: 'B' },
    ],
    ['photos', EXECUTORS, { caption: 'A' }, { caption: 'B' }],
    ['signatures', EXECUTORS, { signerName: 'A' }, { signerName: 'B' }],
  ].map(([table, expected, fields, changes, getRowId]) => ({
    table,
    expected,
    fields,
    changes,
    getRowId,
    isDeletable: true,
  })),
];

/** Differs after any change to the company's rows, except the heldWork that a rejection stores. */
async function readCompanyState(targetTable) {
  const versionQueries = ROOT_TABLES.filter(
    (table) => table !== 'heldWork' || table === targetTable,
  ).map((table) => `(SELECT max("syncVersion") FROM "${table}" WHERE "companyId" = $1)`);
  const [rows] = await server.dependencies.database.sequelize.query(
    `SELECT name, greatest(${versionQueries}) FROM companies WHERE id = $1`,
    { bind: [company.id] },
  );
  return JSON.stringify(rows);
}

/** The outcome, checked against the database: `ignored` is `applied` with no row changed. */
async function pushOperation({ api }, operation) {
  const stateBefore = await readCompanyState(operation.table);
  const outcome = await api.sync.pushOperations([operation]).then(
    ({ results: [result] }) => result.outcome,
    (error) => error.code,
  );
  const hasChanged = (await readCompanyState(operation.table)) !== stateBefore;
  if (outcome === 'applied') return hasChanged ? outcome : 'ignored';
  return hasChanged ? `${outcome}, but changed a row` : outcome;
}

async function prepareOperation({ table, fields, changes, getRowId = () => randomUUID() }, op) {
  const order = createOrderUpsert(scenario);
  const orderId = order.rowId;
  const row = buildUpsert(table, { orderId, ...fields }, getRowId(orderId));
  await saveOperations(admin.api, order, ...(fields ? [row] : []));
  const payload = op === 'upsert' ? { ...row.payload, ...changes } : { orderId };
  return { ...row, id: randomUUID(), op, payload };
}

/** Callers send the same operation until one applies it; the next caller gets a new one. */
function collectOutcomes(entry, op) {
  let operation;
  return scenario.collectResults(
    async (caller) => {
      const outcome = await pushOperation(caller, operation);
      if (outcome === 'applied') operation = undefined;
      return outcome;
    },
    async () => (operation ??= await prepareOperation(entry, op)),
  );
}

/** Pushes a photo of an unknown order, and returns the id of the heldWork row that keeps it. */
async function saveHeldWork() {
  const orderId = randomUUID();
  await scenario.assignedTechnician.api.sync.pushOperations([buildUpsert('photos', { orderId })]);
  return (await models.heldWork.findOne({ where: { orderId } })).get().id;
}

function listSortedIds(rows) {
  return rows.map(({ id }) => id).sort();
}

describe('push', () => {
  test('the matrix has an entry for every sync table', () => {
    expect(new Set(WRITE_MATRIX.map(({ table }) => table))).toEqual(new Set(SYNC_TABLES));
  });

  for (const entry of WRITE_MATRIX) {
    const { table, changes, expected, isDeletable } = entry;
    test(`authorizes a ${table} upsert of ${Object.keys(changes)[0]}`, async () => {
      expect(await collectOutcomes(entry, 'upsert')).toEqual(expected);
    });
    if (!isDeletable) continue;
    test(`authorizes a ${table} delete`, async () => {
      expect(await collectOutcomes(entry, 'delete')).toEqual(expected);
    });
  }

  test('authorizes a heldWork delete', async () => {
    const outcomes = await scenario.collectResults(pushOperation, async () => ({
      ...buildUpsert('heldWork', {}, await saveHeldWork()),
      op: 'delete',
    }));
    expect(outcomes).toEqual(OFFICE);
  });
});

describe('pull', () => {
  const includeAll = () => true;
  const includeNone = () => false;
  const isRowOfAssignedClient = (row, clientIds) => clientIds.includes(row.clientId);
  /** Whether a technician receives a row, given the clients of their orders and their member id. */
  const TECHNICIAN_FILTERS = {
    members: includeAll,
    serviceTypes: includeAll,
    pests: includeAll,
    products: includeAll,
    equipmentTypes: includeAll,
    clients: (row, clientIds) => clientIds.includes(row.id),
    clientSites: isRowOfAssignedClient,
    monitoringStations: isRowOfAssignedClient,
    servicePlans: includeNone,
    serviceOrders: (row, _, memberId) => row.technicianId === memberId,
    heldWork: includeNone,
  };

  test('the matrix has an entry for every pulled table', () => {
    expect(Object.keys(TECHNICIAN_FILTERS)).toEqual(ROOT_TABLES);
  });

  test("gives each caller exactly the company's rows that their role allows", async () => {
    const site = buildUpsert('clientSites', { clientId, name: 'A', address: 'Rua A' });
    await saveOperations(
      admin.api,
      site,
      buildUpsert('clients', CLIENT_FIELDS),
      buildUpsert('servicePlans', PLAN_FIELDS),
    );
    await saveHeldWork();

    const { anonymous, noCompany, removedAdmin, ...rowsByCaller } = await scenario.collectResults(
      ({ api }) => pullAllRows(api).catch((error) => error.code),
    );

    expect([anonymous, noCompany, removedAdmin]).toEqual([
      'unauthenticated',
      'company_required',
      'member_removed',
    ]);
    for (const [table, isVisible] of Object.entries(TECHNICIAN_FILTERS)) {
      const storedRows = await models[table].findAll({ raw: true });
      for (const [callerName, rowsByTable] of Object.entries(rowsByCaller)) {
        const { id, role, companyId } = scenario[callerName].member;
        const clientIds = callerName === 'assignedTechnician' ? [clientId] : [];
        const expectedRows = storedRows.filter(
          (row) =>
            row.companyId === companyId && (role !== 'technician' || isVisible(row, clientIds, id)),
        );
        expect(listSortedIds(rowsByTable[table]), `${callerName} ${table}`).toEqual(
          listSortedIds(expectedRows),
        );
      }
    }
  });
});
