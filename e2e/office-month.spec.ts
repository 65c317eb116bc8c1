import { getLocalDate } from '@suindara/shared/formats/time-zone';

import { DEMO_TIME_ZONE } from '../dev/demo/demo-companies';
import { AgendaPage } from './pages/agenda-page';
import { AppShellPage } from './pages/app-shell-page';
import { ClientsPage } from './pages/clients-page';
import { DocumentsPage } from './pages/documents-page';
import { OrderEditPage } from './pages/order-edit-page';
import { SearchPage } from './pages/search-page';
import { WeekBoardPage } from './pages/week-board-page';
import { DESKTOP } from './support/devices';
import { expect, test } from './support/fixtures';

const CLIENT_NAME = 'Armazém São João 417';

/** As Brazilian Excel saves it: Windows-1252, semicolons, and a title above the header. */
function createClientFile(clientCount: number) {
  const rows = Array.from(
    { length: clientCount },
    (_, index) => `Armazém São João ${index};Rua Ipê;${index};Centro;Campinas;13010000`,
  );
  const lines = ['Relação de clientes', '', 'NOME;RUA;Nº;BAIRRO;CIDADE;CEP', ...rows];
  return {
    name: 'clientes.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), 'latin1'),
  };
}

test('the office moves in, plans a monthly visit and finds an old certificate', async ({
  signInAs,
}) => {
  const page = await signInAs('attendant', { ...DESKTOP, path: '/clients' });
  const shell = new AppShellPage(page);
  const clients = new ClientsPage(page);
  const today = getLocalDate(new Date(), DEMO_TIME_ZONE);

  await test.step('imports 800 clients, and the same file again adds nothing', async () => {
    await clients.previewImport(createClientFile(800));
    await clients.getButton('Import 800 clients').click();
    await clients.getButton('View clients').click();
    await expect(page.getByText('820 clients')).toBeVisible();
    await shell.waitUntilSynced();

    await clients.previewImport(createClientFile(800));
    await expect(page.getByRole('radio', { name: 'Duplicates (800)' })).toBeVisible();
    await expect(clients.getButton('Import')).toBeDisabled();
    await shell.goBack();
  });

  await test.step('adds a contact, an address and a monthly plan', async () => {
    await clients.openClient('armazem sao joao 417', CLIENT_NAME);
    await clients.saveSheet('Add contact', { Name: 'Rita Melo', 'Job title': 'Gerente' });
    await expect(page.getByText('Gerente')).toBeVisible();
    await clients.saveSheet('Add address', {
      Name: 'Depósito',
      Address: 'Rua do Porto, 9',
      'Access notes': 'Portão lateral',
    });
    await clients.getButton('Add recurring visit').click();
    const planForm = new OrderEditPage(page);
    await planForm.selectOption('Location', 'Depósito');
    await planForm.saveOrder({
      technician: 'Carlos Menezes',
      time: '06:00',
      services: ['Desratização'],
    });
    await expect(page.getByText(/Every month \(day \d+\) · 06:00/)).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Next visit' })).toBeVisible();
  });

  await test.step('drags the visit to another technician, whose device receives it', async () => {
    await shell.openTab('Week board');
    const board = new WeekBoardPage(page);
    await board.dragCard(
      board.getCard('Carlos Menezes', today, CLIENT_NAME),
      board.getCell('Rafael Duarte', today),
    );
    await expect(board.getCard('Rafael Duarte', today, CLIENT_NAME)).toBeVisible();
    await shell.waitUntilSynced();

    const technicianPage = await signInAs('technicianB');
    await new AgendaPage(technicianPage).openOrder(CLIENT_NAME);
    await expect(
      technicianPage.getByText('Portão lateral').filter({ visible: true }),
    ).toBeVisible();
  });

  await test.step('downloads an old certificate in 4 actions from the Agenda', async () => {
    await shell.openTab('Agenda');
    const search = new SearchPage(page);
    await search.searchText('fernanda');
    await search.getCertificateButtons().last().click();
    const { text } = await new DocumentsPage(page).downloadPdf();
    expect(text).toContain('Fernanda Guimarães');
    expect(text).toContain('Fipronil');
  });

  await test.step('edits and deletes the client', async () => {
    await shell.openTab('Clients');
    await clients.openClient('417', CLIENT_NAME);
    await clients.saveSheet('Edit', { Name: 'Armazém Fechado' });
    await clients.deleteRow('Armazém Fechado');
    await expect(page.getByText('819 clients')).toBeVisible();
  });
});
