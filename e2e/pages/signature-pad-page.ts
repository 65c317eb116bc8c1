import { expect, type Page } from '@playwright/test';

/** Positions as fractions of the canvas. */
const STROKE_POINTS = [
  [0.3, 0.45],
  [0.35, 0.64],
  [0.5, 0.52],
  [0.55, 0.62],
  [0.8, 0.55],
];

export class SignaturePadPage {
  constructor(private readonly page: Page) {}

  get canvas() {
    return this.page.getByRole('img', { name: 'Signature area' });
  }

  get dialog() {
    return this.page.getByRole('dialog').filter({ has: this.canvas });
  }

  get signerName() {
    return this.dialog.getByRole('textbox', { name: 'Signer name' });
  }

  async drawStroke() {
    await this.canvas.hover();
    const { x, y, width, height } = (await this.canvas.boundingBox())!;
    await this.page.mouse.move(x + 0.2 * width, y + 0.64 * height);
    await this.page.mouse.down();
    for (const [left, top] of STROKE_POINTS) {
      await this.page.mouse.move(x + left * width, y + top * height);
    }
    await this.page.mouse.up();
  }

  /** Without `signerName`, keeps the name that the pad offers. */
  async saveSignature(signerName?: string) {
    if (signerName) await this.signerName.fill(signerName);
    await this.drawStroke();
    await this.dialog.getByRole('button', { name: 'Save' }).click();
    await expect(this.canvas).toBeHidden();
  }
}
