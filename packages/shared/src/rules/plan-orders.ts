import { addDays, addMonths, countDaysBetween } from '../formats/calendar-date';
import { CHILD_TABLES } from '../schemas/order-children';
import {
  type ScheduleFields,
  type ServiceOrder,
  visitDetailsSchema,
} from '../schemas/service-order';
import type { ServicePlan } from '../schemas/service-plan';
import { rescheduleOrder } from './assign-order';
import { createOrder, SCHEDULE_DEFAULTS } from './create-order';
import { hasChangedFields } from './operations/payload';
import { getLaterStamp } from './operations/stamps';
import { isOpenOrder } from './order-status';

const PLAN_HORIZON_DAYS = 60;
const MAX_DAYS_BY_INTERVAL_UNIT = { week: 7, month: 31 };

type Recurrence = Pick<ServicePlan, 'intervalUnit' | 'intervalCount' | 'startDate' | 'endDate'>;

/**
 * The visit dates from `fromDate` on; endless without an `endDate`. Each is counted from
 * `startDate`, so the 31st returns after a shorter month.
 */
export function* iterateVisitDates(
  { intervalUnit, intervalCount, startDate, endDate }: Recurrence,
  fromDate: string,
): Generator<string> {
  const maxIntervalDays = intervalCount * MAX_DAYS_BY_INTERVAL_UNIT[intervalUnit];
  const pastVisitCount = Math.floor(countDaysBetween(startDate, fromDate) / maxIntervalDays);
  for (let index = Math.max(0, pastVisitCount); ; index += 1) {
    const date =
      intervalUnit === 'week'
        ? addDays(startDate, index * maxIntervalDays)
        : addMonths(startDate, index * intervalCount);
    if (endDate !== null && date > endDate) return;
    if (date >= fromDate) yield date;
  }
}

function buildVisitSchedule(plan: ServicePlan, scheduledDate: string): ScheduleFields {
  return { ...SCHEDULE_DEFAULTS, ...visitDetailsSchema.parse(plan), scheduledDate };
}

/** True when `order` has the schedule that `plan` would give it, as after an undone move. */
export function matchesPlan(order: ServiceOrder, plan: ServicePlan | undefined): boolean {
  const date = order.planOccurrenceDate;
  if (!plan || !date || plan.deletedAt || order.deletedAt) return false;
  const [nextVisitDate] = iterateVisitDates(plan, date);
  return nextVisitDate === date && !hasChangedFields(order, buildVisitSchedule(plan, date));
}

/** True until someone starts, attempts, edits, cancels or deletes the generated order. */
export function isManagedByPlan(order: ServiceOrder): boolean {
  return (
    !order.isDetachedFromPlan &&
    order.executionUpdatedAt === null &&
    CHILD_TABLES.every((table) => order[table].length === 0)
  );
}

function updateManagedOrder(
  order: ServiceOrder,
  fields: Partial<ServiceOrder>,
  stamp: string,
): ServiceOrder[] {
  if (!hasChangedFields(order, fields)) return [];
  return [
    {
      ...rescheduleOrder(order, fields),
      scheduleUpdatedAt: getLaterStamp(stamp, order.scheduleUpdatedAt),
      updatedAt: getLaterStamp(stamp, order.updatedAt),
    },
  ];
}

interface PlanContext {
  /** In the company's time zone. */
  today: string;
  createId: () => string;
  createDocumentCode: () => string;
}

/**
 * The orders to create, update or delete so that `plan` has its visits for PLAN_HORIZON_DAYS, and
 * at least one that is still to happen. `orders` are the plan's orders of `today` and later.
 */
export function listPlanOrderChanges(
  plan: ServicePlan,
  orders: readonly ServiceOrder[],
  { today, createId, createDocumentCode }: PlanContext,
): ServiceOrder[] {
  const { id: servicePlanId, companyId, updatedAt: stamp } = plan;
  const visitDetails = visitDetailsSchema.parse(plan);
  const horizonDate = addDays(today, PLAN_HORIZON_DAYS);
  const unmatchedOrders = new Map(orders.map((order) => [order.planOccurrenceDate, order]));
  const changedOrders: ServiceOrder[] = [];

  let hasNextVisit = false;
  for (const date of plan.deletedAt ? [] : iterateVisitDates(plan, today)) {
    if (hasNextVisit && date > horizonDate) break;
    const order = unmatchedOrders.get(date);
    unmatchedOrders.delete(date);
    hasNextVisit ||= !order || isManagedByPlan(order) || (isOpenOrder(order) && !order.deletedAt);
    if (!order) {
      const newOrder = createOrder(
        { id: createId(), companyId, documentCode: createDocumentCode(), temporaryNumber: null },
        buildVisitSchedule(plan, date),
        stamp,
      );
      changedOrders.push({ ...newOrder, servicePlanId, planOccurrenceDate: date });
    } else if (isManagedByPlan(order)) {
      // An order that an earlier edit of the plan deleted returns with its number.
      changedOrders.push(...updateManagedOrder(order, { ...visitDetails, deletedAt: null }, stamp));
    }
  }

  for (const order of unmatchedOrders.values()) {
    if (order.deletedAt || !isManagedByPlan(order)) continue;
    changedOrders.push(...updateManagedOrder(order, { deletedAt: stamp }, stamp));
  }
  return changedOrders;
}
