import { rename, rm, writeFile } from 'node:fs/promises';

import { afterAll, expect, test } from 'vitest';

import { buildMediaKey } from '@suindara/shared/schemas/media';

import { runMaintenanceStatement } from '../../../../dev/server/local-database';
import { buildUpsert, CLIENT_FIELDS } from '../../../../packages/shared/test/operations';
import { runMigrations } from '../../src/migrations/migrator';
import { countOutcomes, getOutcome, repeatInParallel } from '../request-outcomes';
import { createTestAdmin } from '../test-company';
import {
  createImage,
  createOrderUpsert,
  pullAllRows,
  saveCompletedOrder,
  saveOperations,
  saveReferenceRows,
  uploadImage,
} from '../test-orders';
import { createTestEmail } from '../test-server';
import { pushOrderWithFault } from './blocked-push';
import { createDeployment } from './deployment';

// `false` exits at once, like a Chromium that crashes at every launch.
const SETTINGS = { CHROMIUM_PATH: '/usr/bin/false' };

const deployment = await createDeployment();
const { database, smtpInbox, settings } = deployment;
afterAll(deployment.close);
await runMigrations(database.sequelize);
let server = await deployment.startServer(SETTINGS);

async function createCompany() {
  const admin = await createTestAdmin(deployment);
  return { ...admin, rows: await saveReferenceRows(admin.api, admin.member.id) };
}

async function listOrderNumbers(api) {
  const { serviceOrders } = await pullAllRows(api);
  return serviceOrders.map(({ number }) => number).sort((left, right) => left - right);
}

/** Saves an order with `photoCount` photo rows, and returns their media keys. */
async function savePhotoRows(api, rows, photoCount) {
  const order = createOrderUpsert(rows);
  const photos = Array.from({ length: photoCount }, () =>
    buildUpsert('photos', { orderId: order.rowId }),
  );
  await saveOperations(api, order, ...photos);
  return photos.map(({ rowId }) => buildMediaKey('photos', rowId));
}

