import type { CompletedOrder } from '../schemas/service-order';
import { listPestWarranties, type PestWarranty } from './warranty';

export interface OrderWarranties {
  order: CompletedOrder;
  warranties: (PestWarranty & { endDate: string })[];
}

/** For each pest at each of a client's addresses, the warranty that ends last, grouped by order. */
export function listClientWarranties(orders: readonly CompletedOrder[]): OrderWarranties[] {
  const latestByKey = new Map<string, OrderWarranties['warranties'][number]>();
  for (const order of orders) {
    for (const { endDate, ...pest } of listPestWarranties(order)) {
      const key = `${order.clientSiteId}:${pest.pestId}`;
      if (endDate && endDate > (latestByKey.get(key)?.endDate ?? ''))
        latestByKey.set(key, { ...pest, endDate });
    }
  }
  const latestWarranties = [...latestByKey.values()];
  return orders
    .map((order) => ({
      order,
      warranties: latestWarranties.filter(({ orderId }) => orderId === order.id),
    }))
    .filter(({ warranties }) => warranties.length > 0);
}
