import { expect, test } from 'vitest';

import { buildCallUrl, buildWhatsAppUrl, isValidPhone } from './phone';

test.each([
  ['(11) 98765-4321', 'tel:+5511987654321'],
  ['+55 11 3456 7890', 'tel:+551134567890'],
  ['(55) 99876-5432', 'tel:+5555998765432'],
  ['55 3222-1234', 'tel:+555532221234'],
  ['0800 722 6001', 'tel:08007226001'],
  ['(11) 3456-7890 / (11) 98765-4321', 'tel:+551134567890'],
  ['3456-7890', 'tel:34567890'],
])('buildCallUrl converts %s to %s', (text, expectedUrl) => {
  expect(buildCallUrl(text)).toBe(expectedUrl);
});

test('isValidPhone requires an area code', () => {
  expect(isValidPhone('11987654321')).toBe(true);
  expect(isValidPhone('8765-4321')).toBe(false);
});

test('buildWhatsAppUrl encodes the message and omits an absent recipient', () => {
  expect(buildWhatsAppUrl('(11) 98765-4321', 'A & B')).toBe(
    'https://wa.me/5511987654321?text=A%20%26%20B',
  );
  expect(buildWhatsAppUrl(null, 'Olá')).toBe('https://wa.me/?text=Ol%C3%A1');
});
