import type { ComponentType } from 'react';

export interface DocumentPreviewProps {
  html: string;
  accessibilityLabel: string;
}

export interface DocumentService {
  /** Who applies the page margins: the HTML's `@page` rule, or the print engine (iOS). */
  marginSource: 'css' | 'engine';
  /** Renders an A4 PDF on the device. Null in a browser, which cannot produce the file. */
  renderPdf: ((html: string) => Promise<Uint8Array>) | null;
  /** Opens the system print dialog. */
  printHtml(html: string): Promise<void>;
  /** Fills its parent with a scrollable, script-free rendering of the HTML. */
  Preview: ComponentType<DocumentPreviewProps>;
}
