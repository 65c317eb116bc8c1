import { expect, type Page } from '@playwright/test';

type SimulatorOption = 'Trial' | 'Active' | 'Expired' | 'Normal' | 'Failing' | 'Slow';

export class SubscriptionPage {
  constructor(private readonly page: Page) {}

  /** "Free trial: 7 days left", "Active" or "Expired". */
  get status() {
    return this.page.getByRole('heading', { name: /^(Free trial|Active|Expired)/ });
  }

  async subscribe() {
    await this.page.getByRole('button', { name: 'Subscribe', exact: true }).click();
  }

  async restorePurchase() {
    await this.page.getByRole('button', { name: 'Restore purchase' }).click();
  }

  /** Uses the development build's store simulator. */
  async setSimulator(option: SimulatorOption) {
    const radio = this.page.getByRole('radio', { name: option });
    await radio.click();
    await expect(radio).toBeChecked();
  }
}
