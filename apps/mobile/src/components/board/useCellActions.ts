import { formatDate } from '@suindara/shared/formats/calendar-date';

import { useLocale } from '../../hooks/useLocale';
import { useTranslation } from '../../hooks/useTranslation';
import { useOpenOrderForm } from '../orders/useOpenOrderForm';
import type { BoardCell } from './board-layout';

interface CellActions {
  /** Accessible names of the cell and of its scheduling action. */
  label: string;
  scheduleLabel: string;
  scheduleOrder: () => void;
}

export function useCellActions({ technicianId, technicianName, date }: BoardCell): CellActions {
  const { t } = useTranslation('agenda');
  const openOrderForm = useOpenOrderForm();
  const labelValues = { name: technicianName, date: formatDate(date, useLocale(), 'weekdayLong') };
  return {
    label: t('board.cell', labelValues),
    scheduleLabel: t('board.scheduleCell', labelValues),
    scheduleOrder: () => openOrderForm({ technicianId, date }),
  };
}
