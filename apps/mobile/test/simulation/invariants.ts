import assert from 'node:assert/strict';

import { isIssuerComplete } from '@suindara/shared/rules/issuer-snapshot';
import { listMediaKeys } from '@suindara/shared/rules/order-keys';
import type { Member } from '@suindara/shared/schemas/member';
import { CHILD_TABLES, type OrderChildren } from '@suindara/shared/schemas/order-children';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';
import { ROOT_TABLES, type RowsByTable } from '@suindara/shared/schemas/tables';

import { summarizeOrder } from '../../src/storage/order-summary';
import { RESIDENT_TABLES } from '../../src/storage/records';
import { loadOrders, queryOrderSummaries } from '../../src/store/order-thunks';
import type { TestDevice } from '../device/test-device';
import type { SimulatedCompany, SimulationEnvironment } from './environment';

function sortById<Row extends { id: string }>(rows: Iterable<Row>) {
  return [...rows].sort((left, right) => (left.id < right.id ? -1 : 1));
}

function listIds(rows: Iterable<{ id: string }>) {
  return sortById(rows).map(({ id }) => id);
}

/** Reads PostgreSQL directly, so that a fault of the pull cannot hide itself. */
async function readServerRows(environment: SimulationEnvironment, table: string, where: object) {
  const records = await environment.server.dependencies.database.models[table].findAll({ where });
  return records.map((record) => {
    const { syncVersion, ...row } = record.get();
    return row;
  });
}

/** The visibility rule, stated again without the code that the server uses. */
function selectAllowedRows(rows: RowsByTable, member: Member): RowsByTable {
  if (member.role !== 'technician') return rows;
  const serviceOrders = rows.serviceOrders.filter((order) => order.technicianId === member.id);
  const clientIds = new Set(serviceOrders.map((order) => order.clientId));
  return {
    ...rows,
    serviceOrders,
    clients: rows.clients.filter(({ id }) => clientIds.has(id)),
    clientSites: rows.clientSites.filter(({ clientId }) => clientIds.has(clientId)),
    monitoringStations: rows.monitoringStations.filter(({ clientId }) => clientIds.has(clientId)),
    servicePlans: [],
    heldWork: [],
  };
}

/** Uploads, corrections and the late company block are all that may follow a Finish. */
function getSignedRecord(order: ServiceOrder, knownOrder: ServiceOrder) {
  const { updatedAt, photos, orderCorrections, issuerSnapshot, ...fields } = order;
  return {
    ...fields,
    photos: photos.map(({ remoteKey, ...photo }) => photo),
    orderCorrections: orderCorrections.slice(0, knownOrder.orderCorrections.length),
    issuerSnapshot: isIssuerComplete(knownOrder.issuerSnapshot!) ? issuerSnapshot : null,
  };
}

export async function assertCompletedOrdersUnchanged(
  environment: SimulationEnvironment,
  company: SimulatedCompany,
) {
  for (const order of await readServerRows(environment, 'serviceOrders', {
    companyId: company.id,
  })) {
    const knownOrder = environment.completedOrders.get(order.id);
    if (knownOrder) {
      assert.deepEqual(getSignedRecord(order, knownOrder), getSignedRecord(knownOrder, knownOrder));
    }
    if (order.finishedAt) environment.completedOrders.set(order.id, order);
  }
}

/** A replay of an applied or superseded operation gets the same outcome. */
export function assertOutcomesFinal({ pushResults }: SimulationEnvironment) {
  const finalOutcomes = new Map<string, string>();
  for (const { id, outcome } of pushResults) {
    assert.equal(outcome, finalOutcomes.get(id) ?? outcome, 'a replay changed an outcome');
    if (outcome === 'applied' || outcome === 'superseded') finalOutcomes.set(id, outcome);
  }
}

async function assertDeviceAgrees(device: TestDevice, serverRows: RowsByTable) {
  const { member, queue, retainedOrders, tables } = device.getWorkingSet();
  const { pendingCount, errorCode, storageErrorCode } = device.getStatus();
  assert.deepEqual([pendingCount, errorCode, storageErrorCode], [0, null, null]);
  assert.deepEqual(
    queue.filter(({ state }) => state === 'applied'),
    [],
  );
  assert.deepEqual([...retainedOrders.values()], []);

  const serverMember = serverRows.members.find(({ id }) => id === member.id)!;
  const expectedRows = selectAllowedRows(serverRows, serverMember);
  for (const table of RESIDENT_TABLES) {
    assert.deepEqual(
      listIds(tables[table].values()),
      listIds(expectedRows[table]),
      `${table} ids differ from those that role ${member.role} allows`,
    );
    assert.deepEqual(sortById(tables[table].values()), sortById(expectedRows[table]));
  }

  const expectedOrders = sortById(expectedRows.serviceOrders);
  const storedKeys = await device.platform.keyValueStore.listKeys('');
  const orderIds = storedKeys.flatMap((key) => key.split('/pulled/orders/')[1] ?? []).sort();
  assert.deepEqual(
    orderIds,
    listIds(expectedOrders),
    `serviceOrders ids differ from those that role ${member.role} allows`,
  );
  assert.deepEqual(await device.dispatch(loadOrders(orderIds)), expectedOrders);
  for (const [id, order] of device.getWorkingSet().confirmedOrders) {
    assert.deepEqual(order, expectedOrders.find((expected) => expected.id === id) ?? null);
  }
  assert.deepEqual(
    sortById(await device.dispatch(queryOrderSummaries({}))),
    expectedOrders.filter((order) => !order.deletedAt).map(summarizeOrder),
  );
}

async function assertFinishesKept(
  environment: SimulationEnvironment,
  company: SimulatedCompany,
  rows: RowsByTable,
) {
  for (const { orderId, memberId, payload } of environment.savedFinishes) {
    if (!rows.members.some(({ id }) => id === memberId)) continue;
    const children = payload as unknown as OrderChildren;
    const candidates = [
      ...rows.serviceOrders.filter(({ id }) => id === orderId),
      ...rows.heldWork.filter((held) => held.orderId === orderId && held.memberId === memberId),
    ];
    const isKept = candidates.some(
      (record) =>
        record.finishedAt &&
        CHILD_TABLES.every((table) =>
          listIds(children[table]).every((id) => listIds(record[table]).includes(id)),
        ),
    );
    assert.ok(isKept, 'a saved Finish is neither applied nor held');
    for (const mediaKey of listMediaKeys(children)) {
      await company.users[0].api.media.downloadMedia(mediaKey);
    }
  }
}

/** What must hold once the faults have stopped and every device has synced. */
export async function assertConvergence(
  environment: SimulationEnvironment,
  company: SimulatedCompany,
) {
  const entries = ROOT_TABLES.map(async (table) => [
    table,
    await readServerRows(environment, table, { companyId: company.id }),
  ]);
  const rows: RowsByTable = Object.fromEntries(await Promise.all(entries));

  const numbers = rows.serviceOrders
    .map(({ number }) => number!)
    .sort((left, right) => left - right);
  assert.deepEqual(
    numbers,
    numbers.map((_, index) => index + 1),
    'order numbers are not 1 to N',
  );
  await assertFinishesKept(environment, company, rows);
  await assertCompletedOrdersUnchanged(environment, company);
  for (const device of company.devices) await assertDeviceAgrees(device, rows);
}
