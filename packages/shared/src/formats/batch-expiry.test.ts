import fc from 'fast-check';
import { expect, test } from 'vitest';

import { batchExpirySchema } from '../schemas/fields';
import { isBatchExpired, normalizeBatchExpiry } from './batch-expiry';

function typeCharacters(text: string) {
  return [...text].reduce((value, character) => normalizeBatchExpiry(value + character), '');
}

test.each(['032027', '32027', '03/2027', '3/2027', '03-2027', '03.2027', ' 03 / 2027 '])(
  '"%s" becomes 03/2027, typed or pasted',
  (text) => {
    expect(normalizeBatchExpiry(text)).toBe('03/2027');
    expect(typeCharacters(text)).toBe('03/2027');
  },
);

test.each(['13/2026', '132026', '00/2026', '03/27', '2027-03', '202703', '15/03/2027', 'mar/2027'])(
  '"%s" stays invalid, typed or pasted',
  (text) => {
    expect(batchExpirySchema.safeParse(normalizeBatchExpiry(text)).success).toBe(false);
    expect(batchExpirySchema.safeParse(typeCharacters(text)).success).toBe(false);
  },
);

test('normalizeBatchExpiry is idempotent and keeps every significant digit', () => {
  const getDigits = (text: string) => text.replace(/\D/g, '').replace(/^0+/, '');
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.stringMatching(/^[\d/ .-]{0,9}$/)), (text) => {
      const normalizedText = normalizeBatchExpiry(text);
      expect(normalizeBatchExpiry(normalizedText)).toBe(normalizedText);
      expect(getDigits(normalizedText)).toBe(getDigits(text));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['02/2027', true],
  ['12/2026', true],
  ['03/2027', false],
  ['01/2028', false],
])('isBatchExpired(%s) on 2027-03-31 is %s', (batchExpiry, expected) => {
  expect(isBatchExpired(batchExpiry, '2027-03-31')).toBe(expected);
});
