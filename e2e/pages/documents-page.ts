import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { extractPdfText } from '../../apps/server/test/pdf-text';

export class DocumentsPage {
  constructor(private readonly page: Page) {}

  async selectDocument(name: 'Certificate' | 'Proof' | 'Notice') {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** The content of the previewed document. */
  getPreview() {
    return this.page
      .getByTitle(/ preview$/)
      .contentFrame()
      .getByRole('article');
  }

  getMissingItems() {
    return this.page.getByRole('group', { name: /^Missing items|missing for RDC/ });
  }

  getShareButton() {
    return this.page.getByRole('button', { name: 'Share', exact: true });
  }

  async openShareDialog() {
    await this.getShareButton().click();
    return this.page.getByRole('dialog', { name: 'Share document' });
  }

  /** Requires a connection and a synced order. */
  async downloadPdf() {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.page.getByRole('button', { name: 'Download PDF' }).click(),
    ]);
    const bytes = await readFile(await download.path());
    return { fileName: download.suggestedFilename(), bytes, text: await extractPdfText(bytes) };
  }
}
