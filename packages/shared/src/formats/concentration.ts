import BigNumber from 'bignumber.js';

import type { Locale } from '../schemas/company';
import { formatQuantity, parseQuantity } from './quantity';
import { removeAccents } from './search-text';

type Dimension = 'mass' | 'volume';

/** A part of a whole. A percentage or a bare ratio has no dimensions. */
interface Proportion {
  fraction: BigNumber;
  partDimension?: Dimension;
  wholeDimension?: Dimension;
}

const SIGNIFICANT_DIGITS = 4;

/** `scale` converts to grams or milliliters. */
const UNITS: readonly { pattern: RegExp; dimension: Dimension; scale: string }[] = [
  { pattern: /^mg$/, dimension: 'mass', scale: '0.001' },
  { pattern: /^(g|gr|grama?s?)$/, dimension: 'mass', scale: '1' },
  { pattern: /^kg$/, dimension: 'mass', scale: '1000' },
  { pattern: /^ml$/, dimension: 'volume', scale: '1' },
  { pattern: /^(l|lts?|litros?|liters?|litres?)$/, dimension: 'volume', scale: '1000' },
];

const READY_TO_USE = /^(pront[oa] (para o |para |p\/ ?)?uso|pur[oa]|ready.to.use|undiluted)$/;
const DILUENT_SUFFIX = / ((de|em|of|in) )?(agua|calda|oleo|water|oil)$/;
const PERCENTAGE = /^([\d.,]+) ?% ?(\(?[mpvw]\/[mpvw]\)?)?$/;
// Below 1:10, "one part in N" and "one part to N" differ too much to choose either.
const RATIO = /^1 ?: ?([1-9]\d+)$/;
const AMOUNT_PER_AMOUNT =
  /^([\d.,]+) ?([a-z]+)(?: ?\/ ?| (?:em|para|por|in|per) )(?:([\d.,]+) ?)?([a-z]+)$/;

function normalizeText(text: string): string {
  return removeAccents(text).toLowerCase().replace(/\s+/g, ' ').trim();
}

function parseAmount(text: string, locale: Locale): BigNumber | null {
  const quantity = parseQuantity(text, locale);
  return quantity.status === 'valid' ? new BigNumber(quantity.value) : null;
}

function parseMeasure(
  amountText: string,
  unitText: string,
  locale: Locale,
): { amount: BigNumber; dimension: Dimension } | null {
  const amount = parseAmount(amountText, locale);
  const unit = UNITS.find(({ pattern }) => pattern.test(unitText));
  return amount && unit ? { amount: amount.times(unit.scale), dimension: unit.dimension } : null;
}

function parseProportion(text: string, locale: Locale): Proportion | null {
  const percentage = parseAmount(PERCENTAGE.exec(text)?.[1] ?? '', locale);
  if (percentage) return { fraction: percentage.dividedBy(100) };

  const ratioDenominator = RATIO.exec(text)?.[1];
  if (ratioDenominator) return { fraction: new BigNumber(1).dividedBy(ratioDenominator) };

  const [, partAmount = '', partUnit = '', wholeAmount = '1', wholeUnit = ''] =
    AMOUNT_PER_AMOUNT.exec(text) ?? [];
  const part = parseMeasure(partAmount, partUnit, locale);
  const whole = parseMeasure(wholeAmount, wholeUnit, locale);
  if (!part || !whole) return null;
  return {
    fraction: part.amount.dividedBy(whole.amount),
    partDimension: part.dimension,
    wholeDimension: whole.dimension,
  };
}

function parseDilution(text: string, locale: Locale): Proportion | null {
  return READY_TO_USE.test(text)
    ? { fraction: new BigNumber(1) }
    : parseProportion(text.replace(DILUENT_SUFFIX, ''), locale);
}

/**
 * The percentage of active ingredient in the applied mixture: 25 g/L at 10 ml/L is "0,025%".
 * Null when either text is unrecognized or ambiguous, or the result depends on the product's density.
 */
export function computeAppliedConcentration(
  concentration: string,
  dilution: string,
  locale: Locale,
): string | null {
  const inProduct = parseProportion(normalizeText(concentration), locale);
  const inMixture = parseDilution(normalizeText(dilution), locale);
  if (!inProduct || !inMixture) return null;
  if (inProduct.fraction.isGreaterThan(1) || inMixture.fraction.isGreaterThan(1)) return null;

  const { wholeDimension } = inProduct;
  const { partDimension } = inMixture;
  if (wholeDimension && partDimension && wholeDimension !== partDimension) return null;

  const percentage = inProduct.fraction.times(inMixture.fraction).times(100);
  return `${formatQuantity(percentage.precision(SIGNIFICANT_DIGITS).toFixed(), locale)}%`;
}
