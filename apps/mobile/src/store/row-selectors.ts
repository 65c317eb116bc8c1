import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Client } from '@suindara/shared/schemas/client';
import type { RootRows } from '@suindara/shared/schemas/tables';

import { mapResidentTables, type ResidentTable } from '../storage/records';
import { createRowLookup } from '../sync/view/working-set';
import type { RootState } from './app-store';
import { createRowSorter } from './row-sorter';
import { selectWorkingSet } from './session-selectors';
import type { SessionState } from './session-slice';
import { createTextSearch } from './text-search';

/** Per session, because a sorter holds its rows, which must leave memory at sign-out. */
const getRowSorters = weakMapMemoize((_session: SessionState) =>
  mapResidentTables(createRowSorter),
);

/** The rows that are neither deleted nor removed, sorted by name or else by number. */
export function selectRows<Table extends ResidentTable>(
  state: RootState,
  table: Table,
): RootRows[Table][] {
  const sortRows = getRowSorters(state.session)[table];
  return sortRows(selectWorkingSet(state).tables[table]) as RootRows[Table][];
}

export const selectRowReader = createSelector(
  [(state: RootState) => selectWorkingSet(state).tables],
  (tables) => createRowLookup(tables),
);

export const clientSearch = createTextSearch(({ name, document, phone, email, address }: Client) =>
  [name, document, phone?.replace(/\s/g, ''), email, address].join(' '),
);
