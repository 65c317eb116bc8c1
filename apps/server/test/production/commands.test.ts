import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startHttpServer } from '../../src/http-server';
import { assertSchemaIsCurrent } from '../../src/migrations/schema-version';
import { getOutcome } from '../request-outcomes';
import { createTestAdmin } from '../test-company';
import { createOrderUpsert, pullAllRows, saveOperations, saveReferenceRows } from '../test-orders';
import { pushOrderWithFault } from './blocked-push';
import { createDeployment } from './deployment';

const deployment = await createDeployment();
const { runEntryPoint, database } = deployment;
afterAll(deployment.close);

/** The lines that a failing command prints. */
async function getFailureLines(command: Promise<unknown>) {
  const { code, stderr } = await command.catch((error) => error);
  expect(code).toBe(1);
  return stderr.trim().split('\n');
}

describe('before the first migration', () => {
  test('the server lists every missing and invalid setting', async () => {
    const overrides = { PORT: 'http', SMTP_URL: '', MEDIA_DIRECTORY: '', APP_SECRET: 'short' };
    const lines = await getFailureLines(runEntryPoint('main', [], overrides));

    expect(lines.map((line) => line.split(':')[0])).toEqual([
      'PORT is invalid',
      'SMTP_URL is missing',
      'MEDIA_DIRECTORY is missing',
      'APP_SECRET is invalid',
    ]);
  });

  test('the server asks for the pending migrations', async () => {
    expect(await getFailureLines(runEntryPoint('main'))).toContainEqual(
      expect.stringContaining('npm run migrate'),
    );
  });
});

describe('after the migration', () => {
  let server, admin, rows;
  beforeAll(async () => {
    await runEntryPoint('migrate');
    server = await deployment.startServer();
    admin = await createTestAdmin(deployment);
    rows = await saveReferenceRows(admin.api, admin.member.id);
  });

  test('a user signs in with a code sent over SMTP', async () => {
    const { user, api } = await deployment.signInAsUser('Bruno');

    expect(await api.account.getAccount()).toEqual({ user, member: null });
    expect(deployment.smtpInbox.messages.at(-1)).toEqual({
      to: user.email,
      content: expect.stringContaining('From: Suindara <no-reply@example.com>'),
    });
  });

  test('the server names PORT when it is in use', async () => {
    const { port } = new URL(server.baseUrl);
    await expect(startHttpServer('127.0.0.1', Number(port))).rejects.toMatchObject({
      name: 'CommandError',
      message: `Port ${port} is in use. Set PORT to a free port.`,
    });
  });

  test("set-subscription lasts through the day in the company's time zone", async () => {
    const { stdout } = await runEntryPoint('operator', ['list-companies', admin.user.email]);
    expect(stdout).toContain(admin.company.id);

    await runEntryPoint('operator', ['set-subscription', admin.company.id, '2099-06-30']);

    expect(await admin.api.companies.getSubscription()).toMatchObject({
      subscriptionStatus: 'active',
      subscriptionExpiresAt: '2099-07-01T03:00:00.000Z',
    });
  });

  test('revoke-sessions signs the user out', async () => {
    const { user, api } = await deployment.signInAsUser('Bruno');
    await runEntryPoint('operator', ['revoke-sessions', user.email.toUpperCase()]);

    expect(await getOutcome(api.account.getAccount())).toBe('unauthenticated');
    expect(await getOutcome(admin.api.account.getAccount())).toBe('ok');
  });

  test('mark-restored resets cursors and skips order numbers', async () => {
    const { cursor } = await admin.api.sync.pullChanges(null);
    await runEntryPoint('operator', ['mark-restored']);
    await saveOperations(admin.api, createOrderUpsert(rows));

    expect((await admin.api.sync.pullChanges(cursor)).resetRequired).toBe(true);
    expect((await pullAllRows(admin.api)).serviceOrders).toMatchObject([{ number: 1001 }]);
  });

  test('the server completes a push in progress on SIGTERM and exits with 0', async () => {
    let exitCode;
    const outcome = await pushOrderWithFault(database, admin.api, createOrderUpsert(rows), () => {
      exitCode = server.stop('SIGTERM');
      return server.waitForLog(/shutting down/);
    });

    expect([outcome, await exitCode]).toEqual(['ok', 0]);
  });

  test('the server refuses a database of a newer release', async () => {
    await database.sequelize.query("INSERT INTO migrations VALUES ('999-future')");
    await expect(assertSchemaIsCurrent(database.sequelize)).rejects.toMatchObject({
      name: 'CommandError',
      message: expect.stringContaining('999-future'),
    });
  });
});
