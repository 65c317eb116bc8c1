import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Catalog } from '../../components/catalogs/Catalog';
import { describeReading } from '../../components/catalogs/describe-reading';
import { EquipmentSuggestions } from '../../components/catalogs/EquipmentSuggestions';
import { EquipmentTypeSheet } from '../../components/catalogs/EquipmentTypeSheet';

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
