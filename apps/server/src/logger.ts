import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';
import { ConnectionError } from 'sequelize';

import { AppError } from './errors/app-error';

/** Properties of system, PostgreSQL and SMTP errors that identify a failure and hold no data. */
const LOGGED_PROPERTIES = ['code', 'table', 'column', 'constraint', 'command', 'responseCode'];

/** Other messages can quote row values, SQL or e-mail addresses. */
function hasLoggableMessage(error: Error): boolean {
  return (
    error instanceof AppError ||
    error instanceof ConnectionError ||
    error instanceof TypeError ||
    'syscall' in error
  );
}

function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.name,
    message: hasLoggableMessage(error) ? error.message : undefined,
    ...Object.fromEntries(Object.entries(error).filter(([key]) => LOGGED_PROPERTIES.includes(key))),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: serializeError('parent' in error ? error.parent : error.cause),
  };
}

/** Writes JSON lines. Log an exception under the `error` key, which strips user data from it. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
