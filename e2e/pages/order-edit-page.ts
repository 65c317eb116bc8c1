import { expect, type Page } from '@playwright/test';

interface OrderValues {
  client?: string;
  newClient?: { name: string; address: string };
  technician?: string;
  /** YYYY-MM-DD. */
  date?: string;
  time?: string;
  services?: string[];
  assistants?: string[];
}

/** Order Edit. `fillOrder` also drives the same fields in the plan and reschedule dialogs. */
export class OrderEditPage {
  constructor(private readonly page: Page) {}

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getSaveButton() {
    return this.page.getByRole('button', { name: 'Save', exact: true });
  }

  async selectOption(fieldName: string, optionName: string) {
    const dialog = await this.openPicker(fieldName);
    const searchBox = dialog.getByRole('searchbox');
    if (await searchBox.isVisible()) await searchBox.fill(optionName);
    await dialog.getByRole('radio', { name: optionName }).click();
  }

  async fillOrder({ client, newClient, technician, date, time, ...lists }: OrderValues) {
    if (client) await this.selectOption('Client', client);
    if (newClient) await this.createClient(newClient);
    if (technician) await this.selectOption('Technician', technician);
    if (date) await this.getField('Date').fill(date);
    if (time) await this.getField('Start time').fill(time);
    for (const name of [...(lists.services ?? []), ...(lists.assistants ?? [])]) {
      await this.page.getByRole('checkbox', { name }).click();
    }
  }

  async saveOrder(values: OrderValues = {}) {
    await this.fillOrder(values);
    await this.getSaveButton().click();
    await expect(this.getField('Start time')).toBeHidden();
  }

  private async openPicker(name: string) {
    await this.page.getByRole('combobox', { name, exact: true }).click();
    const dialog = this.page.getByRole('dialog', { name, exact: true });
    await dialog.waitFor();
    return dialog;
  }

  private async createClient({ name, address }: { name: string; address: string }) {
    const picker = await this.openPicker('Client');
    await picker.getByRole('button', { name: 'New client' }).click();
    const dialog = this.page.getByRole('dialog', { name: 'New client' });
    await dialog.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
    await dialog.getByRole('textbox', { name: 'Address' }).fill(address);
    await dialog.getByRole('button', { name: 'Save' }).click();
    await expect(dialog).toBeHidden();
  }
}
