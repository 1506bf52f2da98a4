import type { Phone } from './phone';

export async function openMyHours(phone: Phone): Promise<void> {
  await phone.pressButton('Settings');
  await phone.pressButton(/^My hours/);
}
