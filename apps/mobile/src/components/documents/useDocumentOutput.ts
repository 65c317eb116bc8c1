import { ApiError } from '@suindara/shared/api/api-error';
import {
  listUnavailableMediaKeys,
  loadDocumentImages,
} from '@suindara/shared/documents/document-images';
import type { PrintableDocument } from '@suindara/shared/documents/printable-document';
import { PDF_MIME_TYPE } from '@suindara/shared/schemas/document';

import { useServices } from '../../hooks/useServices';
import type { NamedFile } from '../../platform/sharing';
import { useImageEmbedder } from './useImageEmbedder';

interface DocumentOutput {
  canShareFile: boolean;
  /** Null when the file has to come from the server and the server does not deliver it. */
  createPdfFile: () => Promise<NamedFile | null>;
  printDocument: () => Promise<void>;
}

/** A phone renders the PDF itself. A browser gets it from `downloadPdf`, and can always print. */
export function useDocumentOutput(
  document: PrintableDocument,
  downloadPdf: () => Promise<Uint8Array>,
): DocumentOutput {
  const { documents, share } = useServices();
  const loadDataUri = useImageEmbedder();
  const fileInfo = { fileName: `${document.name}.pdf`, mimeType: PDF_MIME_TYPE };

  async function renderHtml(): Promise<string> {
    const images = await loadDocumentImages(document.mediaKeys, loadDataUri);
    const [missingKey] = listUnavailableMediaKeys(images, 'signatures');
    if (missingKey) throw new ApiError('document_incomplete', `${missingKey} is not available`);
    return document.renderHtml(images, documents.marginSource);
  }

  async function createPdfFile(): Promise<NamedFile | null> {
    if (documents.renderPdf) {
      return { ...fileInfo, bytes: await documents.renderPdf(await renderHtml()) };
    }
    try {
      return { ...fileInfo, bytes: await downloadPdf() };
    } catch (error) {
      if (error instanceof ApiError) return null;
      throw error;
    }
  }

  return {
    canShareFile: share.canShareFile({ ...fileInfo, bytes: new Uint8Array() }),
    createPdfFile,
    printDocument: async () => documents.printHtml(await renderHtml()),
  };
}
