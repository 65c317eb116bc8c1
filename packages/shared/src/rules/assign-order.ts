import { isSameLocation } from '../schemas/client';
import type { ServiceOrder } from '../schemas/service-order';

/** Records the previous assignee, whose device must be told and whose work is still accepted. */
export function assignOrder(order: ServiceOrder, technicianId: string): ServiceOrder {
  if (technicianId === order.technicianId) return order;
  const formerTechnicianIds = [...order.formerTechnicianIds, order.technicianId].filter(
    (id) => id !== technicianId,
  );
  return { ...order, technicianId, formerTechnicianIds };
}

/** Writes `fields`, and records the assignee and location that an offline Finish may still have. */
export function rescheduleOrder(order: ServiceOrder, fields: Partial<ServiceOrder>): ServiceOrder {
  const { technicianId, clientId, clientSiteId } = order;
  const changedOrder = { ...assignOrder(order, fields.technicianId ?? technicianId), ...fields };
  if (isSameLocation(order, changedOrder)) return changedOrder;
  const formerLocations = [...order.formerLocations, { clientId, clientSiteId }].filter(
    (location) => !isSameLocation(location, changedOrder),
  );
  return { ...changedOrder, formerLocations };
}
