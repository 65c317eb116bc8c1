import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';

import { CommandError } from '../errors/command-error';
import { MIGRATIONS } from './migration-list';

async function listAppliedMigrations(
  sequelize: Sequelize,
  transaction?: Transaction,
): Promise<string[]> {
  if (!(await sequelize.getQueryInterface().tableExists('migrations', { transaction }))) return [];
  const rows = await sequelize.query<{ name: string }>('SELECT name FROM migrations', {
    type: QueryTypes.SELECT,
    transaction,
  });
  return rows.map(({ name }) => name);
}

/** Unlike SequelizeStorage, records a migration in the transaction that applies it. */
function createStorage(sequelize: Sequelize, transaction: Transaction): UmzugStorage {
  return {
    executed: () => listAppliedMigrations(sequelize, transaction),
    async logMigration({ name }) {
      await sequelize.query('INSERT INTO migrations VALUES ($1)', { bind: [name], transaction });
    },
    unlogMigration: ({ name }) => Promise.reject(new Error(`migration ${name} is irreversible`)),
  };
}

/** Applies all pending migrations or none, and returns their names. */
export function runMigrations(sequelize: Sequelize): Promise<string[]> {
  return sequelize.transaction(async (transaction) => {
    // The advisory lock keeps two machines that deploy at once from applying a migration twice.
    await sequelize.query(
      `SELECT pg_advisory_xact_lock(hashtext('migrations'));
       CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`,
      { transaction },
    );
    const umzug = new Umzug({
      migrations: MIGRATIONS.map(({ name, sql }) => ({
        name,
        up: () => sequelize.query(sql, { transaction }),
      })),
      storage: createStorage(sequelize, transaction),
      logger: undefined,
    });
    return (await umzug.up()).map(({ name }) => name);
  });
}

export async function assertSchemaIsCurrent(sequelize: Sequelize): Promise<void> {
  const appliedNames = await listAppliedMigrations(sequelize);
  const knownNames = MIGRATIONS.map(({ name }) => name);
  const unknownNames = appliedNames.filter((name) => !knownNames.includes(name));
  if (unknownNames.length > 0) {
    throw new CommandError(
      `The database has migrations of a newer release (${unknownNames.join(', ')}). Deploy that release.`,
    );
  }
  const pendingNames = knownNames.filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new CommandError(
      `The database has pending migrations (${pendingNames.join(', ')}). Run "npm run migrate".`,
    );
  }
}
