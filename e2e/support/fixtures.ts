import { resolve } from 'node:path';

import { test as baseTest, type BrowserContextOptions, expect, type Page } from '@playwright/test';

import { signInUser } from '@suindara/server/src/services/accounts/accounts';
import { type ApiClient, createApiClient } from '@suindara/shared/api/client';

import { DEMO_MEMBERS, type MemberKey } from '../../dev/demo/demo-logins';
import { type DemoData, seedDemoData } from '../../dev/demo/seed-demo-data';
import { type DevServer, startTemporaryServer } from '../../dev/server/dev-server';
import { AppShellPage } from '../pages/app-shell-page';

/** `npm run test:e2e` builds it first. */
export const WEB_DIRECTORY = resolve(__dirname, '../../dev/dist/web');

interface DeviceOptions extends BrowserContextOptions {
  path?: string;
}

interface TestFixtures {
  /** The real server on a database of the test's own. */
  server: DevServer;
  api: ApiClient;
  /** Seeds the demo companies. */
  demo: DemoData;
  /** Opens the app signed out in a new browser context. Any console error fails the test. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
  /** Opens a new device and signs in as a member of `demo`. */
  signInAs: (memberKey: MemberKey, options?: DeviceOptions) => Promise<Page>;
}

export const test = baseTest.extend<TestFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  async server({}, provideFixture) {
    const server = await startTemporaryServer({ webDirectory: WEB_DIRECTORY });
    await provideFixture(server);
    await server.close();
  },

  baseURL: ({ server }, provideFixture) => provideFixture(server.baseUrl),

  api: ({ server }, provideFixture) => provideFixture(createApiClient({ baseUrl: server.baseUrl })),

  async demo({ server, api }, provideFixture) {
    const signIn = (email: string) => signInUser(server.dependencies, email);
    await provideFixture(await seedDemoData({ api, signIn, now: new Date() }));
  },

  async openDevice({ browser }, provideFixture) {
    const pages: Page[] = [];
    const errorMessages: string[] = [];
    await provideFixture(async ({ path = '/', ...contextOptions } = {}) => {
      const page = await (await browser.newContext(contextOptions)).newPage();
      pages.push(page);
      page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        // Chromium itself logs each 4xx response and each request made offline.
        if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
          errorMessages.push(message.text());
        }
      });
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errorMessages).toEqual([]);
  },

  async signInAs({ demo: _demo, openDevice }, provideFixture) {
    await provideFixture(async (memberKey, options) => {
      const page = await openDevice(options);
      await page.getByRole('button', { name: DEMO_MEMBERS[memberKey].name }).click();
      await new AppShellPage(page).waitUntilSynced();
      return page;
    });
  },
});

export { expect };
