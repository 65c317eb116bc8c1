import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { ExportPage } from './pages/export-page';
import { SignInPage } from './pages/sign-in-page';
import { expect, test } from './support/fixtures';

/** Makes the first pull announce a further page, which cannot be fetched. */
async function interruptFirstPull(page: Page) {
  const progress = { pulledOrderCount: 1, totalOrderCount: 2 };
  await page.route('/sync/pull*', (route) => route.abort());
  await page.route(
    '/sync/pull*',
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        json: { ...(await response.json()), hasMore: true, progress },
      });
    },
    { times: 1 },
  );
}

test('exports a date range offline, and marks files from a partial history', async ({
  openDevice,
  demo,
}) => {
  const page = await openDevice({ path: '/export' });
  const exportPage = new ExportPage(page);
  await interruptFirstPull(page);
  await new SignInPage(page).signIn(demo.sessions.admin.user.email);
  await expect(page.getByText('Older orders have not all reached this device')).toBeVisible();
  await page.context().setOffline(true);

  await exportPage.fillRange('2020-02-01', '2020-01-01');
  await exportPage.generateFiles();
  await expect(page.getByText('Choose the start date or a later one')).toBeVisible();

  await exportPage.fillRange('2020-01-01', '2020-02-01');
  await exportPage.generateFiles();
  await expect(page.getByText('No orders in this period')).toBeVisible();

  await exportPage.selectPreset('Last 12 months');
  await exportPage.generateFiles();
  expect((await exportPage.downloadFile('Orders')).fileName).toMatch(/-partial\.csv$/);

  await page.unrouteAll();
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Generate again' }).click();
  await expect(page.getByText('These files may be incomplete')).toBeHidden();
  const equipmentFile = await exportPage.downloadFile('Equipment');
  expect(equipmentFile.fileName).toMatch(/^Equipment-[\d-]{10}-to-[\d-]{10}\.csv$/);
  expect(equipmentFile.bytes.toString()).toMatch(
    /^\ufeffOrder,Date,.*,Porta-isca,.*,Consumo parcial\r\n/s,
  );

  const archiveEntries = unzipSync((await exportPage.downloadFile('all as ZIP')).bytes);
  expect(Object.keys(archiveEntries)).toHaveLength(3);
  expect(equipmentFile.bytes.equals(archiveEntries[equipmentFile.fileName])).toBe(true);
});
