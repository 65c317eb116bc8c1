import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { DemoData } from '../dev/demo/seed-demo-data';
import { SignInPage } from './pages/sign-in-page';
import { DESKTOP, PHONE } from './support/devices';
import { expect, test } from './support/fixtures';

/** Each path, with the buttons whose sheet is checked too. */
function listScreens({ orderIds, clientIds }: DemoData): string[][] {
  const openOrderPath = `/orders/${orderIds.inProgress}`;
  return [
    ['/board'],
    ['/orders'],
    ['/orders/edit'],
    ['/follow-up'],
    [`${openOrderPath}?tab=pests`, 'Finish'],
    [`${openOrderPath}?tab=products`, 'Add product'],
    [`${openOrderPath}?tab=photos`],
    [`${openOrderPath}?tab=signatures`, 'Collect signature'],
    [`/orders/${orderIds.repeatVisit}?tab=equipment`],
    [`/orders/${orderIds.completed}/documents`],
    [`/orders/${orderIds.completed}/correction`],
    ['/clients', 'New client'],
    [`/clients/${clientIds.foodFactory}`],
    ['/clients/import'],
    ...['services', 'pests', 'products', 'equipment'].map((catalog) => [`/catalogs/${catalog}`]),
    ...[
      'more',
      'team',
      'company',
      'subscription',
      'export',
      'sync-status',
      'account',
      'account/delete',
      'privacy',
      'update',
      'unknown',
      '',
    ].map((path) => [`/${path}`]),
  ];
}

async function expectNoViolations(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    // The document preview is a frame without scripts, in which axe cannot run.
    .options({ iframes: false, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(descriptions, screenName).toEqual([]);
}

/** Navigates as the Back button does, which is far cheaper than loading the app again. */
async function openPath(page: Page, path: string) {
  await page.evaluate(async (url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestIdleCallback(resolve));
  }, path);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

const DEVICES = [
  { name: 'a phone in the light theme', options: { ...PHONE, colorScheme: 'light' } },
  { name: 'a desktop in the dark theme', options: { ...DESKTOP, colorScheme: 'dark' } },
] as const;

for (const { name, options } of DEVICES) {
  test(`no signed-in screen has a serious violation on ${name}`, async ({ signInAs, demo }) => {
    const page = await signInAs('admin', options);
    const pageTitles = new Set();
    for (const [path, buttonName] of listScreens(demo)) {
      await openPath(page, path);
      await expectNoViolations(page, path);
      pageTitles.add(await page.title());
      if (!buttonName) continue;
      await page.getByRole('button', { name: buttonName, exact: true }).click();
      await page.getByRole('dialog').waitFor();
      await expectNoViolations(page, `${path}: ${buttonName}`);
      await page.keyboard.press('Escape');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    }
    expect(pageTitles.size).toBeGreaterThan(20);
  });
}

test('the screens before a company have no serious violation', async ({ openDevice }) => {
  const page = await openDevice();
  const signIn = new SignInPage(page);
  const email = 'ana@example.com';
  await signIn.emailField.waitFor();
  await expectNoViolations(page, 'e-mail step');
  await signIn.requestCode(email);
  const code = await signIn.readCode(email);
  await expectNoViolations(page, 'code step');
  await signIn.submitCode(code);
  await page.getByRole('button', { name: 'Create a company' }).waitFor();
  await expectNoViolations(page, 'Company Setup');
});
