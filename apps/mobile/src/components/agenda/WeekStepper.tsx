import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@suindara/shared/formats/calendar-date';
import { DAYS_PER_WEEK } from '@suindara/shared/formats/week';

import type { ContentColor } from '../../theme/theme';
import { IconButton } from '../common/IconButton';

interface WeekStepperProps {
  date: string;
  color?: ContentColor;
  onChangeDate: (date: string) => void;
  /** Shown between the two arrows. */
  children: ReactNode;
}

export function WeekStepper({
  date,
  color,
  onChangeDate,
  children,
}: WeekStepperProps): ReactElement {
  const { t } = useTranslation('agenda');
  return (
    <>
      <IconButton
        icon="chevron-left"
        color={color}
        label={t('previousWeek')}
        onPress={() => onChangeDate(addDays(date, -DAYS_PER_WEEK))}
      />
      {children}
      <IconButton
        icon="chevron-right"
        color={color}
        label={t('nextWeek')}
        onPress={() => onChangeDate(addDays(date, DAYS_PER_WEEK))}
      />
    </>
  );
}
