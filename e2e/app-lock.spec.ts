import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { LOCK_TITLE } from './support/account-steps';
import { createJob } from './support/builders';
import { test } from './support/fixtures';
import { expectHeading, expectSelectedTab, expectText, fillField } from './support/screen-steps';
import { completeCheckIn } from './support/visit-steps';

test.beforeEach(({ worker }) => worker.api.patch('/me', { app_lock: true }));

test('the app is locked on launch, and a cancelled prompt does not reopen', async ({
  worker,
  openPhone,
}) => {
  const phone = await openPhone(worker);

  await phone.restartApp();
  await phone.answerUnlockPrompt('cancelled');
  await expectHeading(phone, LOCK_TITLE);
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
  await expect(phone.page.getByTestId('unlock-unlocked')).toBeHidden();

  await phone.pressButton('Unlock');
  await phone.answerUnlockPrompt('unlocked');
  await expectSelectedTab(phone, 'Schedule');
});

test('an open sheet is hidden in the app switcher and until the app is unlocked', async ({
  worker,
  openPhone,
}) => {
  const phone = await openPhone(worker);
  const sheet = phone.page.getByRole('dialog');
  await phone.pressButton('Settings');
  await phone.pressButton(/^Theme/);
  await expect(sheet).toBeVisible();

  await phone.setDeviceState({ lifecycleState: 'inactive' });
  await expect(phone.page.getByRole('img', { name: 'Doorstep' })).toBeVisible();
  await expect(sheet).toBeHidden();
  await phone.suspendApp();
  await phone.resumeApp();
  await expectHeading(phone, LOCK_TITLE);
  await expect(sheet).toBeHidden();

  await phone.answerUnlockPrompt('unlocked');
  await expect(sheet).toBeVisible();
});

test('a phone with no screen lock opens by password and keeps its outbox', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  await createJob(coordinator, { worker });
  const phone = await openPhone(worker, { state: { unlockResult: 'unavailable' } });
  await phone.failRequests('POST /events', 503, 'service_unavailable');
  await completeCheckIn(phone);
  await phone.restartApp();

  await expectText(phone, 'This phone has no screen lock.');
  await phone.pressButton('Use my password');
  await fillField(phone, 'Password', randomUUID());
  await phone.pressButton('Unlock');
  await expectText(phone, "That password isn't right.");
  await fillField(phone, 'Password', worker.password);
  await phone.pressButton('Unlock');

  await expect(phone.page.getByRole('button', { name: /1 update/ })).toBeVisible();
});

test('unlocking by password revokes the previous session and stays live', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const phone = await openPhone(worker, { state: { unlockResult: 'unavailable' } });
  await phone.restartApp();
  await phone.pressButton('Use my password');
  await fillField(phone, 'Password', worker.password);

  const logoutResponse = phone.page.waitForResponse('**/auth/logout');
  await phone.pressButton('Unlock');

  const previousToken = (await logoutResponse).request().postDataJSON();
  await expect(worker.api.post('/auth/refresh', previousToken)).rejects.toThrow('401');
  await createJob(coordinator, { worker });
  await expectText(phone, 'Margaret Hale');
});
