import { expect, type FileChooser, type Page } from '@playwright/test';

import { SignaturePadPage } from './signature-pad-page';

type SignatureLabel = 'Technical manager signature' | 'Representative signature';

export class CompanySettingsPage {
  constructor(private readonly page: Page) {}

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getImage(label: SignatureLabel | 'Logo') {
    return this.page.getByRole('img', { name: label });
  }

  async saveFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(value);
    await this.page.getByRole('button', { name: 'Save' }).click();
    await expect(this.page.getByText('Saved', { exact: true })).toBeVisible();
    await expect(this.page.getByRole('button', { name: 'Save' })).toHaveAttribute(
      'aria-busy',
      'false',
    );
  }

  /** Adds or replaces the signature. */
  async saveSignature(label: SignatureLabel, signerName?: string) {
    await this.page.getByRole('button', { name: new RegExp(`^(Sign|Replace): ${label}`) }).click();
    await new SignaturePadPage(this.page).saveSignature(signerName);
  }

  async chooseLogo(file: Parameters<FileChooser['setFiles']>[0]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.page.getByRole('button', { name: /^(Choose image|Replace): Logo/ }).click();
    await (await fileChooser).setFiles(file);
  }

  async removeImage(label: SignatureLabel | 'Logo') {
    await this.page.getByRole('button', { name: `Remove: ${label}` }).click();
    await this.page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  }
}
