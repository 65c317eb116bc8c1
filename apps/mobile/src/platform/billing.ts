import type { SubscriptionStatus } from '@suindara/shared/schemas/company';

/** Each method resolves with the company's status after the call. */
export interface BillingService {
  getStatus(): Promise<SubscriptionStatus>;
  purchase(): Promise<SubscriptionStatus>;
  restore(): Promise<SubscriptionStatus>;
}

/** `purchase` rejects with it when the server has no store page configured. */
export class StorePageMissingError extends Error {
  override readonly name = 'StorePageMissingError';
  readonly code = 'store_page_missing';

  constructor() {
    super('subscriptionUrl is null: SUBSCRIPTION_URL is not set on the server');
  }
}
