import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';

import { AppError } from '../../errors/app-error';
import { findHeader, hasText } from './header-detection';
import { createRowLimitError, MAX_SHEET_ROWS } from './sheet-limits';

const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const MAX_WORKBOOK_CELLS = 5_000_000;
const ROW_OR_CELL_ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)["']/g;
const EMPTY_CELL = /<c r="[^<>]*\/>/g;
const EMPTY_ROW = /<row r="[^<>]*(\/>|><\/row>)/g;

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
    if (rowCount > MAX_SHEET_ROWS) throw createRowLimitError();
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
  }
  return rowCount * columnCount;
}

function formatCell(cell: unknown): string {
  if (cell instanceof Date) return cell.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return typeof cell === 'string' || typeof cell === 'number' ? String(cell) : '';
}

/** The rows of the sheet whose header names the most fields. */
export async function readXlsxRows(bytes: Buffer): Promise<string[][]> {
  const files = unpackWorkbook(bytes);
  let cellCount = 0;
  for (const [name, file] of Object.entries(files)) {
    // Formatting that extends to the end of a sheet is stored as cells without a value.
    const xml = strFromU8(file).replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
    cellCount += countGridCells(xml);
    if (cellCount > MAX_WORKBOOK_CELLS) throw createRowLimitError();
    files[name] = strToU8(xml);
  }
  const workbook = await readWorkbook(Buffer.from(zipSync(files, { level: 0 })));
  const sheets = workbook.map(({ data }) => data.map((row) => row.map(formatCell)));
  const fieldCounts = sheets.map(
    (rows) => findHeader(rows.filter((cells) => cells.some(hasText))).fieldCount,
  );
  return sheets[fieldCounts.indexOf(Math.max(...fieldCounts))] ?? [];
}
