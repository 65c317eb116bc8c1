const MONTH_AND_SEPARATOR = /^(\d{1,2})[/.,\s-]+(\d*)$/;
// A first digit above 1 cannot begin a two-digit month.
const DIGITS_ONLY = /^([01]\d|[2-9])(\d+)$/;

/**
 * Brings complete or partial input toward MM/YYYY: "032" becomes "03/2", "3-2027" becomes
 * "03/2027". It drops no digit, so invalid input stays invalid for `batchExpirySchema`.
 */
export function normalizeBatchExpiry(text: string): string {
  const trimmedText = text.trim();
  const [, month, year] =
    MONTH_AND_SEPARATOR.exec(trimmedText) ?? DIGITS_ONLY.exec(trimmedText) ?? [];
  return month === undefined ? trimmedText : `${month.padStart(2, '0')}/${year}`;
}

/** A batch is usable through the last day of its month. `date` is YYYY-MM-DD. */
export function isBatchExpired(batchExpiry: string, date: string): boolean {
  const [expiryMonth = 0, expiryYear = 0] = batchExpiry.split('/').map(Number);
  const [year = 0, month = 0] = date.split('-').map(Number);
  return expiryYear < year || (expiryYear === year && expiryMonth < month);
}
