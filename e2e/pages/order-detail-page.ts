import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';

import { SignaturePadPage } from './signature-pad-page';

type TabName = 'Pests' | 'Products' | 'Equipment' | 'Photos' | 'Signatures';

/** Absent fields keep what the sheet proposes. */
interface ProductInput {
  product?: string;
  quantity?: string;
  unit?: string;
  dilution?: string;
  batch?: string;
  batchExpiry?: string;
  area?: string;
}

interface EquipmentInput {
  type: string;
  quantity?: string;
  location?: string;
  value?: string;
}

export class OrderDetailPage {
  constructor(private readonly page: Page) {}

  /** The topmost sheet or dialog. */
  get dialog() {
    return this.page.getByRole('dialog').last();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string) {
    return this.dialog.getByRole('textbox', { name: label, exact: true });
  }

  /** Its accessible name ends with the count, as in "Products 2". */
  getTab(name: TabName) {
    return this.page.getByRole('tab', { name });
  }

  getStation(number: number) {
    return this.page.getByRole('group', { name: `Station ${number}`, exact: true });
  }

  async openTab(name: TabName) {
    await this.getTab(name).click();
  }

  /** The app asks first for a colleague's order or one of a later day. */
  async startService({ expectsConfirmation = false } = {}) {
    await this.getButton('Start service').last().click();
    if (expectsConfirmation) await this.submitDialog('Start now');
    await expect(this.getButton('Finish')).toBeVisible();
  }

  async fillFields(valuesByLabel: Record<string, string | undefined>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      if (value !== undefined) await this.getField(label).fill(value);
    }
  }

  async selectOption(label: string, name: string) {
    await this.dialog.getByRole('combobox', { name: label }).click();
    const optionSheet = this.page.getByRole('dialog', { name: label, exact: true });
    await optionSheet.getByRole('radio', { name }).click();
    await expect(optionSheet).toBeHidden();
  }

  async submitDialog(label = 'Save') {
    await this.dialog.getByRole('button', { name: label, exact: true }).click();
    await expect(this.dialog).toBeHidden();
  }

  async markPest(name: string) {
    await this.openTab('Pests');
    const checkbox = this.page.getByRole('checkbox', { name });
    await this.scrollUntilRendered(checkbox);
    await checkbox.click();
    await expect(checkbox).toBeChecked();
  }

  /** Opens the sheet for a new product and fills it in, without saving. */
  async fillProduct({ product, quantity, unit, dilution, batch, batchExpiry, area }: ProductInput) {
    await this.openTab('Products');
    await this.getButton('Add product').click();
    if (product) await this.selectOption('Product', product);
    if (unit) await this.dialog.getByRole('radio', { name: unit, exact: true }).click();
    await this.fillFields({
      Quantity: quantity,
      Dilution: dilution,
      Batch: batch,
      'Batch expiry': batchExpiry,
      Area: area,
    });
  }

  async addProduct(input: ProductInput) {
    await this.fillProduct(input);
    await this.submitDialog();
  }

  async addEquipment({ type, quantity, location, value }: EquipmentInput) {
    await this.openTab('Equipment');
    await this.getButton('Add equipment').click();
    await this.selectOption('Equipment type', type);
    await this.fillFields({ Quantity: quantity, Location: location, Value: value });
    await this.submitDialog();
  }

  async readStation(number: number, reading: string) {
    const choice = this.getStation(number).getByRole('radio', { name: reading, exact: true });
    await this.scrollUntilRendered(choice);
    await choice.click();
    await expect(choice).toBeChecked();
  }

  async addPhotos(files: Parameters<FileChooser['setFiles']>[0], caption?: string) {
    await this.openTab('Photos');
    await this.getButton('Add photo').click();
    await this.fillFields({ Caption: caption });
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton('Choose from gallery').click();
    await (await fileChooser).setFiles(files);
    await expect(this.dialog).toBeHidden();
  }

  async collectSignature(signerName?: string) {
    await this.openTab('Signatures');
    await this.getButton('Collect signature').click();
    await new SignaturePadPage(this.page).saveSignature(signerName);
  }

  /** Ends on the Documents screen. A pest control order needs a marked pest. */
  async finishOrder() {
    await this.getButton('Finish').click();
    await this.submitDialog('Confirm and finish');
  }

  /** Long lists render only the rows near the viewport. */
  private async scrollUntilRendered(locator: Locator) {
    await this.page.getByRole('tabpanel').last().hover();
    await expect(async () => {
      if ((await locator.count()) === 0) await this.page.mouse.wheel(0, 300);
      await expect(locator).toBeAttached({ timeout: 200 });
    }).toPass({ intervals: [0] });
  }
}
