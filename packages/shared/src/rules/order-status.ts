import type { CompletedOrder, OrderStatus, ServiceOrder } from '../schemas/service-order';

export const OPEN_ORDER_STATUSES: OrderStatus[] = ['scheduled', 'in_progress'];

export function getOrderStatus(
  order: Pick<ServiceOrder, 'finishedAt' | 'cancelledAt' | 'startedAt'>,
): OrderStatus {
  if (order.finishedAt) return 'completed';
  if (order.cancelledAt) return 'cancelled';
  return order.startedAt ? 'in_progress' : 'scheduled';
}

export function isCompletedOrder(order: ServiceOrder): order is CompletedOrder {
  return order.finishedAt !== null;
}

export function isOpenOrder(order: Pick<ServiceOrder, 'status'>): boolean {
  return OPEN_ORDER_STATUSES.includes(order.status);
}

export function isOverdueOrder(
  order: Pick<ServiceOrder, 'status' | 'scheduledDate'>,
  today: string,
): boolean {
  return isOpenOrder(order) && order.scheduledDate < today;
}

/** True from a VisitAttempt until the order is moved, restarted or cancelled. */
export function needsRescheduling(
  order: Pick<ServiceOrder, 'status' | 'scheduledDate' | 'scheduledTime' | 'visitAttempts'>,
): boolean {
  const lastAttempt = order.visitAttempts.at(-1);
  return (
    order.status === 'scheduled' &&
    lastAttempt?.scheduledDate === order.scheduledDate &&
    lastAttempt.scheduledTime === order.scheduledTime
  );
}
