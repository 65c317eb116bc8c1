import { readdir } from 'node:fs/promises';

import { afterAll, expect, test } from 'vitest';

import { seedDemoData } from '../../../../dev/demo/seed-demo-data';
import { htmlPdfRenderer } from '../../test/html-pdf-renderer';
import { getOutcome } from '../../test/request-outcomes';
import {
  addTestMember,
  COMPANY_REQUEST,
  createTestAdmin,
  createTestCompany,
} from '../../test/test-company';
import { pullAllRows, saveCompletedOrder, saveReferenceRows } from '../../test/test-orders';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer({ pdfRenderer: htmlPdfRenderer });
afterAll(server.close);

/** The tables in which any column of any row contains `text`. */
async function listTablesContaining(text: string) {
  const { sequelize } = server.dependencies.database;
  const matchingTables = [];
  for (const table of await sequelize.getQueryInterface().showAllTables()) {
    const sql = `SELECT 1 FROM "${table}" AS record WHERE strpos(record::text, $1) > 0`;
    if (await sequelize.query(sql, { bind: [text], plain: true })) matchingTables.push(table);
  }
  return matchingTables;
}

test("deletes the user's personal data and sessions, and keeps the issued documents", async () => {
  const admin = await createTestAdmin(server);
  const { api, user, member } = await addTestMember(server, admin, 'technician', 'Zuleica Prado');
  const rows = await saveReferenceRows(admin.api, member.id);
  const { orderId } = await saveCompletedOrder(admin.api, api, rows);
  const downloadCertificate = async () =>
    Buffer.from(
      await admin.api.documents.downloadDocument({ orderId, type: 'certificate' }),
    ).toString();
  const certificate = await downloadCertificate();
  await server.api.auth.requestCode(user);

  await api.account.deleteAccount({});

  expect(await getOutcome(api.account.getAccount())).toBe('unauthenticated');
  expect(await listTablesContaining(user.email)).toEqual([]);
  expect(await listTablesContaining(user.id)).toEqual([]);
  expect(await listTablesContaining('Zuleica Prado')).toEqual(['serviceOrders']);
  expect(certificate).toContain('Zuleica Prado');
  expect(await downloadCertificate()).toBe(certificate);
  expect((await pullAllRows(admin.api)).members).toContainEqual(
    expect.objectContaining({ id: member.id, name: 'Conta excluída', userId: null, active: false }),
  );
});

test('erases the name from former companies too', async () => {
  const admin = await createTestAdmin(server);
  const { api, member } = await addTestMember(server, admin, 'attendant', 'Yolanda Reis');
  await admin.api.members.removeMember(member.id);
  await api.companies.createCompany({ ...COMPANY_REQUEST, memberName: 'Yolanda Reis' });

  await api.account.deleteAccount({ deleteCompany: true });

  expect(await listTablesContaining('Yolanda Reis')).toEqual([]);
  expect(await getOutcome(admin.api.sync.pullChanges(null))).toBe('ok');
});

test('lets the only admin leave after handing the company over', async () => {
  const { admin, attendant } = await createTestCompany(server);
  expect(await getOutcome(admin.api.account.deleteAccount({}))).toBe('last_admin');

  await admin.api.members.changeRole(attendant.member.id, 'admin');
  await admin.api.account.deleteAccount({});

  expect((await attendant.api.members.listActiveMembers()).members).toHaveLength(3);
});

test.each(['technician', 'attendant', 'admin'])(
  'refuses deleteCompany from a %s while another member is admin',
  async (role) => {
    const { api } = await addTestMember(server, await createTestAdmin(server), role, 'Carlos');

    expect(await getOutcome(api.account.deleteAccount({ deleteCompany: true }))).toBe('forbidden');
    expect(await getOutcome(api.sync.pullChanges(null))).toBe('ok');
  },
);

test('deleteCompany deletes every row and file of the company, and none of another', async () => {
  const { companyId, sessions } = await seedDemoData({
    api: server.api,
    signIn: server.signInWithEmail,
    now: new Date(),
  });
  const [adminApi, technicianApi, otherAdminApi] = [
    sessions.admin,
    sessions.technicianA,
    sessions.secondAdmin,
  ].map(({ token, member }) => server.api.createSessionApi(token, member.companyId));
  const otherRows = await pullAllRows(otherAdminApi);

  await adminApi.account.deleteAccount({ deleteCompany: true });

  expect(await listTablesContaining(companyId)).toEqual([]);
  expect(await listTablesContaining(sessions.technicianA.member.id)).toEqual([]);
  const mediaDirectories = await readdir(server.mediaDirectory);
  expect(mediaDirectories).not.toContain(companyId);
  expect(mediaDirectories).toContain(sessions.secondAdmin.member.companyId);
  expect(await getOutcome(technicianApi.sync.pullChanges(null))).toBe('member_removed');
  expect(await pullAllRows(otherAdminApi)).toEqual(otherRows);
});
