import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { PickerProps } from './picker-props';
import { Sheet } from './Sheet';

const FIRST_HOUR = 6;
const HOUR_COUNT = 16;

const TIME_SLOTS = Array.from({ length: HOUR_COUNT }, (_, index) =>
  String(FIRST_HOUR + index).padStart(2, '0'),
).flatMap((hour) => [`${hour}:00`, `${hour}:30`]);

/** The half hours of a working day in a sheet; one tap picks an HH:mm value. */
export function TimePicker({ title, value, onChange, onClose }: PickerProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ChipRow role="radiogroup" aria-label={title}>
        {TIME_SLOTS.map((time) => (
          <Chip
            key={time}
            role="radio"
            label={time}
            isSelected={time === value}
            onPress={() => {
              onChange(time);
              onClose();
            }}
            style={styles.slot}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}

// Four columns, or fewer with large text.
const styles = StyleSheet.create({ slot: { flexGrow: 1, minWidth: '22%' } });
