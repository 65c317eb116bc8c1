import { addDays, addMonths } from '../formats/calendar-date';
import { getLocalDate } from '../formats/time-zone';
import { addWorkdays } from '../formats/week';
import type { ServiceOrder } from '../schemas/service-order';
import { isOpenOrder, isOverdueOrder } from './order-status';
import type { RowReader } from './row-set';

export const FOLLOW_UP_KINDS = [
  'notPerformed',
  'overdue',
  'warrantyEnding',
  'cleaningDue',
] as const;
export type FollowUpKind = (typeof FOLLOW_UP_KINDS)[number];

const NOTICE_DAYS = 30;
/** After this the client has presumably hired another company, and the cleaning is not listed. */
const MAX_CLEANING_DELAY_DAYS = 365;
const ESTIMATE_MARGIN_DAYS = 7;
const MEAN_DAYS_PER_MONTH = 30.44;
const MS_PER_DAY = 86_400_000;

interface FollowUpOrder extends Pick<
  ServiceOrder,
  'clientId' | 'clientSiteId' | 'status' | 'scheduledDate' | 'serviceTypeIds' | 'finishedAt'
> {
  needsRescheduling: boolean;
  /** The distinct warranty periods of the order's pests. */
  warrantyDays: number[];
  cleaningIntervalMonths: number | null;
}

export interface FollowUp<Order> {
  kind: FollowUpKind;
  order: Order;
  /** The missed appointment, the last day of the warranty, or the day the cleaning is due. */
  dueDate: string;
  /** The services to schedule. */
  serviceTypeIds: string[];
}

interface FollowUpContext {
  today: string;
  timeZone: string;
  rows: Pick<RowReader, 'getRow'>;
}

/** A FollowUpContext with the range of due dates that is listed. */
interface DueDateWindow extends FollowUpContext {
  firstCleaningDate: string;
  lastDate: string;
}

type Finished<Order> = Order & { finishedAt: string };

/** Why an open order needs a new date, if it does. */
export function getMissedVisitKind(
  order: FollowUpOrder,
  today: string,
): 'notPerformed' | 'overdue' | undefined {
  if (order.needsRescheduling) return 'notPerformed';
  return isOverdueOrder(order, today) ? 'overdue' : undefined;
}

/** The first workday after `today` that is not before `dueDate`. */
export function proposeVisitDate(dueDate: string, today: string): string {
  return addWorkdays(dueDate > today ? addDays(dueDate, -1) : today, 1);
}

/** A cheap estimate with no false negatives: calendar arithmetic is too slow for a whole history. */
function mayBeDue(
  { finishedAt, warrantyDays, cleaningIntervalMonths }: FollowUpOrder,
  todayMs: number,
): boolean {
  if (!finishedAt) return false;
  const ageDays = (todayMs - Date.parse(finishedAt)) / MS_PER_DAY;
  const endsInWindow = (periodDays: number, maxDelayDays: number): boolean =>
    ageDays > periodDays - NOTICE_DAYS - ESTIMATE_MARGIN_DAYS &&
    ageDays < periodDays + maxDelayDays + ESTIMATE_MARGIN_DAYS;
  return (
    warrantyDays.some((days) => endsInWindow(days, 0)) ||
    (cleaningIntervalMonths !== null &&
      endsInWindow(cleaningIntervalMonths * MEAN_DAYS_PER_MONTH, MAX_CLEANING_DELAY_DAYS))
  );
}

function getLocationId({ clientId, clientSiteId }: FollowUpOrder): string {
  return clientSiteId ?? clientId;
}

function findWarrantyEndDate(
  { finishedAt, warrantyDays }: Finished<FollowUpOrder>,
  { today, timeZone, lastDate }: DueDateWindow,
): string | undefined {
  const executionDate = getLocalDate(finishedAt, timeZone);
  return warrantyDays
    .filter((days) => days > 0)
    .map((days) => addDays(executionDate, days))
    .sort()
    .find((endDate) => endDate >= today && endDate <= lastDate);
}

