import { expect, it } from 'vitest';

import { buildDocumentName } from './printable-document';

it.each([
  ['Açougue São João & Cia.', 'OS-Acougue-Sao-Joao-Cia'],
  ["Caixa d'Água", 'OS-Caixa-dAgua'],
  ['../"a"\r\n/b', 'OS-a-b'],
  ['🐀', 'OS'],
  ['x'.repeat(200), `OS-${'x'.repeat(60)}`],
])('names a file after %j', (clientName, expectedName) => {
  expect(buildDocumentName('OS', clientName)).toBe(expectedName);
});
