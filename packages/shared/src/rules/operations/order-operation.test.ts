import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  buildDelete,
  buildFinish,
  buildOrderUpdate,
  buildUpsert,
  CLIENT_FIELDS,
} from '../../../test/operations';
import { createRuleFixture, getTimestamp } from '../../../test/rule-fixture';
import { needsRescheduling } from '../order-status';

const [AT_9, AT_10, AT_11] = ['09:00', '10:00', '11:00'].map(getTimestamp);

describe('conflict groups', () => {
  it('keeps a newer schedule edit and an older execution edit', () => {
    const { runOperation, getOrder, attendant, technicianA, orderId } = createRuleFixture();
    runOperation(
      attendant,
      buildOrderUpdate(orderId, { scheduledTime: '14:00', updatedAt: AT_11 }),
    );
    runOperation(technicianA, buildOrderUpdate(orderId, { startedAt: AT_9, updatedAt: AT_9 }));

    expect(getOrder()).toMatchObject({
      status: 'in_progress',
      scheduledTime: '14:00',
      scheduleUpdatedAt: AT_11,
      executionUpdatedAt: AT_9,
      updatedAt: AT_11,
    });
  });

  it.each([
    ['notes', 'updatedAt'],
    ['notes', 'scheduleUpdatedAt'],
    ['technicianNotes', 'updatedAt'],
    ['technicianNotes', 'executionUpdatedAt'],
  ])('orders whole-row edits of %s by %s', (field, stampField) => {
    const { runOperation, getOrder, admin, orderId } = createRuleFixture();
    const editField = (value: string, stamp?: string) =>
      runOperation(
        admin,
        buildOrderUpdate(orderId, { ...getOrder(), [field]: value, [stampField]: stamp }),
      );

    expect([editField('newer', AT_11), editField('older', AT_10)]).toEqual([
      'applied',
      'newer_edit_exists',
    ]);
    expect(getOrder()).toMatchObject({ [field]: 'newer', updatedAt: AT_11 });
  });

  it.each(['pulled', 'self-built'])(
    'ignores the outdated schedule in a %s whole row that starts the order',
    (origin) => {
      const { runOperation, getOrder, attendant, technicianA, technicianB, orderId, schedule } =
        createRuleFixture();
      const row = origin === 'pulled' ? getOrder() : schedule;
      runOperation(
        attendant,
        buildOrderUpdate(orderId, { technicianId: technicianB.id, updatedAt: AT_9 }),
      );

      expect(
        runOperation(
          technicianA,
          buildOrderUpdate(orderId, { ...row, status: 'in_progress', updatedAt: AT_10 }),
        ),
      ).toBe('applied');
      expect(getOrder()).toMatchObject({ technicianId: technicianB.id, startedAt: AT_10 });
    },
  );

  it("ignores the outdated execution fields in the office's whole row", () => {
    const { runOperation, getOrder, attendant, technicianA, orderId } = createRuleFixture();
    const row = getOrder();
    const execution = { startedAt: AT_9, technicianNotes: 'Ninho no forro' };
    runOperation(technicianA, buildOrderUpdate(orderId, { ...execution, updatedAt: AT_9 }));
    runOperation(
      attendant,
      buildOrderUpdate(orderId, { ...row, notes: 'Ligar antes', updatedAt: AT_10 }),
    );

    expect(getOrder()).toMatchObject({ ...execution, notes: 'Ligar antes', status: 'in_progress' });
  });

  it('creates an order as deleted when its first whole row has deletedAt', () => {
    const { insertRow, getOrder, schedule } = createRuleFixture();
    const orderId = insertRow('serviceOrders', { ...schedule, updatedAt: AT_9, deletedAt: AT_9 });

    expect(getOrder(orderId).deletedAt).toBe(AT_9);
  });

  it('turns a pushed status into its timestamp', () => {
    const { runOperation, getOrder, admin, orderId } = createRuleFixture();
    const pushStatus = (status: string, updatedAt?: string) =>
      runOperation(admin, buildOrderUpdate(orderId, { ...getOrder(), status, updatedAt }));

    pushStatus('cancelled', AT_9);
    expect(getOrder()).toMatchObject({ status: 'cancelled', cancelledAt: AT_9 });
    pushStatus('scheduled', AT_10);
    expect(getOrder()).toMatchObject({ status: 'scheduled', cancelledAt: null });
    pushStatus('in_progress', AT_11);
    expect(getOrder()).toMatchObject({ status: 'in_progress', startedAt: AT_11 });
  });
});

