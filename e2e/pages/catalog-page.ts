import { expect, type Page } from '@playwright/test';

/** Any of the four catalog screens. */
export class CatalogPage {
  constructor(private readonly page: Page) {}

  get editor() {
    return this.page.getByRole('dialog', { name: /^(New|Edit) / });
  }

  getItem(name: string) {
    return this.page
      .getByRole('button', { name: /^(?!Add )/ })
      .filter({ has: this.page.getByText(name, { exact: true }) });
  }

  async searchItems(query: string) {
    await this.page.getByRole('searchbox').fill(query);
  }

  async openNewItem() {
    await this.page.getByRole('button', { name: /^New / }).click();
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.editor.getByRole('textbox', { name: label, exact: true }).fill(value);
    }
  }

  async submitEditor() {
    await this.editor.getByRole('button', { name: 'Save' }).click();
  }

  async saveFields(valuesByLabel: Record<string, string>) {
    await this.fillFields(valuesByLabel);
    await this.submitEditor();
    await expect(this.editor).toBeHidden();
  }

  async addItem(valuesByLabel: Record<string, string>) {
    await this.openNewItem();
    await this.saveFields(valuesByLabel);
  }

  async addSuggestion(name: string) {
    await this.page.getByRole('button', { name: `Add ${name}` }).click();
    await expect(this.getItem(name)).toBeVisible();
  }

  async deleteItem(name: string) {
    await this.getItem(name).click();
    await this.editor.getByRole('button', { name: 'Delete' }).click();
    await this.page
      .getByRole('dialog', { name: `Delete “${name}”?` })
      .getByRole('button', { name: 'Delete' })
      .click();
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }
}
