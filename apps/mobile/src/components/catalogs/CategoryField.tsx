import type { ReactElement } from 'react';

import { SERVICE_CATEGORIES } from '@suindara/shared/schemas/catalog';

import { useTranslation } from '../../hooks/useTranslation';
import { ChoiceField } from '../common/form/ChoiceField';

export function CategoryField(): ReactElement {
  const { t } = useTranslation('catalogs');
  const options = SERVICE_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
  return <ChoiceField name="category" label={t('category')} options={options} />;
}
