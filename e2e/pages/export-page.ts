import type { Page } from '@playwright/test';

import { captureDownload } from '../support/downloads';

export class ExportPage {
  constructor(private readonly page: Page) {}

  async selectPreset(name: string) {
    await this.page.getByRole('radio', { name }).click();
  }

  async fillRange(fromDate: string, toDate: string) {
    await this.page.getByRole('textbox', { name: 'Start date' }).fill(fromDate);
    await this.page.getByRole('textbox', { name: 'End date' }).fill(toDate);
  }

  async generateFiles() {
    await this.page.getByRole('button', { name: 'Generate CSV files' }).click();
  }

  downloadFile(name: 'Orders' | 'Products applied' | 'Equipment' | 'all as ZIP') {
    return captureDownload(this.page, () =>
      this.page.getByRole('button', { name: `Download ${name}` }).click(),
    );
  }
}
