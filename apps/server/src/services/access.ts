import { hasPermission, type Permission } from '@suindara/shared/rules/permissions';
import { getSubscriptionStatus, isWithinGracePeriod } from '@suindara/shared/rules/subscription';

import { AppError } from '../errors/app-error';
import type { Actor } from './accounts/sessions';

/** The empty policy admits every active member. */
export interface AccessPolicy {
  permission?: Permission;
  /** Admits a removed member during the grace period, to deliver unsent field work. */
  allowRemoved?: boolean;
  /** Refuses a read-only company. */
  requireSubscription?: boolean;
}

export function assertAccess(
  { member, company }: Pick<Actor, 'member' | 'company'>,
  { permission, allowRemoved, requireSubscription }: AccessPolicy,
  now: string,
): void {
  if (member.removedAt && !(allowRemoved && isWithinGracePeriod(member.removedAt, now))) {
    throw new AppError('member_removed', `member ${member.id} was removed from the company`);
  }
  if (permission && !hasPermission(member.role, permission)) {
    throw new AppError('forbidden', `role ${member.role} lacks permission ${permission}`);
  }
  if (requireSubscription && getSubscriptionStatus(company, now) === 'expired') {
    throw new AppError('subscription_expired', `company ${company.id} is read-only`);
  }
}
