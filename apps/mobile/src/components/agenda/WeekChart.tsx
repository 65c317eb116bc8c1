import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listWeekDates } from '@suindara/shared/formats/week';

import { useLocale } from '../../hooks/useLocale';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { createStyles } from '../../theme/create-styles';
import { ORDER_STATUS_APPEARANCE } from '../../theme/order-status';
import { useTheme } from '../../theme/theme';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { StatusChip } from '../common/StatusChip';
import { Text } from '../common/Text';
import { countByStatus, countWorkload, filterByDate } from '../orders/summary-groups';
import { formatDateHeading } from './day-labels';

const MAX_BAR_HEIGHT = 140;
const BAR_WIDTH = 32;
/** From the top of a bar to its bottom. */
const CHARTED_STATUSES = ['scheduled', 'in_progress', 'completed'] as const;

interface WeekChartProps {
  selectedDate: string;
  weekSummaries: OrderSummary[];
}

/** Orders per day of the week, stacked by status. */
export function WeekChart({ selectedDate, weekSummaries }: WeekChartProps): ReactElement | null {
  const { t } = useTranslation('agenda');
  const styles = useStyles();
  const locale = useLocale();
  const { tones } = useTheme();
  const days = listWeekDates(selectedDate).map((date) => ({
    date,
    summaries: filterByDate(weekSummaries, date),
  }));
  const maxCount = Math.max(...days.map(({ summaries }) => countWorkload(summaries)));
  if (maxCount === 0) return null;

  return (
    <Section title={t('overview.week')}>
      <Card>
        <View style={styles.days}>
          {days.map(({ date, summaries }) => (
            <View
              key={date}
              accessible
              style={[styles.day, date === selectedDate && styles.selectedDay]}
            >
              <Text variant="label">{countWorkload(summaries)}</Text>
              <View style={styles.bar}>
                {CHARTED_STATUSES.map((status) => (
                  <View
                    key={status}
                    style={{
                      height: (countByStatus(summaries, status) / maxCount) * MAX_BAR_HEIGHT,
                      backgroundColor: tones[ORDER_STATUS_APPEARANCE[status].tone].color,
                    }}
                  />
                ))}
              </View>
              <Text variant="captionStrong" color="secondary">
                {formatDateHeading(date, locale, 'weekday')}
              </Text>
            </View>
          ))}
        </View>
        <View style={styles.legend}>
          {CHARTED_STATUSES.map((status) => (
            <StatusChip key={status} status={status} />
          ))}
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.cell,
  },
  selectedDay: { backgroundColor: colors.page },
  bar: { width: BAR_WIDTH, overflow: 'hidden', borderRadius: radii.statusChip },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
}));
