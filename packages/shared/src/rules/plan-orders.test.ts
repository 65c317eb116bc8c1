import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildDelete, buildOrderUpdate, buildUpsert } from '../../test/operations';
import { createRuleFixture } from '../../test/rule-fixture';
import type { Payload } from '../schemas/sync';
import { iterateVisitDates, listPlanOrderChanges } from './plan-orders';

const TODAY = '2026-03-10';

function createPlanFixture(fields: Payload) {
  const fixture = createRuleFixture();
  const { rows, schedule, admin } = fixture;
  const planId = fixture.insertRow('servicePlans', {
    ...schedule,
    intervalUnit: 'week',
    intervalCount: 2,
    startDate: TODAY,
    ...fields,
  });
  const listOrders = () => rows.listRows('serviceOrders').filter((order) => order.servicePlanId);

  /** Edits the plan, reconciles it and returns the dates of the orders that changed. */
  function reconcilePlan(payload: Payload = {}, today = TODAY) {
    fixture.runOperation(admin, buildUpsert('servicePlans', payload, planId));
    const changedOrders = listPlanOrderChanges(
      rows.getRow('servicePlans', planId)!,
      listOrders().filter((order) => order.planOccurrenceDate! >= today),
      { today, createId: randomUUID, createDocumentCode: randomUUID },
    );
    for (const order of changedOrders) rows.setRow('serviceOrders', order);
    return changedOrders.map((order) => order.planOccurrenceDate);
  }

  const getVisit = (date: string) =>
    listOrders().find((order) => order.planOccurrenceDate === date)!;
  return { ...fixture, reconcilePlan, getVisit };
}

describe('iterateVisitDates', () => {
  it('moves the 31st to the end of shorter months and back', () => {
    const plan = {
      intervalUnit: 'month',
      intervalCount: 1,
      startDate: '2019-12-31',
      endDate: '2028-04-30',
    } as const;

    expect([...iterateVisitDates(plan, '2028-01-31')]).toEqual([
      '2028-01-31',
      '2028-02-29',
      '2028-03-31',
      '2028-04-30',
    ]);
  });
});

describe('listPlanOrderChanges', () => {
  it('creates each visit of the next 60 days once, and no past one', () => {
    const { reconcilePlan } = createPlanFixture({ startDate: '2026-01-03' });

    expect(reconcilePlan()).toEqual([
      '2026-03-14',
      '2026-03-28',
      '2026-04-11',
      '2026-04-25',
      '2026-05-09',
    ]);
    expect(reconcilePlan({}, '2026-03-23')).toEqual([]);
    expect(reconcilePlan({}, '2026-03-24')).toEqual(['2026-05-23']);
  });

  it('always has a next visit, and does not create a cancelled or deleted one again', () => {
    const { reconcilePlan, getVisit, runOperation, admin } = createPlanFixture({
      intervalUnit: 'month',
      intervalCount: 6,
      startDate: '2026-02-01',
    });
    expect(reconcilePlan()).toEqual(['2026-08-01']);

    runOperation(admin, buildOrderUpdate(getVisit('2026-08-01').id, { status: 'cancelled' }));
    expect(reconcilePlan()).toEqual(['2027-02-01']);
    runOperation(admin, buildDelete('serviceOrders', getVisit('2027-02-01').id));
    expect(reconcilePlan()).toEqual(['2027-08-01']);
  });

  it('edits and ends only future visits that nobody has started or moved', () => {
    const { reconcilePlan, getVisit, runOperation, admin, technicianA, technicianB } =
      createPlanFixture({ endDate: '2026-05-05' });
    reconcilePlan();
    runOperation(
      technicianA,
      buildOrderUpdate(getVisit('2026-03-24').id, { status: 'in_progress' }),
    );
    runOperation(
      admin,
      buildOrderUpdate(getVisit('2026-04-07').id, { scheduledDate: '2026-04-08' }),
    );

    expect(reconcilePlan({ technicianId: technicianB.id }, '2026-03-11')).toEqual([
      '2026-04-21',
      '2026-05-05',
    ]);
    expect(getVisit('2026-04-21')).toMatchObject({
      technicianId: technicianB.id,
      formerTechnicianIds: [technicianA.id],
    });
    expect(reconcilePlan({ endDate: '2026-03-11' }, '2026-03-11')).toEqual([
      '2026-04-21',
      '2026-05-05',
    ]);
    expect(getVisit('2026-04-21').deletedAt).not.toBeNull();
  });

  it('restores the same order when an edit of the plan is undone', () => {
    const { reconcilePlan, getVisit } = createPlanFixture({});
    reconcilePlan();
    const { id } = getVisit('2026-03-24');

    expect(reconcilePlan({ intervalCount: 4 })).toEqual(['2026-03-24', '2026-04-21']);
    reconcilePlan({ intervalCount: 2 });
    expect(getVisit('2026-03-24')).toMatchObject({ id, deletedAt: null });
  });
});
