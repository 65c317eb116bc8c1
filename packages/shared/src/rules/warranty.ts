import { addDays, addMonths } from '../formats/calendar-date';
import { getLocalDate } from '../formats/time-zone';
import type { OrderPest } from '../schemas/order-children';
import type { CompletedOrder } from '../schemas/service-order';

// Each function reads `order` as given: pass the result of `applyCorrections`.

export interface PestWarranty extends OrderPest {
  /** The last covered day; null when `warrantyDays` is 0. */
  endDate: string | null;
}

/** The date of `finishedAt` in the time zone that the company had at Finish. */
export function getExecutionDate(order: CompletedOrder): string {
  return getLocalDate(order.finishedAt, order.issuerSnapshot.timeZone);
}

export function listPestWarranties(order: CompletedOrder): PestWarranty[] {
  const executionDate = getExecutionDate(order);
  return order.orderPests.map((pest) => ({
    ...pest,
    endDate: pest.warrantyDays > 0 ? addDays(executionDate, pest.warrantyDays) : null,
  }));
}

/** Null unless the order has a cleaning service with an interval. */
export function getNextCleaningDate(order: CompletedOrder): string | null {
  const { cleaningIntervalMonths } = order.completionSnapshot;
  return cleaningIntervalMonths ? addMonths(getExecutionDate(order), cleaningIntervalMonths) : null;
}
