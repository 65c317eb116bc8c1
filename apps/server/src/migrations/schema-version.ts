import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';

import { CommandError } from '../errors/command-error';
import { MIGRATIONS } from './migration-list';

export async function listAppliedMigrations(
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
