import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildDelete, buildUpsert, CLIENT_FIELDS, PRODUCT_FIELDS } from '../../../test/operations';
import { createRuleFixture, getTimestamp, NOW } from '../../../test/rule-fixture';

describe('root row operations', () => {
  it('keeps absent fields and applies only the newest edit', () => {
    const { runOperation, attendant, schedule, rows } = createRuleFixture();
    const editName = (name: string, time: string) =>
      runOperation(
        attendant,
        buildUpsert('clients', { name, updatedAt: getTimestamp(time) }, schedule.clientId),
      );

    expect([editName('Newer', '12:00'), editName('Older', '11:00')]).toEqual([
      'applied',
      'newer_edit_exists',
    ]);
    expect(rows.getRow('clients', schedule.clientId)).toMatchObject({
      ...CLIENT_FIELDS,
      name: 'Newer',
    });
  });

  it('clamps a future updatedAt, so that a later edit wins', () => {
    const { runOperation, attendant, schedule, rows } = createRuleFixture();
    runOperation(
      attendant,
      buildUpsert('clients', { updatedAt: '2027-03-10T00:00:00Z' }, schedule.clientId),
    );

    expect(rows.getRow('clients', schedule.clientId)?.updatedAt).toBe(NOW);
  });

  it('never clears deletedAt with an upsert', () => {
    const { runOperation, admin, productId, rows } = createRuleFixture();
    runOperation(admin, buildDelete('products', productId, { updatedAt: getTimestamp('10:00') }));
    runOperation(admin, buildUpsert('products', { ...PRODUCT_FIELDS, deletedAt: null }, productId));

    expect(rows.getRow('products', productId)?.deletedAt).toBe(getTimestamp('10:00'));
  });

  it('supersedes a delete that is older than an edit', () => {
    const { runOperation, admin, productId } = createRuleFixture();

    expect(
      runOperation(admin, buildDelete('products', productId, { updatedAt: getTimestamp('07:00') })),
    ).toBe('newer_edit_exists');
  });

  it('stores typed text like clean text', () => {
    const { insertRow, rows } = createRuleFixture();
    const id = insertRow('clients', {
      name: ' Jo\0ão\ud800 ',
      address: 'Rua A',
      email: ' A@B.COM ',
      phone: ' ',
    });

    expect(rows.getRow('clients', id)).toMatchObject({
      name: 'João',
      email: 'a@b.com',
      phone: null,
    });
  });

  it('accepts a whole row whose id is in upper case', () => {
    const { runOperation, admin } = createRuleFixture();
    const id = randomUUID();

    expect(
      runOperation(admin, buildUpsert('clients', { ...CLIENT_FIELDS, id: id.toUpperCase() }, id)),
    ).toBe('applied');
  });

  it.each([
    ['attendant', 'products'],
    ['attendant', 'companies'],
    ['attendant', 'orderCorrections'],
    ['technicianA', 'clients'],
    ['technicianA', 'servicePlans'],
    ['admin', 'members'],
    ['admin', 'heldWork'],
  ] as const)('rejects an upsert by %s to %s', (actorName, table) => {
    const fixture = createRuleFixture();

    expect(fixture.runOperation(fixture[actorName], buildUpsert(table, {}))).toBe('forbidden');
  });

  it.each([
    { subscriptionStatus: 'active' },
    { trialEndsAt: '2099-01-01T00:00:00.000Z' },
    { subscriptionExpiresAt: '2099-01-01T00:00:00.000Z' },
  ])('accepts the whole company row, but not with %o', (fields) => {
    const { runOperation, admin, rows } = createRuleFixture();
    const { company } = rows;

    expect(
      runOperation(admin, buildUpsert('companies', { ...company, ...fields }, company.id)),
    ).toBe('protected_field');
    expect(runOperation(admin, buildUpsert('companies', company, company.id))).toBe('applied');
  });

  it('rejects moving a site to another client', () => {
    const { runOperation, insertRow, admin, schedule } = createRuleFixture();
    const siteId = insertRow('clientSites', { ...CLIENT_FIELDS, clientId: schedule.clientId });
    const clientId = insertRow('clients', CLIENT_FIELDS);

    expect(runOperation(admin, buildUpsert('clientSites', { clientId }, siteId))).toBe(
      'protected_field',
    );
    expect(
      runOperation(
        admin,
        buildUpsert('serviceOrders', { ...schedule, clientId, clientSiteId: siteId }),
      ),
    ).toBe('invalid_payload');
  });

  it("lets a technician write only the stations of an assigned order's client", () => {
    const {
      runOperation,
      insertRow,
      technicianA,
      technicianB,
      schedule,
      orderId,
      equipmentTypeId,
    } = createRuleFixture();
    const station = { clientId: schedule.clientId, number: 1, equipmentTypeId, orderId };
    const creation = buildUpsert('monitoringStations', station);
    const otherStation = { ...station, clientId: insertRow('clients', CLIENT_FIELDS) };

    expect(runOperation(technicianB, creation)).toBe('forbidden');
    expect(runOperation(technicianA, buildUpsert('monitoringStations', otherStation))).toBe(
      'forbidden',
    );
    expect(runOperation(technicianA, creation)).toBe('applied');
    expect(
      runOperation(technicianB, buildDelete('monitoringStations', creation.rowId, { orderId })),
    ).toBe('forbidden');
  });
});
