import '../../i18n/date-picker-translations';

import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { useLocale } from '../../hooks/useLocale';
import { Sheet } from './Sheet';

/** The month header, the weekday names and six weeks. */
const CALENDAR_HEIGHT = 432;

interface DatePickerProps {
  title: string;
  /** YYYY-MM-DD. */
  value: string | null;
  onChange: (date: string) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

/** A month calendar in a sheet; one tap picks the day. It is open while it is mounted. */
export function DatePicker({ title, value, onChange, onClose }: DatePickerProps): ReactElement {
  const locale = useLocale();
  return (
    <Sheet title={title} isPadded={false} onClose={onClose}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={locale}
          date={value ? dayjs(value).toDate() : undefined}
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
