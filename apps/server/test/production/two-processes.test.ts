import { afterAll, expect, test } from 'vitest';

import { getLocalDate } from '@suindara/shared/formats/time-zone';

import { buildUpsert } from '../../../../packages/shared/test/operations';
import { MIGRATIONS } from '../../src/migrations/migration-list';
import { runMigrations } from '../../src/migrations/migrator';
import { addDuration, DAY_MS } from '../../src/services/durations';
import { countOutcomes, repeatInParallel } from '../request-outcomes';
import { addTestMember, createTestAdmin } from '../test-company';
import {
  createImage,
  createOrderUpsert,
  pullAllPages,
  pullAllRows,
  saveOperations,
  saveReferenceRows,
} from '../test-orders';
import { createTestEmail } from '../test-server';
import { createDeployment } from './deployment';

// Consecutive requests of `deployment.api` go to different processes.
const deployment = await createDeployment();
const { sequelize } = deployment.database;
afterAll(deployment.close);
const migrationRuns = await Promise.all(repeatInParallel(2, () => runMigrations(sequelize)));
const startServers = () => Promise.all([deployment.startServer(), deployment.startServer()]);
let servers = await startServers();

async function createTeam() {
  const admin = await createTestAdmin(deployment);
  const technician = await addTestMember(deployment, admin, 'technician', 'Carlos');
  return { admin, technician, rows: await saveReferenceRows(admin.api, technician.member.id) };
}

function listSortedNumbers(orders) {
  return orders.map(({ number }) => number).sort((left, right) => left - right);
}

function createSequence(length: number) {
  return Array.from({ length }, (_, index) => index + 1);
}

test('two concurrent migration runs apply each migration once', () => {
  expect(migrationRuns.flat()).toEqual(MIGRATIONS.map(({ name }) => name));
});

test('one process verifies the code that the other sent, and both honor a sign-out', async () => {
  const { api } = await deployment.signInAsUser('Alice');
  for (const server of servers) await server.waitForLog(/"route":"\/auth\//);
  const queryBothServers = () => countOutcomes(repeatInParallel(2, api.account.getAccount));

  expect(await queryBothServers()).toEqual({ ok: 2 });
  await api.account.signOut();
  expect(await queryBothServers()).toEqual({ unauthenticated: 2 });
});

test('the processes share the limits on sends and guesses', async () => {
  const { auth } = deployment.api;
  const email = createTestEmail('Alice');
  const sendOutcomes = await countOutcomes(repeatInParallel(12, () => auth.requestCode({ email })));
  const code = deployment.smtpInbox.getSignInCode(email) === '000000' ? '000001' : '000000';
  const guessOutcomes = await countOutcomes(
    repeatInParallel(12, () => auth.verifyCode({ email, code })),
  );

  expect(sendOutcomes).toEqual({ ok: 5, rate_limited: 7 });
  expect(guessOutcomes).toEqual({ code_invalid: 5, code_attempts_exceeded: 7 });
});

test('order numbers are unique and gapless when each order reaches both processes', async () => {
  const { admin, rows } = await createTeam();
  const orders = Array.from({ length: 15 }, () => createOrderUpsert(rows));
  await Promise.all(
    orders.flatMap((order) => repeatInParallel(2, () => saveOperations(admin.api, order))),
  );

  expect(listSortedNumbers((await pullAllRows(admin.api)).serviceOrders)).toEqual(
    createSequence(15),
  );
});

test("the office's next poll of either process has a technician's change and the media", async () => {
  const { admin, technician, rows } = await createTeam();
  const order = createOrderUpsert(rows);
  await saveOperations(admin.api, order);
  const page = (await pullAllPages(admin.api)).at(-1);

  await saveOperations(
    technician.api,
    buildUpsert('serviceOrders', { status: 'in_progress' }, order.rowId),
  );

  for (const poll of repeatInParallel(2, () => admin.api.sync.pullChanges(page.cursor))) {
    expect((await poll).changes.serviceOrders).toMatchObject([
      { id: order.rowId, status: 'in_progress' },
    ]);
  }
  for (const download of repeatInParallel(2, () => admin.api.media.downloadMedia(rows.logoPath))) {
    expect(Buffer.from(await download)).toEqual(await createImage(rows.logoPath));
  }
});

test('recurring visits are generated once, by concurrent pushes and by concurrent jobs', async () => {
  const { admin, rows } = await createTeam();
  const { id: companyId, timeZone } = admin.company;
  const getDateInDays = (dayCount) =>
    getLocalDate(addDuration(new Date(), dayCount * DAY_MS), timeZone);
  const expectedDates = [2, 9, 16, 23].map(getDateInDays);
  const plan = buildUpsert('servicePlans', {
    ...rows.visitDetails,
    intervalUnit: 'week',
    intervalCount: 1,
    startDate: expectedDates[0],
    endDate: expectedDates[1],
  });
  await Promise.all(repeatInParallel(4, () => saveOperations(admin.api, plan)));
  expect((await pullAllRows(admin.api)).serviceOrders).toHaveLength(2);

  // Moving the end outside a push leaves two visits to the job that each process runs at its start.
  const { servicePlans, serviceOrders } = deployment.database.models;
  await Promise.all(servers.map((server) => server.stop()));
  await servicePlans.update({ endDate: expectedDates[3] }, { where: { companyId } });
  servers = await startServers();
  await Promise.all(servers.map((server) => server.stop()));

  const orders = await serviceOrders.findAll({ where: { companyId }, raw: true });
  expect(orders.map(({ scheduledDate }) => scheduledDate).sort()).toEqual(expectedDates);
  expect(listSortedNumbers(orders)).toEqual(createSequence(4));
});
