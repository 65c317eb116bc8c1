import { expect, it } from 'vitest';

import { normalizeSearchText } from './search-text';

it.each([
  ['JOÃO-Ltda.', 'joaoltda'],
  ['Conceição'.normalize('NFD'), 'conceicao'],
  [' São\u00a0Paulo –\tSP\n', 'sao paulo sp'],
  ['12.345.678/0001-90', '12345678000190'],
  ['寿司 🍣 Bar', '寿司 bar'],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
