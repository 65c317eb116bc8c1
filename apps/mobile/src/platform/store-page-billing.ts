import { ApiError } from '@suindara/shared/api/api-error';
import type { ApiClient } from '@suindara/shared/api/client';
import type { Subscription } from '@suindara/shared/schemas/account';
import type { SubscriptionStatus } from '@suindara/shared/schemas/company';

import { type BillingService, StorePageMissingError } from './billing';
import type { TokenStore } from './storage';

interface StorePageBillingOptions {
  api: ApiClient;
  tokenStore: TokenStore;
  /** Opens `url` outside the app and resolves when the user returns. */
  visitUrl: (url: string) => Promise<void>;
}

/** The purchase happens on the store page; the server alone decides the resulting status. */
export function createStorePageBilling({
  api,
  tokenStore,
  visitUrl,
}: StorePageBillingOptions): BillingService {
  async function fetchSubscription(): Promise<Subscription> {
    const token = await tokenStore.getToken();
    if (token === null) throw new ApiError('unauthenticated', 'tokenStore holds no session token');
    return api.createSessionApi(token).companies.getSubscription();
  }

  async function getStatus(): Promise<SubscriptionStatus> {
    return (await fetchSubscription()).subscriptionStatus;
  }

  return {
    getStatus,
    restore: getStatus,
    async purchase() {
      const { subscriptionUrl } = await fetchSubscription();
      if (subscriptionUrl === null) throw new StorePageMissingError();
      await visitUrl(subscriptionUrl);
      return getStatus();
    },
  };
}
