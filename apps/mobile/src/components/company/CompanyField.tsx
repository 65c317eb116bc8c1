import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { REGULATED_ISSUER_FIELDS } from '@suindara/shared/rules/document-requirements';
import { type CompanyFields, LOCALES } from '@suindara/shared/schemas/company';

import { useCompany } from '../../hooks/useCompany';
import { useTranslation } from '../../hooks/useTranslation';
import { ChoiceField } from '../common/form/ChoiceField';
import { DateField } from '../common/form/DateField';
import { TextField } from '../common/form/TextField';
import { LogoField } from './LogoField';
import { SignatureField } from './SignatureField';
import { TimeZoneField } from './TimeZoneField';
import type { CompanyForm } from './useCompanyForm';
import { useLicenseWarnings } from './useLicenseWarnings';

const REGULATED_FIELDS = new Set<string>(REGULATED_ISSUER_FIELDS.certificate);

interface CompanyFieldProps extends CompanyForm {
  name: keyof CompanyFields;
}

/** The control that edits the company field `name`. */
export function CompanyField({ name, form, saveImage }: CompanyFieldProps): ReactElement {
  const { t } = useTranslation(['company', 'common']);
  const { control } = form;
  const savedValue = useCompany()[name];
  const value = useWatch({ control, name });
  const [licenseWarning] = useLicenseWarnings({ [name]: value });
  const fieldProps = {
    control,
    name,
    label: t(`fields.${name}`),
    isOptional: name === 'representativeName',
    hint: REGULATED_FIELDS.has(name) && !savedValue ? t('hints.regulated') : undefined,
  };

  switch (name) {
    case 'name':
    case 'legalName':
    case 'address':
    case 'techManagerName':
    case 'representativeName':
      return <TextField {...fieldProps} kind="name" />;
    case 'taxId':
    case 'phone':
      return <TextField {...fieldProps} kind={name} />;
    case 'license':
    case 'environmentalLicense':
      return <TextField {...fieldProps} kind="code" />;
    case 'licenseExpiryDate':
    case 'environmentalLicenseExpiryDate':
      return <DateField {...fieldProps} warning={licenseWarning?.message} />;
    case 'techManagerRegistry':
      return <TextField {...fieldProps} hint={t(`hints.${name}`)} autoCorrect={false} />;
    case 'poisonCenterPhone':
      return (
        <TextField
          {...fieldProps}
          kind="phone"
          hint={t(`hints.${name}`)}
          warning={!value && `${t('hints.blocksCertificate')} ${t(`hints.${name}`)}`}
        />
      );
    case 'techSignaturePath':
    case 'repSignaturePath':
      return <SignatureField name={name} form={form} saveImage={saveImage} />;
    case 'logoPath':
      return <LogoField saveImage={saveImage} />;
    case 'documentLocale':
      return (
        <ChoiceField
          {...fieldProps}
          options={LOCALES.map((locale) => ({
            value: locale,
            label: t(`common:languages.${locale}`),
          }))}
        />
      );
    case 'timeZone':
      return <TimeZoneField />;
  }
}
