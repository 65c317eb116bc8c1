import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@suindara/shared/schemas/client-import';

import { createTestAdmin } from '../../test/test-company';
import { startTestServer } from '../../test/test-server';

const FILE = Buffer.from('Nome;CPF;Endereço\nJoão;52998224725;Rua A, 1\nMaria;;Rua B, 2\nRui;;');

const server = await startTestServer();
afterAll(server.close);

function createOperation(op, rowId, payload = {}) {
  return { id: randomUUID(), table: 'clients', rowId, op, payload };
}

async function listDuplicates({ api }) {
  const { rows } = await api.clients.previewImport('clientes.csv', FILE);
  return rows.map((row) => row.duplicateOf);
}

describe('POST /clients/import-preview', () => {
  test('returns the columns and rows, and stores nothing', async () => {
    const { api } = await createTestAdmin(server);

    const { columns, rows } = await api.clients.previewImport('Relação de clientes.csv', FILE);

    expect(columns.map((column) => column.field)).toEqual(['name', 'document', 'address']);
    expect(rows).toMatchObject([
      { rowNumber: 2, client: { name: 'João', document: '529.982.247-25' }, errors: [] },
      { rowNumber: 3, client: { name: 'Maria', address: 'Rua B, 2' }, errors: [] },
      { rowNumber: 4, errors: [{ field: 'address', code: 'required' }] },
    ]);
    expect((await api.sync.pullChanges(null)).changes.clients).toEqual([]);
  });

  test("marks duplicates of the company's own live clients only", async () => {
    const [admin, otherAdmin] = await Promise.all([
      createTestAdmin(server),
      createTestAdmin(server),
    ]);
    const { rows } = await admin.api.clients.previewImport('clientes.csv', FILE);
    const clientIds = [randomUUID(), randomUUID()];
    await admin.api.sync.pushOperations(
      clientIds.map((id, index) => createOperation('upsert', id, rows[index].client)),
    );

    expect(await listDuplicates(admin)).toEqual([...clientIds, null]);
    expect(await listDuplicates(otherAdmin)).toEqual([null, null, null]);
    await admin.api.sync.pushOperations([createOperation('delete', clientIds[0])]);
    expect(await listDuplicates(admin)).toEqual([null, clientIds[1], null]);
  });

  test('applies a mapping with ignored columns, and refuses an unknown field', async () => {
    const { clients } = (await createTestAdmin(server)).api;

    const { rows } = await clients.previewImport('a.csv', FILE, ['address', null, 'name']);

    expect(rows[0].client).toMatchObject({ name: 'Rua A, 1', document: null, address: 'João' });
    await expect(clients.previewImport('a.csv', FILE, ['companyId'])).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  test.each([
    ['payload_too_large', MAX_IMPORT_BYTES, () => 'a'.repeat(MAX_IMPORT_BYTES + 1)],
    ['import_too_many_rows', MAX_IMPORT_ROWS, () => 'a;b\n'.repeat(5 * MAX_IMPORT_ROWS)],
  ])('responds with %s and names the limit of %i', async (code, limit, createText) => {
    const { api } = await createTestAdmin(server);
    await expect(
      api.clients.previewImport('a.csv', Buffer.from(createText())),
    ).rejects.toMatchObject({
      code,
      message: expect.stringContaining(String(limit)),
    });
  });
});
