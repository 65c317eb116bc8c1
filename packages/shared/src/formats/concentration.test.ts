import fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeAppliedConcentration } from './concentration';

test.each([
  ['25 g/L', '10 ml/L', '0,025%'],
  ['25g/l', '10ML / L', '0,025%'],
  ['2,5% p/v', '100 ml em 10 litros de água', '0,025%'],
  ['2.5 % (m/v)', '10 ml por litro', '0,025%'],
  ['2,5%', '1:100', '0,025%'],
  ['2,5%', '1% em água', '0,025%'],
  ['400 g/kg', '25 g/10 L', '0,1%'],
  ['25 g/L', '10 ml/3 L', '0,008333%'],
  ['0,005%', 'Pronto para uso', '0,005%'],
  ['50 mg/kg', 'Ready to use', '0,005%'],
])('%s at %s is %s', (concentration, dilution, expected) => {
  expect(computeAppliedConcentration(concentration, dilution, 'pt-BR')).toBe(expected);
});

test('the result uses the decimal separator of the locale', () => {
  expect(computeAppliedConcentration('25 g/L', '10 ml per liter', 'en')).toBe('0.025%');
});

test.each([
  ['free text', '25 g/L', 'conforme rótulo'],
  ['a range', '25 g/L', '5-10 ml/L'],
  ['two active ingredients', '21% + 10,5%', '4 ml/L'],
  ['an unknown density', '25 g/L', '10 g/L'],
  ['an ambiguous amount', '12%', '200 ml/1.000 L'],
  ['an ambiguous ratio', '12%', '1:2'],
  ['a zero volume', '25 g/L', '10 ml/0 L'],
  ['more than 100%', '250%', '10 ml/L'],
])('%s gives no result', (_description, concentration, dilution) => {
  expect(computeAppliedConcentration(concentration, dilution, 'pt-BR')).toBeNull();
});

test('scaling both sides of the dilution keeps the result', () => {
  const amountArbitrary = fc.integer({ min: 1, max: 999 });
  fc.assert(
    fc.property(amountArbitrary, amountArbitrary, amountArbitrary, (grams, dose, liters) => {
      const compute = (dilution: string) =>
        computeAppliedConcentration(`${grams} g/L`, dilution, 'en');
      expect(compute(`${dose} ml/L`)).toMatch(/^\d+(\.\d+)?%$/);
      expect(compute(`${dose * liters} ml/${liters} L`)).toBe(compute(`${dose} ml/L`));
    }),
    { seed: 1 },
  );
});

test('arbitrary text gives a percentage or null', () => {
  const textArbitrary = fc.oneof(
    fc.string(),
    fc.stringMatching(/^[\d.,]{0,6} ?(%|(mg|g|ml)\/[\d.,]{0,4}(L|kg))$/),
  );
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (concentration, dilution) => {
      const result = computeAppliedConcentration(concentration, dilution, 'pt-BR');
      return result === null || /^\d+(,\d+)?%$/.test(result);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
