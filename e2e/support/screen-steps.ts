import type { Phone } from './phone';

export async function chooseDate(phone: Phone, fieldLabel: string, date: Date | string) {
  await phone.pressButton(new RegExp(`^${fieldLabel}, `));
  await phone.confirmPicker('date', date);
}

export function scrollToHeading(phone: Phone, name: string): Promise<void> {
  return phone.page.getByRole('heading', { name }).evaluate(heading => heading.scrollIntoView());
}
