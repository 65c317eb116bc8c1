import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { normalizeSearchText } from '@suindara/shared/formats/search-text';
import type { Client } from '@suindara/shared/schemas/client';
import type { RootRow, RootRows } from '@suindara/shared/schemas/tables';

import type { ResidentTable } from '../storage/records';
import { createRowLookup } from '../sync/view/working-set';
import type { RootState } from './app-store';
import { selectWorkingSet } from './session-selectors';
import { cacheTextByItem, createTextSearch } from './text-search';

const SORTED_NUMBER_LENGTH = 8;

// Plain comparison of these keys is many times faster than Intl.Collator on Hermes.
const getSortKey = cacheTextByItem((row: RootRow) => {
  const label = 'name' in row ? row.name : 'number' in row ? String(row.number) : '';
  const paddedLabel = normalizeSearchText(label).replace(/\d+/g, (digits) =>
    digits.padStart(SORTED_NUMBER_LENGTH, '0'),
  );
  return `${paddedLabel}\n${row.id}`;
});

function isLiveRow(row: RootRow): boolean {
  return 'active' in row ? row.active : row.deletedAt === null;
}

const listLiveRows = weakMapMemoize((rows: ReadonlyMap<string, RootRow>) =>
  [...rows.values()]
    .filter(isLiveRow)
    .map((row) => ({ row, sortKey: getSortKey(row) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ row }) => row),
);

/** The rows that are neither deleted nor removed, sorted by name or else by number. */
export function selectRows<Table extends ResidentTable>(
  state: RootState,
  table: Table,
): RootRows[Table][] {
  return listLiveRows(selectWorkingSet(state).tables[table]) as RootRows[Table][];
}

export const selectRowReader = createSelector(
  [(state: RootState) => selectWorkingSet(state).tables],
  (tables) => createRowLookup(tables),
);

export const clientSearch = createTextSearch(({ name, document, phone, email, address }: Client) =>
  [name, document, phone?.replace(/\s/g, ''), email, address].join(' '),
);
