import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  buildDelete,
  buildFinish,
  buildIssuerSignatures,
  buildOrderUpdate,
  buildUpsert,
} from '../../../test/operations';
import { createRuleFixture, getTimestamp, NOW } from '../../../test/rule-fixture';
import { buildFinishPayload } from '../finish-payload';

describe('Finish', () => {
  it('defaults the snapshots and the guidance to the current rows', () => {
    const { runOperation, getOrder, admin, technicianA, technicianB, orderId, productId } =
      createRuleFixture();
    runOperation(admin, buildOrderUpdate(orderId, { assistantIds: [technicianB.id] }));
    runOperation(technicianA, buildFinish(orderId, productId));

    expect(getOrder()).toMatchObject({
      status: 'completed',
      finishedAt: NOW,
      clientInstructions: 'Ventile o local.',
      completionSnapshot: {
        clientName: 'Padaria Central',
        serviceNames: ['Desinsetização'],
        teamNames: ['Carlos', 'Diego'],
      },
      issuerSnapshot: { name: 'Aurora' },
      completionConflicts: [],
    });
  });

  it('keeps what the device printed, although the rows have changed since', () => {
    const {
      runOperation,
      insertRow,
      getOrder,
      rows,
      admin,
      technicianA,
      orderId,
      equipmentTypeId,
    } = createRuleFixture();
    runOperation(admin, buildUpsert('companies', buildIssuerSignatures(), rows.company.id));
    insertRow('equipmentInstalls', { orderId, equipmentTypeId, quantity: 2 });
    insertRow('signatures', { orderId, signerName: 'João' });
    const payload = buildFinishPayload(getOrder(), rows.company, rows, getTimestamp('10:00'));
    runOperation(admin, buildUpsert('clients', { name: 'Renamed' }, getOrder().clientId));
    runOperation(admin, buildUpsert('companies', buildIssuerSignatures(), rows.company.id));
    runOperation(technicianA, buildOrderUpdate(orderId, payload));

    expect(getOrder().completionSnapshot).toEqual(payload.completionSnapshot);
    expect(getOrder().issuerSnapshot).toEqual(payload.issuerSnapshot);
  });

  it('cuts long default guidance between characters', () => {
    const { runOperation, insertRow, getOrder, admin, schedule, productId } = createRuleFixture();
    const serviceTypeIds = ['a'.repeat(3998), '🦉'].map((defaultInstructions) =>
      insertRow('serviceTypes', { name: 'Serviço', defaultInstructions }),
    );
    const orderId = insertRow('serviceOrders', { ...schedule, serviceTypeIds });
    runOperation(admin, buildFinish(orderId, productId));

    expect(getOrder(orderId).clientInstructions).toBe('a'.repeat(3998));
  });

  it.each(['signatures', 'productApplications'])('is rejected without %s', (table) => {
    const { runOperation, technicianA, orderId, productId } = createRuleFixture();

    expect(runOperation(technicianA, buildFinish(orderId, productId, { [table]: [] }))).toBe(
      'finish_incomplete',
    );
  });

  it.each(['rescheduled', 'cancelled', 'deleted', 'reassigned'] as const)(
    'wins over a later edit by which the office %s the order',
    (conflict) => {
      const { runOperation, getOrder, attendant, technicianA, technicianB, orderId, productId } =
        createRuleFixture();
      const finish = buildFinish(orderId, productId, {
        updatedAt: getTimestamp('10:00'),
        baseSchedule: { scheduleUpdatedAt: getOrder().scheduleUpdatedAt },
      });
      const officeOperations = {
        rescheduled: buildOrderUpdate(orderId, { scheduledDate: '2026-03-20' }),
        cancelled: buildOrderUpdate(orderId, { status: 'cancelled' }),
        deleted: buildDelete('serviceOrders', orderId),
        reassigned: buildOrderUpdate(orderId, { technicianId: technicianB.id }),
      };
      runOperation(attendant, officeOperations[conflict]);
      runOperation(technicianA, finish);

      expect(getOrder()).toMatchObject({
        status: 'completed',
        deletedAt: null,
        technicianId: technicianA.id,
        completionConflicts: [conflict],
      });
    },
  );

  it.each(['scheduleUpdatedAt', 'scheduledDate'] as const)(
    'detects a rescheduling by the %s that a whole row repeats',
    (field) => {
      const { runOperation, getOrder, attendant, technicianA, orderId, productId } =
        createRuleFixture();
      const finish = buildFinish(orderId, productId, { [field]: getOrder()[field] });
      runOperation(attendant, buildOrderUpdate(orderId, { scheduledDate: '2026-03-20' }));
      runOperation(technicianA, finish);

      expect(getOrder().completionConflicts).toEqual(['rescheduled']);
    },
  );

  it('returns the order to the site at which the device recorded it', () => {
    const { runOperation, insertRow, getOrder, rows, admin, orderId, equipmentTypeId, schedule } =
      createRuleFixture();
    const { clientId, address } = schedule;
    const clientSiteId = insertRow('clientSites', { clientId, name: 'Filial', address: 'Rua B' });
    insertRow('equipmentInstalls', { orderId, equipmentTypeId, quantity: 2 });
    insertRow('signatures', { orderId, signerName: 'João' });
    const payload = buildFinishPayload(getOrder(), rows.company, rows, getTimestamp('10:00'));
    runOperation(admin, buildOrderUpdate(orderId, { clientSiteId, address: 'Rua B' }));
    runOperation(admin, buildOrderUpdate(orderId, payload));

    expect(getOrder()).toMatchObject({ status: 'completed', clientSiteId: null, address });
  });

  it('makes the order and its children immutable', () => {
    const { runOperation, getOrder, rows, admin, technicianA, orderId, productId } =
      createRuleFixture();
    runOperation(technicianA, buildFinish(orderId, productId));
    const order = getOrder();
    const operations = [
      buildOrderUpdate(orderId, { ...order, address: 'Rua B' }),
      buildOrderUpdate(orderId, { status: 'cancelled' }),
      buildOrderUpdate(orderId, { finishedAt: null, status: 'in_progress' }),
      buildDelete('serviceOrders', orderId, { ...order }),
      buildDelete('signatures', order.signatures[0]!.id),
    ];

    for (const operation of operations) {
      expect(runOperation(admin, operation)).toBe('order_completed');
    }
    expect(getOrder()).toBe(order);
    expect(rows.listRows('heldWork')).toEqual([]);
  });

  it('takes corrections, which leave the recorded values as they are', () => {
    const { runOperation, getOrder, admin, orderId, productId } = createRuleFixture();
    const buildCorrection = (id: string) =>
      buildUpsert('orderCorrections', {
        orderId,
        reason: 'Lote errado',
        values: { productApplications: [{ id, batch: 'LT9' }] },
      });
    expect(runOperation(admin, buildCorrection(randomUUID()))).toBe('order_not_completed');
    runOperation(admin, buildFinish(orderId, productId));
    const { productApplications } = getOrder();

    expect(runOperation(admin, buildCorrection(randomUUID()))).toBe('reference_not_found');
    expect(runOperation(admin, buildCorrection(productApplications[0]!.id))).toBe('applied');
    expect(getOrder()).toMatchObject({
      productApplications,
      orderCorrections: [{ memberName: 'Alice' }],
    });
  });
});

