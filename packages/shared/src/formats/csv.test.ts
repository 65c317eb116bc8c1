import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { formatCsvRow } from './csv';

describe('formatCsvRow', () => {
  const values = ['João', { decimal: '1234.5' }, { date: '2026-03-10' }, 0, null];

  it('uses semicolons, decimal commas and day-first dates in Portuguese', () => {
    expect(formatCsvRow(values, 'pt-BR')).toBe('João;1234,5;10/03/2026;0;\r\n');
  });

  it('uses commas, decimal points and ISO dates in English', () => {
    expect(formatCsvRow(values, 'en')).toBe('João,1234.5,2026-03-10,0,\r\n');
  });

  it.each(['=1+1', '+55 11 3456 7890', '-2+3', '@SUM(A1)', '  =1', '＝1'])(
    'marks %j as text',
    (text) => {
      expect(formatCsvRow([text], 'pt-BR')).toBe(`'${text}\r\n`);
    },
  );

  it.each(['00451', '24E05', '1:100', '12/24', '3222300120011'])(
    'marks the code %j as text with no visible character',
    (text) => {
      expect(formatCsvRow([text], 'pt-BR')).toBe(`"${text}\t"\r\n`);
    },
  );

  it.each(['0', '128', 'T-3', '08/2027', '012.345.678-90', 'L2405-A'])(
    'keeps %j as it is',
    (text) => {
      expect(formatCsvRow([text], 'pt-BR')).toBe(`${text}\r\n`);
    },
  );

  it.each([
    ['pt-BR', ';'],
    ['en', ','],
  ] as const)('round-trips any text in %s and never yields a formula', (locale, delimiter) => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'=+-@",;\t\r\n a1ç🦉') });
    const property = fc.property(fc.array(textArbitrary, { minLength: 2 }), (texts) => {
      const [cells] = Papa.parse(formatCsvRow(texts, locale), { delimiter, newline: '\r\n' }).data;

      expect(cells.map((cell) => cell.replace(/^'/, ''))).toEqual(texts);
      expect(cells.filter((cell) => /^\s*[=+@-]/.test(cell))).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });
});
