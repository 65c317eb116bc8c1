import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { createSearchMatcher, normalizeSearchText } from '@suindara/shared/formats/search-text';
import type { Client } from '@suindara/shared/schemas/client';
import type { RootRow, RootRows } from '@suindara/shared/schemas/tables';

import type { ResidentTable } from '../storage/records';
import { createRowLookup } from '../sync/view/working-set';
import type { RootState } from './app-store';
import { selectWorkingSet } from './session-selectors';

const SORTED_NUMBER_LENGTH = 8;
const CLIENTS_INDEXED_PER_TASK = 200;

/** Caches per row object, so that a change to one row of 20,000 normalizes one text. */
function cacheByRow<Row extends object>(buildText: (row: Row) => string): (row: Row) => string {
  const textsByRow = new WeakMap<Row, string>();
  return (row) => {
    let text = textsByRow.get(row);
    if (text === undefined) textsByRow.set(row, (text = buildText(row)));
    return text;
  };
}

// Plain comparison of these keys is many times faster than Intl.Collator on Hermes.
const getSortKey = cacheByRow((row: RootRow) => {
  const label = 'name' in row ? row.name : 'number' in row ? String(row.number) : '';
  const paddedLabel = normalizeSearchText(label).replace(/\d+/g, (digits) =>
    digits.padStart(SORTED_NUMBER_LENGTH, '0'),
  );
  return `${paddedLabel}\n${row.id}`;
});

const getClientSearchText = cacheByRow(({ name, document, phone, email, address }: Client) =>
  normalizeSearchText([name, document, phone?.replace(/\s/g, ''), email, address].join(' ')),
);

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

/** The clients whose name, tax ID, phone, e-mail and address contain every word of `query`. */
export function searchClients(clients: Client[], query: string): Client[] {
  if (!normalizeSearchText(query)) return clients;
  const matchesQuery = createSearchMatcher(query);
  return clients.filter((client) => matchesQuery(getClientSearchText(client)));
}

/** Prepares `searchClients` in short tasks, ahead of the first keystroke. The result cancels it. */
export function indexClients(clients: Client[]): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTask(startIndex: number): void {
    timer = setTimeout(() => {
      const endIndex = startIndex + CLIENTS_INDEXED_PER_TASK;
      clients.slice(startIndex, endIndex).forEach(getClientSearchText);
      if (endIndex < clients.length) scheduleTask(endIndex);
    });
  }
  scheduleTask(0);
  return () => clearTimeout(timer);
}
