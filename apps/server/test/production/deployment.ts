import { execFile, spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { getAdapter } from 'axios';
import { vi } from 'vitest';

import { createApiClient } from '@suindara/shared/api/client';

import { createTemporaryDatabase } from '../../../../dev/server/local-database';
import { openDatabase } from '../../src/models/database';
import { createTestEmail } from '../test-server';
import { startSmtpInbox } from './smtp-inbox';

const PACKAGE_DIRECTORY = path.join(import.meta.dirname, '../..');
export const WAIT_OPTIONS = { timeout: 30_000, interval: 20 };

function runNode(nodeArguments: string[], env = process.env) {
  return promisify(execFile)(process.execPath, nodeArguments, { env, cwd: PACKAGE_DIRECTORY });
}

async function spawnServer(entryPath: string, env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [entryPath], { env });
  const exit = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const waitForLog = (pattern: RegExp) =>
    vi.waitUntil(() => {
      const match = pattern.exec(output);
      if (!match && child.exitCode !== null) throw new Error(`the server exited: ${output}`);
      return match;
    }, WAIT_OPTIONS);

  const [, port] = await waitForLog(/"port":(\d+),"msg":"listening"/);
  return {
    baseUrl: `http://127.0.0.1:${port}`,
    getOutput: () => output,
    isRunning: () => !child.killed,
    waitForLog,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}

/** The production build, with its own empty database, media directory and SMTP server. */
export async function createDeployment() {
  // Inside the package, where the bundle resolves its node_modules.
  const directory = path.join(PACKAGE_DIRECTORY, '.data', randomUUID());
  const [temporaryDatabase, smtpInbox] = await Promise.all([
    createTemporaryDatabase(),
    startSmtpInbox(),
    runNode(['scripts/build.mjs', directory]),
  ]);
  const database = openDatabase(temporaryDatabase.url);
  const settings = {
    DATABASE_URL: temporaryDatabase.url,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://app.example.com',
    SMTP_URL: smtpInbox.url,
    MAIL_FROM: 'Suindara <no-reply@example.com>',
    MEDIA_DIRECTORY: path.join(directory, 'media'),
    APP_SECRET: randomBytes(32).toString('hex'),
    // Tells the server's connections from the test's in pg_stat_activity.
    PGAPPNAME: 'server',
  };
  const servers: Awaited<ReturnType<typeof spawnServer>>[] = [];

  let requestCount = 0;
  /** Sends each request to the next running server, like a round-robin load balancer. */
  const api = createApiClient({
    baseUrl: '',
    async adapter(config) {
      const runningServers = servers.filter((server) => server.isRunning());
      if (runningServers.length === 0) throw new Error('no server is running');
      const { baseUrl } = runningServers[requestCount++ % runningServers.length];
      return getAdapter('http')({ ...config, baseURL: baseUrl });
    },
  });

  return {
    api,
    database,
    settings,
    smtpInbox,
    runEntryPoint: (name: string, commandArguments = [], overrides = {}) =>
      runNode([path.join(directory, `${name}.js`), ...commandArguments], {
        ...process.env,
        ...settings,
        ...overrides,
      }),
    async startServer(overrides = {}) {
      const env = { ...process.env, ...settings, ...overrides };
      const server = await spawnServer(path.join(directory, 'main.js'), env);
      servers.push(server);
      return server;
    },
    /** Signs a new user in with the code that arrives over SMTP. */
    async signInAsUser(name: string) {
      const email = createTestEmail(name);
      await api.auth.requestCode({ email });
      const session = await api.auth.verifyCode({ email, code: smtpInbox.getSignInCode(email) });
      return { ...session, api: api.createSessionApi(session.token) };
    },
    async close() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await Promise.all([smtpInbox.stopServer(), database.sequelize.close()]);
      await Promise.all([temporaryDatabase.drop(), rm(directory, { recursive: true })]);
    },
  };
}
