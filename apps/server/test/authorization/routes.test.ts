import { afterAll, expect, test } from 'vitest';

import { DOCUMENT_TYPES } from '@suindara/shared/schemas/document';

import { createApp } from '../../src/app';
import { htmlPdfRenderer } from '../html-pdf-renderer';
import { listRoutes } from '../list-routes';
import { getOutcome } from '../request-outcomes';
import { addTestMember, COMPANY_REQUEST } from '../test-company';
import { uploadImage } from '../test-orders';
import { createTestEmail, startTestServer } from '../test-server';
import { createScenario } from './callers';

const server = await startTestServer({ pdfRenderer: htmlPdfRenderer });
afterAll(server.close);
let scenario = await createScenario(server);

// Each set of expected outcomes narrows an earlier one.
const PUBLIC = {
  anonymous: 'ok',
  noCompany: 'ok',
  removedAdmin: 'ok',
  otherCompanyAdmin: 'ok',
  otherTechnician: 'ok',
  assignedTechnician: 'ok',
  attendant: 'ok',
  expiredAdmin: 'ok',
  admin: 'ok',
};
const USERS = { ...PUBLIC, anonymous: 'unauthenticated' };
const NON_MEMBERS = {
  ...USERS,
  otherCompanyAdmin: 'already_member',
  otherTechnician: 'already_member',
  assignedTechnician: 'already_member',
  attendant: 'already_member',
  expiredAdmin: 'already_member',
  admin: 'already_member',
};
const MEMBERS = { ...USERS, noCompany: 'company_required', removedAdmin: 'member_removed' };
const OFFICE = { ...MEMBERS, otherTechnician: 'forbidden', assignedTechnician: 'forbidden' };
const ADMINS = { ...OFFICE, attendant: 'forbidden' };
const OWN_COMPANY = { otherCompanyAdmin: 'not_found' };
const SUBSCRIBED = { expiredAdmin: 'subscription_expired' };
const ORDER_READERS = { ...MEMBERS, ...OWN_COMPANY, otherTechnician: 'not_found' };
// A removed member may upload only the files of their own operations.
const ORDER_UPLOADERS = { ...ORDER_READERS, removedAdmin: 'not_found' };
const COMPANY_UPLOADERS = {
  ...ORDER_UPLOADERS,
  assignedTechnician: 'not_found',
  attendant: 'not_found',
};

async function fetchPublicUrl({ token }, url: string) {
  const response = await fetch(new URL(url, server.baseUrl), {
    headers: { Authorization: `Bearer ${token}` },
  });
  await response.arrayBuffer();
  expect(response.status).toBe(200);
}

async function prepareCredentials() {
  const email = createTestEmail('Helena');
  await server.api.auth.requestCode({ email });
  return { email, code: server.mailer.listMessages(email)[0].code };
}

const prepareInvite = () => scenario.admin.api.invites.createInvite('technician');
const prepareMember = () => addTestMember(server, scenario.admin, 'technician', 'Helena');

