import { strFromU8, unzipSync } from 'fflate';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { ROOT_TABLES } from '@suindara/shared/schemas/tables';

import { buildUpsert, CLIENT_FIELDS } from '../../../../packages/shared/test/operations';
import { addTestMember, createTestAdmin } from '../../test/test-company';
import {
  createImage,
  pullAllRows,
  saveCompletedOrder,
  saveOperations,
  saveReferenceRows,
} from '../../test/test-orders';
import { startTestServer } from '../../test/test-server';
import { createLogger } from '../logger';
import { MINUTE_MS } from '../services/durations';

const server = await startTestServer({ logger: createLogger('silent') });
afterAll(server.close);
afterEach(server.clock.resetTime);

async function createCompanyWithOrder() {
  const admin = await createTestAdmin(server);
  const rows = await saveReferenceRows(admin.api, admin.member.id);
  const { photoKey, signatureKey } = await saveCompletedOrder(admin.api, admin.api, rows);
  const mediaKeys = [
    photoKey,
    signatureKey,
    rows.logoPath,
    rows.repSignaturePath,
    rows.techSignaturePath,
  ];
  return { ...admin, mediaKeys };
}

const admin = await createCompanyWithOrder();
const otherAdmin = await createCompanyWithOrder();

test('archives every row and file of the company, and nothing of another', async () => {
  const clients = Array.from({ length: 399 }, () => buildUpsert('clients', CLIENT_FIELDS));
  await saveOperations(admin.api, ...clients);

  const response = await fetch((await admin.api.companies.createExportLink()).url);
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));

  const readJson = (name) => JSON.parse(strFromU8(files[`${name}.json`]));
  const indexById = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));
  const expectedNames = ['company', ...ROOT_TABLES].map((name) => `${name}.json`);
  expect(response.headers.get('content-disposition')).toMatch(/suindara-\d{4}-\d\d-\d\d\.zip/);
  expect(Object.keys(files).sort()).toEqual([...expectedNames, ...admin.mediaKeys].sort());
  expect(readJson('company').id).toBe(admin.company.id);
  expect(readJson('clients')).toHaveLength(400);
  for (const [table, rows] of Object.entries(await pullAllRows(admin.api))) {
    expect(indexById(readJson(table))).toEqual(indexById(rows));
  }
  for (const key of admin.mediaKeys) {
    expect(Buffer.from(files[key])).toEqual(await createImage(key));
  }
});

test('breaks the download when a file cannot be read', async () => {
  vi.spyOn(server.dependencies.mediaStore, 'readMedia').mockRejectedValueOnce(new Error('EIO'));
  const { url } = await admin.api.companies.createExportLink();

  await expect(fetch(url).then((response) => response.arrayBuffer())).rejects.toThrow();
});

test('refuses a link that was altered or is 5 minutes old', async () => {
  const { url } = await admin.api.companies.createExportLink();
  const alteredUrls = [
    url.replace(admin.member.id, otherAdmin.member.id),
    url.replace(/\.(\d{13})\./, '.9$1.'),
    url.slice(0, -1),
  ];
  for (const alteredUrl of alteredUrls) expect((await fetch(alteredUrl)).status).toBe(404);

  server.clock.advanceTime(5 * MINUTE_MS);
  expect((await fetch(url)).status).toBe(404);
});

test('refuses the link of an admin who was removed since', async () => {
  const { api, member } = await addTestMember(server, admin, 'admin', 'Bruno');
  const { url } = await api.companies.createExportLink();
  await admin.api.members.removeMember(member.id);

  expect((await fetch(url)).status).toBe(403);
});
