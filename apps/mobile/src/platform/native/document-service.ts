import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { DocumentService } from '../documents';
import { DocumentPreview } from './DocumentPreview';
import { consumeCacheFile, writeTemporaryFile } from './temporary-files';

const POINTS_PER_MILLIMETER = 72 / 25.4;
const A4_SIZE_POINTS = { width: 595, height: 842 };
const MARGIN_POINTS = 12 * POINTS_PER_MILLIMETER;

async function renderPdf(html: string): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({
    html,
    ...A4_SIZE_POINTS,
    margins: {
      top: MARGIN_POINTS,
      right: MARGIN_POINTS,
      bottom: MARGIN_POINTS,
      left: MARGIN_POINTS,
    },
    // Android otherwise scales the document's text by the system font size.
    textZoom: 100,
  });
  return consumeCacheFile(uri);
}

export const documentService: DocumentService = {
  marginSource: Platform.OS === 'ios' ? 'engine' : 'css',
  renderPdf,
  async printHtml(html) {
    const { uri } = writeTemporaryFile(await renderPdf(html), 'print.pdf');
    await printAsync({ uri }).catch((error: Error & { code?: string }) => {
      // iOS rejects with this code when the user dismisses the dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
  Preview: DocumentPreview,
};
