import { defineConfig } from '@playwright/test';

import { findChromium } from '@suindara/server/src/services/find-chromium';

import { PHONE } from './support/devices';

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
    launchOptions: {
      executablePath: findChromium(process.env.CHROMIUM_PATH),
      args: ['--disable-gpu'],
    },
  },
});
