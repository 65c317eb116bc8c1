import { literal } from 'sequelize';

import { isCompletedOrder } from '@suindara/shared/rules/order-status';
import type { ServiceLocation } from '@suindara/shared/schemas/client';
import type { CompletedOrder, ServiceOrder } from '@suindara/shared/schemas/service-order';

import type { Database } from '../../models/database';

export async function findCompanyOrder(
  { models }: Database,
  companyId: string,
  orderId: string,
): Promise<ServiceOrder | undefined> {
  return (await models.serviceOrders.findOne({ where: { id: orderId, companyId } }))?.get();
}

/** Crockford's Base32 decoding rules, for a code that someone retypes from paper. */
function normalizeDocumentCode(text: string): string {
  return text.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}

export async function findOrderByDocumentCode(
  { models }: Database,
  documentCode: string,
): Promise<CompletedOrder | undefined> {
  const instances = await models.serviceOrders.findAll({
    where: { documentCode: [documentCode, normalizeDocumentCode(documentCode)] },
  });
  const orders = instances.map((instance): ServiceOrder => instance.get()).filter(isCompletedOrder);
  return orders.find((order) => order.documentCode === documentCode) ?? orders[0];
}

/** The newest completed orders at `location` that have a station reading. */
export async function listStationVisits(
  { models }: Database,
  companyId: string,
  location: ServiceLocation,
  limit: number,
): Promise<CompletedOrder[]> {
  const instances = await models.serviceOrders.findAll({
    where: [
      { companyId, ...location, status: 'completed' },
      literal(`jsonb_path_exists("equipmentInstalls"::jsonb, '$[*].stationId ? (@ != null)')`),
    ],
    order: [['finishedAt', 'DESC']],
    limit,
  });
  return instances.map((instance): ServiceOrder => instance.get()).filter(isCompletedOrder);
}
