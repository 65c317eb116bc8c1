import { formatOrderNumber } from '@suindara/shared/formats/order-number';
import type { DoubleBooking } from '@suindara/shared/rules/double-booking';

import { useRowReader } from '../../hooks/useRowReader';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';

type DescribeDoubleBooking = (doubleBooking: DoubleBooking<OrderSummary>) => {
  title: string;
  message: string;
};

export function useDescribeDoubleBooking(): DescribeDoubleBooking {
  const { t } = useTranslation('orders');
  const rows = useRowReader();
  return ({ memberId, otherOrder }) => ({
    title: t('booking.title', {
      name: rows.getRow('members', memberId)?.name,
      time: otherOrder.scheduledTime,
    }),
    message: t('booking.message', {
      number: formatOrderNumber(otherOrder),
      client: rows.getRow('clients', otherOrder.clientId)?.name,
    }),
  });
}
