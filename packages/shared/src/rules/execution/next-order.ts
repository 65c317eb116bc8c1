import type { ServiceOrder } from '../../schemas/service-order';

type Appointment = Pick<ServiceOrder, 'status' | 'scheduledDate'> & { needsRescheduling: boolean };

/** The order in progress, else the first of today that has not been attempted. `orders` is in schedule order. */
export function findNextOrder<Order extends Appointment>(
  orders: readonly Order[],
  today: string,
): Order | undefined {
  return (
    orders.find(({ status }) => status === 'in_progress') ??
    orders.find(
      (order) =>
        order.status === 'scheduled' && order.scheduledDate === today && !order.needsRescheduling,
    )
  );
}
