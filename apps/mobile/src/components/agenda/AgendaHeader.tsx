import { memo, type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { getLocalTime } from '@suindara/shared/formats/time-zone';

import { useClock } from '../../hooks/useClock';
import { useCompany } from '../../hooks/useCompany';
import { useLocale } from '../../hooks/useLocale';
import { useMember } from '../../hooks/useMember';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { createStyles } from '../../theme/create-styles';
import { ThemeContext, THEMES } from '../../theme/theme';
import { DatePicker } from '../common/DatePicker';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { formatDateHeading } from './day-labels';
import { DayProgress } from './DayProgress';
import { MAX_FIXED_FONT_SCALE } from './font-scale';
import { WeekStepper } from './WeekStepper';

const TEXT_PROPS = { color: 'onFill', maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE } as const;

interface AgendaHeaderProps {
  date: string;
  summaries: OrderSummary[];
  onChangeDate: (date: string) => void;
}

function getDayPeriod(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function AgendaHeader(props: AgendaHeaderProps): ReactElement {
  const { t } = useTranslation('agenda');
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const openCalendar = useCallback(() => setIsCalendarOpen(true), []);
  return (
    <>
      {/* The dark scheme's primary color is too bright for an area this large. */}
      <ThemeContext value={THEMES.light}>
        <HeaderBlock {...props} onOpenCalendar={openCalendar} />
      </ThemeContext>
      {isCalendarOpen && (
        <DatePicker
          title={t('pickDay')}
          value={props.date}
          onChange={props.onChangeDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}

function HeaderBlock({
  date,
  summaries,
  onChangeDate,
  onOpenCalendar,
}: AgendaHeaderProps & { onOpenCalendar: () => void }): ReactElement {
  const { t } = useTranslation('agenda');
  const styles = useStyles();
  const locale = useLocale();
  const today = useToday();
  const paddingLeft = usePagePadding();
  const [firstName] = useMember().name.split(' ');
  const dayPeriod = getDayPeriod(getLocalTime(useClock().getNow(), useCompany().timeZone));

  return (
    <View style={[styles.header, { paddingLeft }]}>
      <View style={styles.row}>
        <View style={styles.flexible}>
          <Text {...TEXT_PROPS} variant="small" numberOfLines={1}>
            {t(`greetings.${dayPeriod}`, { name: firstName })}
          </Text>
          <Text {...TEXT_PROPS} role="heading" variant="title">
            {formatDateHeading(date, locale, 'weekdayLong')}
          </Text>
        </View>
        <IconButton
          icon="calendar-month-outline"
          color="onFill"
          label={t('pickDay')}
          onPress={onOpenCalendar}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.flexible}>
          <DayProgress summaries={summaries} color="onFill" />
        </View>
        <WeekStepper date={date} color="onFill" onChangeDate={onChangeDate}>
          <TodayPill isToday={date === today} today={today} onSelect={onChangeDate} />
        </WeekStepper>
      </View>
    </View>
  );
}

interface TodayPillProps {
  today: string;
  isToday: boolean;
  onSelect: (date: string) => void;
}

const TodayPill = memo(function TodayPill({
  today,
  isToday,
  onSelect,
}: TodayPillProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={() => onSelect(today)} style={styles.pillTarget}>
      <View style={[styles.pill, isToday && styles.filledPill]}>
        <Text {...TEXT_PROPS} variant="label" color={isToday ? 'primary' : 'onFill'}>
          {t('today')}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ tones, spacing, radii }) => ({
  header: {
    paddingTop: spacing.md,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: tones.primary.color,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  pillTarget: { justifyContent: 'center', borderRadius: radii.round },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.round,
    borderColor: tones.primary.onColor,
  },
  filledPill: { backgroundColor: tones.primary.onColor },
}));
