import { MAX_IMPORT_ROWS } from '@suindara/shared/schemas/client-import';

import { AppError } from '../../errors/app-error';
import { findHeaderRow } from './column-detection';
import { readCsvRows } from './csv-reader';
import { readXlsxRows } from './xlsx-reader';

export const MAX_IMPORT_COLUMNS = 200;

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

/** Reads the client table of a file, without its title rows, empty rows and repeated headers. */
export async function readSpreadsheet(fileName: string, bytes: Buffer): Promise<Spreadsheet> {
  const filledRows = (await readRows(fileName, bytes)).flatMap((cells, index) =>
    cells.some((cell) => cell.trim()) ? { rowNumber: index + 1, cells } : [],
  );
  const { rowIndex } = findHeaderRow(filledRows.map((row) => row.cells));
  const headerCells = filledRows[rowIndex]?.cells ?? [];
  const headerText = headerCells.join();
  const rows = filledRows.slice(rowIndex + 1).filter((row) => row.cells.join() !== headerText);

  if (rows.length > MAX_IMPORT_ROWS) {
    throw new AppError(
      'import_too_many_rows',
      `row count ${rows.length} exceeds MAX_IMPORT_ROWS (${MAX_IMPORT_ROWS})`,
    );
  }
  if (filledRows.length === 0) throw new AppError('import_unreadable', 'the file is empty');
  const columnCount = Math.max(
    ...[headerCells, ...rows.map((row) => row.cells)].map(
      (cells) => cells.findLastIndex((cell) => cell.trim()) + 1,
    ),
  );
  if (columnCount > MAX_IMPORT_COLUMNS) {
    throw new AppError(
      'import_unreadable',
      `column count ${columnCount} exceeds MAX_IMPORT_COLUMNS (${MAX_IMPORT_COLUMNS})`,
    );
  }
  return {
    headers: Array.from({ length: columnCount }, (_, index) => headerCells[index]?.trim() ?? ''),
    rows,
  };
}
