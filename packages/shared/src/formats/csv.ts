import type { Locale } from '../schemas/company';
import { formatQuantity } from './quantity';

/** A string is free text; the tagged variants are values for the spreadsheet to interpret. */
export type CsvValue =
  string | number | { decimal: string } | { date: string } | { time: string } | null | undefined;

/** Without it, Excel decodes a UTF-8 file as Windows-1252. */
export const BYTE_ORDER_MARK = '\ufeff';

/** What Excel expects under each locale's regional settings. */
const DIALECTS = {
  'pt-BR': { delimiter: ';', dateReplacement: '$3/$2/$1' },
  en: { delimiter: ',', dateReplacement: '$1-$2-$3' },
} satisfies Record<Locale, object>;

const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
/** Batches and dilutions that Excel would rewrite as a number, a time (1:100) or a date (12/24). */
const NUMERIC_CODE_PATTERN = /^(0\d+|\d{12,}|\d+[e:]\d+|\d\d?[/-]\d\d?)$/i;

/**
 * Makes a spreadsheet keep the cell as text. An apostrophe stays visible in a CSV file, so a code
 * gets a trailing tab instead, which a reader that trims its fields removes.
 */
function markAsText(text: string): string {
  if (FORMULA_PATTERN.test(text)) return `'${text}`;
  return NUMERIC_CODE_PATTERN.test(text) ? `${text}\t` : text;
}

function escapeText(text: string): string {
  const cell = markAsText(text);
  // Every delimiter is quoted, because the file may be opened under other regional settings.
  return /[",;\t\r\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}

function formatCell(value: CsvValue, locale: Locale): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'string') return escapeText(value);
  if (typeof value === 'number') return String(value);
  if ('time' in value) return value.time;
  return 'decimal' in value
    ? formatQuantity(value.decimal, locale)
    : value.date.replace(/^(\d{4})-(\d\d)-(\d\d)$/, DIALECTS[locale].dateReplacement);
}

function joinCells(values: readonly CsvValue[], locale: Locale): string {
  return values.map((value) => formatCell(value, locale)).join(DIALECTS[locale].delimiter);
}

/** Leading cells that several records share, including the delimiter after them. */
export function formatCsvPrefix(values: readonly CsvValue[], locale: Locale): string {
  return joinCells([...values, null], locale);
}

/** One record, including its line ending. */
export function formatCsvRow(values: readonly CsvValue[], locale: Locale): string {
  return `${joinCells(values, locale)}\r\n`;
}
