import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LOCALES } from '../schemas/company';
import { positiveDecimalSchema } from '../schemas/fields';
import { formatQuantity, parseQuantity } from './quantity';

const localeArbitrary = fc.constantFrom(...LOCALES);

test.each([
  ['2,5', '2.5'],
  ['2.5', '2.5'],
  [' 1.234,5 ', '1234.5'],
  ['1,234.5', '1234.5'],
  ['1 500', '1500'],
  ['1.000.000', '1000000'],
  ['0.500', '0.5'],
  ['0,500', '0.5'],
  ['1234.500', '1234.5'],
  [',5', '0.5'],
  ['50,', '50'],
  ['007', '7'],
])('parseQuantity reads "%s" as %s in every locale', (text, value) => {
  for (const locale of LOCALES) {
    expect(parseQuantity(text, locale)).toEqual({ status: 'valid', value });
  }
});

test.each([
  ['pt-BR', '1.500', '1,500'],
  ['en', '1,500', '1.500'],
] as const)('in %s, "%s" is ambiguous and "%s" is decimal', (locale, ambiguous, decimal) => {
  expect(parseQuantity(ambiguous, locale)).toEqual({
    status: 'ambiguous',
    decimalReading: '1.5',
    groupedReading: '1500',
  });
  expect(parseQuantity(decimal, locale)).toEqual({ status: 'valid', value: '1.5' });
});

test.each([
  ['', 'invalid'],
  [',', 'invalid'],
  ['1e3', 'invalid'],
  ['0x10', 'invalid'],
  ['1,2,3', 'invalid'],
  ['2 5', 'invalid'],
  ['50 ml', 'invalid'],
  ['0,00', 'notPositive'],
  ['-2', 'notPositive'],
  ['1000000000', 'outOfRange'],
  ['0,0000001', 'outOfRange'],
])('parseQuantity reports "%s" as %s', (text, status) => {
  expect(parseQuantity(text, 'pt-BR')).toEqual({ status });
});

test('parseQuantity inverts formatQuantity', () => {
  const valueArbitrary = fc.stringMatching(/^(0|[1-9]\d{0,8})\.\d{0,5}[1-9]$|^[1-9]\d{0,8}$/);
  fc.assert(
    fc.property(valueArbitrary, localeArbitrary, (value, locale) => {
      const text = formatQuantity(value, locale);
      expect(parseQuantity(text, locale)).toEqual({ status: 'valid', value });
    }),
    { seed: 1 },
  );
});

test('every valid result satisfies positiveDecimalSchema', () => {
  const textArbitrary = fc.oneof(fc.string(), fc.stringMatching(/^[\d.,\s-]{0,14}$/));
  fc.assert(
    fc.property(textArbitrary, localeArbitrary, (text, locale) => {
      const quantity = parseQuantity(text, locale);
      return quantity.status !== 'valid' || positiveDecimalSchema.safeParse(quantity.value).success;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
