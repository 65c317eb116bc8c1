import type { Page } from '@playwright/test';

import { extractPdfText } from '../../apps/server/test/pdf-text';
import { captureDownload } from '../support/downloads';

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
    return this.page.getByRole('group', { name: /^(Missing items|RDC 622)/ });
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
    const file = await captureDownload(this.page, () =>
      this.page.getByRole('button', { name: 'Download PDF' }).click(),
    );
    return { ...file, text: await extractPdfText(file.bytes) };
  }

  /** Resolves with the text of the dialog, which lists the changes. */
  async confirmRevision() {
    const dialog = this.page.getByRole('dialog', { name: /^Create a new revision/ });
    const text = await dialog.innerText();
    await dialog.getByRole('button', { name: 'Confirm' }).click();
    return text;
  }
}
