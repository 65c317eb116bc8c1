import { formatDate } from '@suindara/shared/formats/calendar-date';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { useClock } from '../../hooks/useClock';
import { useConfirm } from '../../hooks/useConfirm';
import { useLocale } from '../../hooks/useLocale';
import { useMember } from '../../hooks/useMember';
import { useRow } from '../../hooks/useRow';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { useOrderWriter } from './useOrderWriter';

/** A start cannot be undone, so starting a colleague's order or one of a later day asks first. */
export function useStartOrder({
  id,
  technicianId,
  scheduledDate,
}: Pick<ServiceOrder, 'id' | 'technicianId' | 'scheduledDate'>): () => Promise<void> {
  const { t } = useTranslation('execution');
  const clock = useClock();
  const confirm = useConfirm();
  const locale = useLocale();
  const member = useMember();
  const today = useToday();
  const technician = useRow('members', technicianId);
  const { saveExecutionFields } = useOrderWriter(id);

  function confirmStart(): Promise<boolean> {
    return confirm({
      title: t('order.startTitle'),
      message: t('order.startMessage', {
        date: formatDate(scheduledDate, locale),
        name: technician?.name,
      }),
      confirmLabel: t('order.startNow'),
    });
  }

  return async () => {
    const isDue = technicianId === member.id && scheduledDate <= today;
    if (isDue || (await confirmStart())) {
      await saveExecutionFields({ startedAt: clock.getNow().toISOString() });
    }
  };
}
