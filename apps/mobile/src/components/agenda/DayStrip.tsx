import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatDate } from '@suindara/shared/formats/calendar-date';
import { listWeekDates } from '@suindara/shared/formats/week';

import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { createStyles } from '../../theme/create-styles';
import { Touchable } from '../common/Touchable';
import { countWorkload, filterByDate } from '../orders/summary-groups';
import { DayCaption } from './DayCaption';

interface DayStripProps {
  selectedDate: string;
  weekSummaries: OrderSummary[];
  onChangeDate: (date: string) => void;
}

export function DayStrip({
  selectedDate,
  weekSummaries,
  onChangeDate,
}: DayStripProps): ReactElement {
  const { t } = useTranslation('agenda');
  const styles = useStyles();
  const today = useToday();
  return (
    <View role="radiogroup" aria-label={t('pickDay')} style={styles.strip}>
      {listWeekDates(selectedDate).map((date, weekdayIndex) => (
        <DayCell
          key={weekdayIndex}
          date={date}
          count={countWorkload(filterByDate(weekSummaries, date))}
          isToday={date === today}
          isSelected={date === selectedDate}
          onSelect={onChangeDate}
        />
      ))}
    </View>
  );
}

interface DayCellProps {
  date: string;
  count: number;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

const DayCell = memo(function DayCell({
  date,
  count,
  isToday,
  isSelected,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const locale = useLocale();
  const unselectedColor = isToday ? 'primary' : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, locale, 'weekdayLong')}, ${t('count', { count })}`}
      onPress={() => onSelect(date)}
      style={[styles.cell, isToday && styles.todayCell, isSelected && styles.primaryFill]}
    >
      <DayCaption date={date} color={isSelected ? 'onFill' : unselectedColor} />
      <View
        style={[styles.dot, count > 0 && (isSelected ? styles.selectedDot : styles.primaryFill)]}
      />
    </Touchable>
  );
});

const useStyles = createStyles(({ tones, spacing, radii }) => ({
  // Seven touch targets need more than the padded width of a 360-point screen.
  strip: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  cell: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.cell },
  todayCell: { backgroundColor: tones.primary.tint },
  primaryFill: { backgroundColor: tones.primary.color },
  dot: { width: spacing.xs, height: spacing.xs, borderRadius: radii.round },
  selectedDot: { backgroundColor: tones.primary.onColor },
}));
