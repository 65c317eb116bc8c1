import { expect, type Page } from '@playwright/test';

/** Call it before `route`, which can miss a request while the worker takes control of the page. */
export async function waitForServiceWorker(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}
