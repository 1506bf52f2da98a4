import type { Phone } from './phone';

export async function openPeople(
  phone: Phone,
  section: 'Clients' | 'Workers' = 'Clients',
): Promise<void> {
  await phone.page.getByRole('tab', { name: 'People' }).click();
  await phone.page.getByRole('tab', { name: section }).click();
}

export async function openClient(phone: Phone, name: string): Promise<void> {
  await openPeople(phone);
  await phone.page.getByRole('searchbox', { name: 'Search clients' }).fill(name);
  await phone.pressButton(new RegExp(name));
}

export async function openWorker(phone: Phone, name: string): Promise<void> {
  await openPeople(phone, 'Workers');
  await phone.pressButton(new RegExp(name));
}
