import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import type { SyncOperation } from '@suindara/shared/schemas/sync';
import { SYNC_TABLES, type SyncTable } from '@suindara/shared/schemas/tables';
import { parseCursor } from '@suindara/shared/sync/pull/cursor';

import {
  APPLICATION_FIELDS,
  buildFinish,
  buildUpsert,
  CLIENT_FIELDS,
  PRODUCT_FIELDS,
} from '../../../../packages/shared/test/operations';
import { startTestServer } from '../test-server';
import { createSyncCompany } from './sync-company';

const PROPERTY_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 15),
  endOnFailure: true,
};
const OPERATIONS_PER_BATCH = 60;

const server = await startTestServer();
afterAll(server.close);
const fixture = await createSyncCompany(server);
const { company, admin, technicianA, technicianB, clientId, productId, equipmentTypeId } = fixture;
const pestId = (await admin.pullRows('pests'))[0]!.id;
const TIMESTAMP = '2026-03-10T12:00:00.000Z';

/** Values that pass or nearly pass validation, yet are awkward for PostgreSQL or JavaScript. */
const EDGE_VALUES = [
  ...[
    null,
    undefined,
    true,
    '',
    ' ',
    [],
    {},
    [null],
    [[]],
    [{}],
    { length: 1e9 },
    { toString: null, valueOf: null },
  ],
  ...[0, -1, 1, 52, 0.5, 2 ** 31, 2 ** 53, 1e308],
  ...[
    '\0',
    'a\0b',
    '\ud800',
    'a\udc00',
    '\\u0000',
    "'; --",
    '$1',
    '$$',
    '{"a"}',
    '🦉'.repeat(100),
    'İ'.repeat(200),
    'x'.repeat(4001),
  ],
  ...[
    '__proto__',
    'constructor',
    'NaN',
    '1e3',
    '999999999.999999',
    'T-999999999',
    '24:00',
    '23:59:59.999',
    'UTC',
    '+03:00',
  ],
  ...['0000-01-01', '1900-01-01', '2999-12-31', '9999-12-31', '2026-02-29'],
  ...[
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00Z',
    '1900-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59.999999999Z',
    '9999-12-31T23:59:59-23:59',
    TIMESTAMP,
  ],
  ...['scheduled', 'in_progress', 'completed', 'cancelled', 'delete', 'month', ...SYNC_TABLES],
  ...[
    clientId,
    clientId.toUpperCase(),
    `${clientId}:${pestId}`,
    [clientId],
    technicianB.member.id,
    [technicianB.member.id, technicianB.member.id],
    '00000000-0000-0000-0000-000000000000',
  ],
];

/** For each table, operations of which the last names every field and is valid. */
function buildValidOperations(table: SyncTable, isFinish: boolean): SyncOperation[] {
  const client = buildUpsert('clients', CLIENT_FIELDS);
  const order = fixture.buildOrder({ clientId: client.rowId });
  const orderId = order.rowId;
  const metadata = { companyId: company.id, updatedAt: null, deletedAt: null };
  const issuerSnapshot = { ...company };
  const completionSnapshot = {
    clientName: 'A',
    clientDocument: '1',
    address: 'B',
    serviceNames: ['C'],
    serviceCategories: ['cleaning'],
    cleaningIntervalMonths: 6,
    teamNames: ['D'],
  };
  const visit = { ...order.payload, clientSiteId: null, assistantIds: [], notes: 'A' };
  const children = {
    orderPests: {
      id: `${orderId}:${pestId}`,
      pestId,
      pestName: 'A',
      scientificName: 'B',
      warrantyDays: 1,
    },
    productApplications: {
      id: randomUUID(),
      productId,
      productSnapshot: PRODUCT_FIELDS,
      appliedConcentration: '1%',
      ...APPLICATION_FIELDS,
    },
    equipmentInstalls: {
      id: randomUUID(),
      equipmentTypeId,
      equipmentSnapshot: { name: 'A' },
      quantity: 1,
      location: 'B',
      value: 'C',
      stationId: null,
      stationNumber: 1,
      activity: 1,
    },
    photos: { id: randomUUID(), caption: 'A', remoteKey: null },
    signatures: {
      id: randomUUID(),
      signerName: 'A',
      imagePath: `signatures/${randomUUID()}.png`,
      signedAt: TIMESTAMP,
    },
  };
  const finish = {
    finishedAt: TIMESTAMP,
    baseSchedule: { scheduleUpdatedAt: TIMESTAMP, clientId, clientSiteId: null, address: 'A' },
    completionSnapshot,
    issuerSnapshot,
    ...Object.fromEntries(Object.entries(children).map(([childTable, row]) => [childTable, [row]])),
  };
  const payloads: Record<SyncTable, { id?: string; [field: string]: unknown }> = {
    ...children,
    companies: issuerSnapshot,
    members: { ...admin.member },
    heldWork: {},
    serviceTypes: {
      name: 'A',
      category: 'cleaning',
      defaultInstructions: 'B',
      cleaningIntervalMonths: 6,
    },
    pests: { name: 'A', scientificName: 'B', defaultWarrantyDays: 30 },
    products: PRODUCT_FIELDS,
    equipmentTypes: {
      name: 'A',
      valueLabel: 'B',
      readingKind: 'options',
      readingOptions: [{ label: 'C', activityLevel: 1 }],
    },
    clients: {
      ...CLIENT_FIELDS,
      document: '1',
      email: 'a@example.com',
      notes: 'A',
      contacts: [{ name: 'B', jobTitle: null, phone: null, email: null }],
    },
    clientSites: { ...CLIENT_FIELDS, clientId, accessNotes: 'A' },
    monitoringStations: { clientId, clientSiteId: null, number: 1, equipmentTypeId, location: 'A' },
    servicePlans: {
      ...visit,
      intervalUnit: 'week',
      intervalCount: 26,
      startDate: fixture.today,
      endDate: null,
    },
    serviceOrders: {
      ...visit,
      id: isFinish ? orderId : randomUUID(),
      number: null,
      temporaryNumber: 'T-1',
      status: 'in_progress',
      parentOrderId: null,
      cancelledAt: null,
      cancellationReason: null,
      startedAt: TIMESTAMP,
      clientInstructions: 'A',
      technicianNotes: 'B',
      scheduleUpdatedAt: null,
      executionUpdatedAt: null,
      formerTechnicianIds: [],
      orderCorrections: [],
      ...(isFinish ? finish : { documentCode: randomUUID() }),
    },
    visitAttempts: {
      reason: 'other',
      notes: 'A',
      attemptedAt: TIMESTAMP,
      scheduledDate: fixture.today,
      scheduledTime: '09:00',
    },
    orderCorrections: {
      reason: 'A',
      values: {
        finishedAt: TIMESTAMP,
        completionSnapshot,
        issuerSnapshot,
        targetPests: [children.orderPests],
      },
    },
  };
  return [
    client,
    order,
    ...(table === 'orderCorrections' ? [buildFinish(orderId, productId)] : []),
    buildUpsert(table, { orderId, ...payloads[table], ...metadata }, payloads[table].id),
  ];
}

