import { type ReactElement, type ReactNode } from 'react';

import { addDays } from '@suindara/shared/formats/calendar-date';
import { DAYS_PER_WEEK } from '@suindara/shared/formats/week';

import { useActionHandler } from '../../hooks/useActionHandler';
import { useTranslation } from '../../hooks/useTranslation';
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
  const showPreviousWeek = useActionHandler(() => onChangeDate(addDays(date, -DAYS_PER_WEEK)));
  const showNextWeek = useActionHandler(() => onChangeDate(addDays(date, DAYS_PER_WEEK)));
  return (
    <>
      <IconButton
        icon="chevron-left"
        color={color}
        label={t('previousWeek')}
        onPress={showPreviousWeek}
      />
      {children}
      <IconButton icon="chevron-right" color={color} label={t('nextWeek')} onPress={showNextWeek} />
    </>
  );
}
