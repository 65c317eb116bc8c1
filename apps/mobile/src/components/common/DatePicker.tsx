import '../../i18n/date-picker-translations';

import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { useLocale } from '../../hooks/useLocale';
import type { PickerProps } from './picker-props';
import { Sheet } from './Sheet';

/** The month header, the weekday names and six weeks. */
const CALENDAR_HEIGHT = 432;
/** Around today and the value. The calendar mounts its hidden list of years, 400 by default. */
const YEAR_MARGINS = { before: 11, after: 6 };

/** A month calendar in a sheet; one tap picks a YYYY-MM-DD value. */
export function DatePicker({ title, value, onChange, onClose }: PickerProps): ReactElement {
  const locale = useLocale();
  const selectedDate = value ? dayjs(value).toDate() : undefined;
  // The calendar counts its months from the device's date, so the range must include that.
  const years = [dayjs().year(), dayjs(selectedDate).year()];
  return (
    <Sheet title={title} isPadded={false} onClose={onClose}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          startWeekOnMonday
          locale={locale}
          startYear={Math.min(...years) - YEAR_MARGINS.before}
          endYear={Math.max(...years) + YEAR_MARGINS.after}
          date={selectedDate}
          onChange={({ date }) => {
            onChange(dayjs(date).format('YYYY-MM-DD'));
            onClose();
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { height: CALENDAR_HEIGHT } });
