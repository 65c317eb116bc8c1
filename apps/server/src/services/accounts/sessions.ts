import { createHash, randomBytes } from 'node:crypto';

import { Op, QueryTypes } from 'sequelize';

import type { Member, User } from '@suindara/shared/schemas/member';

import { AppError } from '../../errors/app-error';
import type { CompanyRecord } from '../../models/company.model';
import type { Database } from '../../models/database';
import { markAsPrepared } from '../../models/prepared-statements';
import type { ServerDependencies } from '../dependencies';
import { addDuration, DAY_MS, HOUR_MS } from '../durations';
import { getRowJson } from '../sync/sql';

const TOKEN_BYTE_COUNT = 32;
const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
/** `lastUsedAt` is written at most this often, so that most requests authenticate read-only. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

/** A user acting in a company. Both rows were read together when the request arrived. */
export interface Actor {
  user: User;
  member: Member;
  company: CompanyRecord;
}

export interface Session {
  tokenHash: string;
  user: User;
  /** Null when the user has no member row. The member may have been removed. */
  actor: Actor | null;
}

/** `company` and `syncVersion` are null when `member` is. */
interface SessionRow {
  lastUsedAt: string;
  user: User;
  member: Member | null;
  company: Omit<CompanyRecord, 'syncVersion'>;
  syncVersion: number;
}

// One round trip, because every request runs it.
function buildSessionQuery(database: Database): string {
  return markAsPrepared(`
    SELECT "lastUsedAt", to_json(users) AS user, member, company, "syncVersion"
    FROM sessions
    JOIN users ON users.id = sessions."userId"
    LEFT JOIN LATERAL (
      SELECT ${getRowJson(database, 'members')} AS member, "companyId" FROM members stored
      WHERE "userId" = users.id AND ($2::uuid IS NULL OR "companyId" = $2)
      ORDER BY "removedAt" DESC NULLS FIRST LIMIT 1
    ) members ON true
    LEFT JOIN LATERAL (
      SELECT ${getRowJson(database, 'companies')} AS company, "syncVersion" FROM companies stored
      WHERE id = members."companyId"
    ) companies ON true
    WHERE "tokenHash" = $1`);
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Returns the bearer token, of which only the hash is stored. */
export async function createSession(
  { database, clock }: ServerDependencies,
  userId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.models.sessions.create({
    tokenHash: hashToken(token),
    userId,
    lastUsedAt: clock.getNow().toISOString(),
  });
  return token;
}

/**
 * Resolves `token` and extends its session. The actor is the user's member in `companyId`; without
 * one, the active member, or else the one removed last.
 */
export async function authenticateToken(
  { database, clock }: ServerDependencies,
  token: string,
  companyId: string | null,
): Promise<Session> {
  const tokenHash = hashToken(token);
  const now = clock.getNow();
  const [row] = await database.sequelize.query<SessionRow>(buildSessionQuery(database), {
    type: QueryTypes.SELECT,
    bind: [tokenHash, companyId],
  });
  if (!row || row.lastUsedAt <= addDuration(now, -SESSION_IDLE_TIMEOUT_MS)) {
    throw new AppError('unauthenticated', 'the bearer token is unknown, revoked or expired');
  }
  const { lastUsedAt, user, member, company, syncVersion } = row;
  if (lastUsedAt <= addDuration(now, -LAST_USED_RESOLUTION_MS)) {
    await database.models.sessions.update(
      { lastUsedAt: now.toISOString() },
      { where: { tokenHash } },
    );
  }
  return {
    tokenHash,
    user,
    actor: member && { user, member, company: { syncVersion, ...company } },
  };
}

export async function revokeSession(
  { database }: ServerDependencies,
  { tokenHash }: Session,
): Promise<void> {
  await database.models.sessions.destroy({ where: { tokenHash } });
}

/** Returns the number of sessions revoked. */
export function revokeUserSessions({ models }: Database, userId: string): Promise<number> {
  return models.sessions.destroy({ where: { userId } });
}

export async function deleteExpiredSessions({
  database,
  clock,
}: ServerDependencies): Promise<void> {
  await database.models.sessions.destroy({
    where: { lastUsedAt: { [Op.lte]: addDuration(clock.getNow(), -SESSION_IDLE_TIMEOUT_MS) } },
  });
}
