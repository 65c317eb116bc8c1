import { Op, type Transaction } from 'sequelize';

import { SIGN_IN_CODE_LENGTH } from '@suindara/shared/schemas/account';
import type { Locale } from '@suindara/shared/schemas/company';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@suindara/shared/schemas/limits';

import { AppError } from '../../errors/app-error';
import type { ServerDependencies } from '../dependencies';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { computeHmac } from '../hmac';
import { createRandomCode } from '../random-code';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../rate-limits';
import { buildSignInMail } from './sign-in-mail';

const MAX_ATTEMPTS_PER_CODE = 5;
const CODE_SEND_LIMIT: RateLimit = { name: 'codeSends', maxCount: 5, windowMs: HOUR_MS };
/** An expired code is kept this long, so that a late attempt is told that it expired. */
const EXPIRED_CODE_RETENTION_MS = DAY_MS;

interface SignInCredentials {
  email: string;
  code: string;
}

function hashCode({ config }: ServerDependencies, { email, code }: SignInCredentials): string {
  return computeHmac(config, `${email}:${code}`);
}

/** Mails a new code, which replaces the earlier codes of the address. */
export async function sendSignInCode(
  dependencies: ServerDependencies,
  email: string,
  locale: Locale,
): Promise<void> {
  const { database, mailer, clock } = dependencies;
  await consumeRateLimit(dependencies, CODE_SEND_LIMIT, email);
  const code = createRandomCode('0123456789', SIGN_IN_CODE_LENGTH);
  // Mail first: a failed send then leaves the previous code valid and stores none to guess at.
  await mailer.sendMail(buildSignInMail(email, code, locale)).catch(async (error: unknown) => {
    await refundRateLimit(dependencies, CODE_SEND_LIMIT, email);
    throw error;
  });
  await database.models.signInCodes.create({
    email,
    codeHash: hashCode(dependencies, { email, code }),
    expiresAt: addDuration(clock.getNow(), SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
}

/** Returns the failure instead of throwing it, so that the attempt count commits. */
async function recordAttempt(
  dependencies: ServerDependencies,
  credentials: SignInCredentials,
  transaction: Transaction,
): Promise<AppError | null> {
  const now = dependencies.clock.getNow().toISOString();
  // Lock the rows, so that parallel guesses cannot all read the same attempt count.
  const codes = await dependencies.database.models.signInCodes.findAll({
    where: { email: credentials.email },
    order: [['id', 'DESC']],
    lock: true,
    transaction,
  });
  const [currentCode] = codes;
  if (currentCode && currentCode.get().failedAttemptCount >= MAX_ATTEMPTS_PER_CODE) {
    return new AppError(
      'code_attempts_exceeded',
      `failed attempts reached MAX_ATTEMPTS_PER_CODE (${MAX_ATTEMPTS_PER_CODE})`,
    );
  }
  const codeHash = hashCode(dependencies, credentials);
  const matchingCode = codes.find((code) => code.get().codeHash === codeHash);
  if (!matchingCode) {
    await currentCode?.increment('failedAttemptCount', { transaction });
    return new AppError('code_invalid', 'code does not match the one sent to email');
  }
  const { usedAt, expiresAt } = matchingCode.get();
  if (usedAt) return new AppError('code_used', 'code was already used');
  if (matchingCode !== currentCode || expiresAt <= now) {
    return new AppError('code_expired', 'code expired or was replaced by a newer one');
  }
  await matchingCode.update({ usedAt: now }, { transaction });
  return null;
}

/** Resolves once per code, and only for the newest code of the address. */
export async function consumeSignInCode(
  dependencies: ServerDependencies,
  credentials: SignInCredentials,
): Promise<void> {
  const error = await dependencies.database.sequelize.transaction((transaction) =>
    recordAttempt(dependencies, credentials, transaction),
  );
  if (error) throw error;
}

export async function deleteExpiredSignInCodes({
  database,
  clock,
}: ServerDependencies): Promise<void> {
  await database.models.signInCodes.destroy({
    where: { expiresAt: { [Op.lte]: addDuration(clock.getNow(), -EXPIRED_CODE_RETENTION_MS) } },
  });
}
