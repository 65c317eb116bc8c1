import { Fragment, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import type { CompanyFields } from '@suindara/shared/schemas/company';

import { Card } from '../../components/common/Card';
import { FieldRow } from '../../components/common/form/FieldRow';
import { FormScreen } from '../../components/common/form/FormScreen';
import { Section } from '../../components/common/Section';
import { CompanyField } from '../../components/company/CompanyField';
import { useCompanyForm } from '../../components/company/useCompanyForm';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/metrics';
import type { ScreenProps } from '../../types/routes';

/** The fields of a row are side by side on desktop. */
const SECTIONS = [
  { name: 'identity', rows: [['name', 'legalName'], ['taxId', 'phone'], ['address']] },
  {
    name: 'licenses',
    rows: [
      ['license', 'licenseExpiryDate'],
      ['environmentalLicense', 'environmentalLicenseExpiryDate'],
    ],
  },
  {
    name: 'techManager',
    rows: [['techManagerName', 'techManagerRegistry'], ['techSignaturePath']],
  },
  { name: 'representative', rows: [['representativeName'], ['repSignaturePath']] },
  {
    name: 'documents',
    rows: [['poisonCenterPhone'], ['logoPath'], ['documentLocale', 'timeZone']],
  },
] as const satisfies { name: string; rows: (keyof CompanyFields)[][] }[];

export function CompanySettingsScreen({ route }: ScreenProps<'CompanySettings'>): ReactElement {
  const { t } = useTranslation('company');
  const companyForm = useCompanyForm();
  const readOnlyReason = useReadOnlyReason();
  const isDesktop = useIsDesktop();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  function scrollToSection({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.lg, animated: false });
  }

  function renderRow(fields: (keyof CompanyFields)[]): ReactElement {
    // A single field keeps its wrapper, so that rotating a tablet does not unmount a signature pad.
    const Row = isDesktop && fields.length > 1 ? FieldRow : Fragment;
    return (
      <Row key={fields[0]}>
        {fields.map((field) => (
          <CompanyField key={field} name={field} {...companyForm} />
        ))}
      </Row>
    );
  }

  return (
    <FormScreen
      form={companyForm.form}
      title={t('title')}
      disabledReason={readOnlyReason}
      scrollViewRef={scrollViewRef}
    >
      {SECTIONS.map(({ name, rows }) => (
        <View
          key={name}
          onLayout={
            rows.flat().some((field) => field === route.params?.field) ? scrollToSection : undefined
          }
        >
          <Section
            title={t(`sections.${name}.title`)}
            description={t(`sections.${name}.description`)}
          >
            <Card>{rows.map(renderRow)}</Card>
          </Section>
        </View>
      ))}
    </FormScreen>
  );
}
