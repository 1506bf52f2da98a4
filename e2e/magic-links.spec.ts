import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createSignInLink, inviteWorker, savePassword, signOut } from './support/account-steps';
import { test } from './support/fixtures';
import { expectHeading, expectSelectedTab, fillField } from './support/screen-steps';
import { waitForMail } from './support/server';

test('a requested link signs in while the app is open', async ({ worker, openPhone }) => {
  const phone = await openPhone(null);
  await fillField(phone, 'E-mail', worker.email);
  await phone.pressButton('E-mail me a sign-in link');
  await phone.pressButton('Send link');
  await expectHeading(phone, 'Check your inbox');

  await phone.openLink((await waitForMail(worker.email)).link);

  await expectSelectedTab(phone, 'Schedule');
});

test('an invitation offers a password once, and Settings offers it afterwards', async ({
  coordinator,
  openPhone,
}) => {
  const { link } = await inviteWorker(coordinator, 'Noor Haddad');
  const phone = await openPhone(null, { link });
  await expectHeading(phone, 'Welcome, Noor');

  await phone.pressButton('Not now');
  await phone.suspendApp();
  await phone.restartApp(link);

  await phone.pressButton('Settings');
  await expect(phone.page.getByRole('button', { name: 'Set a password' })).toBeVisible();
});

test('a forgotten password is replaced through a link that launches the app', async ({
  worker,
  openPhone,
}) => {
  const password = randomUUID();
  const phone = await openPhone(null);
  await fillField(phone, 'E-mail', `${worker.email.toUpperCase()} `);
  await phone.pressButton('Forgot your password?');
  await phone.pressButton('Send link');
  await expectHeading(phone, 'Check your inbox');

  await phone.restartApp((await waitForMail(worker.email)).link);
  await savePassword(phone, password);

  await signOut(phone);
  await phone.submitSignIn({ email: worker.email, password });
  await expectSelectedTab(phone, 'Schedule');
});

test('a forgotten password is replaced without signing out', async ({ worker, openPhone }) => {
  const phone = await openPhone(worker);
  await phone.pressButton('Settings');
  await phone.pressButton('Change password');
  await phone.pressButton('Forgot your password?');
  await phone.pressButton('Send link');

  await phone.openLink((await waitForMail(worker.email)).link);
  await phone.pressButton('Use this link');
  await savePassword(phone, randomUUID());

  await expect(phone.page.getByRole('status')).toHaveText('Password changed');
  await expectHeading(phone, 'Settings');
});

test('a used, expired or invalid link is explained and can be replaced', async ({
  worker,
  openPhone,
}) => {
  // Using a link expires the account's other links.
  const expiredLink = await createSignInLink(worker);
  const usedLink = await createSignInLink(worker);
  const phone = await openPhone(null, { link: usedLink });
  await signOut(phone);

  await phone.restartApp(usedLink);
  await expectHeading(phone, 'This link has been used');
  await phone.openLink(usedLink.slice(0, -1));
  await expectHeading(phone, "This link isn't valid");
  await phone.openLink(expiredLink);
  await expectHeading(phone, 'This link has expired');

  await phone.pressButton('Get a new link');
  await fillField(phone, 'E-mail', worker.email);
  await phone.pressButton('Send link');
  await phone.openLink((await waitForMail(worker.email, 2)).link);
  await expectSelectedTab(phone, 'Schedule');
});

test('a link opened offline works on retry', async ({ worker, openPhone }) => {
  const link = await createSignInLink(worker);
  const phone = await openPhone(null, { link, state: { isAirplaneMode: true } });
  await expectHeading(phone, "Can't sign you in yet");

  await phone.setAirplaneMode(false);
  await phone.pressButton('Try again');

  await expectSelectedTab(phone, 'Schedule');
});

test("someone else's link asks before replacing the signed-in user", async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const link = await createSignInLink(coordinator);
  const phone = await openPhone(worker);

  await phone.openLink(link);
  await expectHeading(phone, 'Maya Okafor is signed in');
  await phone.pressButton('Stay signed in');
  await expectSelectedTab(phone, 'Schedule');

  await phone.restartApp(link);
  await phone.pressButton('Use this link');
  await expectSelectedTab(phone, 'Today');
});