function terminateConnections() {
  return database.sequelize.query(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = '${settings.PGAPPNAME}'`,
  );
}

function allowConnections(isAllowed: boolean) {
  return runMaintenanceStatement(
    settings.DATABASE_URL,
    (name) => `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`,
  );
}

async function getHealthStatus() {
  return (await fetch(`${server.baseUrl}/health`)).status;
}

test('SIGKILL inside a push transaction applies none of it and consumes no order number', async () => {
  const { api, rows } = await createCompany();
  const order = createOrderUpsert(rows);

  const outcome = await pushOrderWithFault(database, api, order, () => server.stop('SIGKILL'));
  server = await deployment.startServer(SETTINGS);

  expect([outcome, await listOrderNumbers(api)]).toEqual(['unreachable', []]);
  await saveOperations(api, order);
  expect(await listOrderNumbers(api)).toEqual([1]);
});

test('SIGKILL amid pushes and uploads loses no acknowledged write and leaves no partial file', async () => {
  const { api, rows } = await createCompany();
  const mediaKeys = await savePhotoRows(api, rows, 10);
  const photo = await createImage(mediaKeys[0], 1600);
  const orders = mediaKeys.map(() => createOrderUpsert(rows));
  const uploadPhotos = () => mediaKeys.map((key) => getOutcome(api.media.uploadMedia(key, photo)));
  const pushOrders = () => orders.map((order) => getOutcome(saveOperations(api, order)));

  const [uploads, pushes] = [uploadPhotos(), pushOrders()];
  await Promise.all([Promise.race(uploads), Promise.race(pushes)]);
  await server.stop('SIGKILL');
  server = await deployment.startServer(SETTINGS);

  const storedOrderIds = (await pullAllRows(api)).serviceOrders.map(({ id }) => id);
  for (const [index, mediaKey] of mediaKeys.entries()) {
    if ((await pushes[index]) === 'ok') expect(storedOrderIds).toContain(orders[index].rowId);
    const fileState = await api.media.downloadMedia(mediaKey).then(
      (bytes) => (photo.equals(bytes) ? 'complete' : 'partial'),
      (error) => error.code,
    );
    expect(fileState).toBeOneOf(
      (await uploads[index]) === 'ok' ? ['complete'] : ['complete', 'not_found'],
    );
  }
  expect(new Set(await Promise.all([...uploadPhotos(), ...pushOrders()]))).toEqual(new Set(['ok']));
  expect(await listOrderNumbers(api)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

test('a database connection dropped inside a push gives 503, and the retry succeeds', async () => {
  const { api, rows } = await createCompany();
  const order = createOrderUpsert(rows);

  expect(await pushOrderWithFault(database, api, order, terminateConnections)).toBe(
    'database_unavailable',
  );

  await saveOperations(api, order);
  expect(await listOrderNumbers(api)).toEqual([1]);
});

test('requests and /health give 503 while the database is down, and recover with it', async () => {
  const { api, user } = await deployment.signInAsUser('Alice');
  // Opens the test's own connection while that is still allowed.
  await database.sequelize.authenticate();
  await allowConnections(false);
  await terminateConnections();
  const requests = [api.account.getAccount(), deployment.api.auth.requestCode(user)];
  const results = [await countOutcomes(requests), await getHealthStatus()];
  await allowConnections(true);

  expect(results).toEqual([{ database_unavailable: 2 }, 503]);
  expect([await getOutcome(api.account.getAccount()), await getHealthStatus()]).toEqual([
    'ok',
    200,
  ]);
});

test('an SMTP outage gives 503 and neither voids the last code nor uses up the send limit', async () => {
  const { auth } = deployment.api;
  const email = createTestEmail('Alice');
  await auth.requestCode({ email });

  await smtpInbox.stopServer();
  const outcomes = await countOutcomes(repeatInParallel(4, () => auth.requestCode({ email })));
  await smtpInbox.startServer();

  expect(outcomes).toEqual({ mail_unavailable: 4 });
  expect(await getOutcome(auth.verifyCode({ email, code: smtpInbox.getSignInCode(email) }))).toBe(
    'ok',
  );
  expect(await getOutcome(auth.requestCode({ email }))).toBe('ok');
});

test('an unwritable media directory gives 503 and marks no photo as uploaded', async () => {
  const { api, rows } = await createCompany();
  const [mediaKey] = await savePhotoRows(api, rows, 1);
  const getRemoteKey = async () => (await pullAllRows(api)).serviceOrders[0].photos[0].remoteKey;
  const directory = settings.MEDIA_DIRECTORY;

  // A file in the directory's place fails for root too, which permission bits would not stop.
  await rename(directory, `${directory}-moved`);
  await writeFile(directory, '');
  const outcome = await getOutcome(uploadImage(api, mediaKey));
  await rm(directory);
  await rename(`${directory}-moved`, directory);

  expect([outcome, await getRemoteKey()]).toEqual(['media_unavailable', null]);
  await uploadImage(api, mediaKey);
  expect(await getRemoteKey()).toBe(mediaKey);
});

test('a Chromium that crashes at launch gives 503 and leaves the server running', async () => {
  const { api, rows } = await createCompany();
  const { orderId } = await saveCompletedOrder(api, api, rows);

  const outcome = await getOutcome(
    api.documents.downloadDocument({ orderId, type: 'certificate' }),
  );

  expect([outcome, await getHealthStatus()]).toEqual(['pdf_unavailable', 200]);
});

test('the log identifies a failed request without codes, tokens or client data', async () => {
  const { api, token, user, rows } = await createCompany();
  const { code: inviteCode } = await api.invites.createInvite('technician');
  await api.invites.revokeInvite(inviteCode);
  await saveCompletedOrder(api, api, rows);
  const [{ documentCode }] = (await pullAllRows(api)).serviceOrders;
  await fetch(`${server.baseUrl}/verify/${documentCode}`);
  // PostgreSQL quotes the whole row when it reports a check violation.
  await database.sequelize.query(
    'ALTER TABLE clients ADD CONSTRAINT fault CHECK (false) NOT VALID',
  );
  const client = {
    ...CLIENT_FIELDS,
    document: '529.982.247-25',
    email: 'contato@padaria.example.com',
  };
  const outcome = await getOutcome(saveOperations(api, buildUpsert('clients', client)));
  await database.sequelize.query('ALTER TABLE clients DROP CONSTRAINT fault');

  const [logLine] = await server.waitForLog(/^.*"status":500.*\n/m);
  expect(outcome).toBe('internal_error');
  expect(JSON.parse(logLine)).toMatchObject({
    requestId: expect.any(String),
    route: '/sync/push',
    userId: user.id,
  });
  expect(logLine).toContain('"constraint":"fault"');
  const secrets = [
    token,
    user.email,
    inviteCode,
    documentCode,
    settings.APP_SECRET,
    settings.SMTP_URL,
  ];
  for (const value of [...secrets, ...Object.values(client)]) {
    expect(server.getOutput()).not.toContain(value);
  }
  expect(server.getOutput()).not.toMatch(
    new RegExp(`\\b${smtpInbox.getSignInCode(user.email)}\\b`),
  );
});
