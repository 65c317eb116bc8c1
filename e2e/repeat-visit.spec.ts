import type { Page } from '@playwright/test';

import { AppShellPage } from './pages/app-shell-page';
import { DocumentsPage } from './pages/documents-page';
import { OrderDetailPage } from './pages/order-detail-page';
import { expect, test } from './support/fixtures';

const MAX_TAP_COUNT = 15;

/** Counts the input events that reach the page, except those on the signature canvas. */
function countInputEvents(page: Page) {
  return page.evaluateHandle(() => {
    const counts = { tapCount: 0, keystrokeCount: 0 };
    const countTap = ({ target }: Event) => {
      if (!(target as Element).closest('[aria-label="Signature area"]')) counts.tapCount += 1;
    };
    addEventListener('pointerdown', countTap, { capture: true });
    for (const type of ['keydown', 'input']) {
      addEventListener(type, () => (counts.keystrokeCount += 1), { capture: true });
    }
    return counts;
  });
}

test('a repeat visit takes at most 15 taps and no keystrokes, offline', async ({
  demo,
  server,
  signInAs,
}) => {
  const page = await signInAs('technicianA');
  const shell = new AppShellPage(page);
  const orderDetail = new OrderDetailPage(page);
  await shell.waitUntilSynced();
  await page.context().setOffline(true);
  const inputCounts = await countInputEvents(page);

  await orderDetail.startService();
  await orderDetail.getButton(/^Repeat last visit/).click();
  for (const name of ['Rodebloc Parafinado', 'Deltrina 25 CE']) {
    await page.getByRole('group', { name }).getByRole('radio', { name: 'Confirm batch' }).click();
  }
  await orderDetail.submitDialog('Add to order');
  await expect(orderDetail.getTab('Equipment')).toHaveAccessibleName('Equipment 0/20');
  await orderDetail.readStation(10, 'Consumo total');
  await orderDetail.readStation(18, 'Consumo parcial');
  await orderDetail.getButton('Mark the rest as…').click();
  await orderDetail.submitDialog('No activity');
  await expect(orderDetail.getTab('Equipment')).toHaveAccessibleName('Equipment 20/20');
  await orderDetail.collectSignature();
  await orderDetail.finishOrder();

  const certificate = new DocumentsPage(page).getPreview();
  for (const text of ['Ratazana', 'Barata-de-esgoto', 'RB-2208', 'DT-4417', 'Renata Yamamoto']) {
    await expect(certificate).toContainText(text);
  }
  const { tapCount, keystrokeCount } = await inputCounts.jsonValue();
  test.info().annotations.push({ type: 'taps', description: String(tapCount) });
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(keystrokeCount).toBe(0);

  await page.context().setOffline(false);
  await shell.waitUntilSynced();
  const { serviceOrders } = server.dependencies.database.models;
  const order = (await serviceOrders.findByPk(demo.orderIds.repeatVisit))!.get();
  expect(order).toMatchObject({
    status: 'completed',
    orderPests: [
      { pestName: 'Ratazana', warrantyDays: 45 },
      { pestName: 'Barata-de-esgoto', warrantyDays: 45 },
    ],
    productApplications: [
      { quantity: '120', unit: 'g', dilution: 'Pronto para uso', batch: 'RB-2208' },
      { quantity: '50', unit: 'ml', appliedConcentration: '0,025%', batch: 'DT-4417' },
    ],
    photos: [],
    signatures: [{ signerName: 'Renata Yamamoto' }],
  });
  expect(order.equipmentInstalls).toMatchObject([
    { stationNumber: 10, location: 'Central de resíduos', value: 'Consumo total', activity: 2 },
    { stationNumber: 18, location: 'Galeria pluvial', value: 'Consumo parcial', activity: 1 },
    ...Array(18).fill({ value: 'Intacta', activity: 0 }),
  ]);
  expect(new Set(order.equipmentInstalls.map((row) => row.stationId)).size).toBe(20);
});
