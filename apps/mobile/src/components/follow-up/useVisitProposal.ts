import { formatDate } from '@suindara/shared/formats/calendar-date';
import { findDoubleBooking } from '@suindara/shared/rules/double-booking';
import { type FollowUp, proposeVisitDate } from '@suindara/shared/rules/follow-up';
import { isOpenOrder } from '@suindara/shared/rules/order-status';

import { useLocale } from '../../hooks/useLocale';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { useRowWriter } from '../../hooks/useRowWriter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { useMoveOrder } from '../orders/useMoveOrder';
import { useOpenOrderForm } from '../orders/useOpenOrderForm';
import { buildRepeatParams, useVisitDefaults } from '../orders/visit-form';

interface VisitProposal {
  /** Saves the visit as proposed, with Undo. Null when its technician is busy or was removed. */
  acceptAction: { label: string; onPress: () => Promise<void> } | null;
  editProposal: () => void;
}

/** The follow-up's order again, with the same technician and time, on the first suitable date. */
export function useVisitProposal({
  order,
  dueDate,
  serviceTypeIds,
}: FollowUp<OrderSummary>): VisitProposal {
  const { t } = useTranslation(['followUp', 'orders', 'common']);
  const locale = useLocale();
  const { saveRow, deleteRow } = useRowWriter('serviceOrders');
  const moveOrder = useMoveOrder();
  const openOrderForm = useOpenOrderForm();
  const showSnackbar = useSnackbar();
  const date = proposeVisitDate(dueDate, useToday());
  const { summaries } = useOrderSummaries({ fromDate: date, toDate: date });
  const params = buildRepeatParams({ ...order, serviceTypeIds });
  const newVisit = { ...useVisitDefaults(params), scheduledDate: date };
  const isMove = isOpenOrder(order);
  const booking = isMove ? { ...order, scheduledDate: date } : { ...newVisit, id: order.id };
  const labelValues = {
    weekday: formatDate(date, locale, 'weekday'),
    date: formatDate(date, locale, 'dayMonth'),
    time: booking.scheduledTime,
  };

  async function createOrder(): Promise<void> {
    const orderId = await saveRow(undefined, newVisit);
    showSnackbar(t('orders:edit.scheduled', labelValues), {
      action: { label: t('common:actions.undo'), onPress: () => deleteRow(orderId) },
    });
  }

  const isAvailable =
    newVisit.technicianId === order.technicianId &&
    booking.serviceTypeIds.length > 0 &&
    !findDoubleBooking(booking, summaries);
  const acceptAction = {
    label: t(isMove ? 'reschedule' : 'schedule', labelValues),
    onPress: isMove ? () => moveOrder(order, booking) : createOrder,
  };
  return {
    acceptAction: isAvailable ? acceptAction : null,
    editProposal: () => openOrderForm({ ...(isMove ? { orderId: order.id } : params), date }),
  };
}
