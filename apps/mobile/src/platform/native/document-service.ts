import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_FORMAT } from '@suindara/shared/documents/page-format';

import type { DocumentService } from '../documents';
import { DocumentPreview } from './DocumentPreview';
import { consumeCacheFile, writeTemporaryFile } from './temporary-files';

async function renderPdf(html: string): Promise<Uint8Array> {
  const { width, height, margin } = PAGE_FORMAT;
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android otherwise scales the document's text by the system font size.
    textZoom: 100,
  });
  return consumeCacheFile(uri);
}

export const documentService: DocumentService = {
  marginSource: Platform.OS === 'ios' ? 'engine' : 'css',
  canPreviewFileUris: false,
  renderPdf,
  async printHtml(html) {
    // The print dialog names the job, and a PDF saved from it, after the file.
    const title = /<title>([\w-]+)</.exec(html)?.[1] ?? 'Suindara';
    const { uri } = writeTemporaryFile(await renderPdf(html), `${title}.pdf`);
    await printAsync({ uri }).catch((error: Error & { code?: string }) => {
      // iOS rejects with this code when the user dismisses the dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
  Preview: DocumentPreview,
};
