import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  DATE_RANGE_PRESETS,
  type DateRange,
  getPresetRange,
  isSameRange,
} from '@suindara/shared/formats/date-range';
import { dateSchema } from '@suindara/shared/schemas/fields';

import type { AppForm } from '../../hooks/useAppForm';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../i18n/i18n';
import { ChoiceChips } from '../common/ChoiceChips';
import { DateField } from '../common/form/DateField';
import { FieldRow } from '../common/form/FieldRow';
import { Form } from '../common/form/Form';

export const dateRangeSchema = z
  .object({ fromDate: dateSchema, toDate: dateSchema })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, {
    path: ['toDate'],
    error: () => i18n.t('export:invertedRange'),
  });

export const DateRangeFields = memo(function DateRangeFields({
  form,
}: {
  form: AppForm<DateRange>;
}): ReactElement {
  const { t } = useTranslation('export');
  const today = useToday();
  const { control } = form;
  const range = useWatch({ control });
  const selectedPreset = DATE_RANGE_PRESETS.find((preset) =>
    isSameRange(getPresetRange(preset, today), range),
  );
  return (
    <Form form={form}>
      <ChoiceChips
        label={t('period')}
        options={DATE_RANGE_PRESETS.map((value) => ({ value, label: t(`presets.${value}`) }))}
        value={selectedPreset ?? null}
        onChange={(preset) => form.reset(getPresetRange(preset, today))}
      />
      <FieldRow>
        <DateField control={control} name="fromDate" label={t('fromDate')} />
        <DateField control={control} name="toDate" label={t('toDate')} />
      </FieldRow>
    </Form>
  );
});
