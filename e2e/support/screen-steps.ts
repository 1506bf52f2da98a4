import { expect } from '@playwright/test';

import { getLocalTime } from './builders';
import type { Phone } from './phone';

/** A tab's accessible name ends with its badge count, so `name` is a prefix. */
export function openTab(phone: Phone, name: string): Promise<void> {
  return phone.page.getByRole('tab', { name }).click();
}

export function scrollToHeading(phone: Phone, name: string): Promise<void> {
  return phone.page.getByRole('heading', { name }).evaluate(heading => heading.scrollIntoView());
}

export async function fillField(phone: Phone, name: string, text: string): Promise<void> {
  await phone.page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function toggleSetting(phone: Phone, name: string): Promise<void> {
  return phone.page.getByRole('switch', { name }).click();
}

function openPicker(phone: Phone, fieldLabel: string): Promise<void> {
  return phone.pressButton(new RegExp(`^${fieldLabel}, `));
}

export async function chooseOption(phone: Phone, fieldLabel: string, optionName: string) {
  await openPicker(phone, fieldLabel);
  await phone.page.getByRole('option', { name: optionName }).click();
}

export async function chooseDate(phone: Phone, fieldLabel: string, date: Date | string) {
  await openPicker(phone, fieldLabel);
  await phone.confirmPicker('date', date);
}

/** `time` is `HH:mm`. */
export async function chooseTime(phone: Phone, fieldLabel: 'Start' | 'End', time: string) {
  await openPicker(phone, fieldLabel);
  await phone.confirmPicker('time', getLocalTime(time));
}

export async function expectText(phone: Phone, text: string | RegExp): Promise<void> {
  await expect(phone.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function expectHeading(phone: Phone, name: string): Promise<void> {
  await expect(phone.page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function expectSelectedTab(phone: Phone, name: string): Promise<void> {
  await expect(phone.page.getByRole('tab', { name, exact: true, selected: true })).toBeVisible();
}
