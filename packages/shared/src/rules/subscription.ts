import dayjs from 'dayjs';

import type { Company, SubscriptionStatus } from '../schemas/company';
import { GRACE_PERIOD_DAYS } from '../schemas/limits';

export type SubscriptionDates = Pick<Company, 'trialEndsAt' | 'subscriptionExpiresAt'>;

export function getSubscriptionStatus(company: SubscriptionDates, now: string): SubscriptionStatus {
  if (company.subscriptionExpiresAt && company.subscriptionExpiresAt > now) return 'active';
  return company.trialEndsAt > now ? 'trial' : 'expired';
}

/** The instant at which the company became read-only, or null while it can edit. */
export function getReadOnlySince(company: SubscriptionDates, now: string): string | null {
  if (getSubscriptionStatus(company, now) !== 'expired') return null;
  const { trialEndsAt, subscriptionExpiresAt } = company;
  return subscriptionExpiresAt && subscriptionExpiresAt > trialEndsAt
    ? subscriptionExpiresAt
    : trialEndsAt;
}

export function isWithinGracePeriod(periodStart: string, now: string): boolean {
  return dayjs(now).diff(periodStart, 'day', true) <= GRACE_PERIOD_DAYS;
}

/** Whether a company that is read-only since `readOnlySince` still takes work on an order. */
export function canContinueOrder(
  startedAt: string | null | undefined,
  readOnlySince: string | null,
  now: string,
): boolean {
  if (readOnlySince === null) return true;
  return (startedAt ?? readOnlySince) < readOnlySince && isWithinGracePeriod(readOnlySince, now);
}
