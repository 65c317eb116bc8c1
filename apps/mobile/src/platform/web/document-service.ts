import type { DocumentService } from '../documents';
import { DocumentPreview } from './DocumentPreview';

let printFrame: HTMLIFrameElement | undefined;

async function printHtml(html: string): Promise<void> {
  // Mobile browsers read the frame after `print` returns, so it stays until the next job.
  printFrame?.remove();
  const frame = document.createElement('iframe');
  printFrame = frame;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  // Chromium names a saved PDF after the title of the top document.
  const appTitle = document.title;
  document.title = frame.contentDocument?.title ?? appTitle;
  frame.contentWindow?.print();
  document.title = appTitle;
}

export const documentService: DocumentService = {
  marginSource: 'css',
  canPreviewFileUris: true,
  renderPdf: null,
  printHtml,
  Preview: DocumentPreview,
};
