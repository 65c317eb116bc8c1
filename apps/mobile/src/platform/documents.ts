import type { ComponentType } from 'react';

import type { MarginSource } from '@suindara/shared/documents/page-format';

export interface DocumentPreviewProps {
  html: string;
  accessibilityLabel: string;
}

export interface DocumentService {
  marginSource: MarginSource;
  /** Whether `Preview` loads FileStore URIs. Otherwise images must be data URIs. */
  canPreviewFileUris: boolean;
  /** Renders an A4 PDF on the device. Null in a browser, which cannot produce the file. */
  renderPdf: ((html: string) => Promise<Uint8Array>) | null;
  /** Opens the system print dialog. */
  printHtml(html: string): Promise<void>;
  /** Fills its parent with a scrollable, script-free rendering of the HTML. */
  Preview: ComponentType<DocumentPreviewProps>;
}
