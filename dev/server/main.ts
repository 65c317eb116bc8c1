import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { renderANSI } from 'uqr';
import { z } from 'zod';

import { CommandError } from '@suindara/server/src/errors/command-error';
import { runCommand, waitForStopSignal } from '@suindara/server/src/run-command';
import { signInUser } from '@suindara/server/src/services/accounts/accounts';
import { startPeriodicJobs } from '@suindara/server/src/services/periodic-jobs';
import { portSchema, readSettings } from '@suindara/server/src/settings';
import { createApiClient } from '@suindara/shared/api/client';

import { listDemoLogins } from '../demo/demo-logins';
import { seedDemoData } from '../demo/seed-demo-data';
import { type CapturedMessage, createCapturingMailer } from './capturing-mailer';
import { type DevServer, LOOPBACK_ADDRESS, startDevServer } from './dev-server';
import { assertAppPortIsFree, DEV_DIRECTORY, spawnExpo } from './expo-process';
import { createDatabaseIfAbsent, devDatabaseSettingsSchema } from './local-database';

const devSettingsSchema = devDatabaseSettingsSchema.extend({
  PORT: portSchema.default(3000),
  APP_PORT: portSchema.default(8081),
  MEDIA_DIRECTORY: z.string().default(path.join(DEV_DIRECTORY, '.data/media')),
  /** This computer's address as the phone sees it, when the first network interface is not it. */
  LAN_ADDRESS: z.ipv4('must be an IPv4 address').optional(),
});

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (lanInterface) return lanInterface.address;
  throw new CommandError("No local network found. Join the phone's Wi-Fi, or set LAN_ADDRESS.");
}

function printMessage({ to, subject, code }: CapturedMessage): void {
  console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}`);
}

async function seedEmptyDatabase({ baseUrl, dependencies }: DevServer): Promise<void> {
  if ((await dependencies.database.models.companies.count()) > 0) return;
  console.log('Creating the demo companies...');
  await seedDemoData({
    api: createApiClient({ baseUrl }),
    signIn: (email) => signInUser(dependencies, email),
    now: new Date(),
  });
}

function printSummary(appUrl: string, apiUrl: string): void {
  console.log(`\n  App    ${appUrl}\n  API    ${apiUrl}\n  Inbox  ${apiUrl}/dev/inbox`);
  console.log(
    '\n  Demo logins (one tap on the sign-in screen; codes appear here and in the inbox):',
  );
  for (const { role, email, companyName } of listDemoLogins()) {
    console.log(`    ${role.padEnd(12)}${email.padEnd(22)}${companyName}`);
  }
  console.log('\n  Ctrl+C stops everything.\n');
}

runCommand(async () => {
  const settings = readSettings(devSettingsSchema);
  const isOnLan = process.argv.includes('--lan');
  const hostname = isOnLan ? (settings.LAN_ADDRESS ?? findLanAddress()) : 'localhost';
  const apiUrl = `http://${hostname}:${settings.PORT}`;

  await assertAppPortIsFree(settings.APP_PORT);
  await createDatabaseIfAbsent(settings.DATABASE_URL);
  const server = await startDevServer({
    databaseUrl: settings.DATABASE_URL,
    mediaDirectory: settings.MEDIA_DIRECTORY,
    host: isOnLan ? '0.0.0.0' : LOOPBACK_ADDRESS,
    port: settings.PORT,
    publicUrl: apiUrl,
    mailer: createCapturingMailer(printMessage),
  });
  // Listen before seeding, so that Ctrl+C cannot leave the demo companies incomplete.
  const stopSignal = waitForStopSignal();
  await seedEmptyDatabase(server);
  const stopPeriodicJobs = startPeriodicJobs(server.dependencies);

  const expoProcess = spawnExpo({ port: settings.APP_PORT, apiUrl, isOnLan });
  void stopSignal.then(() => expoProcess.kill());
  printSummary(`http://${hostname}:${settings.APP_PORT}`, apiUrl);
  if (isOnLan) {
    const expoGoUrl = `exp://${hostname}:${settings.APP_PORT}`;
    console.log(`${renderANSI(expoGoUrl)}\n\n  Scan with Expo Go, or open ${expoGoUrl} in it.`);
    console.log('  Anyone on this network can sign in as any user while this runs.\n');
  }

  await once(expoProcess, 'exit');
  await stopPeriodicJobs();
  await server.close();
  process.exitCode = expoProcess.exitCode ?? 0;
});
