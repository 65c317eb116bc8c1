// Compiles each schema on its first use. It must precede every module that defines one.
import 'zod/compile';

import { access, constants, mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { systemClock } from '@suindara/shared/formats/clock';

import { createApp } from './app';
import { CommandError } from './errors/command-error';
import { startHttpServer } from './http-server';
import { createLogger } from './logger';
import { assertSchemaIsCurrent } from './migrations/schema-version';
import { openDatabase } from './models/database';
import { runCommand, waitForStopSignal } from './run-command';
import type { ServerDependencies } from './services/dependencies';
import { createSmtpMailer } from './services/mailer';
import { createFileMediaStore } from './services/media-store';
import { createPdfRenderer } from './services/pdf-renderer';
import { startPeriodicJobs } from './services/periodic-jobs';
import { readSettings, serverSettingsSchema } from './settings';

const WEB_DIRECTORY = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));

async function prepareMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new CommandError(`MEDIA_DIRECTORY is invalid: ${directory} is not writable (${code}).`);
  }
}

runCommand(async () => {
  const settings = readSettings(serverSettingsSchema);
  const logger = createLogger('info');
  const database = openDatabase(settings.DATABASE_URL);
  await assertSchemaIsCurrent(database.sequelize);
  await prepareMediaDirectory(settings.MEDIA_DIRECTORY);

  const dependencies: ServerDependencies = {
    config: {
      publicUrl: settings.PUBLIC_URL,
      appSecret: settings.APP_SECRET,
      subscriptionUrl: settings.SUBSCRIPTION_URL,
      trustProxy: settings.TRUST_PROXY,
      webDirectory: WEB_DIRECTORY,
    },
    database,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStore: createFileMediaStore(settings.MEDIA_DIRECTORY),
    pdfRenderer: createPdfRenderer({ chromiumPath: settings.CHROMIUM_PATH, logger }),
    logger,
    clock: systemClock,
  };
  const httpServer = await startHttpServer(settings.HOST, settings.PORT);
  httpServer.setRequestListener(createApp(dependencies));
  const stopPeriodicJobs = startPeriodicJobs(dependencies);
  const stopSignal = waitForStopSignal();
  logger.info({ host: settings.HOST, port: httpServer.port }, 'listening');

  logger.info({ signal: await stopSignal }, 'shutting down');
  await Promise.all([httpServer.close(), stopPeriodicJobs()]);
  await Promise.all([dependencies.pdfRenderer.close(), database.sequelize.close()]);
});
