import type { Locator } from '@playwright/test';

import type { Phone } from './phone';

export function getMessageInput(phone: Phone): Locator {
  return phone.page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function sendMessage(phone: Phone, body: string): Promise<void> {
  await getMessageInput(phone).fill(body);
  await phone.pressButton('Send');
}
