import type { Page } from '@playwright/test';

export class CompanySetupPage {
  constructor(private readonly page: Page) {}

  async createCompany({
    memberName = 'Ana Prado',
    name = 'Dedetizadora Aurora',
    taxId = '11.222.333/0001-81',
    license = 'CEVS 0001',
    phone = '(11) 3456-7890',
  } = {}) {
    await this.page.getByRole('button', { name: 'Create a company' }).click();
    await this.fillFields({
      'Your name': memberName,
      'Company name': name,
      'Tax ID': taxId,
      'License number': license,
      Phone: phone,
    });
    await this.page.getByRole('button', { name: 'Create company' }).click();
  }

  async joinCompany({ code, memberName }: { code: string; memberName: string }) {
    await this.page.getByRole('button', { name: 'Join with code' }).click();
    await this.fillFields({ 'Your name': memberName });
    await this.submitInviteCode(code);
  }

  async submitInviteCode(code: string) {
    await this.fillFields({ 'Invite code': code });
    await this.page.getByRole('button', { name: 'Join company' }).click();
  }

  private async fillFields(valuesByLabel: Record<string, string>) {
    for (const [name, value] of Object.entries(valuesByLabel)) {
      await this.page.getByRole('textbox', { name }).fill(value);
    }
  }
}
