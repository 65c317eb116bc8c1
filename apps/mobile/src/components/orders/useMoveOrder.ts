import { formatDate } from '@suindara/shared/formats/calendar-date';
import type { Booking } from '@suindara/shared/rules/double-booking';
import { scheduleFieldsSchema } from '@suindara/shared/schemas/service-order';

import { useLocale } from '../../hooks/useLocale';
import { useRowReader } from '../../hooks/useRowReader';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTranslation } from '../../hooks/useTranslation';
import { useUpdateSchedule } from './useUpdateSchedule';

export const moveFieldsSchema = scheduleFieldsSchema.pick({
  technicianId: true,
  assistantIds: true,
  scheduledDate: true,
  scheduledTime: true,
});

/** Changes who performs an order and when, and offers Undo. */
export function useMoveOrder(): (order: Booking, target: Omit<Booking, 'id'>) => Promise<void> {
  const { t } = useTranslation(['orders', 'common']);
  const locale = useLocale();
  const rows = useRowReader();
  const updateSchedule = useUpdateSchedule();
  const showSnackbar = useSnackbar();

  return async (order, target) => {
    await updateSchedule(order.id, moveFieldsSchema.parse(target));
    const message = t('actions.moved', {
      name: rows.getRow('members', target.technicianId)?.name,
      date: formatDate(target.scheduledDate, locale, 'dayMonth'),
      time: target.scheduledTime,
    });
    const undoMove = (): Promise<void> => updateSchedule(order.id, moveFieldsSchema.parse(order));
    showSnackbar(message, { action: { label: t('common:actions.undo'), onPress: undoMove } });
  };
}
