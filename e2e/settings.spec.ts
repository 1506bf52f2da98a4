import { expect } from '@playwright/test';

import { createJob } from './support/builders';
import { test } from './support/fixtures';
import { expectHeading, expectText, toggleSetting } from './support/screen-steps';
import { completeCheckIn, waitForJobStatus } from './support/visit-steps';

test('settings apply offline, survive a restart and reach the profile later', async ({
  worker,
  openPhone,
}) => {
  const phone = await openPhone(worker);
  const { page } = phone;
  await phone.setAirplaneMode(true);
  await phone.pressButton('Settings');

  await toggleSetting(phone, 'Large controls');
  await expect(page.getByText('Large controls and text')).not.toHaveCSS('font-size', '16px');
  await toggleSetting(phone, 'App lock');
  await phone.answerUnlockPrompt('unlocked');
  await phone.pressButton(/^Theme/);
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(page.getByText('Large controls and text')).toHaveCSS('color', 'rgb(17, 17, 17)');
  await phone.restartApp();
  await phone.answerUnlockPrompt('unlocked');
  await phone.pressButton('Settings');
  await expect(page.getByRole('switch', { name: 'Large controls' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Theme Light' })).toBeVisible();
  expect(await worker.api.get('/me')).toMatchObject({ large_ui: false, app_lock: false });

  await phone.setAirplaneMode(false);
  await expect.poll(() => worker.api.get('/me')).toMatchObject({ large_ui: true, app_lock: true });
});

test('large controls chosen on Sign-in are saved to the profile', async ({ worker, openPhone }) => {
  const phone = await openPhone(null);

  await phone.pressButton('Use large controls and text');
  await phone.signIn(worker);

  await expect.poll(() => worker.api.get('/me')).toMatchObject({ large_ui: true });
});

test('the Sync screen sends a refused update on retry', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(worker);
  const restoreRequests = await phone.failRequests('POST /events', 400, 'validation_error');
  await completeCheckIn(phone);
  await phone.pressButton('1 update was not sent.');
  await expectText(phone, "Doorstep couldn't accept this update.");

  await restoreRequests();
  await phone.pressButton('Retry now');

  await expectHeading(phone, 'Everything is sent');
  await waitForJobStatus(coordinator, job, 'in_progress');
});
