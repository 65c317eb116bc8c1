import { runMigrations } from './migrations/migrator';
import { assertSchemaIsCurrent } from './migrations/schema-version';
import { openDatabase } from './models/database';
import { runCommand } from './run-command';
import { databaseSettingsSchema, readSettings } from './settings';

runCommand(async () => {
  const { sequelize } = openDatabase(readSettings(databaseSettingsSchema).DATABASE_URL);
  const appliedNames = await runMigrations(sequelize);
  for (const name of appliedNames) console.log(`Applied ${name}.`);
  await assertSchemaIsCurrent(sequelize);
  console.log('The database is up to date.');
  await sequelize.close();
});
