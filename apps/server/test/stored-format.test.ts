import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { createApiClient } from '@suindara/shared/api/client';

import { startDevServer } from '../../../dev/server/dev-server';
import { createTemporaryDatabase, runStatement } from '../../../dev/server/local-database';
import { htmlPdfRenderer } from './html-pdf-renderer';
import { createImage, pullAllRows, saveOperations } from './test-orders';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixtures');
const dumpNames = (await readdir(FIXTURE_DIRECTORY)).filter((name) => name.endsWith('.sql'));

function readFixture(fileName: string) {
  return readFile(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

/** Loads the dump, lays the media out as its release did, and starts today's server on both. */
async function startServerOnDump(dumpName: string, { company, mediaKeys, now }) {
  const { url: databaseUrl, drop } = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'suindara-media-'));
  onTestFinished(() => Promise.all([drop(), rm(mediaDirectory, { recursive: true })]));
  await runStatement(databaseUrl, await readFixture(dumpName));
  for (const mediaKey of mediaKeys) {
    const filePath = path.join(mediaDirectory, company.id, mediaKey);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, await createImage(mediaKey));
  }
  const clock = { getNow: () => new Date(now) };
  const server = await startDevServer({
    databaseUrl,
    mediaDirectory,
    clock,
    pdfRenderer: htmlPdfRenderer,
  });
  onTestFinished(server.close);
  return createApiClient({ baseUrl: server.baseUrl });
}

test.each(dumpNames)('migrates and serves everything in %s', async (dumpName) => {
  const device = JSON.parse(await readFixture(dumpName.replace('.sql', '.json')));
  const client = await startServerOnDump(dumpName, device);
  const api = client.createSessionApi(device.token);

  const rows = await pullAllRows(api);
  for (const [table, expectedRows] of Object.entries(device.rows)) {
    expect(expectedRows, table).not.toHaveLength(0);
    expect(rows[table], table).toMatchObject(expectedRows);
  }
  expect(await client.auth.verifyCode(device.signInCredentials)).toMatchObject({
    member: { role: 'admin' },
  });
  expect(await api.invites.listOpenInvites()).toMatchObject({
    invites: [{ code: device.inviteCode }],
  });
  const proof = await api.documents.downloadDocument({
    orderId: device.completedOrderId,
    type: 'proof',
  });
  expect(Buffer.from(proof).toString()).toContain('Padaria Central Ltda.');

  await saveOperations(api, device.queuedOperation);
  const { resetRequired, company, changes } = await api.sync.pullChanges(device.cursor);
  expect({ resetRequired, company }).toMatchObject({
    resetRequired: false,
    company: device.company,
  });
  expect(changes.serviceOrders).toContainEqual(
    expect.objectContaining({
      id: device.queuedOperation.rowId,
      number: device.rows.serviceOrders.length + 1,
    }),
  );
});
