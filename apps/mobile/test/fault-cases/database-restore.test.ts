import { rm } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { markDatabaseRestored } from '../../../server/src/services/sync/mark-restored';
import { startTestServer } from '../../../server/test/test-server';
import { loadMedia } from '../../src/store/media-thunks';
import { dropRequest } from '../device/faulty-network';
import { syncDevices } from '../device/test-device';
import { createTestTeam } from '../device/test-team';
import {
  addProduct,
  addSignature,
  createImageBytes,
  createOrder,
  finishOrder,
  performVisit,
  upsertRow,
} from '../device/user-actions';

const server = await startTestServer();
afterAll(server.close);

/** Copies every table, before the company has any file. The result restores that state. */
async function backUpDatabase(companyId: string) {
  const { database } = server.dependencies;
  const { sequelize } = database;
  const tables = (await sequelize.getQueryInterface().showAllTables()).map((name) => `"${name}"`);
  await sequelize.query('DROP SCHEMA IF EXISTS backup CASCADE; CREATE SCHEMA backup');
  for (const table of tables)
    await sequelize.query(`CREATE TABLE backup.${table} AS TABLE ${table}`);
  return async () => {
    // One statement, so that foreign keys are checked after every table is filled.
    const inserts = tables.map(
      (table, index) => `step${index} AS (INSERT INTO ${table} TABLE backup.${table})`,
    );
    await sequelize.query(`TRUNCATE ${tables.join()}; WITH ${inserts.join()} SELECT`);
    await rm(path.join(server.mediaDirectory, companyId), { recursive: true, force: true });
    await markDatabaseRestored(database);
  };
}

describe('a database restored from an older backup', () => {
  it('leaves the lost completed orders on the devices, read-only and printable', async () => {
    const { company, admin, technicianA, orderId } = await createTestTeam(server);
    const restoreDatabase = await backUpDatabase(company.id);
    const lostOrderId = await createOrder(admin, technicianA);
    await createOrder(admin, technicianA);
    await syncDevices(admin, technicianA);
    await performVisit(technicianA, orderId);
    const { signatureKey } = await performVisit(technicianA, lostOrderId);
    await syncDevices(technicianA, admin);
    const expectedOrders = [await admin.getOrder(orderId), await admin.getOrder(lostOrderId)];

    await restoreDatabase();
    const newOrderId = await createOrder(admin, technicianA);
    await syncDevices(admin, technicianA);

    for (const device of [admin, await technicianA.restart()]) {
      expect(await device.listOrderIds()).toEqual([orderId, lostOrderId, newOrderId]);
      for (const order of expectedOrders) {
        expect(await device.getOrder(order.id)).toEqual(order);
        expect(device.getWorkingSet().retainedOrders.get(order.id)?.reason).toBe('missingOnServer');
      }
    }
    expect((await admin.getOrder(newOrderId)).number).toBeGreaterThan(3);
    expect(await technicianA.dispatch(loadMedia(signatureKey))).toMatchObject({
      bytes: await createImageBytes(signatureKey),
    });
    const correction = { orderId, reason: 'Erro', values: { clientInstructions: 'Arejar' } };
    await expect(upsertRow(admin, 'orderCorrections', correction)).rejects.toMatchObject({
      code: 'order_not_found',
    });
  });

  it('receives again the files of a Finish that were uploaded after the backup', async () => {
    const { company, users, admin, technicianA, orderId } = await createTestTeam(server);
    const restoreDatabase = await backUpDatabase(company.id);
    const orderIds = [orderId, await createOrder(admin, technicianA)];
    await syncDevices(admin, technicianA);
    const signatureKeys = [];
    for (const id of orderIds) {
      await addProduct(technicianA, id);
      signatureKeys.push(await addSignature(technicianA, id));
    }
    await technicianA.sync();
    for (const id of orderIds) await finishOrder(technicianA, id);

    await restoreDatabase();
    await technicianA.sync();

    for (const mediaKey of signatureKeys) {
      expect(await users.admin.api.media.downloadMedia(mediaKey)).toEqual(
        await createImageBytes(mediaKey),
      );
    }
  });

  it('receives again the operations that were acknowledged but not yet pulled', async () => {
    const { company, attendant, technicianA, orderId } = await createTestTeam(server);
    const restoreDatabase = await backUpDatabase(company.id);
    const { photoKey } = await performVisit(technicianA, orderId);
    technicianA.network.interceptNextRequest('/sync/pull', dropRequest);
    await technicianA.sync();

    await restoreDatabase();
    await syncDevices(technicianA, attendant);

    expect(await attendant.getOrder(orderId)).toMatchObject({
      status: 'completed',
      photos: [{ remoteKey: photoKey }],
    });
    expect(technicianA.listSyncItems()).toEqual([]);
  });
});
