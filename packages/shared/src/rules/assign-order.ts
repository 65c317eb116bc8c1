import type { ServiceOrder } from '../schemas/service-order';

/** Records the previous assignee, whose device must be told and whose work is still accepted. */
export function assignOrder(order: ServiceOrder, technicianId: string): ServiceOrder {
  if (technicianId === order.technicianId) return order;
  const formerTechnicianIds = [...order.formerTechnicianIds, order.technicianId].filter(
    (id) => id !== technicianId,
  );
  return { ...order, technicianId, formerTechnicianIds };
}
