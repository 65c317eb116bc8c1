import { AppShellPage } from './pages/app-shell-page';
import { CatalogPage } from './pages/catalog-page';
import { CompanySetupPage } from './pages/company-setup-page';
import { SignInPage } from './pages/sign-in-page';
import { expect, test } from './support/fixtures';

test('an admin searches, edits, deletes and creates catalog items', async ({ openDevice }) => {
  const page = await openDevice();
  const appShell = new AppShellPage(page);
  const catalog = new CatalogPage(page);
  await new SignInPage(page).signIn('ana@example.com');
  await new CompanySetupPage(page).createCompany();

  await test.step('pre-filled pests', async () => {
    await appShell.openFromMore('Pests');
    await catalog.searchItems('ESCORPIAO tityus');
    await expect(catalog.getItem('Aranha')).toBeHidden();
    await catalog.getItem('Escorpião-amarelo').click();
    await catalog.saveFields({ 'Warranty (days)': '45' });
    await expect(catalog.getItem('Escorpião-amarelo')).toContainText('45 days');

    await catalog.deleteItem('Escorpião-amarelo');
    await expect(page.getByText('Nothing found')).toBeVisible();
    await appShell.goBack();
  });

  await test.step('a cleaning service gets an interval', async () => {
    await appShell.openFromMore('Services');
    await catalog.openNewItem();
    await catalog.fillFields({ Name: 'desratizacao' });
    await expect(catalog.editor).toContainText('Another item already has this name.');
    await catalog.editor.getByRole('radio', { name: 'Cleaning' }).click();
    await catalog.saveFields({ Name: 'Cisterna' });
    await expect(catalog.getItem('Cisterna')).toContainText('Cleaning · Every 6 months');
    await appShell.goBack();
  });

  await test.step('equipment from a suggestion and with its own reading options', async () => {
    await appShell.openFromMore('Equipment');
    await catalog.addSuggestion('Porta-isca');
    await expect(catalog.getItem('Porta-isca')).toContainText('Intacta, Consumo parcial');

    await catalog.openNewItem();
    await catalog.editor.getByRole('radio', { name: 'Options' }).click();
    await catalog.editor.getByRole('button', { name: 'Add option' }).click();
    await catalog.fillFields({
      Name: 'Gaiola',
      'Option 1': 'Vazia',
      'Option 2': 'vazia ',
      'Option 3': 'Ocupada',
    });
    await catalog.submitEditor();
    await expect(catalog.editor).toContainText('Another option has this text.');
    await catalog.editor.getByRole('button', { name: 'Remove option 2' }).click();
    await catalog.submitEditor();
    await expect(catalog.getItem('Gaiola')).toContainText('Vazia, Ocupada');
  });

  await appShell.waitUntilSynced();
});
