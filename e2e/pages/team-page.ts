import type { Page } from '@playwright/test';

type RoleName = 'Administrator' | 'Attendant' | 'Technician';

export class TeamPage {
  constructor(private readonly page: Page) {}

  getMember(name: string) {
    return this.page.getByRole('group', { name });
  }

  /** Returns the code. */
  async createInvite(role: RoleName) {
    await this.page.getByRole('button', { name: 'Invite', exact: true }).click();
    await this.selectRole(role);
    await this.page.getByRole('button', { name: 'Create code' }).click();
    const dialog = this.page.getByRole('dialog', { name: 'Invite code' });
    const code = await dialog.getByText(/^[A-Z0-9]{6}$/).innerText();
    await dialog.getByRole('button', { name: 'Close' }).click();
    await dialog.waitFor({ state: 'detached' });
    return code;
  }

  async revokeInvite(code: string) {
    const revokeButton = this.page.getByRole('button', { name: `Revoke invite ${code}` });
    await revokeButton.click();
    await this.page.getByRole('button', { name: 'Revoke', exact: true }).click();
    await revokeButton.waitFor({ state: 'detached' });
  }

  async openMemberMenu(name: string) {
    await this.page.getByRole('button', { name: `Options for ${name}` }).click();
  }

  async changeRole(name: string, role: RoleName) {
    await this.openMemberMenu(name);
    await this.page.getByRole('menuitem', { name: 'Change role' }).click();
    await this.selectRole(role);
    await this.page.getByRole('button', { name: 'Save' }).click();
  }

  async removeMember(name: string, successorName?: string) {
    await this.openMemberMenu(name);
    await this.page.getByRole('menuitem', { name: 'Remove from team' }).click();
    if (successorName) {
      await this.page.getByRole('combobox', { name: 'Reassign to' }).click();
      await this.page.getByRole('radio', { name: successorName }).click();
    }
    await this.page.getByRole('button', { name: 'Remove from team' }).click();
    await this.getMember(name).waitFor({ state: 'detached' });
  }

  private async selectRole(role: RoleName) {
    await this.page.getByRole('radio', { name: role }).click();
  }
}
