import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import type { CompanyFields } from '@suindara/shared/schemas/company';

import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/common/form/FormScreen';
import { Section } from '../../components/common/Section';
import { CompanyField } from '../../components/company/CompanyField';
import { useCompanyForm } from '../../components/company/useCompanyForm';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { SPACING } from '../../theme/metrics';
import type { ScreenProps } from '../../types/routes';

const SECTIONS = [
  { name: 'identity', fields: ['name', 'legalName', 'taxId', 'phone', 'address'] },
  {
    name: 'licenses',
    fields: [
      'license',
      'licenseExpiryDate',
      'environmentalLicense',
      'environmentalLicenseExpiryDate',
    ],
  },
  { name: 'techManager', fields: ['techManagerName', 'techManagerRegistry', 'techSignaturePath'] },
  { name: 'representative', fields: ['representativeName', 'repSignaturePath'] },
  { name: 'documents', fields: ['poisonCenterPhone', 'logoPath', 'documentLocale', 'timeZone'] },
] as const satisfies { name: string; fields: (keyof CompanyFields)[] }[];

export function CompanySettingsScreen({ route }: ScreenProps<'CompanySettings'>): ReactElement {
  const { t } = useTranslation(['company', 'common']);
  const companyForm = useCompanyForm();
  const isReadOnly = useIsReadOnly();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  function scrollToSection({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.lg, animated: false });
  }

  return (
    <FormScreen
      form={companyForm.form}
      title={t('title')}
      disabledReason={isReadOnly ? t('common:readOnlyReason') : null}
      scrollViewRef={scrollViewRef}
    >
      {SECTIONS.map(({ name, fields }) => (
        <View
          key={name}
          onLayout={
            fields.some((field) => field === route.params?.field) ? scrollToSection : undefined
          }
        >
          <Section
            title={t(`sections.${name}.title`)}
            description={t(`sections.${name}.description`)}
          >
            <Card>
              {fields.map((field) => (
                <CompanyField key={field} name={field} {...companyForm} />
              ))}
            </Card>
          </Section>
        </View>
      ))}
    </FormScreen>
  );
}
