import type { ServiceOrder } from '../schemas/service-order';
import { isOpenOrder } from './order-status';

export type Booking = Pick<
  ServiceOrder,
  'id' | 'technicianId' | 'assistantIds' | 'scheduledDate' | 'scheduledTime'
>;
type BookedOrder = Booking & Pick<ServiceOrder, 'status'>;

export interface DoubleBooking<Order> {
  memberId: string;
  otherOrder: Order;
}

function listTeamIds(booking: Booking): string[] {
  return [booking.technicianId, ...booking.assistantIds];
}

/** Orders have no duration, so two bookings collide only when they start at the same time. */
export function findDoubleBooking<Order extends BookedOrder>(
  booking: Booking,
  orders: readonly Order[],
): DoubleBooking<Order> | undefined {
  for (const otherOrder of orders) {
    const isSimultaneous =
      otherOrder.scheduledTime === booking.scheduledTime &&
      otherOrder.scheduledDate === booking.scheduledDate;
    if (!isSimultaneous || otherOrder.id === booking.id || !isOpenOrder(otherOrder)) continue;
    const memberId = listTeamIds(booking).find((id) => listTeamIds(otherOrder).includes(id));
    if (memberId) return { memberId, otherOrder };
  }
  return undefined;
}
