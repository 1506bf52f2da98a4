import { expect } from '@playwright/test';

import type { Job } from '../../src/services/api/generated/types.gen';
import type { Account } from './accounts';
import { fetchJob } from './builders';
import type { Phone } from './phone';

export async function waitForJobStatus(
  account: Account,
  job: Job,
  status: Job['status'],
): Promise<Job> {
  await expect.poll(async () => (await fetchJob(account, job)).status).toBe(status);
  return fetchJob(account, job);
}

/** Checks in from the Schedule, inside the geofence, and returns to the Schedule. */
export async function completeCheckIn(phone: Phone): Promise<void> {
  await phone.pressButton('Check in');
  await phone.pressButton('Confirm check-in');
  await expect(phone.page.getByRole('button', { name: 'Confirm check-in' })).toBeHidden();
  await phone.pressButton('Back');
}

export function markTaskDone(phone: Phone, label: string): Promise<void> {
  return phone.page.getByRole('radio', { name: `Done: ${label}`, exact: true }).click();
}

/** Opens the sheet that asks for the reason. */
export function markTaskNotDone(phone: Phone, label: string): Promise<void> {
  return phone.page.getByRole('radio', { name: `Not done: ${label}` }).click();
}

export function fillVisitNote(phone: Phone, text: string): Promise<void> {
  return phone.page.getByRole('textbox', { name: 'Visit note' }).fill(text);
}

/** Locks the phone and unlocks it at `time`. */
export async function suspendUntil(phone: Phone, time: Date | string): Promise<void> {
  await phone.suspendApp();
  await phone.resumeApp(new Date(time));
}

/** Resolves once the schedule has loaded with a job that is due or open. */
export function waitForActionButton(phone: Phone): Promise<void> {
  return phone.page.getByRole('button', { name: /^Check (in|out)$/ }).waitFor();
}

export async function disconnectAfterLoad(phone: Phone): Promise<void> {
  await waitForActionButton(phone);
  await phone.setAirplaneMode(true);
}
