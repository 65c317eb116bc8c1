import { randomUUID } from 'node:crypto';

import { Op } from 'sequelize';

import type { TeamMember } from '@suindara/shared/schemas/account';
import type { Member, Role, User } from '@suindara/shared/schemas/member';

import { AppError } from '../../errors/app-error';
import { type MemberRecord, toMember } from '../../models/member.model';
import { type AccessPolicy, assertAccess } from '../access';
import type { Actor } from '../accounts/sessions';
import { type CompanyLock, withCompanyLock } from '../company-lock';
import type { ServerDependencies } from '../dependencies';

export const TEAM_POLICY: AccessPolicy = { permission: 'manageTeam' };

export async function loadMember(
  { database }: ServerDependencies,
  { company, transaction }: CompanyLock,
  memberId: string,
): Promise<Member> {
  const where = { id: memberId, companyId: company.id };
  const member = await database.models.members.findOne({ where, transaction });
  if (!member) throw new AppError('not_found', `member ${memberId} does not exist`);
  return toMember(member.get());
}

/** Inserts or replaces the row, stamped so that the next pull delivers it. */
export async function saveMember(
  { database }: ServerDependencies,
  { company, transaction, now }: CompanyLock,
  fields: Omit<Member, 'companyId' | 'updatedAt'>,
): Promise<Member> {
  const member = { ...fields, companyId: company.id, updatedAt: now };
  const record = { ...member, syncVersion: company.syncVersion };
  await database.models.members.upsert(record, { transaction });
  return member;
}

/**
 * Takes the company lock and checks `policy` again under it. Without the second check, an admin
 * who was demoted while their request waited for the lock could still act as one.
 */
export function withActorLock<Result>(
  dependencies: ServerDependencies,
  actor: Actor,
  policy: AccessPolicy,
  callback: (lock: CompanyLock, actingMember: Member) => Promise<Result>,
): Promise<Result> {
  return withCompanyLock(dependencies, actor.company.id, async (lock) => {
    const member = await loadMember(dependencies, lock, actor.member.id);
    assertAccess({ member, company: lock.company }, policy, lock.now);
    return callback(lock, member);
  });
}

/** A returning user gets their former member id, and with it their orders. */
export async function addMember(
  dependencies: ServerDependencies,
  lock: CompanyLock,
  { user, role, name }: { user: User; role: Role; name?: string },
): Promise<Member> {
  const formerMember = await dependencies.database.models.members.findOne({
    where: { userId: user.id, companyId: lock.company.id },
    transaction: lock.transaction,
  });
  return saveMember(dependencies, lock, {
    id: formerMember?.get().id ?? randomUUID(),
    userId: user.id,
    name: name ?? formerMember?.get().name ?? user.email.replace(/@.*/, ''),
    role,
    active: true,
    removedAt: null,
  });
}

export async function isLastAdmin(
  { database }: ServerDependencies,
  { transaction }: CompanyLock,
  { id, companyId, role, active }: Member,
): Promise<boolean> {
  if (role !== 'admin' || !active) return false;
  const where = { companyId, role, active, id: { [Op.ne]: id } };
  return (await database.models.members.count({ where, transaction })) === 0;
}

/** Applies a change of role or a removal, and keeps an admin in the company. */
export async function changeMemberAccess(
  dependencies: ServerDependencies,
  lock: CompanyLock,
  member: Member,
  changes: Partial<Member>,
): Promise<Member> {
  const changedMember = { ...member, ...changes };
  if (changedMember.role !== 'admin' || !changedMember.active) {
    if (await isLastAdmin(dependencies, lock, member)) {
      throw new AppError('last_admin', `member ${member.id} is the company's only admin`);
    }
    // A former admin could otherwise regain access with a code that they had created.
    await dependencies.database.models.invites.update(
      { revokedAt: lock.now },
      {
        where: { companyId: member.companyId, createdBy: member.id, usedBy: null, revokedAt: null },
        transaction: lock.transaction,
      },
    );
  }
  return saveMember(dependencies, lock, changedMember);
}

export async function listActiveMembers(
  { database }: ServerDependencies,
  companyId: string,
): Promise<TeamMember[]> {
  const members = await database.models.members.findAll({
    where: { companyId, active: true },
    include: 'user',
    order: ['name'],
  });
  return members.map((member) => {
    const { user, ...record } = member.toJSON<MemberRecord & { user: User }>();
    return { ...toMember(record), email: user.email };
  });
}

export function changeMemberRole(
  dependencies: ServerDependencies,
  actor: Actor,
  memberId: string,
  role: Role,
): Promise<Member> {
  // The only admin of a read-only company must be able to hand it over and leave.
  const policy = { ...TEAM_POLICY, requireSubscription: role !== 'admin' };
  return withActorLock(dependencies, actor, policy, async (lock) => {
    const member = await loadMember(dependencies, lock, memberId);
    if (!member.active) throw new AppError('not_found', `member ${memberId} was removed`);
    return changeMemberAccess(dependencies, lock, member, { role });
  });
}

/** Removing a removed member changes nothing, so a repeated request succeeds. */
export function removeMember(
  dependencies: ServerDependencies,
  actor: Actor,
  memberId: string,
): Promise<void> {
  return withActorLock(dependencies, actor, TEAM_POLICY, async (lock) => {
    const member = await loadMember(dependencies, lock, memberId);
    if (!member.active) return;
    await changeMemberAccess(dependencies, lock, member, { active: false, removedAt: lock.now });
  });
}
