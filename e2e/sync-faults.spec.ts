import { randomUUID } from 'node:crypto';

import { AppShellPage } from './pages/app-shell-page';
import { OrderDetailPage } from './pages/order-detail-page';
import { expect, test } from './support/fixtures';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

test('two tabs share one queue, and each fault is told in words', async ({
  api,
  demo,
  signInAs,
}) => {
  const orderId = demo.orderIds.scheduled;
  const officeApi = api.createSessionApi(demo.sessions.attendant.token);
  const page = await signInAs('admin', { path: `/orders/${orderId}` });
  const context = page.context();
  const appShell = new AppShellPage(page);
  const getPest = (index: number) => page.getByRole('checkbox').nth(index);

  await test.step('a closed tab leaves its unsent work to the other', async () => {
    const otherTab = await context.newPage();
    await otherTab.goto(page.url());
    await expect(otherTab.getByRole('button', { name: 'Start service' }).last()).toBeVisible();
    await context.setOffline(true);

    await new OrderDetailPage(otherTab).startService({ expectsConfirmation: true });
    await getPest(0).click();
    await expect(new AppShellPage(otherTab).statusBanners).toContainText('2 pending');
    await otherTab.close();
  });

  await test.step('an edit that lost to a newer one is reported', async () => {
    const payload = { startedAt: new Date().toISOString() };
    await officeApi.sync.pushOperations([
      { id: randomUUID(), table: 'serviceOrders', rowId: orderId, op: 'upsert', payload },
    ]);

    await context.setOffline(false);
    await appShell.statusBanners.getByText('1 of your edits was replaced').click();
    await expect(page.getByText('Service started')).toBeVisible();
    await page.getByRole('button', { name: 'Dismiss' }).click();
    await expect(page.getByText('Everything is synced')).toBeVisible();
    await appShell.goBack();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  });

  await test.step('a wrong clock is reported', async () => {
    await page.clock.setSystemTime(Date.now() + YEAR_MS);

    await expect(appShell.statusBanners).toContainText('clock is wrong');
  });

  await test.step('a save into full storage is reported as not saved', async () => {
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('quota exceeded', 'QuotaExceededError');
      };
    });

    await getPest(1).click();

    await expect(page.getByText('Not saved: this device is out of space')).toBeVisible();
    await expect(getPest(1)).not.toBeChecked();
  });
});
