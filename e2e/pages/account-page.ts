import type { Page } from '@playwright/test';

/** Account, and the Delete account screen below it. */
export class AccountPage {
  constructor(private readonly page: Page) {}

  async rename(name: string) {
    await this.page.getByRole('button', { name: 'Edit name' }).click();
    await this.page.getByRole('textbox', { name: 'Your name' }).fill(name);
    await this.page.keyboard.press('Enter');
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  async signOut() {
    await this.page.getByRole('button', { name: 'Sign out', exact: true }).click();
  }

  async openDeletion() {
    await this.page.getByRole('button', { name: 'Delete account' }).click();
  }
}
