import type { Sequelize, Transaction } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';

import { MIGRATIONS } from './migration-list';
import { listAppliedMigrations } from './schema-version';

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
