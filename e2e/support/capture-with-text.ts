import { expect } from '@playwright/test';

import { captureState } from './capture-state';
import type { Phone } from './phone';

/** Waits until `text` is on screen, and then captures the state. */
export async function captureWithText(phone: Phone, text: string, stateName: string) {
  await expect(phone.page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureState(phone, stateName);
}
