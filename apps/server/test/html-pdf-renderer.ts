import type { PdfRenderer } from '../src/services/pdf-renderer';

/** Returns the document's HTML in place of a PDF, for tests that do not need Chromium. */
export const htmlPdfRenderer: PdfRenderer = {
  renderPdf: async (html) => Buffer.from(html),
  close: async () => {},
};
