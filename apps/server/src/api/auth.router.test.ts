import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { countOutcomes, getOutcome, repeatInParallel } from '../../test/request-outcomes';
import { createTestAdmin } from '../../test/test-company';
import { createTestEmail, startTestServer } from '../../test/test-server';
import { DAY_MS, MINUTE_MS } from '../services/durations';
import { runPeriodicJobs } from '../services/periodic-jobs';
import { USER_REQUEST_BATCH_SIZE } from './middleware/authentication';

const server = await startTestServer();
const { auth } = server.api;
const { models, sequelize } = server.dependencies.database;
afterAll(server.close);
afterEach(async () => {
  server.clock.resetTime();
  await server.resetRateLimits();
});

async function requestCode(email = createTestEmail('Alice')) {
  await auth.requestCode({ email });
  return { email, code: server.mailer.listMessages(email)[0].code };
}

function guessWrongCode({ email, code }) {
  return auth.verifyCode({ email, code: code === '000000' ? '000001' : '000000' });
}

describe('sign-in codes', () => {
  test('signs in a new user, who has no member', async () => {
    const credentials = await requestCode();
    const { token, ...account } = await auth.verifyCode(credentials);

    expect(account).toEqual({
      user: { id: expect.any(String), email: credentials.email },
      member: null,
    });
    expect(await server.api.createSessionApi(token).account.getAccount()).toEqual(account);
  });

  test('returns the member of a known user, ignoring case and spaces in email and code', async () => {
    const { user, member } = await createTestAdmin(server);
    const { code } = await requestCode(user.email);

    const response = await auth.verifyCode({
      email: ` ${user.email.toUpperCase()} `,
      code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(response).toEqual({ token: expect.any(String), user, member });
  });

  test.each([
    [undefined, 'Seu código de acesso ao Suindara'],
    ['en', 'Your Suindara sign-in code'],
  ])('writes the mail for locale %s', async (locale, expectedSubject) => {
    await auth.requestCode({ email: createTestEmail('Alice'), locale });
    expect(server.mailer.listMessages()[0].subject).toBe(expectedSubject);
  });

  test('accepts a code once under parallel requests', async () => {
    const credentials = await requestCode();
    const outcomes = await countOutcomes(repeatInParallel(8, () => auth.verifyCode(credentials)));
    expect(outcomes).toEqual({ ok: 1, code_used: 7 });
  });

  test('accepts a code for 10 minutes and then responds with 410', async () => {
    const [firstCredentials, secondCredentials] = [await requestCode(), await requestCode()];
    server.clock.advanceTime(9 * MINUTE_MS);
    expect(await getOutcome(auth.verifyCode(firstCredentials))).toBe('ok');

    server.clock.advanceTime(MINUTE_MS);
    await expect(auth.verifyCode(secondCredentials)).rejects.toMatchObject({
      code: 'code_expired',
      details: { status: 410 },
    });
  });

  test('accepts only the newest code of the same address', async () => {
    const oldCredentials = await requestCode();
    const { email, code } = await requestCode(oldCredentials.email);

    expect(await getOutcome(auth.verifyCode(oldCredentials))).toBe('code_expired');
    expect(await getOutcome(auth.verifyCode({ email: createTestEmail('Bruno'), code }))).toBe(
      'code_invalid',
    );
    expect(await getOutcome(auth.verifyCode({ email, code }))).toBe('ok');
  });

  test('accepts the correct code as the fifth guess', async () => {
    const credentials = await requestCode();
    await countOutcomes(repeatInParallel(4, () => guessWrongCode(credentials)));
    expect(await getOutcome(auth.verifyCode(credentials))).toBe('ok');
  });

  test('evaluates 5 of 30 parallel guesses and then refuses the correct code', async () => {
    const credentials = await requestCode();
    const outcomes = await countOutcomes(repeatInParallel(30, () => guessWrongCode(credentials)));

    expect(outcomes).toEqual({ code_invalid: 5, code_attempts_exceeded: 25 });
    expect(await getOutcome(auth.verifyCode(credentials))).toBe('code_attempts_exceeded');
  });

  test('sends 5 codes per address per hour under parallel requests', async () => {
    const email = createTestEmail('Alice');
    const outcomes = await countOutcomes(repeatInParallel(12, () => auth.requestCode({ email })));

    expect(outcomes).toEqual({ ok: 5, rate_limited: 7 });
    expect(server.mailer.listMessages(email)).toHaveLength(5);
    await expect(auth.requestCode({ email: email.toUpperCase() })).rejects.toMatchObject({
      details: { status: 429, retryAfterSeconds: expect.closeTo(3600, -3) },
    });
  });

  test('limits code requests per IP address and ignores X-Forwarded-For by default', async () => {
    await requestCode();
    await sequelize.query(`UPDATE "rateLimits" SET points = 299 WHERE key LIKE 'codeRequests:%'`);
    expect(await getOutcome(requestCode())).toBe('ok');

    const response = await fetch(`${server.baseUrl}/auth/request-code`, {
      method: 'POST',
      headers: { 'X-Forwarded-For': '203.0.113.7' },
    });
    expect(response.status).toBe(429);
  });

  test('stores no code or token in readable form, and no address in rate limit keys', async () => {
    const credentials = await requestCode();
    const { token } = await auth.verifyCode(credentials);
    const [rateLimits] = await sequelize.query('SELECT key FROM "rateLimits"');

    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(JSON.stringify(await models.sessions.findAll())).not.toContain(token);
    expect(JSON.stringify(await models.signInCodes.findAll())).not.toContain(credentials.code);
    expect(JSON.stringify(rateLimits)).not.toMatch(/@|127\.0\.0\.1/);
  });
});

describe('sessions', () => {
  test('revokes only the session that signs out', async () => {
    const phone = await server.signInAsUser('Alice');
    const browser = await server.signInWithEmail(phone.user.email);
    await phone.api.account.signOut();

    expect(await getOutcome(phone.api.account.getAccount())).toBe('unauthenticated');
    expect(await getOutcome(browser.api.account.getAccount())).toBe('ok');
  });

  test('expires a session 30 days after its last use', async () => {
    const { api } = await server.signInAsUser('Alice');
    const outcomes = [];
    for (const idleDays of [29, 29, 30]) {
      server.clock.advanceTime(idleDays * DAY_MS);
      outcomes.push(await getOutcome(api.account.getAccount()));
    }
    expect(outcomes).toEqual(['ok', 'ok', 'unauthenticated']);
  });

  test('limits requests per user, across sessions, without affecting other users', async () => {
    const alice = await server.signInAsUser('Alice');
    const sendBatch = () =>
      countOutcomes(
        repeatInParallel(USER_REQUEST_BATCH_SIZE, () => alice.api.account.getAccount()),
      );
    await sendBatch();
    // Other server processes have counted the rest of the limit.
    await sequelize.query('UPDATE "rateLimits" SET points = 3000');
    const secondSession = await server.signInWithEmail(alice.user.email);
    const bruno = await server.signInAsUser('Bruno');

    expect(await sendBatch()).toEqual({ ok: USER_REQUEST_BATCH_SIZE - 1, rate_limited: 1 });
    expect(await getOutcome(secondSession.api.account.getAccount())).toBe('rate_limited');
    expect(await getOutcome(bruno.api.account.getAccount())).toBe('ok');
  });
});

test('the periodic jobs delete expired codes, sessions, invites and counters only', async () => {
  async function createExpiringRows() {
    const admin = await createTestAdmin(server);
    await admin.api.invites.createInvite('technician');
    await requestCode();
  }
  await createExpiringRows();
  server.clock.advanceTime(200 * DAY_MS);
  await createExpiringRows();
  await sequelize.query(`UPDATE "rateLimits" SET expire = 0 WHERE key NOT LIKE 'codeRequests:%'`);

  await runPeriodicJobs(server.dependencies);

  for (const table of ['signInCodes', 'sessions', 'invites', 'rateLimits']) {
    const [rows] = await sequelize.query(`SELECT * FROM "${table}"`);
    expect(rows, table).toHaveLength(1);
  }
});
