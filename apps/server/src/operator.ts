import { systemClock } from '@suindara/shared/formats/clock';
import { getSubscriptionStatus } from '@suindara/shared/rules/subscription';
import { dateSchema, idSchema } from '@suindara/shared/schemas/fields';

import { CommandError } from './errors/command-error';
import { assertSchemaIsCurrent } from './migrations/schema-version';
import { type Database, openDatabase } from './models/database';
import { runCommand } from './run-command';
import { revokeUserSessions } from './services/accounts/sessions';
import { findEndOfCompanyDay, searchCompanies } from './services/companies/company-directory';
import { setSubscriptionDates } from './services/companies/subscription';
import { markDatabaseRestored } from './services/sync/mark-restored';
import { databaseSettingsSchema, readSettings } from './settings';

const USAGE = `Usage: npm run operator -- <command>

  list-companies [text]                     Find companies by name, tax id or admin address
  set-subscription <companyId> <YYYY-MM-DD> Set the last paid day; a past day ends the subscription
  revoke-sessions <email>                   Sign a user out of every device
  mark-restored                             Run once after restoring a backup`;

async function listCompanies(database: Database, searchText = ''): Promise<void> {
  const now = systemClock.getNow().toISOString();
  const companies = await searchCompanies(database, searchText);
  if (companies.length === 0) throw new CommandError(`No company matches "${searchText}".`);
  console.table(companies.map((row) => ({ ...row, status: getSubscriptionStatus(row, now) })));
}

async function setSubscription(database: Database, companyId = '', date = ''): Promise<void> {
  if (!idSchema.safeParse(companyId).success) {
    throw new CommandError(`companyId "${companyId}" is not a UUID. Find it with list-companies.`);
  }
  if (!dateSchema.safeParse(date).success) {
    throw new CommandError(`date "${date}" is not a calendar date in the form YYYY-MM-DD.`);
  }
  const subscriptionExpiresAt = await findEndOfCompanyDay(database, companyId, date);
  if (!subscriptionExpiresAt) throw new CommandError(`Company ${companyId} does not exist.`);
  const { name, subscriptionStatus } = await setSubscriptionDates(
    { database, clock: systemClock },
    companyId,
    { subscriptionExpiresAt },
  );
  console.log(`${name}: ${subscriptionStatus}; subscriptionExpiresAt is ${subscriptionExpiresAt}.`);
}

async function revokeSessions(database: Database, email = ''): Promise<void> {
  const user = await database.models.users.findOne({ where: { email: email.toLowerCase() } });
  if (!user) throw new CommandError(`No user has the address "${email}".`);
  console.log(`Sessions revoked: ${await revokeUserSessions(database, user.get().id)}.`);
}

async function markRestored(database: Database): Promise<void> {
  await markDatabaseRestored(database);
  console.log('Every device will pull its data again, and order numbers skip ahead.');
}

const HANDLERS_BY_COMMAND = new Map<
  string,
  (database: Database, ...values: string[]) => Promise<void>
>([
  ['list-companies', listCompanies],
  ['set-subscription', setSubscription],
  ['revoke-sessions', revokeSessions],
  ['mark-restored', markRestored],
]);

runCommand(async () => {
  const [command = '', ...commandArguments] = process.argv.slice(2);
  const handleCommand = HANDLERS_BY_COMMAND.get(command);
  if (!handleCommand) throw new CommandError(USAGE);
  const database = openDatabase(readSettings(databaseSettingsSchema).DATABASE_URL);
  await assertSchemaIsCurrent(database.sequelize);
  await handleCommand(database, ...commandArguments);
  await database.sequelize.close();
});