describe('order permissions', () => {
  it('rejects a technician who creates, reassigns, cancels or deletes', () => {
    const { runOperation, getOrder, technicianA, technicianB, orderId, schedule } =
      createRuleFixture();
    const order = getOrder();
    const operations = [
      buildUpsert('serviceOrders', schedule),
      buildOrderUpdate(orderId, { ...schedule, technicianId: technicianB.id }),
      buildOrderUpdate(orderId, { ...order, technicianId: technicianB.id, status: 'in_progress' }),
      buildOrderUpdate(orderId, { ...order, status: 'cancelled' }),
      buildDelete('serviceOrders', orderId),
    ];

    for (const operation of operations) {
      expect(runOperation(technicianA, operation)).toBe('forbidden');
    }
    expect(runOperation(technicianB, buildOrderUpdate(orderId, { startedAt: AT_9 }))).toBe(
      'order_not_assigned',
    );
    expect(getOrder()).toBe(order);
  });

  it.each(
    [
      { number: 7 },
      { companyId: randomUUID() },
      { documentCode: 'AAAAAAAAAAAAAAAA' },
      { formerTechnicianIds: [randomUUID()] },
      { servicePlanId: randomUUID() },
    ].flatMap(Object.entries),
  )('rejects a change of %s', (field, value) => {
    const { runOperation, admin, orderId } = createRuleFixture();

    expect(runOperation(admin, buildOrderUpdate(orderId, { [field]: value }))).toBe(
      'protected_field',
    );
  });

  it('assigns a removed member only in an edit made before the removal', () => {
    const { runOperation, removeMember, attendant, technicianA, schedule } = createRuleFixture();
    removeMember(technicianA, AT_10!);

    expect(
      runOperation(attendant, buildUpsert('serviceOrders', { ...schedule, updatedAt: AT_9 })),
    ).toBe('applied');
    expect(
      runOperation(attendant, buildUpsert('serviceOrders', { ...schedule, updatedAt: AT_11 })),
    ).toBe('reference_not_found');
  });
});

describe('visit attempts', () => {
  it('flags the order until it is moved, and supersedes an earlier start', () => {
    const { runOperation, getOrder, attendant, technicianA, orderId } = createRuleFixture();
    const start = buildOrderUpdate(orderId, { startedAt: AT_9, updatedAt: AT_9 });
    const attempt = buildUpsert('visitAttempts', {
      orderId,
      reason: 'client_absent',
      updatedAt: AT_10,
    });
    for (const operation of [start, attempt, start, attempt]) runOperation(technicianA, operation);
    expect(needsRescheduling(getOrder())).toBe(true);

    runOperation(attendant, buildOrderUpdate(orderId, { scheduledDate: '2026-03-12' }));
    expect(needsRescheduling(getOrder())).toBe(false);
    expect(getOrder().visitAttempts).toMatchObject([
      { memberName: 'Carlos', scheduledDate: '2026-03-10' },
    ]);
  });
});

describe('a read-only company', () => {
  const expired = { readOnlySince: AT_10 };

  it.each([{ startedAt: AT_9 }, { status: 'in_progress', updatedAt: AT_9 }])(
    'accepts work on an order started before expiry by %o',
    (fields) => {
      const { runOperation, technicianA, orderId, productId, schedule } = createRuleFixture();
      const operations = [
        buildOrderUpdate(orderId, { ...schedule, ...fields }),
        buildUpsert('photos', { orderId }),
        buildFinish(orderId, productId),
      ];

      for (const operation of operations) {
        expect(runOperation(technicianA, operation, expired)).toBe('applied');
      }
    },
  );

  it('defers that work after 7 days', () => {
    const { runOperation, technicianA, orderId, productId } = createRuleFixture();
    const finish = buildFinish(orderId, productId, { startedAt: AT_9 });

    expect(runOperation(technicianA, finish, { ...expired, now: '2026-03-17T10:01:00.000Z' })).toBe(
      'subscription_expired',
    );
    expect(runOperation(technicianA, finish, { ...expired, now: '2026-03-17T09:59:00.000Z' })).toBe(
      'applied',
    );
  });

  it('defers everything else, and still rejects what is forbidden', () => {
    const { runOperation, getOrder, admin, technicianA, orderId, productId } = createRuleFixture();
    const order = getOrder();
    const operations = [
      buildUpsert('clients', CLIENT_FIELDS),
      buildOrderUpdate(orderId, { startedAt: AT_11 }),
      buildOrderUpdate(orderId, { startedAt: AT_9, scheduledTime: '15:00' }),
      buildFinish(randomUUID(), productId, { startedAt: AT_9 }),
    ];

    for (const operation of operations) {
      expect(runOperation(admin, operation, expired)).toBe('subscription_expired');
    }
    expect(runOperation(technicianA, operations[0]!, expired)).toBe('forbidden');
    expect(getOrder()).toBe(order);
  });
});
