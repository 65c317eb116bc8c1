import type { ReactElement } from 'react';

import { useCompany } from '../../hooks/useCompany';
import { useTranslation } from '../../hooks/useTranslation';
import { SelectField } from '../common/form/SelectField';

/** Brazil's four zones, and the company's own when it is another one. */
export function TimeZoneField(): ReactElement {
  const { t } = useTranslation('company');
  const { timeZone } = useCompany();
  const labelsByTimeZone = {
    [timeZone]: timeZone.replace(/.*\//, '').replaceAll('_', ' '),
    ...t('timeZones', { returnObjects: true }),
  };
  return (
    <SelectField
      name="timeZone"
      label={t('fields.timeZone')}
      hint={t('hints.timeZone')}
      options={Object.entries(labelsByTimeZone).map(([value, label]) => ({ value, label }))}
    />
  );
}
