import { afterAll, afterEach, expect, test } from 'vitest';

import { getOutcome, repeatInParallel } from '../../test/request-outcomes';
import { COMPANY_REQUEST, createTestAdmin } from '../../test/test-company';
import { startTestServer } from '../../test/test-server';
import { setSubscriptionDates } from '../services/companies/subscription';
import { addDuration, DAY_MS } from '../services/durations';

const SUBSCRIPTION_URL = 'https://store.example.com/suindara';

const server = await startTestServer({ subscriptionUrl: SUBSCRIPTION_URL });
afterAll(server.close);
afterEach(server.clock.resetTime);

test('creates a company with its admin and a 7-day trial', async () => {
  const { api, user } = await server.signInAsUser('Alice');
  const { company, member } = await api.companies.createCompany(COMPANY_REQUEST);

  expect(member).toMatchObject({ userId: user.id, name: 'alice', role: 'admin', active: true });
  expect(company).toMatchObject({
    ...COMPANY_REQUEST,
    subscriptionStatus: 'trial',
    trialEndsAt: addDuration(company.updatedAt, 7 * DAY_MS),
    poisonCenterPhone: '0800 722 6001',
  });
  expect((await api.sync.pullChanges(null)).company).toEqual(company);
});

test.each([
  [undefined, 'Desratização', 'Ratazana'],
  ['en', 'Rodent control', 'Brown rat'],
])(
  'pre-fills the catalogs for documentLocale %s',
  async (documentLocale, serviceName, pestName) => {
    const { api } = await server.signInAsUser('Alice');
    const { company } = await api.companies.createCompany({ ...COMPANY_REQUEST, documentLocale });
    const { serviceTypes, pests, products } = (await api.sync.pullChanges(null)).changes;

    expect([serviceTypes.length, pests.length, products.length]).toEqual([10, 20, 0]);
    expect(serviceTypes.map(({ name }) => name)).toContain(serviceName);
    expect(pests.find(({ name }) => name === pestName)).toMatchObject({
      companyId: company.id,
      scientificName: 'Rattus norvegicus',
    });
    expect(JSON.stringify(serviceTypes)).not.toMatch(
      /segur[oa]|atóxic|inócu|natural|aprovad|safe/i,
    );
  },
);

test('ignores subscription fields in the request', async () => {
  const { api } = await server.signInAsUser('Alice');
  const farFuture = '2999-01-01T00:00:00.000Z';
  const request = { ...COMPANY_REQUEST, trialEndsAt: farFuture, subscriptionExpiresAt: farFuture };

  expect(JSON.stringify(await api.companies.createCompany(request))).not.toContain(farFuture);
});

test('creates one company when the request is repeated in parallel, and refuses a second', async () => {
  const { api } = await server.signInAsUser('Alice');
  const [membership, ...repeatedMemberships] = await Promise.all(
    repeatInParallel(4, () => api.companies.createCompany(COMPANY_REQUEST)),
  );

  expect(repeatedMemberships).toEqual([membership, membership, membership]);
  const otherRequest = { ...COMPANY_REQUEST, name: 'Outra Empresa' };
  expect(await getOutcome(api.companies.createCompany(otherRequest))).toBe('already_member');
});

test('names every invalid field', async () => {
  const { api } = await server.signInAsUser('Alice');
  const request = { ...COMPANY_REQUEST, name: ' ', phone: '1'.repeat(201), timeZone: 'Brasil' };

  await expect(api.companies.createCompany(request)).rejects.toMatchObject({
    code: 'invalid_request',
    details: { fieldErrors: [{ field: 'name' }, { field: 'phone' }, { field: 'timeZone' }] },
  });
});

test("derives the subscription status from the two dates and the server's clock", async () => {
  const { api, company } = await createTestAdmin(server);
  const getStatus = async () => (await api.companies.getSubscription()).subscriptionStatus;
  expect(await api.companies.getSubscription()).toEqual({
    subscriptionStatus: 'trial',
    trialEndsAt: company.trialEndsAt,
    subscriptionExpiresAt: null,
    subscriptionUrl: SUBSCRIPTION_URL,
  });

  server.clock.advanceTime(7 * DAY_MS);
  expect(await getStatus()).toBe('expired');

  const subscriptionExpiresAt = addDuration(server.clock.getNow(), DAY_MS);
  await setSubscriptionDates(server.dependencies, company.id, { subscriptionExpiresAt });
  expect(await getStatus()).toBe('active');

  server.clock.advanceTime(DAY_MS);
  expect(await getStatus()).toBe('expired');
});
