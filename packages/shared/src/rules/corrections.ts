import { buildOrderPestId } from '../schemas/order-children';
import type { CorrectedValues } from '../schemas/order-correction';
import type { ServiceOrder } from '../schemas/service-order';

function correctRows<Row extends { id: string }>(
  rows: Row[],
  patches: NoInfer<Partial<Row>>[] = [],
): Row[] {
  const patchesById = new Map(patches.map((patch) => [patch.id, patch]));
  return rows.map((row) => ({ ...row, ...patchesById.get(row.id) }));
}

export function applyCorrectedValues<Order extends ServiceOrder>(
  order: Order,
  { targetPests, ...values }: CorrectedValues,
): Order {
  const orderPests = targetPests?.map((pest) => ({
    ...pest,
    id: buildOrderPestId(order.id, pest.pestId),
    orderId: order.id,
    updatedAt: order.updatedAt,
  }));
  return {
    ...order,
    ...values,
    completionSnapshot: { ...order.completionSnapshot, ...values.completionSnapshot },
    issuerSnapshot: { ...order.issuerSnapshot, ...values.issuerSnapshot },
    orderPests: orderPests ?? order.orderPests,
    productApplications: correctRows(order.productApplications, values.productApplications),
    equipmentInstalls: correctRows(order.equipmentInstalls, values.equipmentInstalls),
    signatures: correctRows(order.signatures, values.signatures),
  };
}

/** 0 for an order as it was finished; each correction adds 1. */
export function getCurrentRevision(order: Pick<ServiceOrder, 'orderCorrections'>): number {
  return order.orderCorrections.length;
}

/** The order as it reads at `revision`. An order without corrections is returned as it is. */
export function applyCorrections<Order extends ServiceOrder>(
  order: Order,
  revision = getCurrentRevision(order),
): Order {
  return order.orderCorrections
    .slice(0, revision)
    .reduce((correctedOrder, { values }) => applyCorrectedValues(correctedOrder, values), order);
}
