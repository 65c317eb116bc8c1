import { weakMapMemoize } from '@reduxjs/toolkit';

import { normalizeSearchText } from '@suindara/shared/formats/search-text';
import type { RootRow } from '@suindara/shared/schemas/tables';

const SORTED_NUMBER_LENGTH = 8;

// Plain comparison of these keys is many times faster than Intl.Collator on Hermes.
function buildSortKey(row: RootRow): string {
  const label = 'name' in row ? row.name : 'number' in row ? String(row.number) : '';
  const paddedLabel = normalizeSearchText(label).replace(/\d+/g, (digits) =>
    digits.padStart(SORTED_NUMBER_LENGTH, '0'),
  );
  return `${paddedLabel}\n${row.id}`;
}

function isLiveRow(row: RootRow): boolean {
  return 'active' in row ? row.active : row.deletedAt === null;
}

/**
 * The function lists the live rows of one table by name, or else by number. It starts from its
 * previous result, which a change of a few rows leaves almost sorted.
 */
export function createRowSorter(): (rows: ReadonlyMap<string, RootRow>) => RootRow[] {
  let entries: { row: RootRow; sortKey: string }[] = [];
  return weakMapMemoize((rows: ReadonlyMap<string, RootRow>) => {
    const unsortedRows = new Set(rows.values());
    entries = entries.filter(({ row }) => unsortedRows.delete(row));
    for (const row of unsortedRows) {
      if (isLiveRow(row)) entries.push({ row, sortKey: buildSortKey(row) });
    }
    entries.sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
    return entries.map(({ row }) => row);
  });
}
