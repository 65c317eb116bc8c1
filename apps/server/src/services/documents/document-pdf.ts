import sharp from 'sharp';

import {
  embedImage,
  listUnavailableMediaKeys,
  loadDocumentImages,
} from '@suindara/shared/documents/document-images';
import type { PrintableDocument } from '@suindara/shared/documents/printable-document';

import { AppError } from '../../errors/app-error';
import { runImagePipeline } from '../image-pipeline';
import type { PdfRenderer } from '../pdf-renderer';

export interface PdfFile {
  fileName: string;
  content: Buffer;
}

export function assertNothingMissing(missingItems: string[], message: string): void {
  if (missingItems.length === 0) return;
  throw new AppError('document_incomplete', `${missingItems.join(', ')}: ${message}`, {
    fieldErrors: missingItems.map((field) => ({ field, message })),
  });
}

function embedStoredImage(mediaKey: string, bytes: Buffer): Promise<string> {
  return embedImage(mediaKey, {
    bytes,
    encodeJpeg: ({ maxEdge, quality }) =>
      runImagePipeline(
        sharp(bytes, { autoOrient: true })
          .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
          .jpeg({ quality: Math.round(quality * 100) }),
      ),
  });
}

/** `readMedia` must check access, because the rows of a document can name any media key. */
export async function renderDocumentPdf(
  pdfRenderer: PdfRenderer,
  document: PrintableDocument,
  readMedia: (mediaKey: string) => Promise<Buffer | null>,
): Promise<PdfFile> {
  const images = await loadDocumentImages(document.mediaKeys, async (mediaKey) => {
    const bytes = await readMedia(mediaKey);
    return bytes && embedStoredImage(mediaKey, bytes);
  });
  // The proof reports an absent photo itself; an absent signature or logo would go unnoticed.
  assertNothingMissing(listUnavailableMediaKeys(images, 'signatures', 'logos'), 'not uploaded yet');

  const bytes = await pdfRenderer
    .renderPdf(document.renderHtml(images, 'css'))
    .catch((cause: unknown) => {
      throw new AppError('pdf_unavailable', 'Chromium (CHROMIUM_PATH) did not render the PDF', {
        cause,
      });
    });
  return { fileName: `${document.name}.pdf`, content: Buffer.from(bytes) };
}
