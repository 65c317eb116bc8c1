import { strFromU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';

import { MAX_IMPORT_ROWS } from '@suindara/shared/schemas/client-import';

import { AppError } from '../../errors/app-error';
import { findHeaderRow } from './column-detection';

const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const MAX_WORKBOOK_CELLS = 5_000_000;
const ROW_OR_CELL_ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)["']/g;

function unpackWorkbook(bytes: Buffer): Record<string, Uint8Array> {
  let unpackedByteCount = 0;
  // fflate inflates into a buffer of the declared size, so a false size cannot pass the limit.
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedByteCount += originalSize;
      if (unpackedByteCount > MAX_UNPACKED_BYTES) {
        throw new AppError(
          'payload_too_large',
          `unpacked workbook exceeds MAX_UNPACKED_BYTES (${MAX_UNPACKED_BYTES})`,
        );
      }
      return true;
    },
  });
}

function parseColumnNumber(letters: string): number {
  return [...letters].reduce((total, letter) => total * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The reader allocates every cell up to the farthest address, however few have a value. */
function countGridCells(sheetXml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, letters = '', digits] of sheetXml.matchAll(ROW_OR_CELL_ADDRESS)) {
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
  }
  return rowCount * columnCount;
}

function formatCell(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return typeof cell === 'string' || typeof cell === 'number' ? String(cell) : '';
}

/** The rows of the first sheet that has a client header, or else of the first sheet. */
export async function readXlsxRows(bytes: Buffer): Promise<string[][]> {
  const files = unpackWorkbook(bytes);
  const cellCount = Object.values(files).reduce(
    (total, file) => total + countGridCells(strFromU8(file)),
    0,
  );
  if (cellCount > MAX_WORKBOOK_CELLS) {
    throw new AppError(
      'import_too_many_rows',
      `workbook spans ${cellCount} cells, more than MAX_IMPORT_ROWS (${MAX_IMPORT_ROWS}) rows need`,
    );
  }
  const workbook = await readWorkbook(Buffer.from(zipSync(files, { level: 0 })));
  const sheets = workbook.map(({ data }) => data.map((row) => row.map(formatCell)));
  return sheets.find((rows) => findHeaderRow(rows).rowIndex >= 0) ?? sheets[0] ?? [];
}
