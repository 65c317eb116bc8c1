import { MAX_IMPORT_ROWS } from '@suindara/shared/schemas/client-import';

import { AppError } from '../../errors/app-error';
import { readCsvRows } from './csv-reader';
import { findHeader, hasText } from './header-detection';
import { createRowLimitError, MAX_IMPORT_COLUMNS } from './sheet-limits';
import { readXlsxRows } from './xlsx-reader';

/** A totals row or a page number. A client named "Total" has an address, which adds other words. */
const FOOTER_ROW =
  /^\P{L}*((sub[ -]?)?tota(l|ls|is)|p[aá]gina|page)(\P{L}+(geral|de|of|r|clientes?|registros?|clients?|customers?|records?))*\P{L}*$/iu;

export interface Spreadsheet {
  /** One entry per column; empty strings when the file has no header row. */
  headers: string[];
  rows: { rowNumber: number; cells: string[] }[];
}

async function readRows(fileName: string, bytes: Buffer): Promise<string[][]> {
  const extension = /\.(\w+)$/.exec(fileName)?.[1]?.toLowerCase() ?? '';
  if (!['csv', 'tsv', 'txt', 'xlsx'].includes(extension)) {
    throw new AppError('import_unreadable', 'fileName must end in .csv, .tsv, .txt or .xlsx');
  }
  try {
    return extension === 'xlsx' ? await readXlsxRows(bytes) : readCsvRows(bytes);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('import_unreadable', `the file is not valid ${extension}`, { cause: error });
  }
}

/** Reads the client table of a file, without its titles, empty rows, repeated headers and totals. */
export async function readSpreadsheet(fileName: string, bytes: Buffer): Promise<Spreadsheet> {
  const filledRows = (await readRows(fileName, bytes)).flatMap((cells, index) =>
    cells.some(hasText) ? { rowNumber: index + 1, cells } : [],
  );
  if (filledRows.length === 0) throw new AppError('import_unreadable', 'the file is empty');
  const columnCount = filledRows.reduce(
    (maxCount, { cells }) => Math.max(maxCount, cells.findLastIndex(hasText) + 1),
    0,
  );
  if (columnCount > MAX_IMPORT_COLUMNS) {
    throw new AppError(
      'import_unreadable',
      `column count ${columnCount} exceeds MAX_IMPORT_COLUMNS (${MAX_IMPORT_COLUMNS})`,
    );
  }

  const { labels, endIndex } = findHeader(filledRows.map(({ cells }) => cells));
  // A printed report repeats its title and its header on every page.
  const headingTexts = new Set(filledRows.slice(0, endIndex).map(({ cells }) => cells.join()));
  const rows = filledRows
    .slice(endIndex)
    .filter(({ cells }) => !headingTexts.has(cells.join()) && !FOOTER_ROW.test(cells.join()));
  if (rows.length > MAX_IMPORT_ROWS) throw createRowLimitError();
  return {
    headers: Array.from({ length: columnCount }, (_, index) => labels[index]?.trim() ?? ''),
    rows,
  };
}
