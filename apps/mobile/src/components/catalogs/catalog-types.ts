import type { RootRows } from '@suindara/shared/schemas/tables';

export type CatalogTable = 'serviceTypes' | 'pests' | 'products' | 'equipmentTypes';

export interface CatalogEditorProps<Table extends CatalogTable> {
  /** Absent for a new row. */
  row?: RootRows[Table];
  onClose: () => void;
}
