import { expect, test } from 'vitest';

import { formatTaxId, isValidTaxId } from './tax-id';

test.each([
  ['52998224725', '529.982.247-25'],
  [' 529 982 247 25 ', '529.982.247-25'],
  ['11222333000181', '11.222.333/0001-81'],
  ['12abc34501de35', '12.ABC.345/01DE-35'],
])('accepts %s and formats it as %s', (text, expectedText) => {
  expect(isValidTaxId(text)).toBe(true);
  expect(formatTaxId(text)).toBe(expectedText);
});

test('reports wrong check digits and keeps text of another shape', () => {
  expect(isValidTaxId('529.982.247-26')).toBe(false);
  expect(isValidTaxId('isento')).toBe(false);
  expect(formatTaxId('isento')).toBe('isento');
});
