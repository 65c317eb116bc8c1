import type { Page } from '@playwright/test';

export class SignInPage {
  constructor(private readonly page: Page) {}

  get emailField() {
    return this.page.getByRole('textbox', { name: 'E-mail' });
  }

  get codeField() {
    return this.page.getByRole('textbox', { name: 'Code' });
  }

  async requestCode(email: string) {
    await this.emailField.fill(email);
    await this.page.getByRole('button', { name: 'Send code' }).click();
  }

  /** Reads the newest code from the development inbox, once the app says that it was sent. */
  async readCode(email: string): Promise<string> {
    await this.codeField.waitFor();
    const response = await this.page.request.get(new URL('/dev/inbox', this.page.url()).href, {
      params: { to: email },
      headers: { Accept: 'application/json' },
    });
    return (await response.json()).messages[0].code;
  }

  async submitCode(code: string) {
    await this.codeField.fill(code);
    await this.page.getByRole('button', { name: 'Sign in', exact: true }).click();
  }

  async signIn(email: string) {
    await this.requestCode(email);
    await this.submitCode(await this.readCode(email));
    await this.codeField.waitFor({ state: 'detached' });
  }
}
