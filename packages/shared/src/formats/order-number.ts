import type { ServiceOrder } from '../schemas/service-order';

/** The company's sequential number, or the temporary `T-` number until the order has synced. */
export function formatOrderNumber(order: Pick<ServiceOrder, 'number' | 'temporaryNumber'>): string {
  return order.number?.toString() ?? order.temporaryNumber ?? 'T-0';
}
