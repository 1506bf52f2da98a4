import { expect, type Locator } from '@playwright/test';

import type { Phone } from './phone';

const SIGNATURE_POINT_COUNT = 48;

export async function addPhoto(phone: Phone): Promise<void> {
  await phone.pressButton('Add photo');
  await phone.pressButton('Add to visit');
}

/** Draws a row of loops, and ends the stroke beyond the right edge of the pad. */
export async function drawSignature({ page }: Phone): Promise<void> {
  const pad = (await page.getByRole('img', { name: /^Signature pad/ }).boundingBox())!;
  const moveMouse = (x: number, y: number): Promise<void> =>
    page.mouse.move(pad.x + x * pad.width, pad.y + y * pad.height);

  await moveMouse(0.15, 0.72);
  await page.mouse.down();
  for (let index = 1; index <= SIGNATURE_POINT_COUNT; index++) {
    const progress = index / SIGNATURE_POINT_COUNT;
    const angle = 8 * Math.PI * progress;
    const loopHeight = (0.28 - 0.2 * progress) * (1 - Math.cos(angle));
    await moveMouse(0.15 + 0.6 * progress + 0.06 * Math.sin(angle), 0.72 - loopHeight);
  }
  await moveMouse(1.02, 0.6);
  await page.mouse.up();
}

export async function addSignature(phone: Phone, signerName: string): Promise<void> {
  await phone.pressButton('Signature');
  await drawSignature(phone);
  await phone.page.getByRole('textbox', { name: 'Signed by' }).fill(signerName);
  await phone.pressButton('Save signature');
}

/** Waits until the image in `container` has been decoded from a data URL. */
export async function expectDecodedImage(container: Locator): Promise<void> {
  const image = container.locator('img');
  await expect(image).toHaveAttribute('src', /^data:image\//);
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}
