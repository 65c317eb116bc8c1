import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { type Booking, findDoubleBooking } from '@suindara/shared/rules/double-booking';
import { isOpenOrder } from '@suindara/shared/rules/order-status';
import { dateSchema } from '@suindara/shared/schemas/fields';

import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { useRow } from '../../hooks/useRow';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';
import { useAppFormContext } from '../common/form/form-context';
import { IconLine } from './IconLine';
import { useDescribeDoubleBooking } from './useDescribeDoubleBooking';

/** Lists the other visits of the form's technician on the form's date, and warns of a collision. */
export function BookingNotice({ orderId = '' }: { orderId?: string }): ReactElement | null {
  const { control } = useAppFormContext<Booking>();
  const [technicianId, assistantIds, scheduledDate, scheduledTime] = useWatch({
    control,
    name: ['technicianId', 'assistantIds', 'scheduledDate', 'scheduledTime'],
  });
  if (!technicianId || !dateSchema.safeParse(scheduledDate).success) return null;
  return (
    <DayBookings
      booking={{ id: orderId, technicianId, assistantIds, scheduledDate, scheduledTime }}
    />
  );
}

function DayBookings({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation('orders');
  const { id, technicianId, scheduledDate } = booking;
  const { summaries } = useOrderSummaries({ fromDate: scheduledDate, toDate: scheduledDate });
  const name = useRow('members', technicianId)?.name;
  const describeDoubleBooking = useDescribeDoubleBooking();

  const doubleBooking = findDoubleBooking(booking, summaries);
  if (doubleBooking) return <Banner tone="warning" {...describeDoubleBooking(doubleBooking)} />;

  const times = summaries
    .filter((order) => order.technicianId === technicianId && order.id !== id && isOpenOrder(order))
    .map((order) => order.scheduledTime)
    .join(', ');
  if (!times) return null;
  return <IconLine icon="calendar-clock-outline" text={t('booking.busyTimes', { name, times })} />;
}
