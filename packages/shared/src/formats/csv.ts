import type { Locale } from '../schemas/company';
import { formatQuantity } from './quantity';

/** Text, an integer, a decimal string, a YYYY-MM-DD date, or nothing. */
export type CsvValue = string | number | { decimal: string } | { date: string } | null | undefined;

/** Without it, Excel decodes a UTF-8 file as Windows-1252. */
export const BYTE_ORDER_MARK = '\ufeff';

/** What Excel expects under each locale's regional settings. */
const DIALECTS = {
  'pt-BR': { delimiter: ';', dateReplacement: '$3/$2/$1' },
  en: { delimiter: ',', dateReplacement: '$1-$2-$3' },
} satisfies Record<Locale, object>;

const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
/** Codes, such as batches, that Excel would strip of leading zeros or show as 1.2E+12. */
const NUMERIC_CODE_PATTERN = /^(0\d+|\d{12,}|\d+e\d+)$/i;

/** A leading apostrophe makes a spreadsheet keep the cell as text. */
function escapeText(text: string): string {
  const cell = FORMULA_PATTERN.test(text) || NUMERIC_CODE_PATTERN.test(text) ? `'${text}` : text;
  // Every delimiter is quoted, because the file may be opened under other regional settings.
  return /[",;\t\r\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}

function formatCell(value: CsvValue, locale: Locale): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'string') return escapeText(value);
  if (typeof value === 'number') return String(value);
  return 'decimal' in value
    ? formatQuantity(value.decimal, locale)
    : value.date.replace(/^(\d{4})-(\d\d)-(\d\d)$/, DIALECTS[locale].dateReplacement);
}

/** One record, including its line ending. */
export function formatCsvRow(values: readonly CsvValue[], locale: Locale): string {
  return `${values.map((value) => formatCell(value, locale)).join(DIALECTS[locale].delimiter)}\r\n`;
}
