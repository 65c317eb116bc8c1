import type { RootRows } from '@suindara/shared/schemas/tables';

import type { ResidentTable } from '../storage/records';
import { selectWorkingSet } from '../store/session-selectors';
import { useAppSelector } from './useAppSelector';

/** Also finds a deleted row and a removed member, to which past orders still refer. */
export function useRow<Table extends ResidentTable>(
  table: Table,
  id: string | null | undefined,
): RootRows[Table] | undefined {
  return useAppSelector((state) => selectWorkingSet(state).tables[table].get(id ?? ''));
}
