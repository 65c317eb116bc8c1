import type { SubscriptionStatus } from '@suindara/shared/schemas/company';

/** Each method resolves with the company's status after the call. */
export interface BillingService {
  getStatus(): Promise<SubscriptionStatus>;
  purchase(): Promise<SubscriptionStatus>;
  restore(): Promise<SubscriptionStatus>;
}
