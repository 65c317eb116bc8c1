import type { Locator, Page } from '@playwright/test';

import { formatDate } from '@suindara/shared/formats/calendar-date';

/** The board at desktop width. */
export class WeekBoardPage {
  constructor(private readonly page: Page) {}

  /** `date` is YYYY-MM-DD. */
  getCell(technicianName: string, date: string) {
    const name = `${technicianName}, ${formatDate(date, 'en', 'weekdayLong')}`;
    return this.page.getByRole('group', { name, exact: true });
  }

  getCard(technicianName: string, date: string, clientName: string) {
    return this.getCell(technicianName, date).getByRole('button', { name: clientName });
  }

  /** It mounts after its card has been painted. */
  getMenuButton(card: Locator) {
    return card
      .locator('xpath=ancestor::*[parent::*[@role="group"]][1]')
      .getByRole('button', { name: /^Actions for order/ });
  }

  async dragCard(card: Locator, cell: Locator) {
    await card.dragTo(cell, { steps: 5 });
  }
}
