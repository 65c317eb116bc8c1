import type { Page } from '@playwright/test';

/** The Ctrl+K dialog. */
export class SearchPage {
  constructor(private readonly page: Page) {}

  /** Two user actions: the shortcut and the typing. */
  async searchText(query: string) {
    await this.page.keyboard.press('Control+k');
    await this.getDialog().getByRole('searchbox').fill(query);
  }

  getResult(name: string | RegExp) {
    return this.getDialog().getByRole('button', { name });
  }

  /** Newest first. */
  getCertificateButtons() {
    return this.getResult(/^Certificate of order/);
  }

  private getDialog() {
    return this.page.getByRole('dialog', { name: 'Search' });
  }
}
