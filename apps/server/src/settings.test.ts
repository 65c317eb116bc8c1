import { expect, test } from 'vitest';

import { readSettings, serverSettingsSchema } from './settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://suindara@db.example.com/suindara',
  PUBLIC_URL: 'https://app.example.com/',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'no-reply@example.com',
  MEDIA_DIRECTORY: '/srv/media',
  APP_SECRET: 'x'.repeat(32),
};

function readServerSettings(overrides) {
  return readSettings(serverSettingsSchema, { ...REQUIRED_SETTINGS, ...overrides });
}

test('defaults to loopback and no trusted proxy, and treats a blank value as absent', () => {
  expect(readServerSettings({ PORT: '', SUBSCRIPTION_URL: ' ' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: 0,
    SUBSCRIPTION_URL: null,
    PUBLIC_URL: 'https://app.example.com',
    MAIL_FROM: { name: 'Suindara', address: 'no-reply@example.com' },
  });
});

test.each([
  [
    'MAIL_FROM',
    '"Equipe Suindara" <a@example.com>',
    { name: 'Equipe Suindara', address: 'a@example.com' },
  ],
  ['TRUST_PROXY', '2', 2],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('parses %s=%s', (name, value, expectedValue) => {
  expect(readServerSettings({ [name]: value })[name]).toEqual(expectedValue);
});

test.each([
  ['DATABASE_URL', 'mysql://root:hunter2@localhost/db'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'suindara.test'],
  ['PUBLIC_URL', 'https://suindara.test/app'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['MAIL_FROM', 'Equipe'],
  ['APP_SECRET', 'hunter2'],
  ['TRUST_PROXY', 'true'],
  ['SUBSCRIPTION_URL', 'javascript:alert(1)'],
])('rejects %s=%s without quoting the value', (name, value) => {
  expect(() => readServerSettings({ [name]: value })).toThrow(
    new RegExp(`^${name} is invalid: it must be .+$`),
  );
  expect(() => readServerSettings({ [name]: value })).not.toThrow(value);
});
