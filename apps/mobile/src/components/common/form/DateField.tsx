import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useLocale } from '../../../hooks/useLocale';
import { useTranslation } from '../../../hooks/useTranslation';
import { DatePicker } from '../DatePicker';
import { formatDateText, maskDateText, parseDateText } from './date-time-text';
import type { FieldProps } from './field-props';
import { ParsedTextField } from './ParsedTextField';

/** Holds YYYY-MM-DD, or null when blank. */
export function DateField<Values extends FieldValues, Output>(
  fieldProps: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <ParsedTextField
      {...fieldProps}
      placeholder={t('fields.datePlaceholder')}
      maskText={maskDateText}
      parseText={(text) => parseDateText(text, locale)}
      formatValue={(value) => formatDateText(value, locale)}
      pickerIcon="calendar-month-outline"
      pickerLabel={t('fields.openCalendar')}
      Picker={DatePicker}
    />
  );
}
