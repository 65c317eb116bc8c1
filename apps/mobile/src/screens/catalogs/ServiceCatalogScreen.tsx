import type { ReactElement } from 'react';

import { joinValues } from '@suindara/shared/documents/printed-values';

import { Catalog } from '../../components/catalogs/Catalog';
import { ServiceTypeSheet } from '../../components/catalogs/ServiceTypeSheet';
import { useTranslation } from '../../hooks/useTranslation';

export function ServiceCatalogScreen(): ReactElement {
  const { t } = useTranslation('catalogs');
  return (
    <Catalog
      table="serviceTypes"
      icon="spray"
      Editor={ServiceTypeSheet}
      notice={t('serviceTypes.notice')}
      describeRow={({ category, cleaningIntervalMonths: count }) =>
        joinValues(
          t(`categories.${category}`),
          count !== null && t('serviceTypes.interval', { count }),
        )
      }
    />
  );
}
