import dayjs from 'dayjs';

import { getSubscriptionStatus } from '@suindara/shared/rules/subscription';
import type { SubscriptionStatus } from '@suindara/shared/schemas/company';
import { TRIAL_DAYS } from '@suindara/shared/schemas/limits';

import { useClock } from './useClock';
import { useCompany } from './useCompany';
import { useIsReadOnly } from './useIsReadOnly';

export interface SubscriptionState {
  status: SubscriptionStatus;
  /** A started day counts as a whole one. */
  trialDaysLeft: number;
}

export function useSubscription(): SubscriptionState {
  const company = useCompany();
  const isReadOnly = useIsReadOnly();
  const now = useClock().getNow();
  const daysLeft = Math.ceil(dayjs(company.trialEndsAt).diff(now, 'day', true));
  return {
    status: isReadOnly ? 'expired' : getSubscriptionStatus(company, now.toISOString()),
    // A clock that is milliseconds behind the server's would start a new trial at TRIAL_DAYS + 1.
    trialDaysLeft: Math.min(daysLeft, TRIAL_DAYS),
  };
}
