import type { z } from 'zod';

import type { Membership, redeemInviteSchema } from '@suindara/shared/schemas/account';
import type { User } from '@suindara/shared/schemas/member';

import { AppError } from '../../errors/app-error';
import { toCompany } from '../../models/company.model';
import type { InviteRecord } from '../../models/invite.model';
import { withUserLock } from '../accounts/user-lock';
import { lockCompany } from '../company-lock';
import type { ServerDependencies } from '../dependencies';
import { HOUR_MS } from '../durations';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../rate-limits';
import { addMember } from './members';

const INVITE_FAILURE_LIMIT: RateLimit = { name: 'inviteFailures', maxCount: 5, windowMs: HOUR_MS };

type RedeemInviteRequest = z.infer<typeof redeemInviteSchema>;

function assertInviteIsOpen({ usedBy, revokedAt, expiresAt }: InviteRecord, now: string): void {
  if (usedBy) throw new AppError('invite_used', 'the invite was already used');
  if (revokedAt) throw new AppError('invite_revoked', `the invite was revoked at ${revokedAt}`);
  if (expiresAt <= now) throw new AppError('invite_expired', `the invite expired at ${expiresAt}`);
}

function joinCompany(
  dependencies: ServerDependencies,
  user: User,
  { code, memberName }: RedeemInviteRequest,
): Promise<Membership> {
  return withUserLock(dependencies, user.id, async (transaction, members) => {
    const invite = await dependencies.database.models.invites.findByPk(code, { transaction });
    if (!invite) throw new AppError('invite_not_found', 'code matches no invite');
    // Reload under the company lock, so that only one of several parallel redemptions finds the
    // invite unused.
    const lock = await lockCompany(dependencies, invite.get().companyId, transaction);
    const record = (await invite.reload({ transaction })).get();
    const company = toCompany(lock.company, lock.now);

    const activeMember = members.find(({ active }) => active);
    // The same user repeats the request when its response was lost.
    if (activeMember?.id === record.usedBy) return { company, member: activeMember };
    assertInviteIsOpen(record, lock.now);
    if (activeMember) {
      throw new AppError(
        'already_member',
        `the user is a member of company ${activeMember.companyId}`,
      );
    }
    const member = await addMember(dependencies, lock, {
      user,
      role: record.role,
      name: memberName,
    });
    await invite.update({ usedBy: member.id }, { transaction });
    return { company, member };
  });
}

export async function redeemInvite(
  dependencies: ServerDependencies,
  user: User,
  request: RedeemInviteRequest,
): Promise<Membership> {
  await consumeRateLimit(dependencies, INVITE_FAILURE_LIMIT, user.id);
  const membership = await joinCompany(dependencies, user, request);
  await refundRateLimit(dependencies, INVITE_FAILURE_LIMIT, user.id);
  return membership;
}
