import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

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

function getWindowOptions(limit: RateLimit): { points: number; duration: number } {
  return { points: limit.maxCount, duration: limit.windowMs / 1000 };
}

function createLimiter({ sequelize }: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: sequelize,
    storeType: 'sequelize',
    tableName: 'rateLimits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    ...getWindowOptions(limit),
  });
}

/** At least 1, because rate-limiter-flexible takes a duration of 0 for forever. */
function getRetrySeconds({ msBeforeNext }: RateLimiterRes): number {
  return Math.max(1, Math.ceil(msBeforeNext / 1000));
}

function toRateLimitError(limit: RateLimit, cause: unknown): AppError {
  if (!(cause instanceof RateLimiterRes)) {
    return new AppError('database_unavailable', 'the rate limit store is unavailable', { cause });
  }
  return new AppError(
    'rate_limited',
    `rate limit ${limit.name} (${limit.maxCount} per ${limit.windowMs / 1000} s) exceeded`,
    { retryAfterSeconds: getRetrySeconds(cause) },
  );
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
    throw toRateLimitError(limit, cause);
  }
}

export type BatchingRateLimiter = (subject: string) => Promise<void>;

/**
 * `consumeRateLimit` for a high limit on a hot path. It counts in memory and adds to the shared
 * counter once per `batchSize` events, so each other process can admit up to that many too many.
 */
export function createBatchingRateLimiter(
  { database, config }: ServerDependencies,
  limit: RateLimit,
  batchSize: number,
): BatchingRateLimiter {
  const sharedLimiter = createLimiter(database, limit);
  const localLimiter = new RateLimiterMemory(getWindowOptions(limit));

  async function consumeBatch(subject: string): Promise<void> {
    try {
      await sharedLimiter.consume(computeHmac(config, subject), batchSize);
    } catch (cause) {
      if (cause instanceof RateLimiterRes)
        await localLimiter.block(subject, getRetrySeconds(cause));
      throw cause;
    }
  }

  return async (subject) => {
    try {
      const { consumedPoints } = await localLimiter.consume(subject);
      if (consumedPoints % batchSize === 0) await consumeBatch(subject);
    } catch (cause) {
      throw toRateLimitError(limit, cause);
    }
  };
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
