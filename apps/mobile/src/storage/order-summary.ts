import { applyCorrections } from '@suindara/shared/rules/corrections';
import { needsRescheduling } from '@suindara/shared/rules/order-status';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

const COPIED_FIELDS = [
  'id',
  'number',
  'temporaryNumber',
  'clientId',
  'clientSiteId',
  'address',
  'technicianId',
  'assistantIds',
  'scheduledDate',
  'scheduledTime',
  'serviceTypeIds',
  'status',
  'startedAt',
  'finishedAt',
  'servicePlanId',
  'parentOrderId',
  'completionConflicts',
  'deletedAt',
] as const;
type CopiedFields = Pick<ServiceOrder, (typeof COPIED_FIELDS)[number]>;

/** What lists and filters need of an order, with its corrections applied. */
export interface OrderSummary extends CopiedFields {
  needsRescheduling: boolean;
  /** The distinct warranty periods of the order's pests. */
  warrantyDays: number[];
  cleaningIntervalMonths: number | null;
  hasStationReadings: boolean;
}

export function summarizeOrder(storedOrder: ServiceOrder): OrderSummary {
  const order = applyCorrections(storedOrder);
  return {
    ...(Object.fromEntries(COPIED_FIELDS.map((field) => [field, order[field]])) as CopiedFields),
    needsRescheduling: needsRescheduling(order),
    warrantyDays: [...new Set(order.orderPests.map((pest) => pest.warrantyDays))],
    cleaningIntervalMonths: order.completionSnapshot?.cleaningIntervalMonths ?? null,
    hasStationReadings: order.equipmentInstalls.some((install) => install.stationId !== null),
  };
}