function listProperties(parent: unknown): [parent: Record<string, unknown>, key: string][] {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(parent).flatMap(([key, value]) => [
    [parent as Record<string, unknown>, key],
    ...listProperties(value),
  ]);
}

function replaceProperty<Value>(original: Value, propertyIndex: number, value: unknown): Value {
  const copy = structuredClone(original);
  const properties = listProperties(copy);
  const [parent, key] = properties[propertyIndex % properties.length]!;
  parent[key] = value;
  return copy;
}

const propertyIndex = fc.noBias(fc.nat(100_000));
const value = fc.oneof(
  { weight: 4, arbitrary: fc.noBias(fc.constantFrom(...EDGE_VALUES)) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3, stringUnit: 'binary' }) },
);

describe('arbitrary input', () => {
  it('starts from valid operations', async () => {
    const tables = SYNC_TABLES.filter((table) => table !== 'members' && table !== 'heldWork');
    const operations = [
      ...tables.flatMap((table) => buildValidOperations(table, false)),
      ...buildValidOperations('serviceOrders', true),
    ];

    expect(new Set(await admin.pushOperations(...operations))).toEqual(new Set(['applied']));
  });

  it('in one property of an operation fails neither the request nor the rest of its batch', async () => {
    const table = fc.oneof(
      fc.constant('serviceOrders' as const),
      fc.noBias(fc.constantFrom(...SYNC_TABLES)),
    );
    const mutations = fc.array(fc.record({ table, isFinish: fc.boolean(), propertyIndex, value }), {
      minLength: OPERATIONS_PER_BATCH,
      maxLength: OPERATIONS_PER_BATCH,
    });

    await fc.assert(
      fc.asyncProperty(fc.nat(3), mutations, async (senderIndex, batch) => {
        const setupOperations: SyncOperation[] = [];
        const operations = batch.map((mutation) => {
          const validOperations = buildValidOperations(mutation.table, mutation.isFinish);
          const operation = replaceProperty(
            validOperations.pop(),
            mutation.propertyIndex,
            mutation.value,
          );
          setupOperations.push(...validOperations);
          return operation;
        });
        const sender = [technicianA, technicianB][senderIndex] ?? admin;
        const [orderId] = await admin.applyOperations(
          fixture.buildOrder({ technicianId: sender.member.id }),
          ...setupOperations,
        );
        const outcomes = await sender.pushOperations(
          ...operations,
          buildUpsert('photos', { orderId }),
        );

        expect(outcomes.slice(OPERATIONS_PER_BATCH)).toEqual(['applied']);
      }),
      PROPERTY_OPTIONS,
    );
    await admin.pullAllPages();
    await admin.expectSameRowsAsNewDevice();
  });

  it('in one property of a cursor gives a page or invalid_cursor', async () => {
    const { admin: reader } = await createSyncCompany(server);
    const cursor = parseCursor((await reader.pullPage()).cursor)!;

    await fc.assert(
      fc.asyncProperty(
        fc.nat(20),
        fc.constantFrom(null, 0),
        propertyIndex,
        value,
        async (sectionIndex, sinceVersion, index, newValue) => {
          const position = {
            untilVersion: cursor.sinceVersion!,
            today: fixture.today,
            sectionIndex,
            lastKey: { syncVersion: 1, id: clientId },
          };
          const json = JSON.stringify(
            replaceProperty({ ...cursor, sinceVersion, position }, index, newValue),
          );
          const result = await reader.api.sync
            .pullChanges(Buffer.from(json).toString('base64url'))
            .then(
              () => 'page',
              ({ code }) => code,
            );

          expect(['page', 'invalid_cursor']).toContain(result);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 4 * PROPERTY_OPTIONS.numRuns },
    );
  });
});
