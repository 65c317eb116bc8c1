import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useTranslation } from '../../../hooks/useTranslation';
import { TimePicker } from '../TimePicker';
import { maskTimeText, parseTimeText } from './date-time-text';
import type { FieldProps } from './field-props';
import { ParsedTextField } from './ParsedTextField';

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
      Picker={TimePicker}
    />
  );
}
