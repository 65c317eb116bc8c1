import type { RootRows } from '@suindara/shared/schemas/tables';

import type { ResidentTable } from '../storage/records';
import { selectRows } from '../store/row-selectors';
import { useAppSelector } from './useAppSelector';

/** The table's live rows, sorted by name. The array is shared: copy it before sorting it. */
export function useRows<Table extends ResidentTable>(table: Table): RootRows[Table][] {
  return useAppSelector((state) => selectRows(state, table));
}
