import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { savePassword, signOut } from './support/account-steps';
import { createJob, fetchJob } from './support/builders';
import { test } from './support/fixtures';
import { expectHeading, expectSelectedTab, expectText, fillField } from './support/screen-steps';
import { completeCheckIn, disconnectAfterLoad, waitForJobStatus } from './support/visit-steps';

test('sign-in opens the home screen of each role', async ({ coordinator, worker, openPhone }) => {
  const phone = await openPhone(worker);
  await expectSelectedTab(phone, 'Schedule');

  await signOut(phone);
  await phone.signIn(coordinator);

  await expectSelectedTab(phone, 'Today');
});

test('a wrong password is refused and the e-mail is kept', async ({ worker, openPhone }) => {
  const phone = await openPhone(null);

  await phone.submitSignIn({ email: worker.email, password: randomUUID() });

  await expectText(phone, "That e-mail or password isn't right.");
  await expect(phone.page.getByLabel('E-mail', { exact: true })).toHaveValue(worker.email);
});

test('a disabled account cannot sign in', async ({ coordinator, worker, openPhone }) => {
  await coordinator.api.patch(`/workers/${worker.id}`, { active: false });
  const phone = await openPhone(null);

  await phone.submitSignIn(worker);

  await expectText(phone, 'Your account no longer has access.');
});

test('sign-out counts the unsent updates, which go when their owner returns', async ({
  coordinator,
  worker,
  otherWorker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(worker);
  await disconnectAfterLoad(phone);
  await completeCheckIn(phone);

  await phone.pressButton('Settings');
  await phone.pressButton('Sign out');
  await expectText(phone, "1 update hasn't been sent");
  await phone.pressButton('Sign out anyway');
  await phone.setAirplaneMode(false);
  await phone.restartApp();
  await phone.signIn(otherWorker);
  await expectText(phone, 'No jobs scheduled for this day.');
  await signOut(phone);
  expect((await fetchJob(coordinator, job)).events).toEqual([]);

  await phone.signIn(worker);
  await waitForJobStatus(coordinator, job, 'in_progress');
});

test('changing the password needs the current one', async ({ worker, openPhone }) => {
  const password = randomUUID();
  const phone = await openPhone(worker);
  await phone.pressButton('Settings');
  await phone.pressButton('Change password');

  await fillField(phone, 'Current password', randomUUID());
  await savePassword(phone, password);
  await expectText(phone, "That password isn't right.");
  await fillField(phone, 'Current password', worker.password);
  await phone.pressButton('Save password');
  await expectHeading(phone, 'Settings');

  await phone.pressButton('Back');
  await signOut(phone);
  await phone.submitSignIn({ email: worker.email, password });
  await expectSelectedTab(phone, 'Schedule');
});
