import { expect, type FileChooser, type Page } from '@playwright/test';

/** The client list, the client page and the import screen. */
export class ClientsPage {
  constructor(private readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async openClient(query: string, name: string) {
    await this.page.getByRole('searchbox').fill(query);
    await this.getButton(new RegExp(`^${name} `)).click();
  }

  /** Opens a sheet with `buttonName`, fills it in and saves it. */
  async saveSheet(buttonName: string, valuesByLabel: Record<string, string>) {
    await this.getButton(buttonName).click();
    const dialog = this.page.getByRole('dialog');
    for (const [name, value] of Object.entries(valuesByLabel)) {
      await dialog.getByRole('textbox', { name, exact: true }).fill(value);
    }
    await dialog.getByRole('button', { name: 'Save' }).click();
    await expect(dialog).toBeHidden();
  }

  async deleteRow(name: string, actionLabel = 'Delete') {
    await this.getButton(`Options for ${name}`).click();
    await this.page.getByRole('menuitem', { name: actionLabel }).click();
    await this.getButton(actionLabel).click();
  }

  async previewImport(file: Parameters<FileChooser['setFiles']>[0]) {
    await this.getButton('Import clients').click();
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton('Choose file').click();
    await (await fileChooser).setFiles(file);
  }
}
