import type { Locator } from '@playwright/test';

import type { Phone } from './phone';

/** A tab's accessible name ends with its badge count, so `name` is a prefix. */
export function openTab(phone: Phone, name: string): Promise<void> {
  return phone.page.getByRole('tab', { name }).click();
}

export function getMessageInput(phone: Phone): Locator {
  return phone.page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function sendMessage(phone: Phone, body: string): Promise<void> {
  await getMessageInput(phone).fill(body);
  await phone.pressButton('Send');
}
