import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../ChoiceChips';
import { Sheet } from '../Sheet';
import { maskTimeText, parseTimeText } from './date-time-text';
import type { FieldProps } from './field-props';
import { ParsedTextField } from './ParsedTextField';

const FIRST_SLOT_HOUR = 6;
const SLOT_HOUR_COUNT = 16;

/** The half hours of a working day. Any other time is typed. */
const TIME_SLOTS = Array.from({ length: SLOT_HOUR_COUNT }, (_, index) =>
  String(FIRST_SLOT_HOUR + index).padStart(2, '0'),
)
  .flatMap((hour) => [`${hour}:00`, `${hour}:30`])
  .map((time) => ({ value: time, label: time }));

/** Holds HH:mm, or null when blank. */
export function TimeField<Values extends FieldValues, Output>(
  fieldProps: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ParsedTextField
      {...fieldProps}
      placeholder={t('fields.timePlaceholder')}
      maskText={maskTimeText}
      parseText={parseTimeText}
      pickerIcon="clock-outline"
      pickerLabel={t('fields.openClock')}
      renderPicker={({ title, value, onChange, onClose }) => (
        <Sheet title={title} onClose={onClose}>
          <ChoiceChips
            label={title}
            options={TIME_SLOTS}
            value={value}
            onChange={(time) => {
              onChange(time);
              onClose();
            }}
          />
        </Sheet>
      )}
    />
  );
}
