import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { getLocalDate } from '@suindara/shared/formats/time-zone';
import { buildOrderPestId } from '@suindara/shared/schemas/order-children';

import { DEMO_CLIENTS } from './demo-clients';
import { DEMO_TIME_ZONE } from './demo-companies';
import type { DemoDevice } from './demo-device';
import {
  buildFeaturedVisits,
  buildVisit,
  type DemoVisit,
  listBackgroundVisits,
  listDemoPlans,
  type OrderKey,
} from './demo-visits';
import { mapValues } from './map-values';
import { buildVisitDetails, getArrivalTime, queueFinish, type SeedContext } from './visit-payloads';

interface DemoOrder extends DemoVisit {
  id: string;
}
type FeaturedOrders = Record<OrderKey, DemoOrder>;

function createDemoOrder(visit: DemoVisit): DemoOrder {
  return { ...visit, id: randomUUID() };
}

function queueSchedule(device: DemoDevice, order: DemoOrder, context: SeedContext): void {
  const payload = { ...buildVisitDetails(order, context), scheduledDate: order.date };
  device.queueUpsert('serviceOrders', payload, order.id);
}

function queueOfficeEdits(orders: FeaturedOrders, context: SeedContext): void {
  const { attendant } = context.devices;
  const { cancelled, conflicted, heldWork, underWarranty, warrantyReturn } = orders;
  attendant.queueUpsert(
    'serviceOrders',
    { status: 'cancelled', cancellationReason: 'Cliente adiou: o jardim está em reforma.' },
    cancelled.id,
  );
  // The technician, who has no signal, finishes this order after the office cancels it.
  attendant.queueUpsert(
    'serviceOrders',
    {
      cancelledAt: getArrivalTime(conflicted).toISOString(),
      cancellationReason: 'Previsão de chuva forte.',
    },
    conflicted.id,
  );
  attendant.queueUpsert('serviceOrders', { parentOrderId: underWarranty.id }, warrantyReturn.id);
  // Makes technicianA a former assignee, whose late Finish is held for the office.
  queueSchedule(attendant, { ...heldWork, technician: 'technicianA' }, context);
  queueSchedule(attendant, heldWork, context);
}

function queueUnfinishedWork(
  { inProgress, notPerformed }: FeaturedOrders,
  { devices, ids, now }: SeedContext,
): void {
  const device = devices[inProgress.technician];
  const startedAt = dayjs(now).subtract(25, 'minute').toISOString();
  device.queueUpsert('serviceOrders', { startedAt }, inProgress.id);
  device.queueUpsert('orderPests', {}, buildOrderPestId(inProgress.id, ids.pests.germanCockroach));
  devices[notPerformed.technician].queueUpsert('visitAttempts', {
    orderId: notPerformed.id,
    reason: 'client_absent',
    notes: 'O porteiro interfonou duas vezes e ninguém atendeu.',
    attemptedAt: getArrivalTime(notPerformed).toISOString(),
  });
}

export async function seedMainOrders(context: SeedContext): Promise<Record<OrderKey, string>> {
  const { admin, attendant, technicianA, technicianB } = context.devices;
  const today = getLocalDate(context.now, DEMO_TIME_ZONE);
  const featuredOrders = mapValues(buildFeaturedVisits(today), createDemoOrder);
  // The server numbers orders as they arrive, so they are pushed in chronological order.
  const orders = [
    ...Object.values(featuredOrders),
    ...listBackgroundVisits(today).map(createDemoOrder),
  ].sort((left, right) => (left.date + left.time).localeCompare(right.date + right.time));

  for (const order of orders) queueSchedule(attendant, order, context);
  queueOfficeEdits(featuredOrders, context);
  for (const plan of listDemoPlans(today)) {
    const { date: startDate, intervalUnit, intervalCount } = plan;
    const details = buildVisitDetails(plan, context);
    attendant.queueUpsert('servicePlans', { ...details, startDate, intervalUnit, intervalCount });
  }
  await attendant.flushQueue();

  for (const order of orders) if (order.isCompleted) queueFinish(order.id, order, context);
  queueUnfinishedWork(featuredOrders, context);
  const { heldWork, corrected } = featuredOrders;
  queueFinish(
    heldWork.id,
    { ...heldWork, technician: 'technicianA', photos: ['glueBoard'] },
    context,
  );
  await technicianB.flushQueue();
  await technicianA.flushQueue();

  admin.queueUpsert('orderCorrections', {
    orderId: corrected.id,
    reason: 'O cliente pediu a razão social no comprovante.',
    values: { completionSnapshot: { clientName: `${DEMO_CLIENTS[corrected.client].name} Ltda.` } },
  });
  await admin.flushQueue();
  return mapValues(featuredOrders, ({ id }) => id);
}

/** Returns the id of the second company's only order, which its admin performs in person. */
export async function seedSecondCompanyOrder(context: SeedContext): Promise<string> {
  const { secondAdmin } = context.devices;
  const today = getLocalDate(context.now, DEMO_TIME_ZONE);
  const order = createDemoOrder(buildVisit(today, [0, '08:00', 'secondAdmin', 'cafe', 'insects']));
  queueSchedule(secondAdmin, order, context);
  queueFinish(order.id, order, context);
  await secondAdmin.flushQueue();
  return order.id;
}
