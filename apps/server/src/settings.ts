import { z } from 'zod';

import { CommandError } from './errors/command-error';
import type { Mailbox } from './services/mailer';

const MIN_APP_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, hostname: /./, error: `must be a URL such as ${example}`, abort: true });
}

function parseMailbox(text: string): Mailbox {
  const [, name, address = text] = /^"?(.*?)"?\s*<(.+)>$/.exec(text) ?? [];
  return { name: name || 'Suindara', address };
}

const MAILBOX_ERROR = 'must be an address such as "Suindara <no-reply@example.com>"';
const mailboxSchema = z
  .string(MAILBOX_ERROR)
  .transform(parseMailbox)
  .refine(({ address }) => z.regexes.html5Email.test(address), MAILBOX_ERROR);

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

// "true" is refused: it would trust an X-Forwarded-For header that the caller wrote.
const trustProxySchema = z
  .string()
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : text.split(/\s*,\s*/)))
  .refine(
    (value) => typeof value === 'number' || z.array(proxyAddressSchema).safeParse(value).success,
    'must be the number of proxies, or their addresses and subnets separated by commas',
  );

export const portSchema = z.coerce
  .number(`must be an integer from 0 to ${MAX_PORT}`)
  .int()
  .min(0)
  .max(MAX_PORT);

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL such as postgres://user:password@host:5432/database',
  }),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  PORT: portSchema.default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://app.example.com')
    .refine((url) => new URL(url).pathname === '/', 'must be an origin, without a path')
    .transform((url) => new URL(url).origin),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: mailboxSchema,
  MEDIA_DIRECTORY: z.string('must be the path of the directory for uploaded images'),
  APP_SECRET: z
    .string(`must be at least ${MIN_APP_SECRET_LENGTH} random characters (openssl rand -hex 32)`)
    .min(MIN_APP_SECRET_LENGTH),
  CHROMIUM_PATH: z.string().optional(),
  TRUST_PROXY: trustProxySchema.default(0),
  SUBSCRIPTION_URL: createUrlSchema(/^https?$/, 'https://example.com/subscribe')
    .nullable()
    .default(null),
});

/** Lists every missing or invalid setting in one error, without values, which may be secrets. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv = process.env,
): Settings {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${values[name] ? 'invalid' : 'missing'}: it ${message}.`;
  });
  throw new CommandError([...new Set(lines)].join('\n'));
}
