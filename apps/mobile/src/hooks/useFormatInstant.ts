import { formatDate } from '@suindara/shared/formats/calendar-date';
import { getLocalDate, getLocalTime } from '@suindara/shared/formats/time-zone';

import { useCompany } from './useCompany';
import { useLocale } from './useLocale';
import { useTranslation } from './useTranslation';

/** Formats a timestamp in the company's time zone and the language of the interface. */
export function useFormatInstant(): (instant: string, precision?: 'date' | 'minute') => string {
  const { t } = useTranslation();
  const locale = useLocale();
  const { timeZone } = useCompany();
  return (instant, precision = 'minute') => {
    const date = formatDate(getLocalDate(instant, timeZone), locale);
    return precision === 'date'
      ? date
      : t('dateTime', { date, time: getLocalTime(instant, timeZone) });
  };
}
