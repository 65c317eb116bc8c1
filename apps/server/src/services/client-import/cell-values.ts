import { formatTaxId, isValidTaxId } from '@suindara/shared/formats/tax-id';

const CPF_LENGTH = 11;
const CNPJ_LENGTH = 14;
const POSTAL_CODE_LENGTH = 8;

export const AREA_CODE = /^\(?0?(\d\d)\)?([.,]0)?$/;
const LOCAL_PHONE_NUMBER = /^\d{4,5}[ .-]?\d{4}$/;
const EMPTY_VALUE_MARKER = /^([-–—.?]+|n\/?[ad]|#n\/[ad]|null|none|nan)$/i;
const SCIENTIFIC_NOTATION = /^(\d)[.,](\d+)e\+?(\d+)$/i;

/** Removes what spreadsheets add around a value: padding, `="…"` and markers for "no value". */
export function cleanCell(cell: string): string {
  const text = cell
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+=@-])/, '');
  return EMPTY_VALUE_MARKER.test(text) ? '' : text;
}

/** True when a spreadsheet rounded the number, as in "1,23457E+13". */
export function hasLostDigits(text: string): boolean {
  return SCIENTIFIC_NOTATION.test(text);
}

/** The digits of an integer that a spreadsheet wrote as "123.0" or, whole, as "1.23E+2". */
export function restoreInteger(text: string): string {
  const [, leadingDigit, fraction, exponent] = SCIENTIFIC_NOTATION.exec(text) ?? [];
  if (fraction?.length === Number(exponent)) return `${leadingDigit}${fraction}`;
  return text.replace(/^(\d+)[.,]00?$/, '$1');
}

/** A CPF or CNPJ stored as a number has lost its leading zeros; the check digits tell which it is. */
export function restoreTaxId(text: string): string {
  const taxId = restoreInteger(text);
  const candidates = /^\d+$/.test(taxId)
    ? [CPF_LENGTH, CNPJ_LENGTH].map((length) => taxId.padStart(length, '0'))
    : [];
  // A head office's CNPJ has branch number 0001 before its check digits.
  if (/0001\d\d$/.test(candidates[1] ?? '')) candidates.reverse();
  return formatTaxId(candidates.find(isValidTaxId) ?? taxId);
}

export function restorePhone(text: string, areaCode: string | undefined): string {
  const phone = restoreInteger(text);
  return areaCode && LOCAL_PHONE_NUMBER.test(phone)
    ? `${areaCode.replace(AREA_CODE, '($1)')} ${phone}`
    : phone;
}

export function restorePostalCode(text: string): string {
  const digits = restoreInteger(text).replace(/[.\s-]/g, '');
  if (!/^\d{7,8}$/.test(digits)) return text;
  return digits.padStart(POSTAL_CODE_LENGTH, '0').replace(/\d{3}$/, '-$&');
}
