import type { Worker } from '../../src/services/api/generated/types.gen';
import { type Account, createEmailAddress } from './accounts';
import type { Phone } from './phone';
import { fillField } from './screen-steps';
import { listMail, waitForMail } from './server';

export const LOCK_TITLE = 'Doorstep is locked';

/** Returns the new worker, who has no password, and the link in their invitation. */
export async function inviteWorker(
  coordinator: Account,
  displayName: string,
): Promise<Worker & { link: string }> {
  const email = createEmailAddress(displayName);
  const worker = await coordinator.api.post<Worker>('/workers', {
    email,
    display_name: displayName,
  });
  return { ...worker, link: (await waitForMail(email)).link };
}

export async function createSignInLink({ api, email }: Account): Promise<string> {
  const mailCount = (await listMail(email)).length;
  await api.post('/auth/magic-link', { email });
  return (await waitForMail(email, mailCount)).link;
}

export async function savePassword(phone: Phone, password: string): Promise<void> {
  await fillField(phone, 'New password', password);
  await phone.pressButton('Save password');
}

/** Signs out from the home screen. */
export async function signOut(phone: Phone): Promise<void> {
  await phone.pressButton('Settings');
  await phone.pressButton('Sign out');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}
