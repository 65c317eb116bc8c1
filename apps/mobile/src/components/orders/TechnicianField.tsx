import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useTranslation } from '../../hooks/useTranslation';
import { useAppFormContext } from '../common/form/form-context';
import { SelectField } from '../common/form/SelectField';
import { useMemberOptions } from './useMemberOptions';
import type { VisitFormValues } from './visit-form';

export function TechnicianField(): ReactElement {
  const { t } = useTranslation('orders');
  const { control, getValues, setValue } =
    useAppFormContext<Pick<VisitFormValues, 'technicianId' | 'assistantIds'>>();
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