function findCleaningDueDate(
  { finishedAt, cleaningIntervalMonths }: Finished<FollowUpOrder>,
  { timeZone, firstCleaningDate, lastDate }: DueDateWindow,
): string | undefined {
  if (!cleaningIntervalMonths) return undefined;
  const dueDate = addMonths(getLocalDate(finishedAt, timeZone), cleaningIntervalMonths);
  return dueDate >= firstCleaningDate && dueDate <= lastDate ? dueDate : undefined;
}

function isLocationDeleted(order: FollowUpOrder, { rows }: FollowUpContext): boolean {
  const site = order.clientSiteId ? rows.getRow('clientSites', order.clientSiteId) : undefined;
  return Boolean(rows.getRow('clients', order.clientId)?.deletedAt ?? site?.deletedAt);
}

/** Warranties and cleanings at one address. Only the latest execution of each service counts. */
function listRenewals<Order extends FollowUpOrder>(
  locationOrders: Order[],
  dueDateWindow: DueDateWindow,
): FollowUp<Order>[] {
  const openOrders = locationOrders.filter(isOpenOrder);
  const coveredServiceIds = new Set(openOrders.flatMap((order) => order.serviceTypeIds));
  const newestFirstOrders = locationOrders
    .filter((order): order is Finished<Order> => order.finishedAt !== null)
    .sort((left, right) => (left.finishedAt < right.finishedAt ? 1 : -1));
  const renewals: FollowUp<Order>[] = [];

  for (const order of newestFirstOrders) {
    const pestControlIds: string[] = [];
    const cleaningIds: string[] = [];
    for (const id of order.serviceTypeIds) {
      if (coveredServiceIds.has(id)) continue;
      coveredServiceIds.add(id);
      const service = dueDateWindow.rows.getRow('serviceTypes', id);
      if (service?.category !== 'cleaning') pestControlIds.push(id);
      else if (service.cleaningIntervalMonths) cleaningIds.push(id);
    }
    if (!mayBeDue(order, Date.parse(dueDateWindow.today))) continue;
    if (pestControlIds.length > 0 && openOrders.length === 0) {
      const dueDate = findWarrantyEndDate(order, dueDateWindow);
      if (dueDate)
        renewals.push({ kind: 'warrantyEnding', order, dueDate, serviceTypeIds: pestControlIds });
    }
    if (cleaningIds.length > 0) {
      const dueDate = findCleaningDueDate(order, dueDateWindow);
      if (dueDate)
        renewals.push({ kind: 'cleaningDue', order, dueDate, serviceTypeIds: cleaningIds });
    }
  }
  return renewals.filter(({ order }) => !isLocationDeleted(order, dueDateWindow));
}

/** Everything that the office should schedule or reschedule, earliest due date first. */
export function listFollowUps<Order extends FollowUpOrder>(
  orders: readonly Order[],
  context: FollowUpContext,
): FollowUp<Order>[] {
  const { today } = context;
  const todayMs = Date.parse(today);
  const followUps: FollowUp<Order>[] = [];
  const ordersByLocationId = new Map<string, Order[]>();
  for (const order of orders) {
    const kind = getMissedVisitKind(order, today);
    const { scheduledDate: dueDate, serviceTypeIds } = order;
    if (kind) followUps.push({ kind, order, dueDate, serviceTypeIds });
    if (mayBeDue(order, todayMs)) ordersByLocationId.set(getLocationId(order), []);
  }
  for (const order of orders) ordersByLocationId.get(getLocationId(order))?.push(order);

  const dueDateWindow = {
    ...context,
    firstCleaningDate: addDays(today, -MAX_CLEANING_DELAY_DAYS),
    lastDate: addDays(today, NOTICE_DAYS),
  };
  for (const locationOrders of ordersByLocationId.values()) {
    followUps.push(...listRenewals(locationOrders, dueDateWindow));
  }
  return followUps.sort((left, right) => Date.parse(left.dueDate) - Date.parse(right.dueDate));
}
