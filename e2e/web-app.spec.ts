import { appendFile, cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { startTemporaryServer } from '../dev/server/dev-server';
import { AppShellPage } from './pages/app-shell-page';
import { SignInPage } from './pages/sign-in-page';
import { expect, test, WEB_DIRECTORY } from './support/fixtures';
import { waitForServiceWorker } from './support/service-worker';

/** Changes index.html and its precache revision, as a new build does. */
async function publishRelease(webDirectory: string, releaseName: string) {
  await appendFile(path.join(webDirectory, 'index.html'), `<meta name="${releaseName}">`);
  const workerPath = path.join(webDirectory, 'service-worker.js');
  const workerSource = await readFile(workerPath, 'utf8');
  await writeFile(
    workerPath,
    workerSource.replace(/(?<="index\.html",revision:")[^"]+/, releaseName),
  );
}

test('is installable, starts offline on any route and leaves server paths alone', async ({
  signInAs,
  demo,
}) => {
  const page = await signInAs('technicianA');
  await waitForServiceWorker(page);

  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Every Playwright context is incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  const orderPath = `/orders/${demo.orderIds.repeatVisit}`;
  for (const serverPath of [
    '/verify/0000000000000000',
    '/health',
    `${orderPath}/documents/proof`,
  ]) {
    const response = await page.goto(serverPath);
    expect(response.fromServiceWorker(), serverPath).toBe(false);
  }

  await page.context().setOffline(true);
  const response = await page.goto(orderPath);
  expect(response.fromServiceWorker()).toBe(true);
  await expect(page.getByRole('button', { name: 'Start service' })).toBeVisible();
  await expect(new AppShellPage(page).statusBanners).toContainText('Offline');
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toContain('loaded');
});

test('a new release replaces the cached one without discarding typed input', async ({
  openDevice,
}, testInfo) => {
  const webDirectory = testInfo.outputPath('web');
  await cp(WEB_DIRECTORY, webDirectory, { recursive: true });
  const server = await startTemporaryServer({ webDirectory });
  try {
    const page = await openDevice({ baseURL: server.baseUrl });
    const { emailField } = new SignInPage(page);
    await waitForServiceWorker(page);

    await publishRelease(webDirectory, 'release-2');
    await page.reload();
    await expect(page.locator('meta[name=release-2]')).toBeAttached();

    await emailField.fill('ana@example.com');
    await publishRelease(webDirectory, 'release-3');
    await page.evaluate(
      () =>
        new Promise((resolve) => {
          navigator.serviceWorker.addEventListener('controllerchange', resolve);
          document.dispatchEvent(new Event('visibilitychange'));
        }),
    );
    await waitForServiceWorker(page);
    await expect(emailField).toHaveValue('ana@example.com');

    await page.context().setOffline(true);
    await page.reload();
    await expect(page.locator('meta[name=release-3]')).toBeAttached();
  } finally {
    await server.close();
  }
});
