import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useTranslation } from '../../hooks/useTranslation';
import { SelectField } from '../common/form/SelectField';
import { useMemberOptions } from './useMemberOptions';
import type { VisitFormValues } from './visit-form';

export function TechnicianField(): ReactElement {
  const { t } = useTranslation('orders');
  const { control, getValues, setValue } =
    useFormContext<Pick<VisitFormValues, 'technicianId' | 'assistantIds'>>();
  const options = useMemberOptions([useWatch({ control, name: 'technicianId' })]);

  function removeAssistant(memberId: string): void {
    const assistantIds = getValues('assistantIds').filter((id) => id !== memberId);
    setValue('assistantIds', assistantIds);
  }

  return (
    <SelectField
      control={control}
      name="technicianId"
      label={t('fields.technician')}
      options={options}
      onChange={removeAssistant}
    />
  );
}
