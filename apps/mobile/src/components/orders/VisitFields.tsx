import { type ReactElement, type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { listOrderServices } from '@suindara/shared/rules/completion-snapshot';

import { useRowReader } from '../../hooks/useRowReader';
import { useRows } from '../../hooks/useRows';
import { useTranslation } from '../../hooks/useTranslation';
import { FieldRow } from '../common/form/FieldRow';
import { useAppFormContext } from '../common/form/form-context';
import { MultiSelectField } from '../common/form/MultiSelectField';
import { TextField } from '../common/form/TextField';
import { TimeField } from '../common/form/TimeField';
import { ClientField } from './ClientField';
import { LastVisitSuggestion } from './LastVisitSuggestion';
import { SiteField } from './SiteField';
import { TechnicianField } from './TechnicianField';
import { useMemberOptions } from './useMemberOptions';
import type { VisitFormValues } from './visit-form';

interface VisitFieldsProps {
  /** Hides the client picker. */
  isClientFixed?: boolean;
  /** Shown beside the start time. */
  dateField?: ReactNode;
  /** Shown below the start time. */
  children?: ReactNode;
}

/** The fields that an order and a plan share. The enclosing form extends `visitFormSchema`. */
export function VisitFields({
  isClientFixed,
  dateField,
  children,
}: VisitFieldsProps): ReactElement {
  const { t } = useTranslation('orders');
  const { control, getValues } = useAppFormContext<VisitFormValues>();
  const [hasInitialServices] = useState(() => getValues('serviceTypeIds').length > 0);
  return (
    <>
      {!isClientFixed && <ClientField />}
      <SiteField />
      <TextField control={control} name="address" label={t('fields.address')} />
      {!hasInitialServices && <LastVisitSuggestion />}
      <TechnicianField />
      <FieldRow>
        {dateField}
        <TimeField control={control} name="scheduledTime" label={t('fields.time')} />
      </FieldRow>
      {children}
      <ServicesField />
      <AssistantsField />
      <TextField control={control} name="notes" label={t('fields.notes')} isOptional multiline />
    </>
  );
}

function ServicesField(): ReactElement {
  const { t } = useTranslation('orders');
  const { control } = useAppFormContext<VisitFormValues>();
  const serviceTypeIds = useWatch({ control, name: 'serviceTypeIds' });
  const selectedServices = listOrderServices({ serviceTypeIds }, useRowReader());
  const services = [
    ...useRows('serviceTypes'),
    ...selectedServices.filter((service) => service.deletedAt),
  ];
  return (
    <MultiSelectField
      control={control}
      name="serviceTypeIds"
      label={t('fields.services')}
      hint={services.length === 0 ? t('fields.noServices') : undefined}
      options={services.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}

function AssistantsField(): ReactElement | null {
  const { t } = useTranslation('orders');
  const { control } = useAppFormContext<VisitFormValues>();
  const [technicianId, assistantIds] = useWatch({
    control,
    name: ['technicianId', 'assistantIds'],
  });
  const options = useMemberOptions(assistantIds).filter(({ value }) => value !== technicianId);
  if (options.length === 0) return null;
  return (
    <MultiSelectField
      control={control}
      name="assistantIds"
      label={t('fields.assistants')}
      hint={t('fields.assistantsHint')}
      isOptional
      options={options}
    />
  );
}
