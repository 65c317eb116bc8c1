import { AgendaPage } from './pages/agenda-page';
import { AppShellPage } from './pages/app-shell-page';
import { OrderEditPage } from './pages/order-edit-page';
import { expect, test } from './support/fixtures';

test('an attendant schedules, finds, cancels and follows up orders on a phone', async ({
  signInAs,
}) => {
  const page = await signInAs('attendant');
  const shell = new AppShellPage(page);
  const agenda = new AgendaPage(page);
  const form = new OrderEditPage(page);
  const dialog = page.getByRole('dialog');

  async function selectOrderAction(name: string) {
    await page.getByRole('button', { name: /^Actions for order/ }).click();
    await page.getByRole('menuitem', { name }).click();
  }

  await test.step('filters the agenda by technician', async () => {
    await expect(agenda.getOrderCard('Padaria Trigo Dourado')).toContainText('Completed');
    await agenda.filterByTechnician('Rafael Duarte');
    await expect(agenda.getOrderCard('Padaria Trigo Dourado')).toBeHidden();
    await expect(agenda.getOrderCard('Supermercado Boa Safra')).toContainText('In progress');
  });

  await test.step('schedules for an inline new client, with a double booking warning', async () => {
    await agenda.openNewOrder();
    await form.getSaveButton().click();
    await expect(page.getByText('Select at least one')).toBeVisible();
    await form.fillOrder({
      newClient: { name: 'Sorveteria Pinguim', address: 'Rua do Gelo, 10' },
      time: '0930',
      services: ['Desratização'],
      assistants: ['Marina Albuquerque'],
    });
    await expect(page.getByText('Rafael Duarte is already booked at 09:30')).toBeVisible();
    await form.saveOrder({ time: '06:30' });
    await expect(agenda.getOrderCard('Sorveteria Pinguim')).toContainText(
      /06:30.*Scheduled.*Rua do Gelo, 10/,
    );
  });

  await test.step('edits, cancels, reactivates and deletes the order', async () => {
    await page.getByRole('button', { name: 'View', exact: true }).click();
    await expect(page.getByText('Rafael Duarte, Marina Albuquerque')).toBeVisible();
    await selectOrderAction('Edit order');
    await form.saveOrder({ technician: 'Marina Albuquerque', assistants: ['Carlos Menezes'] });
    await expect(page.getByText('Marina Albuquerque, Carlos Menezes')).toBeVisible();

    await selectOrderAction('Cancel order');
    await dialog.getByRole('button', { name: 'Cancel order' }).click();
    await expect(dialog.getByText('This field is required')).toBeVisible();
    await dialog.getByRole('button', { name: 'Bad weather' }).click();
    await dialog.getByRole('button', { name: 'Cancel order' }).click();
    await expect(dialog).toBeHidden();
    await expect(page.getByText('Bad weather')).toBeVisible();
    await selectOrderAction('Reactivate order');
    await expect(page.getByText('Bad weather')).toBeHidden();

    await selectOrderAction('Delete order');
    await dialog.getByRole('button', { name: 'Delete', exact: true }).click();
    await agenda.filterByTechnician('All');
    await expect(page.getByText('2 of 5 completed')).toBeVisible();
  });

  await test.step('reviews held work, then messages and schedules an ending warranty', async () => {
    await page.getByRole('button', { name: '3 orders need attention' }).click();
    await page.getByRole('button', { name: 'Review', exact: true }).click();
    await expect(dialog).toContainText(/Recorded by Carlos Menezes.*DT-4417/s);
    await dialog.getByRole('button', { name: 'Mark as reviewed' }).click();
    await expect(page.getByText('Field work held for review')).toHaveCount(0);

    await page.getByRole('radio', { name: 'Warranties ending' }).click();
    const followUp = page.getByRole('group', { name: 'Café Grão & Prosa' });
    const openedUrls = await page.evaluateHandle(() => {
      const urls: string[] = [];
      window.open = (url) => void urls.push(String(url));
      return urls;
    });
    await followUp.getByRole('button', { name: 'WhatsApp' }).click();
    const [openedUrl] = await openedUrls.jsonValue();
    expect(decodeURIComponent(openedUrl)).toContain(
      'wa.me/5519955500124?text=Olá, Café Grão & Prosa! Aqui é da Ipê Controle de Pragas.',
    );
    await followUp.getByRole('button', { name: /^Schedule .*07:00/ }).click();
    await expect(followUp).toBeHidden();
    await page.getByRole('button', { name: 'Undo' }).click();
    await followUp.getByRole('button', { name: 'Choose date' }).click();
    await form.saveOrder();
    await expect(page.getByRole('radio', { name: 'Warranties ending (1)' })).toBeVisible();
    await shell.goBack();
  });

  await test.step('picks a day of another year in the calendar', async () => {
    await page.getByRole('button', { name: 'Pick a day' }).click();
    const monthButton = dialog.getByRole('button', { name: /^\w+ \d{4}$/ });
    const [monthName, year] = (await monthButton.getAttribute('aria-label'))!.split(' ');
    const earlierYear = String(Number(year) - 5);
    await monthButton.click();
    await dialog.getByRole('button', { name: earlierYear }).click();
    await dialog.getByRole('button', { name: '15', exact: true }).click();
    await expect(page.getByRole('heading', { name: `${monthName} 15` })).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`date=${earlierYear}-`));
  });

  await test.step('returns from a client to the same scroll position', async () => {
    await shell.openTab('Clients');
    const lastRow = page.getByRole('button', { name: 'Supermercado Boa Safra' });
    await page.getByRole('button', { name: 'Academia Ritmo Forte' }).hover();
    await expect(lastRow).toBeHidden();
    await page.mouse.wheel(0, 5000);
    await lastRow.click();
    await shell.goBack();
    await expect(lastRow).toBeInViewport();
  });

  await test.step('searches and filters the order list', async () => {
    await shell.openTab('Orders');
    await page.getByRole('searchbox').fill('conceicao');
    await expect(agenda.getOrderCard()).toHaveText([/Maria da Conceição.*Not performed/]);
    await page.getByRole('button', { name: 'Status' }).click();
    await page.getByRole('radio', { name: 'Overdue' }).click();
    await page.getByRole('button', { name: 'Clear search' }).click();
    await expect(agenda.getOrderCard()).toHaveCount(2);
    await expect(agenda.getOrderCard('Quatro Patas')).toContainText('Overdue');
    await page.getByRole('button', { name: 'Technician' }).click();
    await dialog.getByRole('radio', { name: 'Carlos Menezes' }).click();
    await expect(page.getByText('No matching orders')).toBeVisible();
  });
});
