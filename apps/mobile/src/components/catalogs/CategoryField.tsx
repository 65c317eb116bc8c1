import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SERVICE_CATEGORIES } from '@suindara/shared/schemas/catalog';

import { ChoiceField } from '../common/form/ChoiceField';

export function CategoryField(): ReactElement {
  const { t } = useTranslation('catalogs');
  const options = SERVICE_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
  return <ChoiceField name="category" label={t('category')} options={options} />;
}
