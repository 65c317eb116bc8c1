import type { AxiosRequestConfig } from 'axios';

import type { BillingService } from '@suindara/mobile/src/platform/billing';
import type { TokenStore } from '@suindara/mobile/src/platform/storage';
import { ApiError } from '@suindara/shared/api/api-error';
import type { SendRequest } from '@suindara/shared/api/http';
import type { Subscription } from '@suindara/shared/schemas/account';
import type { SubscriptionStatus } from '@suindara/shared/schemas/company';

const SLOW_RESPONSE_DELAY_MS = 4000;

export const STORE_BEHAVIORS = ['normal', 'failing', 'slow'] as const;
type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

/** A store in which every purchase is free. It sets the status on the server, for all members. */
export class FakeBillingService implements BillingService {
  behavior: StoreBehavior = 'normal';

  constructor(
    private readonly sendRequest: SendRequest,
    private readonly tokenStore: TokenStore,
  ) {}

  async getStatus(): Promise<SubscriptionStatus> {
    await this.simulateBehavior();
    return this.requestStatus({ url: '/companies/current/subscription' });
  }

  async purchase(): Promise<SubscriptionStatus> {
    await this.simulateBehavior();
    return this.setStatus('active');
  }

  restore(): Promise<SubscriptionStatus> {
    return this.getStatus();
  }

  setStatus(status: SubscriptionStatus): Promise<SubscriptionStatus> {
    return this.requestStatus({ method: 'POST', url: '/dev/subscription', data: { status } });
  }

  private async simulateBehavior(): Promise<void> {
    if (this.behavior === 'failing') throw new ApiError('unreachable', 'behavior is "failing"');
    if (this.behavior === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
  }

  private async requestStatus(config: AxiosRequestConfig): Promise<SubscriptionStatus> {
    const headers = { Authorization: `Bearer ${await this.tokenStore.getToken()}` };
    return (await this.sendRequest<Subscription>({ ...config, headers })).subscriptionStatus;
  }
}
