import type { ServiceOrder } from '../schemas/service-order';

/** The company's sequential number, or the temporary `T-` number until the order has synced. */
export function formatOrderNumber(order: Pick<ServiceOrder, 'number' | 'temporaryNumber'>): string {
  return order.number?.toString() ?? order.temporaryNumber ?? 'T-0';
}

/** "OS nº 0035" and "Order #35" become "35". Any other text is returned as it is. */
export function removeOrderNumberPrefix(text: string): string {
  return text.replace(/^(?:(?:o\.?s|ordem|order|n\.?[º°o]?|#)[\s.:]*)+0*((?:T-?)?\d+)$/i, '$1');
}
