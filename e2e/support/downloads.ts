import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

/** The file that `triggerDownload` makes the browser save. */
export async function captureDownload(page: Page, triggerDownload: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), triggerDownload()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** The text of all pages, with each run of white space as one space. */
export async function extractPdfText(bytes: Uint8Array) {
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
