import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { ApiError } from '@suindara/shared/api/api-error';
import { warrantyDaysSchema } from '@suindara/shared/schemas/catalog';
import {
  batchExpirySchema,
  dateSchema,
  emailSchema,
  idSchema,
  requiredTextSchema,
} from '@suindara/shared/schemas/fields';

import en from './en/namespaces';
import ptBR from './pt-BR/namespaces';
import { translateError } from './translate-error';
import { translateIssue } from './translate-issue';

vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'pt-PT', languageCode: 'pt' }],
}));

function listPlaceholders(resource: object | string, key = ''): string[] {
  if (typeof resource !== 'string') {
    return Object.entries(resource).flatMap(([name, child]) =>
      listPlaceholders(child, `${key}.${name}`),
    );
  }
  return [...resource.matchAll(/{{(\w+)/g)].map(([, name]) => `${key}: ${name}`);
}

it('interpolates the same values in both languages', () => {
  expect(new Set(listPlaceholders(ptBR))).toEqual(new Set(listPlaceholders(en)));
});

describe('translateIssue', () => {
  it.each([
    ['   ', 'Campo obrigatório', requiredTextSchema],
    [null, 'Campo obrigatório', idSchema],
    ['x'.repeat(201), 'Use no máximo 200 caracteres', requiredTextSchema],
    ['ana@', 'Informe um e-mail como nome@empresa.com.br', emailSchema],
    ['31/02/2027', 'Informe a data no formato DD/MM/AAAA', dateSchema],
    ['13/2026', 'Informe a validade no formato MM/AAAA', batchExpirySchema],
    [4000, 'Informe 3650 ou menos', warrantyDaysSchema],
    [[], 'Selecione pelo menos um', z.array(idSchema).min(1)],
  ])('translates case %# to the text that says how to fix it', (input, expectedMessage, schema) => {
    const { error } = schema.safeParse(input, { error: translateIssue });

    expect(error?.issues[0].message).toBe(expectedMessage);
  });
});

describe('translateError', () => {
  it('rounds Retry-After up to minutes', () => {
    const error = new ApiError('rate_limited', 'limit reached', { retryAfterSeconds: 61 });

    expect(translateError(error)).toBe('Muitas tentativas. Tente de novo em 2 minutos.');
  });

  it('translates the code of any error', () => {
    expect(translateError({ code: 'invite_used' })).toBe(ptBR.errors.codes.invite_used);
  });

  it.each([new Error('ENOENT'), { code: 'code_of_a_newer_server' }, null])(
    'hides the technical detail of %o',
    (error) => {
      expect(translateError(error)).toBe(ptBR.errors.unknown);
    },
  );
});
