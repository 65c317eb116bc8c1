import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';

import { createCompanySchema } from '@suindara/shared/schemas/account';
import { LOCALES } from '@suindara/shared/schemas/company';
import { TRIAL_DAYS } from '@suindara/shared/schemas/limits';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppForm } from '../../hooks/useAppForm';
import { useTranslation } from '../../hooks/useTranslation';
import { createCompany } from '../../store/session-thunks';
import { ChoiceField } from '../common/form/ChoiceField';
import { FormSheet } from '../common/form/FormSheet';
import { TextField } from '../common/form/TextField';

export function CreateCompanySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const form = useAppForm({
    schema: createCompanySchema,
    defaultValues: {
      memberName: '',
      name: '',
      taxId: '',
      license: '',
      phone: '',
      timeZone: getCalendars()[0].timeZone ?? undefined,
      documentLocale: 'pt-BR',
    },
    onSubmit: (values) => dispatch(createCompany(values)),
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={t('setup.create')}
      subtitle={t('setup.trialHint', { count: TRIAL_DAYS })}
      submitLabel={t('setup.createSubmit')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="memberName"
        kind="name"
        autoComplete="name"
        label={t('setup.memberName')}
      />
      <TextField control={control} name="name" kind="name" label={t('setup.companyName')} />
      <TextField control={control} name="taxId" kind="taxId" label={t('setup.taxId')} />
      <TextField
        control={control}
        name="license"
        kind="code"
        label={t('setup.license')}
        hint={t('setup.licenseHint')}
      />
      <TextField control={control} name="phone" kind="phone" label={t('setup.phone')} />
      <ChoiceField
        control={control}
        name="documentLocale"
        label={t('setup.documentLocale')}
        hint={t('setup.documentLocaleHint')}
        options={LOCALES.map((locale) => ({
          value: locale,
          label: t(`common:languages.${locale}`),
        }))}
      />
    </FormSheet>
  );
}
