import { randomUUID } from 'node:crypto';

import { parseInput } from '@suindara/server/src/api/parse-input';
import { AppError } from '@suindara/server/src/errors/app-error';
import { addDuration, DAY_MS } from '@suindara/server/src/services/durations';
import { createRandomCode } from '@suindara/server/src/services/random-code';
import { copyCatalogTemplates, createCompanyRow } from '@suindara/shared/rules/company-setup';
import {
  createCompanySchema,
  type Invite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type Membership,
  redeemInviteSchema,
  roleRequestSchema,
  type Subscription,
} from '@suindara/shared/schemas/account';
import { INVITE_LIFETIME_DAYS } from '@suindara/shared/schemas/limits';
import type { Member } from '@suindara/shared/schemas/member';

import { toCompany } from './memory-database';
import {
  findActiveMember,
  getActor,
  getUser,
  listUserMembers,
  type MemoryRequest,
  type MemoryRoutes,
  saveMember,
} from './memory-request';

const TEAM_POLICY = { permission: 'manageTeam' } as const;

function getMembership({ database, now }: MemoryRequest, member: Member): Membership {
  return { company: toCompany(database.getCompany(member.companyId), now), member };
}

function addMember(
  request: MemoryRequest,
  { companyId, role }: Pick<Member, 'companyId' | 'role'>,
  name: string | undefined,
): Member {
  const user = getUser(request);
  const formerMember = listUserMembers(request.database, user).find(
    (member) => member.companyId === companyId,
  );
  return saveMember(request, {
    id: formerMember?.id ?? randomUUID(),
    companyId,
    userId: user.id,
    name: name ?? user.email.replace(/@.*/, ''),
    role,
    active: true,
    removedAt: null,
  });
}

function changeMember(request: MemoryRequest, companyId: string, changes: Partial<Member>): Member {
  const members = request.database.listCompanyRows('members', companyId);
  const member = members.find(({ id }) => id === request.id);
  if (!member) throw new AppError('not_found', `member ${request.id} does not exist`);
  const changedMember = member.active ? { ...member, ...changes } : member;
  const hasAdmin = [changedMember, ...members.filter((other) => other !== member)].some(
    ({ role, active }) => role === 'admin' && active,
  );
  if (!hasAdmin) throw new AppError('last_admin', `member ${member.id} is the only admin`);
  return saveMember(request, changedMember);
}

export const COMPANY_ROUTES: MemoryRoutes = {
  'POST /companies': (request): Membership => {
    const { database, body, now } = request;
    const member = findActiveMember(database, getUser(request));
    const fields = parseInput(createCompanySchema, body);
    if (member) {
      const { name, taxId } = database.getCompany(member.companyId).row;
      const isRepeated = member.role === 'admin' && name === fields.name && taxId === fields.taxId;
      if (!isRepeated) throw new AppError('already_member', 'the user is a member of a company');
      return getMembership(request, member);
    }

    const row = createCompanyRow(fields, randomUUID(), now);
    database.companies.set(row.id, {
      row,
      syncVersion: 0,
      syncEpoch: randomUUID(),
      lastOrderNumber: 0,
      mediaOwners: new Map(),
      mediaFiles: new Map(),
    });
    const { serviceTypes, pests } = copyCatalogTemplates(row, randomUUID);
    database.saveRows('serviceTypes', serviceTypes);
    database.saveRows('pests', pests);
    const admin = addMember(request, { companyId: row.id, role: 'admin' }, fields.memberName);
    return getMembership(request, admin);
  },

  'GET /companies/current/subscription': (request): Subscription => {
    const company = toCompany(getActor(request).company, request.now);
    const { subscriptionStatus, trialEndsAt, subscriptionExpiresAt } = company;
    return { subscriptionStatus, trialEndsAt, subscriptionExpiresAt, subscriptionUrl: null };
  },

  'POST /invites': (request): Invite => {
    const { companyId } = getActor(request, { ...TEAM_POLICY, requireSubscription: true }).member;
    const invite = {
      code: createRandomCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH),
      role: parseInput(roleRequestSchema, request.body).role,
      expiresAt: addDuration(request.now, INVITE_LIFETIME_DAYS * DAY_MS),
    };
    request.database.invitesByCode.set(invite.code, {
      ...invite,
      companyId,
      usedBy: null,
      isRevoked: false,
    });
    return invite;
  },

  'GET /invites': (request): { invites: Invite[] } => {
    const { companyId } = getActor(request, TEAM_POLICY).member;
    const invites = [...request.database.invitesByCode.values()]
      .filter((invite) => invite.companyId === companyId && invite.expiresAt > request.now)
      .filter(({ usedBy, isRevoked }) => !usedBy && !isRevoked);
    return { invites: invites.map(({ code, role, expiresAt }) => ({ code, role, expiresAt })) };
  },

  'DELETE /invites/:id': (request) => {
    const { companyId } = getActor(request, TEAM_POLICY).member;
    const invite = request.database.invitesByCode.get(request.id);
    if (invite?.companyId !== companyId) {
      throw new AppError('invite_not_found', 'code matches no invite');
    }
    invite.isRevoked = true;
  },

  'POST /invites/redeem': (request): Membership => {
    const activeMember = findActiveMember(request.database, getUser(request));
    const { code, memberName } = parseInput(redeemInviteSchema, request.body);
    const invite = request.database.invitesByCode.get(code);
    if (!invite) throw new AppError('invite_not_found', 'code matches no invite');
    if (activeMember?.id === invite.usedBy) return getMembership(request, activeMember);
    if (invite.usedBy) throw new AppError('invite_used', 'the invite was already used');
    if (invite.isRevoked) throw new AppError('invite_revoked', 'the invite was revoked');
    if (invite.expiresAt <= request.now) {
      throw new AppError('invite_expired', 'the invite has expired');
    }
    if (activeMember) throw new AppError('already_member', 'the user is a member of a company');
    const member = addMember(request, invite, memberName);
    invite.usedBy = member.id;
    return getMembership(request, member);
  },

  'GET /members': (request) => {
    const { companyId } = getActor(request, TEAM_POLICY).member;
    const members = [...request.database.usersByEmail.values()].flatMap((user) => {
      const member = findActiveMember(request.database, user);
      return member?.companyId === companyId ? { ...member, email: user.email } : [];
    });
    return { members };
  },

  'PATCH /members/:id': (request) => {
    const { role } = parseInput(roleRequestSchema, request.body);
    const { member } = getActor(request, { ...TEAM_POLICY, requireSubscription: role !== 'admin' });
    return { member: changeMember(request, member.companyId, { role }) };
  },

  'DELETE /members/:id': (request) => {
    const { member } = getActor(request, TEAM_POLICY);
    changeMember(request, member.companyId, { active: false, removedAt: request.now });
  },
};
