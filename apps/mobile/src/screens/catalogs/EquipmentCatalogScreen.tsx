import type { ReactElement } from 'react';

import { Catalog } from '../../components/catalogs/Catalog';
import { describeReading } from '../../components/catalogs/describe-reading';
import { EquipmentSuggestions } from '../../components/catalogs/EquipmentSuggestions';
import { EquipmentTypeSheet } from '../../components/catalogs/EquipmentTypeSheet';
import { useTranslation } from '../../hooks/useTranslation';

export function EquipmentCatalogScreen(): ReactElement {
  const { t } = useTranslation('catalogs');
  return (
    <Catalog
      table="equipmentTypes"
      icon="toolbox-outline"
      Editor={EquipmentTypeSheet}
      describeRow={(equipmentType) => describeReading(equipmentType, t)}
      footer={<EquipmentSuggestions />}
    />
  );
}
