import type { Locator } from '@playwright/test';

import type { Job } from '../../src/services/api/generated/types.gen';
import type { Phone } from './phone';

export function getJobCard(phone: Phone, job: Job): Locator {
  return phone.page.getByRole('button', { name: job.client.name });
}

/** Presses the job's card on the Schedule. */
export async function openJobDetail(phone: Phone, job: Job): Promise<void> {
  await getJobCard(phone, job).click();
  await phone.page.getByRole('heading', { name: job.client.name }).waitFor();
}

export async function openRoute(phone: Phone, job: Job): Promise<void> {
  await openJobDetail(phone, job);
  await phone.pressButton('Route');
}

/** `dayOffset` is the number of days after today. */
export function selectDay(phone: Phone, dayOffset: number): Promise<void> {
  return phone.page
    .getByRole('tab', { name: /day \d/ })
    .nth(dayOffset)
    .click();
}

export function getNoteField(phone: Phone): Locator {
  return phone.page.getByRole('textbox', { name: 'Note' });
}

export async function saveNote(phone: Phone, body: string): Promise<void> {
  await getNoteField(phone).fill(body);
  await phone.pressButton('Save note');
}
