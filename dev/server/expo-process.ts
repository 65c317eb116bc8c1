import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { CommandError } from '@suindara/server/src/errors/command-error';

export const DEV_DIRECTORY = path.join(__dirname, '..');

interface ExpoOptions {
  port: number;
  apiUrl: string;
  isOnLan: boolean;
}

/** Expo would otherwise prompt for another port, or give up without a terminal. */
export async function assertAppPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port, 'localhost');
  await once(server, 'listening').catch(() => {
    throw new CommandError(`Port ${port} is in use. Set APP_PORT to a free port.`);
  });
  await once(server.close(), 'close');
}

/** Starts the bundler of the development app, without an Expo account or telemetry. */
export function spawnExpo({ port, apiUrl, isOnLan }: ExpoOptions): ChildProcess {
  const expoArguments = ['start', '--port', String(port), isOnLan ? '--lan' : '--localhost'];
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      ...(isOnLan && { REACT_NATIVE_PACKAGER_HOSTNAME: new URL(apiUrl).hostname }),
    },
  });
}
