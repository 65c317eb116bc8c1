import dayjs from 'dayjs';

import type { SubscriptionStatus } from '@suindara/shared/schemas/company';
import { TRIAL_DAYS } from '@suindara/shared/schemas/limits';

import { useClock } from './useClock';
import { useCompany } from './useCompany';

interface SubscriptionState {
  status: SubscriptionStatus;
  /** A started day counts as a whole one, and the last day lasts until the server ends it. */
  trialDaysLeft: number;
}

export function useSubscription(): SubscriptionState {
  const company = useCompany();
  const now = useClock().getNow();
  const daysLeft = Math.ceil(dayjs(company.trialEndsAt).diff(now, 'day', true));
  return {
    status: company.subscriptionStatus,
    // A clock that is milliseconds behind the server's would start a new trial at TRIAL_DAYS + 1.
    trialDaysLeft: Math.max(1, Math.min(daysLeft, TRIAL_DAYS)),
  };
}
