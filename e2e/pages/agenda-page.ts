import type { Page } from '@playwright/test';

import { OrderEditPage } from './order-edit-page';

export class AgendaPage {
  constructor(private readonly page: Page) {}

  /** The cards of the Agenda or of the Orders tab that contain `text`. */
  getOrderCard(text: string | RegExp = '') {
    return this.page.getByRole('button', { name: /^\d\d:\d\d .*Order / }).filter({ hasText: text });
  }

  async openOrder(text: string | RegExp) {
    await this.getOrderCard(text).click();
  }

  async openNewOrder() {
    await this.page.getByRole('button', { name: 'New order' }).click();
    return new OrderEditPage(this.page);
  }

  async filterByTechnician(name: string) {
    const filter = this.page.getByRole('radiogroup', { name: 'Filter by technician' });
    await filter.getByRole('radio', { name }).click();
  }
}
