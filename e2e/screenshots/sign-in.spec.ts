import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createSignInLink, inviteWorker, savePassword } from '../support/account-steps';
import { captureState, captureWithText } from '../support/capture-state';
import { test } from '../support/fixtures';
import { expectHeading, fillField } from '../support/screen-steps';

const SIGN_IN_FAILURES = [
  ['wrong-password', 401, 'invalid_credentials', "That e-mail or password isn't right."],
  ['disabled', 403, 'account_disabled', 'Your account no longer has access.'],
  ['throttled', 429, 'throttled', 'Too many attempts.'],
  ['server-error', 500, 'server_error', 'Something went wrong at our end.'],
] as const;

const LINK_FAILURES = [
  ['expired', 400, 'magic_link_expired', 'This link has expired'],
  ['used', 400, 'magic_link_used', 'This link has been used'],
  ['invalid', 400, 'magic_link_invalid', "This link isn't valid"],
  ['disabled', 403, 'account_disabled', "Can't sign you in"],
] as const;

test('sign-in', async ({ worker, openPhone }) => {
  const phone = await openPhone(null);
  await expectHeading(phone, 'Doorstep');
  await captureState(phone, 'sign-in');

  await phone.submitSignIn({ email: 'maya', password: '' });
  await captureWithText(phone, 'Enter an e-mail address', 'sign-in-invalid-input');

  for (const [stateName, status, code, expectedText] of SIGN_IN_FAILURES) {
    const restoreRequests = await phone.failRequests('POST /auth/login', status, code);
    await phone.submitSignIn(worker);
    await captureWithText(phone, expectedText, `sign-in-${stateName}`);
    await restoreRequests();
  }

  await phone.setAirplaneMode(true);
  await phone.submitSignIn(worker);
  await captureWithText(phone, "Can't reach Doorstep.", 'sign-in-offline');

  await phone.setAirplaneMode(false);
  await phone.signIn(worker);
  await worker.api.post('/me/password', {
    current_password: worker.password,
    new_password: randomUUID(),
  });
  await captureWithText(phone, "You've been signed out.", 'sign-in-session-expired');
});

test('sign-in links', async ({ worker, openPhone }) => {
  const phone = await openPhone(null);
  await phone.pressButton('E-mail me a sign-in link');
  await captureState(phone, 'link-request');

  await phone.pressButton('Back');
  await phone.pressButton('Forgot your password?');
  await fillField(phone, 'E-mail', worker.email);
  await phone.setAirplaneMode(true);
  await phone.pressButton('Send link');
  await captureWithText(phone, "Can't reach Doorstep.", 'link-request-offline');

  await phone.setAirplaneMode(false);
  await phone.pressButton('Send link');
  await expectHeading(phone, 'Check your inbox');
  await captureState(phone, 'link-request-sent');

  const link = await createSignInLink(worker);
  for (const [stateName, status, code, expectedHeading] of LINK_FAILURES) {
    const restoreRequests = await phone.failRequests('POST /auth/magic-link/verify', status, code);
    await phone.openLink(link);
    await expectHeading(phone, expectedHeading);
    await captureState(phone, `link-${stateName}`);
    await restoreRequests();
    await phone.pressButton('Back');
  }

  await phone.setAirplaneMode(true);
  await phone.openLink(link);
  await expectHeading(phone, "Can't sign you in yet");
  await captureState(phone, 'link-offline');

  await phone.setAirplaneMode(false);
  await phone.stallRequests('POST /auth/magic-link/verify');
  await phone.pressButton('Try again');
  await captureState(phone, 'link-verifying');
});

test('first password', async ({ coordinator, openPhone }) => {
  const { link } = await inviteWorker(coordinator, 'Konstantina Papadopoulos-Whitfield');
  const phone = await openPhone(null, { link });
  await captureWithText(phone, 'Welcome,', 'password-offer');

  await savePassword(phone, 'password');
  await captureWithText(phone, 'That password is too easy to guess.', 'password-rejected');

  await phone.pressButton('Not now');
  await phone.pressButton('Settings');
  await captureState(phone, 'settings-long-name');
});

test('start-up failure and error boundary', async ({ worker, openPhone }) => {
  const phone = await openPhone(worker);
  await phone.page.evaluate(() => {
    Object.defineProperty(window.fakeDevice.buildConfig, 'appVersion', {
      get() {
        throw new Error('Injected failure while rendering buildConfig.appVersion.');
      },
    });
  });
  await phone.pressButton('Settings');
  await expectHeading(phone, 'Something went wrong');
  await captureState(phone, 'error-boundary');

  await phone.setDeviceState({ isKeychainLocked: true });
  await phone.restartApp();
  await expectHeading(phone, "Doorstep couldn't start");
  await captureState(phone, 'start-up-failure');

  expect(phone.takePageErrors().map(error => error.message)).toEqual([
    expect.stringContaining('appVersion'),
    expect.stringContaining('isKeychainLocked'),
  ]);
});
