import { expect, it } from 'vitest';

import { LOCALES } from '../../schemas/company';
import { getDocumentLanguage } from './document-texts';

it.each([
  [0, '0 (zero) dias', '0 (zero) days'],
  [1, '1 (um) dia', '1 (one) day'],
  [90, '90 (noventa) dias', '90 (ninety) days'],
  [365, '365 (trezentos e sessenta e cinco) dias', '365 (three hundred sixty-five) days'],
  [1000, '1000 (mil) dias', '1000 (one thousand) days'],
  [1095, '1095 (mil e noventa e cinco) dias', '1095 (one thousand ninety-five) days'],
  [1800, '1800 (mil e oitocentos) dias', '1800 (one thousand eight hundred) days'],
  [1460, '1460 (mil quatrocentos e sessenta) dias', '1460 (one thousand four hundred sixty) days'],
])('writes a period of %i days in words', (dayCount, ...expectedTexts) => {
  expect(LOCALES.map((locale) => getDocumentLanguage(locale).texts.formatPeriod(dayCount))).toEqual(
    expectedTexts,
  );
});

it('makes none of the claims that article 22 bans', () => {
  expect(JSON.stringify(LOCALES.map(getDocumentLanguage))).not.toMatch(
    /segur[oa]|atóxic|inócu|natural|aprovad|safe|non-toxic|harmless|approved/i,
  );
});
