import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

import { MAX_PUSH_BYTES } from '@suindara/shared/schemas/limits';
import { COMPANY_HEADER, PROTOCOL_HEADER } from '@suindara/shared/schemas/protocol';

import { COMPANY_REQUEST, createTestAdmin } from '../test/test-company';
import { startTestServer } from '../test/test-server';

const BUNDLE_PATH = `/_expo/index-${'0'.repeat(32)}.js`;

const webDirectory = await mkdtemp(path.join(tmpdir(), 'suindara-web-'));
await mkdir(path.join(webDirectory, '_expo'));
await writeFile(path.join(webDirectory, 'index.html'), '<title>Suindara</title>');
await writeFile(path.join(webDirectory, BUNDLE_PATH), '');

const server = await startTestServer({ webDirectory });
const admin = await createTestAdmin(server);
afterAll(() => Promise.all([server.close(), rm(webDirectory, { recursive: true })]));

function sendRequest(route, body = undefined, headers = {}) {
  const [method, url] = route.split(' ');
  return fetch(server.baseUrl + url, {
    method,
    body,
    headers: {
      Authorization: `Bearer ${admin.token}`,
      'Content-Type': 'application/json',
      ...headers,
    },
  });
}

describe('malformed input', () => {
  const nestedJson = `{"ops":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
  const oversizedJson = JSON.stringify({ ops: [], padding: ' '.repeat(MAX_PUSH_BYTES) });

  test.each(
    [
      ['truncated JSON', 400, 'POST /auth/verify', '{"email":'],
      ['no body', 400, 'POST /auth/verify'],
      ['an array body', 400, 'POST /companies', '[]'],
      [
        'an unknown charset',
        400,
        'POST /invites',
        '{}',
        { 'Content-Type': 'application/json; charset=x' },
      ],
      ['a corrupt gzip body', 400, 'POST /invites', '{}', { 'Content-Encoding': 'gzip' }],
      ['a broken percent-encoding', 400, 'DELETE /invites/%E0%A4%A'],
      ['an id that is no UUID', 400, "DELETE /members/1'--"],
      ['a company header that is no UUID', 400, 'GET /me', undefined, { [COMPANY_HEADER]: 'x' }],
      ['100,000 nested arrays', 400, 'POST /sync/push', nestedJson],
      ['a push above 5 MB', 413, 'POST /sync/push', oversizedJson],
      [
        'a push that inflates above 5 MB',
        413,
        'POST /sync/push',
        gzipSync(oversizedJson),
        { 'Content-Encoding': 'gzip' },
      ],
      [
        'a sign-in body above 16 kB',
        413,
        'POST /auth/request-code',
        JSON.stringify({ email: 'a'.repeat(20_000) }),
      ],
      ['an unknown route', 404, 'POST /unknown'],
    ].map(([name, status, ...request]) => [name, status, request]),
  )('answers %s with %i', async (_, expectedStatus, request) => {
    const response = await sendRequest(...request);

    expect(response.status).toBe(expectedStatus);
    expect(response.headers.get(PROTOCOL_HEADER)).toBe('1');
    expect(await response.json()).toMatchObject({
      code: expect.any(String),
      message: expect.any(String),
      requestId: response.headers.get('x-request-id'),
    });
  });

  test.each([
    ['POST /auth/request-code', { email: 'alice@example.com', locale: 'en' }],
    ['POST /auth/verify', { email: 'alice@example.com', code: '123456' }],
    ['POST /companies', { ...COMPANY_REQUEST, memberName: 'Alice', timeZone: 'UTC' }],
    ['POST /invites/redeem', { code: 'AAAAAA', memberName: 'Alice' }],
  ])('answers no value in %s with a 5xx', async (route, validBody) => {
    const valueArbitrary = fc.oneof(
      fc.jsonValue(),
      fc.string({ unit: 'binary' }),
      fc.constantFrom('a\0b', '\ud800', "'; --", '$1 :name ?'),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.keys(validBody)),
        valueArbitrary,
        async (field, value) => {
          const { token } = await server.signInAsUser('Alice');
          const body = JSON.stringify({ ...validBody, [field]: value });
          const response = await sendRequest(route, body, { Authorization: `Bearer ${token}` });
          expect(response.status).toBeLessThan(500);
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  });
});

test('answers an outdated app with 426', async () => {
  const response = await sendRequest('POST /sync/push', '{"ops":[]}', { [PROTOCOL_HEADER]: '0' });
  expect([response.status, (await response.json()).code]).toEqual([426, 'app_outdated']);
});

describe('web app', () => {
  test.each(['/', '/orders', '/clients', '/order/1/photos'])(
    'serves index.html for a navigation to %s',
    async (url) => {
      const response = await sendRequest(`GET ${url}`, undefined, { Accept: 'text/html' });

      expect(await response.text()).toBe('<title>Suindara</title>');
      expect(response.headers.get('cache-control')).toBe('no-cache');
      expect(response.headers.get('content-security-policy')).toContain("script-src 'self'");
    },
  );

  test('marks hashed files as immutable and API responses as not storable', async () => {
    expect((await sendRequest(`GET ${BUNDLE_PATH}`)).headers.get('cache-control')).toContain(
      'immutable',
    );
    expect((await sendRequest('GET /me')).headers.get('cache-control')).toBe('no-store');
  });

  test('answers a missing script with 404', async () => {
    expect((await sendRequest('GET /_expo/missing.js')).status).toBe(404);
  });
});
