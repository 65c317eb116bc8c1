import { describe, expect, it, vi } from 'vitest';

import { createApiClient } from '@suindara/shared/api/client';
import { PROTOCOL_HEADER } from '@suindara/shared/schemas/protocol';

import { createStorePageBilling } from './store-page-billing';

function createTestBilling(subscriptionUrl) {
  const subscription = { subscriptionStatus: 'expired', subscriptionUrl };
  const adapter = vi.fn(async (config) => ({
    config,
    status: 200,
    headers: { [PROTOCOL_HEADER]: '1' },
    data: { ...subscription },
  }));
  const visitUrl = vi.fn(async () => {
    subscription.subscriptionStatus = 'active';
  });
  const billing = createStorePageBilling({
    api: createApiClient({ baseUrl: '', adapter }),
    tokenStore: { getToken: async () => 'session-token' },
    visitUrl,
  });
  return { billing, adapter, visitUrl };
}

describe('createStorePageBilling', () => {
  it.each(['getStatus', 'restore'])('%s reads the status from the server', async (methodName) => {
    const { billing, adapter, visitUrl } = createTestBilling('https://store.example/suindara');

    expect(await billing[methodName]()).toBe('expired');
    expect(adapter.mock.lastCall[0].headers.Authorization).toBe('Bearer session-token');
    expect(visitUrl).not.toHaveBeenCalled();
  });

  it('purchase opens the store page and reads the status again on return', async () => {
    const { billing, visitUrl } = createTestBilling('https://store.example/suindara');

    expect(await billing.purchase()).toBe('active');
    expect(visitUrl).toHaveBeenCalledWith('https://store.example/suindara');
  });

  it('purchase rejects when the server has no store page', async () => {
    const { billing } = createTestBilling(null);

    await expect(billing.purchase()).rejects.toMatchObject({ code: 'store_page_missing' });
  });
});
