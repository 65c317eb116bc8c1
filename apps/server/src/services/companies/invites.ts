import { Op } from 'sequelize';

import {
  type Invite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '@suindara/shared/schemas/account';
import { INVITE_LIFETIME_DAYS } from '@suindara/shared/schemas/limits';
import type { Role } from '@suindara/shared/schemas/member';

import { AppError } from '../../errors/app-error';
import type { Actor } from '../accounts/sessions';
import type { ServerDependencies } from '../dependencies';
import { addDuration, DAY_MS } from '../durations';
import { createRandomCode } from '../random-code';
import { TEAM_POLICY, withActorLock } from './members';

/** An expired invite is kept this long, so that a late attempt is told that it expired. */
const EXPIRED_INVITE_RETENTION_MS = 90 * DAY_MS;

export function createInvite(
  dependencies: ServerDependencies,
  actor: Actor,
  role: Role,
): Promise<Invite> {
  const { invites } = dependencies.database.models;
  const policy = { ...TEAM_POLICY, requireSubscription: true };
  return withActorLock(dependencies, actor, policy, async ({ transaction, company, now }) => {
    let code: string;
    do code = createRandomCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
    while (await invites.findByPk(code, { transaction }));

    const invite = { code, role, expiresAt: addDuration(now, INVITE_LIFETIME_DAYS * DAY_MS) };
    const record = { ...invite, companyId: company.id, createdBy: actor.member.id };
    await invites.create(record, { transaction });
    return invite;
  });
}

export async function listOpenInvites(
  { database, clock }: ServerDependencies,
  companyId: string,
): Promise<Invite[]> {
  const invites = await database.models.invites.findAll({
    attributes: ['code', 'role', 'expiresAt'],
    where: { companyId, usedBy: null, revokedAt: null, expiresAt: { [Op.gt]: clock.getNow() } },
    order: [['expiresAt', 'DESC']],
  });
  return invites.map((invite) => invite.get());
}

export function revokeInvite(
  dependencies: ServerDependencies,
  actor: Actor,
  code: string,
): Promise<void> {
  return withActorLock(dependencies, actor, TEAM_POLICY, async ({ transaction, company, now }) => {
    const where = { code, companyId: company.id };
    const invite = await dependencies.database.models.invites.findOne({ where, transaction });
    if (!invite) throw new AppError('invite_not_found', 'code matches no invite of the company');
    if (invite.get().usedBy) throw new AppError('invite_used', 'the invite was already used');
    await invite.update({ revokedAt: now }, { transaction });
  });
}

export async function deleteExpiredInvites({ database, clock }: ServerDependencies): Promise<void> {
  await database.models.invites.destroy({
    where: { expiresAt: { [Op.lte]: addDuration(clock.getNow(), -EXPIRED_INVITE_RETENTION_MS) } },
  });
}
