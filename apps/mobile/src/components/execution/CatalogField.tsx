import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePermission } from '../../hooks/usePermission';
import { useRow } from '../../hooks/useRow';
import { useRows } from '../../hooks/useRows';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';
import { SelectField } from '../common/form/SelectField';
import { useEditorActions } from './editors/editor-context';

const CATALOGS = {
  products: { name: 'productId', labelKey: 'products.product', route: 'ProductCatalog' },
  equipmentTypes: {
    name: 'equipmentTypeId',
    labelKey: 'equipment.type',
    route: 'EquipmentCatalog',
  },
} as const;

interface CatalogFieldProps {
  table: keyof typeof CATALOGS;
  onChange?: (rowId: string) => void;
}

/** Selects the catalog row of an editor's form. A row deleted after it was chosen stays listed. */
export function CatalogField({ table, onChange }: CatalogFieldProps): ReactElement {
  const { t } = useTranslation('execution');
  const { navigate } = useAppNavigation();
  const { closeEditor } = useEditorActions();
  const canManageCatalogs = usePermission('manageCatalogs');
  const { name, labelKey, route } = CATALOGS[table];
  const liveRows = useRows(table);
  const selectedRow = useRow(table, useWatch<Record<string, string>>({ name }) || null);
  const options = [...liveRows, ...(selectedRow?.deletedAt ? [selectedRow] : [])].map((row) => ({
    value: row.id,
    label: row.name,
    description:
      'activeIngredient' in row ? `${row.activeIngredient} ${row.concentration}` : undefined,
  }));

  function openCatalog(): void {
    closeEditor();
    navigate(route);
  }

  return (
    <>
      {options.length === 0 && (
        <Banner
          tone="warning"
          message={t(canManageCatalogs ? 'catalog.emptyForAdmin' : 'catalog.emptyForMember')}
          action={
            canManageCatalogs ? { label: t('catalog.open'), onPress: openCatalog } : undefined
          }
        />
      )}
      <SelectField
        name={name}
        label={t(labelKey)}
        options={options}
        disabled={options.length === 0}
        onChange={onChange}
      />
    </>
  );
}
