import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** The file that `triggerDownload` makes the browser save. */
export async function captureDownload(page: Page, triggerDownload: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), triggerDownload()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
