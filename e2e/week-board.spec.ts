import { getLocalDate } from '@suindara/shared/formats/time-zone';

import { DEMO_TIME_ZONE } from '../dev/demo/demo-companies';
import { OrderEditPage } from './pages/order-edit-page';
import { SearchPage } from './pages/search-page';
import { WeekBoardPage } from './pages/week-board-page';
import { DESKTOP } from './support/devices';
import { expect, test } from './support/fixtures';

const CARLOS = 'Carlos Menezes';
const RAFAEL = 'Rafael Duarte';
const CLIENT = 'João Batista Nogueira';

test('an attendant rearranges the week board', async ({ signInAs }) => {
  const page = await signInAs('attendant', { ...DESKTOP, path: '/board' });
  const board = new WeekBoardPage(page);
  const form = new OrderEditPage(page);
  const today = getLocalDate(new Date(), DEMO_TIME_ZONE);
  const originalCard = board.getCard(CARLOS, today, CLIENT);
  const movedCard = board.getCard(RAFAEL, today, CLIENT);
  const targetCell = board.getCell(RAFAEL, today);

  await test.step('drags a card to another technician and undoes it', async () => {
    await board.dragCard(originalCard, targetCell);
    await expect(movedCard).toBeVisible();
    await expect(originalCard).toBeHidden();
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(originalCard).toBeVisible();
  });

  await test.step('schedules from the free space of a cell, copying the last visit', async () => {
    await targetCell.getByRole('button', { name: /^Schedule for/ }).click();
    await form.fillOrder({ client: 'Cervejaria' });
    await page.getByRole('button', { name: 'Use these details' }).click();
    await expect(page.getByRole('checkbox', { name: 'Desratização' })).toBeChecked();
    await expect(form.getField('Start time')).toHaveValue('09:00');
    await form.saveOrder({ time: '14:00' });
    await expect(board.getCard(RAFAEL, today, 'Cervejaria Capivara')).toBeVisible();
  });

  await test.step('asks before a drag books a technician twice', async () => {
    await board.dragCard(originalCard, targetCell);
    await expect(page.getByRole('dialog')).toContainText(`${RAFAEL} is already booked at 14:00`);
    await page.getByRole('button', { name: 'Move anyway' }).click();
    await expect(movedCard).toContainText('Same time');
  });

  await test.step('moves the card back from its menu', async () => {
    await expect(board.getMenuButton(movedCard)).toBeVisible();
    await movedCard.focus();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');
    await page.getByRole('menuitem', { name: 'Reschedule or reassign' }).click();
    await form.saveOrder({ technician: CARLOS, time: '16:00' });
    await expect(originalCard).toHaveAccessibleName(`16:00 ${CLIENT}, Scheduled`);
  });

  await test.step('opens the order from the search with the keyboard alone', async () => {
    const search = new SearchPage(page);
    await search.searchText('joao');
    await expect(search.getResult(CLIENT)).toHaveCount(2);
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    await expect(page.getByText(/Cliente encontrou dois escorpiões/)).toBeVisible();
  });
});
