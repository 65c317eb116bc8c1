import { expect, type Page } from '@playwright/test';

/** The parts around every signed-in screen: the tabs or desktop header, and the status banners. */
export class AppShellPage {
  constructor(private readonly page: Page) {}

  get tabs() {
    return this.page.getByRole('tablist', { name: 'Main navigation' }).getByRole('tab');
  }

  get statusBanners() {
    return this.page.getByRole('status', { name: 'Sync status' });
  }

  get accessDenied() {
    return this.page.getByRole('heading', { name: 'Access denied' });
  }

  async openTab(name: string) {
    await this.tabs.filter({ hasText: name }).click();
  }

  async openFromMore(title: string) {
    await this.openTab('More');
    await this.page
      .getByRole('main')
      .getByRole('button', { name: new RegExp(`^${title}`) })
      .click();
  }

  async goBack() {
    await this.page.getByRole('button', { name: 'Back', exact: true }).click();
  }

  async waitUntilSynced() {
    await expect(this.statusBanners).not.toContainText(/Offline|pending/);
    await expect(this.statusBanners).toHaveAttribute('aria-busy', 'false');
  }
}