/** `changesCallers` marks a request after which the scenario has to be created again. */
const MATRIX = [
  {
    route: 'GET /health',
    expected: PUBLIC,
    sendRequest: (caller) => fetchPublicUrl(caller, '/health'),
  },
  {
    route: 'GET /verify/:documentCode',
    expected: PUBLIC,
    sendRequest: (caller) => fetchPublicUrl(caller, `/verify/${scenario.documentCode}`),
  },
  { route: 'POST /auth/request-code', expected: PUBLIC, sendRequest: prepareCredentials },
  {
    route: 'POST /auth/verify',
    expected: PUBLIC,
    prepareTarget: prepareCredentials,
    sendRequest: (_, credentials) => server.api.auth.verifyCode(credentials),
  },
  {
    route: 'POST /auth/sign-out',
    expected: USERS,
    changesCallers: true,
    sendRequest: ({ api }) => api.account.signOut(),
  },
  { route: 'GET /me', expected: USERS, sendRequest: ({ api }) => api.account.getAccount() },
  {
    route: 'PATCH /me',
    expected: MEMBERS,
    sendRequest: ({ api }) => api.account.updateAccount({ name: 'Igor' }),
  },
  {
    route: 'DELETE /me',
    expected: {
      ...USERS,
      otherCompanyAdmin: 'last_admin',
      expiredAdmin: 'last_admin',
      admin: 'last_admin',
    },
    changesCallers: true,
    sendRequest: ({ api }) => api.account.deleteAccount({}),
  },
  {
    route: 'POST /companies',
    expected: NON_MEMBERS,
    changesCallers: true,
    sendRequest: ({ api }) =>
      api.companies.createCompany({ ...COMPANY_REQUEST, name: 'Outra Empresa' }),
  },
  {
    route: 'POST /invites/redeem',
    expected: NON_MEMBERS,
    changesCallers: true,
    prepareTarget: prepareInvite,
    sendRequest: ({ api }, { code }) => api.invites.redeemInvite({ code }),
  },
  {
    route: 'GET /companies/current/subscription',
    expected: MEMBERS,
    sendRequest: ({ api }) => api.companies.getSubscription(),
  },
  {
    route: 'POST /exports',
    expected: ADMINS,
    sendRequest: ({ api }) => api.companies.createExportLink(),
  },
  {
    route: 'GET /exports/:token',
    expected: PUBLIC,
    prepareTarget: () => scenario.admin.api.companies.createExportLink(),
    sendRequest: (caller, { url }) => fetchPublicUrl(caller, url),
  },
  {
    route: 'GET /invites',
    expected: ADMINS,
    sendRequest: ({ api }) => api.invites.listOpenInvites(),
  },
  {
    route: 'POST /invites',
    expected: { ...ADMINS, ...SUBSCRIBED },
    sendRequest: ({ api }) => api.invites.createInvite('admin'),
  },
  {
    route: 'DELETE /invites/:code',
    expected: { ...ADMINS, otherCompanyAdmin: 'invite_not_found' },
    prepareTarget: prepareInvite,
    sendRequest: ({ api }, { code }) => api.invites.revokeInvite(code),
  },
  {
    route: 'GET /members',
    expected: ADMINS,
    sendRequest: ({ api }) => api.members.listActiveMembers(),
  },
  {
    route: 'PATCH /members/:memberId',
    expected: { ...ADMINS, ...OWN_COMPANY, ...SUBSCRIBED },
    prepareTarget: prepareMember,
    sendRequest: ({ api }, { member }) => api.members.changeRole(member.id, 'attendant'),
  },
  {
    route: 'DELETE /members/:memberId',
    expected: { ...ADMINS, ...OWN_COMPANY },
    prepareTarget: prepareMember,
    sendRequest: ({ api }, { member }) => api.members.removeMember(member.id),
  },
  {
    route: 'GET /sync/pull',
    expected: MEMBERS,
    sendRequest: ({ api }) => api.sync.pullChanges(null),
  },
  {
    route: 'POST /sync/push',
    expected: { ...MEMBERS, removedAdmin: 'ok' },
    sendRequest: ({ api }) => api.sync.pushOperations([]),
  },
  ...[
    ['photos', 'photoKey', ORDER_READERS, ORDER_UPLOADERS],
    ['signatures', 'signatureKey', ORDER_READERS, ORDER_UPLOADERS],
    ['signatures', 'techSignaturePath', { ...MEMBERS, ...OWN_COMPANY }, COMPANY_UPLOADERS],
    ['logos', 'logoPath', { ...MEMBERS, ...OWN_COMPANY }, COMPANY_UPLOADERS],
  ].flatMap(([kind, keyName, readers, uploaders]) => [
    {
      route: `GET /${kind}/:id`,
      variant: keyName,
      expected: readers,
      sendRequest: ({ api }) => api.media.downloadMedia(scenario[keyName]),
    },
    {
      route: `POST /${kind}/:id`,
      variant: keyName,
      expected: uploaders,
      sendRequest: ({ api }) => uploadImage(api, scenario[keyName]),
    },
  ]),
  ...DOCUMENT_TYPES.flatMap((type) => [
    {
      route: 'GET /orders/:orderId/documents/:type',
      variant: type,
      expected: ORDER_READERS,
      sendRequest: ({ api }) => api.documents.downloadDocument({ orderId: scenario.orderId, type }),
    },
    {
      route: 'POST /orders/:orderId/documents/:type/email',
      variant: type,
      expected: ORDER_READERS,
      sendRequest: ({ api }) =>
        api.documents.emailDocument({ orderId: scenario.orderId, type }, 'joao@example.com'),
    },
  ]),
  {
    route: 'GET /clients/:clientId/activity-report',
    expected: { ...OFFICE, ...OWN_COMPANY },
    sendRequest: ({ api }) =>
      api.documents.downloadActivityReport({ clientId: scenario.clientId, clientSiteId: null }),
  },
  {
    route: 'POST /clients/import-preview',
    expected: { ...OFFICE, ...SUBSCRIBED },
    sendRequest: ({ api }) =>
      api.clients.previewImport('clientes.csv', Buffer.from('Nome;Endereço\nMercado Sol;Rua A, 1')),
  },
];

test('the matrix has an entry for every route of the app', () => {
  const routes = listRoutes(createApp(server.dependencies).router);
  expect(new Set(MATRIX.map(({ route }) => route))).toEqual(new Set(routes));
});

for (const {
  route,
  variant = '',
  expected,
  prepareTarget,
  sendRequest,
  changesCallers,
} of MATRIX) {
  test(`authorizes ${route} ${variant}`, async () => {
    const outcomes = await scenario.collectResults(
      (caller, target) => getOutcome(sendRequest(caller, target)),
      prepareTarget,
    );
    await server.resetRateLimits();
    if (changesCallers) scenario = await createScenario(server);
    expect(outcomes).toEqual(expected);
  });
}
