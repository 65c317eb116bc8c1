import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { AppError } from '../../errors/app-error';
import { findHeader } from './header-detection';
import { createRowLimitError, MAX_SHEET_ROWS } from './sheet-limits';

/** Any match of these wins: chardet ranks UTF-8 with few accents below single-byte encodings. */
const UNICODE_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
/** What chardet gives UTF-8 for a text without one complete multibyte character. */
const ASCII_CONFIDENCE = 10;
const DELIMITERS = [';', ',', '\t', '|'];
/** How much of the file the encoding and the delimiter are detected from. */
const SAMPLE_LENGTH = 32 * 1024;
const MAX_LINE_LENGTH = 100_000;
/** Excel writes one for each formatted row, up to a million. */
const DELIMITER_ONLY_LINE = /^[;,\t| ]+$/gm;

function decodeText(bytes: Buffer): string {
  // Encodings differ only outside ASCII, so the sample surrounds the first such byte.
  const offset = bytes.findIndex((byte) => byte > 0x7f);
  const sample = bytes.subarray(Math.max(0, offset - SAMPLE_LENGTH), offset + SAMPLE_LENGTH);
  const encoding = chardet
    .analyse(sample)
    .find(
      ({ name, confidence }) => UNICODE_ENCODINGS.includes(name) && confidence > ASCII_CONFIDENCE,
    );
  return iconv.decode(bytes, encoding?.name ?? 'windows-1252');
}

/**
 * The delimiter that yields the best header. Papa Parse's own guess, which title rows and the
 * commas of addresses mislead, serves for a file without a header.
 */
function detectDelimiter(sample: string): string {
  const options = { skipEmptyLines: true, delimitersToGuess: DELIMITERS };
  const fieldCounts = DELIMITERS.map(
    (delimiter) =>
      findHeader(Papa.parse<string[]>(sample, { ...options, delimiter }).data).fieldCount,
  );
  return (
    DELIMITERS[fieldCounts.indexOf(Math.max(1, ...fieldCounts))] ??
    Papa.parse(sample, options).meta.delimiter
  );
}

/** Exporters that never quote write `"Zé" Lanches`, which would read as an unclosed quoted cell. */
function escapeLeadingQuotes(text: string, delimiter: string): string {
  const quotedCell = `"[^"]*(?:""[^"]*)*" *(?=[${delimiter}\\n]|$)`;
  const cellWithQuotedStart = `"[^"${delimiter}\\n]*"[^${delimiter}\\n]+`;
  return text.replace(
    new RegExp(`(?<![^${delimiter}\\n])(?:${quotedCell}|(${cellWithQuotedStart}))`, 'g'),
    (match, cell?: string) => (cell ? `"${cell.replaceAll('"', '""')}"` : match),
  );
}

/** Empty rows are kept, so that an index maps to the row number that the user sees. */
export function readCsvRows(bytes: Buffer): string[][] {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').replace(DELIMITER_ONLY_LINE, '').trimEnd();
  if (text.includes('\0')) throw new AppError('import_unreadable', 'the file is not text');
  if (text.split('\n', MAX_SHEET_ROWS).some((line) => line.length > MAX_LINE_LENGTH)) {
    throw new AppError('import_unreadable', `a line exceeds MAX_LINE_LENGTH (${MAX_LINE_LENGTH})`);
  }
  const delimiter = detectDelimiter(text.slice(0, SAMPLE_LENGTH));
  const { data, errors } = Papa.parse<string[]>(escapeLeadingQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: MAX_SHEET_ROWS + 1,
  });
  if (data.length > MAX_SHEET_ROWS) throw createRowLimitError();
  // An unclosed quote would silently merge the following rows into one cell.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new AppError('import_unreadable', `row ${rowNumber} has an unbalanced quotation mark`, {
      fieldErrors: [{ field: `rows.${rowNumber}`, message: quoteError.message }],
    });
  }
  return data;
}
