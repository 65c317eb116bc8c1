import { ConnectionError } from 'sequelize';

import { CommandError } from './errors/command-error';

function describeFailure(error: unknown): unknown {
  if (error instanceof CommandError) return error.message;
  if (!(error instanceof ConnectionError)) return error;
  // The message is empty when every address of the host name refused the connection.
  const reason = error.message || error.name;
  return `Cannot connect to PostgreSQL (${reason}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.`;
}

/** Runs the main function of an entry point, and exits with status 1 when it fails. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(describeFailure(error));
    process.exit(1);
  });
}

/** The listeners stay, because a terminal and npm each deliver the same Ctrl+C. */
export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
