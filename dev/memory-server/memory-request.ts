import { AppError } from '@suindara/server/src/errors/app-error';
import { type AccessPolicy, assertAccess } from '@suindara/server/src/services/access';
import type { Member, User } from '@suindara/shared/schemas/member';

import type { MemoryDatabase, StoredCompany } from './memory-database';

export interface MemoryRequest {
  database: MemoryDatabase;
  now: string;
  token: string;
  /** The value of COMPANY_HEADER. */
  companyId: string | undefined;
  /** The path segment in the position of the route's `:id`. */
  id: string;
  query: Record<string, string | null | undefined>;
  body: unknown;
}

/** Handlers by `<METHOD> <path>`. One that returns nothing responds with 204. */
export type MemoryRoutes = Record<string, (request: MemoryRequest) => unknown>;

export function getUser({ database, token }: MemoryRequest): User {
  const user = database.usersByToken.get(token);
  if (!user) throw new AppError('unauthenticated', 'the bearer token is unknown or revoked');
  return user;
}

export function listUserMembers(database: MemoryDatabase, user: User): Member[] {
  return database.rows.listRows('members').filter(({ userId }) => userId === user.id);
}

export function findActiveMember(database: MemoryDatabase, user: User): Member | null {
  return listUserMembers(database, user).find(({ active }) => active) ?? null;
}

export function getActor(
  request: MemoryRequest,
  policy: AccessPolicy = {},
): { member: Member; company: StoredCompany } {
  const { database, companyId, now } = request;
  const members = listUserMembers(database, getUser(request)).filter(
    (member) => !companyId || member.companyId === companyId,
  );
  const member = members.find(({ active }) => active) ?? members.at(-1);
  if (!member) {
    throw new AppError(companyId ? 'member_removed' : 'company_required', 'the user is no member');
  }
  const company = database.getCompany(member.companyId);
  assertAccess({ member, company: { ...company, ...company.row } }, policy, now);
  return { member, company };
}

export function saveMember(
  { database, now }: MemoryRequest,
  fields: Omit<Member, 'updatedAt'>,
): Member {
  const member = { ...fields, updatedAt: now };
  database.saveRows('members', [member]);
  return member;
}
