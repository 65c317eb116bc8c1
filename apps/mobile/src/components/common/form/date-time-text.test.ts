import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays } from '@suindara/shared/formats/calendar-date';
import { LOCALES } from '@suindara/shared/schemas/company';

import {
  formatDateText,
  maskDateText,
  maskTimeText,
  parseDateText,
  parseTimeText,
} from './date-time-text';

function typeCharacters(characters: string, maskText: (text: string) => string) {
  return [...characters].reduce((text, character) => maskText(text + character), '');
}

describe('parseDateText', () => {
  it.each(['05/03/2027', '5/3/27', '05032027', '05-03-2027', '5.3.2027', ' 05/03/2027 '])(
    'reads %j as day first in pt-BR and month first in en',
    (text) => {
      expect(parseDateText(text, 'pt-BR')).toBe('2027-03-05');
      expect(parseDateText(text, 'en')).toBe('2027-05-03');
      expect(parseDateText(typeCharacters(text, maskDateText), 'pt-BR')).toBe('2027-03-05');
    },
  );

  it.each(LOCALES)('reads an ISO date in %s', (locale) => {
    expect(parseDateText('2027-03-05', locale)).toBe('2027-03-05');
  });

  it.each(['', '05/03', '05/03/202', '29/02/2027', '31/04/2027', '01/13/2027', 'amanhã'])(
    'returns null for %j',
    (text) => {
      expect(parseDateText(text, 'pt-BR')).toBeNull();
    },
  );

  it('round-trips any date typed as digits only', () => {
    const property = fc.property(
      fc.nat(36_500),
      fc.constantFrom(...LOCALES),
      (dayCount, locale) => {
        const date = addDays('1990-01-01', dayCount);
        const expectedText = formatDateText(date, locale);

        expect(typeCharacters(expectedText.replaceAll('/', ''), maskDateText)).toBe(expectedText);
        expect(parseDateText(expectedText, locale)).toBe(date);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('parseTimeText', () => {
  it.each([
    ['8', '08:00'],
    ['14h', '14:00'],
    ['830', '08:30'],
    ['0830', '08:30'],
    ['8h30', '08:30'],
    ['8:30', '08:30'],
    ['14.15', '14:15'],
    ['2359', '23:59'],
  ])('reads %j as %s', (text, expectedTime) => {
    expect(parseTimeText(typeCharacters(text, maskTimeText))).toBe(expectedTime);
  });

  it.each(['', '24', '8:5', '12:60', '2:30 pm'])('returns null for %j', (text) => {
    expect(parseTimeText(text)).toBeNull();
  });
});
