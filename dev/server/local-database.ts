import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { CommandError } from '@suindara/server/src/errors/command-error';
import { openDatabase } from '@suindara/server/src/models/database';
import { databaseSettingsSchema, readSettings } from '@suindara/server/src/settings';

/** Where Linux distributions, and Homebrew or source builds, put PostgreSQL's socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const SQLSTATE = { invalidCatalogName: '3D000', insufficientPrivilege: '42501' };

/**
 * The local PostgreSQL as the operating system user. It prefers the Unix socket, because
 * distributions ask for a password over TCP and for none over the socket.
 */
function buildLocalDatabaseUrl(): string {
  const url = new URL('postgres://localhost/suindara_dev');
  url.username = userInfo().username;
  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.5432`));
  if (socketDirectory) url.searchParams.set('host', socketDirectory);
  return url.href;
}

export const devDatabaseSettingsSchema = databaseSettingsSchema.extend({
  DATABASE_URL: databaseSettingsSchema.shape.DATABASE_URL.default(buildLocalDatabaseUrl),
});

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

function getSqlState(error: unknown): string | undefined {
  return (error as { parent?: { code?: string } }).parent?.code;
}

export async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const { sequelize } = openDatabase(databaseUrl);
  await sequelize.query(sql).finally(() => sequelize.close());
}

/** Runs the statement from the `postgres` database, since it cannot run inside its target. */
export function runMaintenanceStatement(
  databaseUrl: string,
  buildSql: (quotedName: string) => string,
): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const sql = buildSql(`"${name.replaceAll('"', '""')}"`);
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

async function createDatabase(databaseUrl: string): Promise<void> {
  try {
    await runMaintenanceStatement(databaseUrl, (name) => `CREATE DATABASE ${name}`);
  } catch (error) {
    if (getSqlState(error) !== SQLSTATE.insufficientPrivilege) throw error;
    throw new CommandError(
      'The PostgreSQL role may not create databases. Grant it CREATEDB, or set DATABASE_URL to a role that has it.',
    );
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  await runStatement(databaseUrl, 'SELECT 1').catch((error: unknown) => {
    if (getSqlState(error) !== SQLSTATE.invalidCatalogName) throw error;
    return createDatabase(databaseUrl);
  });
}

/** An empty database with a random name, beside the development one. */
export async function createTemporaryDatabase(): Promise<{
  url: string;
  drop: () => Promise<void>;
}> {
  const name = `suindara_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(readSettings(devDatabaseSettingsSchema).DATABASE_URL, name);
  await createDatabase(url);
  return {
    url,
    drop: () =>
      runMaintenanceStatement(url, (quotedName) => `DROP DATABASE ${quotedName} WITH (FORCE)`),
  };
}
