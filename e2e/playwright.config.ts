import { defineConfig } from '@playwright/test';

import { findChromium } from '@suindara/server/src/services/find-chromium';

import { PHONE } from './support/devices';

const { CHROMIUM_PATH, HEADLESS_SHELL_PATH } = process.env;
const WEB_APP_TESTS = 'web-app.spec.ts';

function buildLaunchOptions(chromiumPath?: string) {
  return { executablePath: findChromium(chromiumPath), args: ['--disable-gpu'] };
}

export default defineConfig({
  outputDir: 'test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    // Installing the service worker takes about a third of a new device's sign-in.
    serviceWorkers: 'block',
  },
  projects: [
    {
      name: 'app',
      testIgnore: WEB_APP_TESTS,
      // The headless shell opens a context in a tenth of the full browser's time.
      use: { launchOptions: buildLaunchOptions(HEADLESS_SHELL_PATH || CHROMIUM_PATH) },
    },
    {
      name: 'web-app',
      testMatch: WEB_APP_TESTS,
      // Only the full browser checks whether the app can be installed.
      use: { launchOptions: buildLaunchOptions(CHROMIUM_PATH), serviceWorkers: 'allow' },
    },
  ],
});
