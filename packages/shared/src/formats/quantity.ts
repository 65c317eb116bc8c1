import BigNumber from 'bignumber.js';

import type { Locale } from '../schemas/company';
import { positiveDecimalSchema } from '../schemas/fields';

export type ParsedQuantity =
  /** `value` is a decimal string with a decimal point, as rows store it. */
  | { status: 'valid'; value: string }
  | { status: 'ambiguous'; decimalReading: string; groupedReading: string }
  | { status: 'invalid' | 'notPositive' | 'outOfRange' };

type DecimalSeparator = ',' | '.';

const DECIMAL_SEPARATORS: Record<Locale, DecimalSeparator> = { 'pt-BR': ',', en: '.' };

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  ',': /^(-?(?:\d*|[1-9]\d{0,2}(?:[.\s]\d{3})+))(?:,(\d*))?$/,
  '.': /^(-?(?:\d*|[1-9]\d{0,2}(?:[,\s]\d{3})+))(?:\.(\d*))?$/,
};

function parseNumber(text: string, decimalSeparator: DecimalSeparator): BigNumber | null {
  const match = NUMBER_PATTERNS[decimalSeparator].exec(text);
  if (!match || !/\d/.test(text)) return null;
  const [, integerPart = '', fractionPart = ''] = match;
  return new BigNumber(`${integerPart.replace(/[.,\s]/g, '')}.${fractionPart}0`);
}

/**
 * Accepts either decimal separator, because numeric keypads offer only one of them. The locale's
 * own separator is always decimal; the other one is ambiguous where it could group thousands.
 */
export function parseQuantity(text: string, locale: Locale): ParsedQuantity {
  const localSeparator = DECIMAL_SEPARATORS[locale];
  const localReading = parseNumber(text.trim(), localSeparator);
  const foreignReading = parseNumber(text.trim(), localSeparator === ',' ? '.' : ',');
  const reading = localReading ?? foreignReading;
  if (!reading) return { status: 'invalid' };
  if (!reading.isGreaterThan(0)) return { status: 'notPositive' };

  const value = reading.toFixed();
  if (foreignReading && !foreignReading.isEqualTo(reading) && !text.includes(localSeparator)) {
    return { status: 'ambiguous', decimalReading: foreignReading.toFixed(), groupedReading: value };
  }
  return positiveDecimalSchema.safeParse(value).success
    ? { status: 'valid', value }
    : { status: 'outOfRange' };
}

/** Has no thousands separator, so that neither a reader nor `parseQuantity` can misread it. */
export function formatQuantity(value: string, locale: Locale): string {
  return new BigNumber(value).toFixed().replace('.', DECIMAL_SEPARATORS[locale]);
}
