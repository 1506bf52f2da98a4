import { randomUUID } from 'node:crypto';

import { LOCK_TITLE } from '../support/account-steps';
import { createClient, createJob } from '../support/builders';
import { captureState, captureWithText } from '../support/capture-state';
import { test } from '../support/fixtures';
import { expectHeading, fillField, toggleSetting } from '../support/screen-steps';
import {
  completeCheckIn,
  disconnectAfterLoad,
  fillVisitNote,
  markTaskDone,
} from '../support/visit-steps';

test('settings', async ({ worker, openPhone }) => {
  const phone = await openPhone(worker, { state: { unlockResult: 'unavailable' } });
  await phone.pressButton('Settings');
  await captureState(phone, 'settings');

  await phone.pressButton(/^Theme/);
  await expectHeading(phone, 'Theme');
  await captureState(phone, 'settings-theme');
  await phone.pressButton('Close');

  await toggleSetting(phone, 'App lock');
  await expectHeading(phone, 'Set a screen lock first');
  await captureState(phone, 'settings-no-screen-lock');
  await phone.pressButton('OK');

  await phone.pressButton('Change password');
  await captureState(phone, 'password-change');
  await phone.pressButton('Back');

  await phone.pressButton(/^Sync/);
  await captureState(phone, 'sync-sent');

  await phone.page.evaluate(async storeName => {
    (await window.fakeDevice.encryptedStorage.openStore(storeName)).setItem('items', '{');
  }, `outbox-${worker.id}`);
  await phone.restartApp();
  await phone.pressButton('Settings');
  await phone.pressButton("Sync Some updates can't be read");
  await captureState(phone, 'sync-unreadable');
});

test('unsent updates', async ({ coordinator, worker, openPhone }) => {
  const client = await createClient(coordinator, { name: 'Konstantina Papadopoulos-Whitfield' });
  await createJob(coordinator, { worker, client, tasks: ['Help with shower'] });
  const phone = await openPhone(worker);
  await disconnectAfterLoad(phone);
  await completeCheckIn(phone);
  await phone.pressButton('Check out');
  await markTaskDone(phone, 'Help with shower');
  await fillVisitNote(phone, 'Ate well and walked to the letterbox.');
  await phone.pressButton('Confirm check-out');

  await phone.pressButton('Settings');
  await phone.pressButton('Sign out');
  await captureWithText(phone, "4 updates haven't been sent", 'settings-sign-out');
  await phone.pressButton('Stay signed in');

  await phone.openLink(`doorstep://magic-link?code=${randomUUID()}`);
  await expectHeading(phone, 'Maya Okafor is signed in');
  await captureState(phone, 'link-confirmation');
  await phone.pressButton('Back');

  await phone.pressButton(/^Sync/);
  await captureState(phone, 'sync-pending');

  await phone.failRequests('POST /notes', 400, 'validation_error');
  await phone.setAirplaneMode(false);
  await expectHeading(phone, 'Needs attention');
  await captureState(phone, 'sync-rejected');
});

test('app lock', async ({ worker, openPhone }) => {
  await worker.api.patch('/me', { app_lock: true });
  const phone = await openPhone(worker);
  await phone.setDeviceState({ lifecycleState: 'inactive' });
  await captureState(phone, 'lock-app-switcher');

  await phone.restartApp();
  await phone.answerUnlockPrompt('cancelled');
  await expectHeading(phone, LOCK_TITLE);
  await captureState(phone, 'lock');

  await phone.pressButton('Unlock');
  await phone.answerUnlockPrompt('failed');
  await captureWithText(phone, "Your phone didn't unlock.", 'lock-failed');

  await phone.setDeviceState({ unlockResult: 'unavailable' });
  await phone.pressButton('Unlock');
  await captureWithText(phone, 'This phone has no screen lock.', 'lock-unavailable');

  await phone.pressButton('Use my password');
  await fillField(phone, 'Password', randomUUID());
  await phone.pressButton('Unlock');
  await captureWithText(phone, "That password isn't right.", 'lock-password');
});
