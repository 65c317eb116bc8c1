import type { ReactElement } from 'react';

import { addDays } from '@suindara/shared/formats/calendar-date';
import { DAYS_PER_WEEK } from '@suindara/shared/formats/week';

import { useLocale } from '../../hooks/useLocale';
import { useMember } from '../../hooks/useMember';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { useRowReader } from '../../hooks/useRowReader';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Text } from '../common/Text';
import { filterByDate } from '../orders/summary-groups';
import { formatDateHeading } from './day-labels';

/** The member's own orders on the next day that has any, so Friday previews Monday. */
export function NextDayPreview({
  onOpenDate,
}: {
  onOpenDate: (date: string) => void;
}): ReactElement | null {
  const { t } = useTranslation(['orders', 'common']);
  const locale = useLocale();
  const rows = useRowReader();
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const { summaries } = useOrderSummaries({
    technicianId: useMember().id,
    statuses: ['scheduled'],
    fromDate: tomorrow,
    toDate: addDays(today, DAYS_PER_WEEK),
  });
  const date = summaries[0]?.scheduledDate;
  if (!date) return null;

  const daySummaries = filterByDate(summaries, date);
  const dayLabel =
    date === tomorrow ? t('common:tomorrow') : formatDateHeading(date, locale, 'weekdayLong');
  return (
    <RowGroup>
      <ListRow
        icon="calendar-arrow-right"
        title={`${dayLabel} · ${t('count', { count: daySummaries.length })}`}
        onPress={() => onOpenDate(date)}
      >
        {daySummaries.map(({ id, scheduledTime, clientId }) => (
          <Text key={id} variant="small" color="secondary" numberOfLines={1}>
            <Text variant="label">{scheduledTime}</Text> {rows.getRow('clients', clientId)?.name}
          </Text>
        ))}
      </ListRow>
    </RowGroup>
  );
}