describe('held work', () => {
  it('keeps the rows of another device that a Finish replaced', () => {
    const { runOperation, insertRow, getOrder, rows, technicianA, orderId, productId } =
      createRuleFixture();
    const photoId = insertRow('photos', { orderId });
    runOperation(technicianA, buildFinish(orderId, productId, { photos: [] }));

    expect(getOrder().photos).toEqual([]);
    expect(rows.listRows('heldWork')).toMatchObject([
      { reason: 'displaced', photos: [{ id: photoId }] },
    ]);
  });

  it('keeps a second Finish with the rows rejected before it, and stays reviewed on a retry', () => {
    const { runOperation, rows, admin, technicianA, orderId, productId } = createRuleFixture();
    const photo = buildUpsert('photos', { orderId });
    const finish = buildFinish(orderId, productId, {
      photos: [],
      updatedAt: getTimestamp('10:00'),
    });
    runOperation(admin, buildFinish(orderId, productId));
    runOperation(technicianA, photo);
    runOperation(technicianA, finish);
    runOperation(admin, buildDelete('heldWork', `${orderId}:${technicianA.id}`));

    expect(runOperation(technicianA, finish, { now: getTimestamp('19:00') })).toBe(
      'order_completed',
    );
    expect(rows.listRows('heldWork')).toMatchObject([
      {
        finishedAt: getTimestamp('10:00'),
        photos: [{ id: photo.rowId }],
        signatures: [{ signerName: 'João Batista' }],
        deletedAt: NOW,
      },
    ]);
  });

  it('keeps a Finish whose order the server lacks', () => {
    const { runOperation, rows, technicianA, productId } = createRuleFixture();
    runOperation(technicianA, buildFinish(randomUUID(), productId));

    expect(rows.listRows('heldWork')).toMatchObject([
      { reason: 'order_not_found', finishedAt: NOW },
    ]);
  });

  it("keeps a removed member's field work for 7 days", () => {
    const { runOperation, removeMember, getOrder, rows, technicianA, orderId, productId } =
      createRuleFixture();
    const member = removeMember(technicianA, getTimestamp('09:00'));
    const finish = buildFinish(orderId, productId);
    expect(runOperation(member, finish, { now: '2026-03-17T09:01:00.000Z' })).toBe(
      'member_removed',
    );
    expect(rows.listRows('heldWork')).toEqual([]);

    runOperation(member, buildUpsert('visitAttempts', { orderId, reason: 'weather' }));
    runOperation(member, finish);
    expect(getOrder().status).toBe('scheduled');
    expect(rows.listRows('heldWork')).toMatchObject([
      { reason: 'member_removed', finishedAt: NOW, visitAttempts: [{ reason: 'weather' }] },
    ]);
  });
});
