import { expect, type Page } from '@playwright/test';

/** The page's context must have `serviceWorkers: 'allow'`. */
export async function waitForServiceWorker(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}
