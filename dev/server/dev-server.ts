import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApp } from '@suindara/server/src/app';
import { startHttpServer } from '@suindara/server/src/http-server';
import { createLogger } from '@suindara/server/src/logger';
import { runMigrations } from '@suindara/server/src/migrations/migrator';
import { openDatabase } from '@suindara/server/src/models/database';
import type { AppConfig, ServerDependencies } from '@suindara/server/src/services/dependencies';
import { createFileMediaStore } from '@suindara/server/src/services/media-store';
import { createPdfRenderer } from '@suindara/server/src/services/pdf-renderer';
import { readSettings, serverSettingsSchema } from '@suindara/server/src/settings';
import { systemClock } from '@suindara/shared/formats/clock';

import { type CapturingMailer, createCapturingMailer } from './capturing-mailer';
import { createDevRouter } from './dev.router';
import { createInboxRouter } from './inbox.router';
import { createTemporaryDatabase } from './local-database';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const { CHROMIUM_PATH } = readSettings(serverSettingsSchema.pick({ CHROMIUM_PATH: true }));

export interface DevServerOptions
  extends
    Partial<Pick<ServerDependencies, 'clock' | 'logger' | 'pdfRenderer'>>,
    Partial<AppConfig> {
  host?: string;
  /** The system chooses a free port by default. */
  port?: number;
  mailer?: CapturingMailer;
}

interface ServerStorage {
  databaseUrl: string;
  mediaDirectory: string;
}

export interface DevServer extends ServerStorage {
  baseUrl: string;
  dependencies: ServerDependencies;
  mailer: CapturingMailer;
  close: () => Promise<void>;
}

/** Migrates the database and starts the real app, with a capturing mailer and the /dev routes. */
export async function startDevServer({
  databaseUrl,
  mediaDirectory,
  host = LOOPBACK_ADDRESS,
  port = 0,
  mailer = createCapturingMailer(),
  clock = systemClock,
  logger = createLogger('warn'),
  pdfRenderer = createPdfRenderer({ chromiumPath: CHROMIUM_PATH, logger }),
  ...config
}: DevServerOptions & ServerStorage): Promise<DevServer> {
  const database = openDatabase(databaseUrl);
  await runMigrations(database.sequelize);
  const httpServer = await startHttpServer(host, port);
  const baseUrl = `http://${LOOPBACK_ADDRESS}:${httpServer.port}`;
  const dependencies: ServerDependencies = {
    config: {
      publicUrl: baseUrl,
      appSecret: 'development',
      subscriptionUrl: null,
      trustProxy: 0,
      webDirectory: null,
      ...config,
    },
    database,
    mailer,
    mediaStore: createFileMediaStore(mediaDirectory),
    pdfRenderer,
    logger,
    clock,
  };
  const devRouters = [createDevRouter(dependencies), createInboxRouter(mailer)];
  httpServer.setRequestListener(createApp(dependencies, devRouters));

  return {
    baseUrl,
    databaseUrl,
    mediaDirectory,
    dependencies,
    mailer,
    async close() {
      await httpServer.close();
      await Promise.all([pdfRenderer.close(), database.sequelize.close()]);
    },
  };
}

/** A dev server on its own database and media directory, both of which `close` deletes. */
export async function startTemporaryServer(options: DevServerOptions = {}): Promise<DevServer> {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'suindara-media-'));
  const deleteStorage = (): Promise<unknown> =>
    Promise.all([database.drop(), rm(mediaDirectory, { recursive: true, force: true })]);
  try {
    const server = await startDevServer({ ...options, databaseUrl: database.url, mediaDirectory });
    return { ...server, close: () => server.close().finally(deleteStorage) };
  } catch (error) {
    await deleteStorage();
    throw error;
  }
}
