import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { AppError } from '../errors/app-error';
import type { Database } from '../models/database';
import type { ServerDependencies } from './dependencies';
import { computeHmac } from './hmac';

/** At most `maxCount` events per subject in a fixed window, counted across server processes. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

function createLimiter({ sequelize }: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: sequelize,
    storeType: 'sequelize',
    tableName: 'rateLimits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMs / 1000,
  });
}

/**
 * Counts one event of `subject` (a user id, an e-mail address or an IP address) and rejects with
 * `rate_limited` above the limit. It takes its own connection: call it outside transactions.
 */
export async function consumeRateLimit(
  { database, config }: ServerDependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(database, limit).consume(computeHmac(config, subject));
  } catch (cause) {
    if (!(cause instanceof RateLimiterRes)) {
      throw new AppError('database_unavailable', 'the rate limit store is unavailable', { cause });
    }
    throw new AppError(
      'rate_limited',
      `rate limit ${limit.name} (${limit.maxCount} per ${limit.windowMs / 1000} s) exceeded`,
      { retryAfterSeconds: Math.max(1, Math.ceil(cause.msBeforeNext / 1000)) },
    );
  }
}

/** Takes back one event. Counting first and refunding later holds under concurrent requests. */
export async function refundRateLimit(
  { database, config }: ServerDependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(database, limit).reward(computeHmac(config, subject));
}

export async function deleteExpiredRateLimits({ database }: ServerDependencies): Promise<void> {
  // rate-limiter-flexible stamps `expire` from the system time, not from the injected clock.
  await database.sequelize.query('DELETE FROM "rateLimits" WHERE expire < $1', {
    bind: [Date.now()],
  });
}
