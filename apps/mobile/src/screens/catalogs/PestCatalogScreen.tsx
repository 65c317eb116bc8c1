import type { ReactElement } from 'react';

import { Catalog } from '../../components/catalogs/Catalog';
import { PestSheet } from '../../components/catalogs/PestSheet';
import { Tag } from '../../components/common/Tag';
import { useTranslation } from '../../hooks/useTranslation';

export function PestCatalogScreen(): ReactElement {
  const { t } = useTranslation('catalogs', { keyPrefix: 'pests' });
  return (
    <Catalog
      table="pests"
      icon="bug-outline"
      Editor={PestSheet}
      notice={t('notice')}
      describeRow={(pest) => pest.scientificName}
      renderTrailing={({ defaultWarrantyDays: count }) => (
        <Tag
          icon={count > 0 ? 'shield-check-outline' : undefined}
          label={t('warranty', { count })}
        />
      )}
    />
  );
}
