import type { ReactElement } from 'react';

import { joinValues } from '@suindara/shared/documents/printed-values';

import { Catalog } from '../../components/catalogs/Catalog';
import { ProductSheet } from '../../components/catalogs/ProductSheet';

export function ProductCatalogScreen(): ReactElement {
  return (
    <Catalog
      table="products"
      icon="flask-outline"
      Editor={ProductSheet}
      describeRow={({ activeIngredient, concentration, chemicalGroup }) =>
        joinValues(`${activeIngredient} ${concentration}`, chemicalGroup)
      }
    />
  );
}
