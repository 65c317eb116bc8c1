import { afterAll } from 'vitest';

import { createOrderDocument } from '@suindara/shared/documents/order-document';
import type { DocumentType } from '@suindara/shared/schemas/document';
import type { CompletedOrder } from '@suindara/shared/schemas/service-order';

import { renderSignature } from '../../../dev/demo/media/render-media';
import { createLogger } from '../src/logger';
import { renderDocumentPdf } from '../src/services/documents/document-pdf';
import { createPdfRenderer } from '../src/services/pdf-renderer';
import { extractPageTexts } from './pdf-text';

export const PUBLIC_URL = 'https://suindara.example.com';

/** Renders through Chromium without a database. Signatures and logos always exist. */
export function createDocumentRenderer() {
  const pdfRenderer = createPdfRenderer({
    chromiumPath: process.env.CHROMIUM_PATH,
    logger: createLogger('silent'),
  });
  afterAll(() => pdfRenderer.close());

  return async function renderDocument(
    type: DocumentType,
    storedOrder: CompletedOrder,
    {
      revision,
      photosByKey = {},
    }: { revision?: number; photosByKey?: Record<string, Buffer> } = {},
  ) {
    const readMedia = async (mediaKey: string) =>
      mediaKey.startsWith('photos/') ? (photosByKey[mediaKey] ?? null) : renderSignature('Helena');
    const document = createOrderDocument({ type, storedOrder, revision, publicUrl: PUBLIC_URL });
    const file = await renderDocumentPdf(pdfRenderer, document, readMedia);
    const pages = await extractPageTexts(file.content);
    return { ...file, pages, text: pages.join(' ') };
  };
}
