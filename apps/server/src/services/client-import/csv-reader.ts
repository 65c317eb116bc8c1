import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { AppError } from '../../errors/app-error';
import { findHeaderRow, MAX_TITLE_ROWS } from './column-detection';

const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252', 'ISO-8859-1'];
const DELIMITERS = [';', ',', '\t', '|'];

/**
 * The delimiter that yields the best header row. Papa Parse's own guess, which title rows and the
 * commas of addresses mislead, serves for a file without a header.
 */
function findHeaderDelimiter(text: string): string | undefined {
  const fieldCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: 2 * MAX_TITLE_ROWS });
    return findHeaderRow(data).fieldCount;
  });
  const bestFieldCount = Math.max(...fieldCounts);
  return bestFieldCount > 0 ? DELIMITERS[fieldCounts.indexOf(bestFieldCount)] : undefined;
}

/** Empty rows are kept, so that an index maps to the row number that the user sees. */
export function readCsvRows(bytes: Buffer): string[][] {
  const encoding = chardet.analyse(bytes).find(({ name }) => ENCODINGS.includes(name))?.name;
  const text = iconv.decode(bytes, encoding ?? 'windows-1252').replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new AppError('import_unreadable', 'the file is not text');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: findHeaderDelimiter(text),
    delimitersToGuess: DELIMITERS,
  });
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
