import { expect } from '@playwright/test';

import { createAccount } from './support/accounts';
import {
  createEvent,
  createJob,
  createMessage,
  getLocalTime,
  getTimeFromNow,
} from './support/builders';
import { test } from './support/fixtures';
import type { Phone } from './support/phone';
import { expectText, openTab } from './support/screen-steps';
import { addMinutes } from '../src/domain/time';

function expectReminderTimes(phone: Phone, times: (Date | number)[]) {
  return expect
    .poll(async () =>
      (await phone.getDeviceState()).scheduledNotifications
        .map(({ timestampMs }) => timestampMs)
        .sort(),
    )
    .toEqual(times.map(Number));
}

function expectShownTexts(phone: Phone, texts: string[]) {
  return expect
    .poll(async () =>
      (await phone.getDeviceState()).shownNotifications.map(({ title, body }) =>
        `${title}: ${body}`.replace(/\s/g, ' '),
      ),
    )
    .toEqual(texts);
}

test('a reminder appears 15 minutes before a job and opens it', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  await createJob(coordinator, { worker, start: getLocalTime('13:00'), tasks: ['Prepare lunch'] });
  const phone = await openPhone(worker);
  await expectReminderTimes(phone, [getLocalTime('12:45')]);

  await phone.suspendApp();
  await phone.page.clock.setSystemTime(getLocalTime('12:45'));

  await expectShownTexts(phone, [
    'You have a job at 1:00 pm: Tap for the address, tasks and directions.',
  ]);
  await phone.pressNotification('You have a job');
  await expectText(phone, 'Prepare lunch');
});

test("the office's changes are announced and move the reminders", async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const phone = await openPhone(worker);
  await expectText(phone, 'No jobs scheduled for this day.');

  const job = await createJob(coordinator, { worker, start: getLocalTime('13:00') });
  await expectShownTexts(phone, ['New job today: The office added a job at 1:00 pm.']);

  await coordinator.api.patch(`/jobs/${job.id}`, {
    scheduled_start: getLocalTime('15:00'),
    scheduled_end: getLocalTime('16:00'),
  });
  await expectShownTexts(phone, ['A job has a new time: Now: Today, 3:00 – 4:00 pm.']);
  await expectReminderTimes(phone, [getLocalTime('14:45')]);

  await coordinator.api.post(`/jobs/${job.id}/cancel`, { cancellation_reason: 'In hospital' });
  await expectShownTexts(phone, ['A job was cancelled: The office cancelled your 3:00 pm job.']);
  await expectReminderTimes(phone, []);
});

test('an open back-to-back visit gets transition and check-out reminders', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker, start: getTimeFromNow(0) });
  await createJob(coordinator, { worker, client: job.client, start: job.scheduled_end });
  await createEvent(worker, job, 'check_in');

  const phone = await openPhone(worker);

  await expectReminderTimes(
    phone,
    [-15, 0, 75].map(minutes => addMinutes(job.scheduled_end, minutes)),
  );
});

test('losing access clears every notification', async ({ coordinator, worker, openPhone }) => {
  const phone = await openPhone(worker);
  await expectText(phone, 'No jobs scheduled for this day.');
  await createJob(coordinator, { worker, start: getLocalTime('13:00') });
  await expectReminderTimes(phone, [getLocalTime('12:45')]);

  await coordinator.api.patch(`/workers/${worker.id}`, { active: false });

  await expectReminderTimes(phone, []);
  await expectShownTexts(phone, []);
});

test('a message notifies only while its thread is not on screen', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const phone = await openPhone(worker);
  await openTab(phone, 'Messages');
  await createMessage(coordinator, worker, 'Good morning.');
  await expectText(phone, 'Good morning.');
  await expectShownTexts(phone, []);

  await openTab(phone, 'Schedule');
  await createMessage(coordinator, worker, 'Margaret is in hospital.');

  await expectShownTexts(phone, ['New message from the office: Tap to read it.']);
  await phone.pressNotification('New message');
  await expect(phone.page.getByRole('tab', { name: 'Messages', selected: true })).toBeVisible();
});

test('a coordinator is notified of a new message, not of one that a colleague reads', async ({
  organisation,
  coordinator,
  worker,
  otherWorker,
  openPhone,
}) => {
  const colleague = await createAccount(organisation, 'coordinator', 'Tom Reid');
  const oldMessage = await createMessage(otherWorker, otherWorker, 'All done.');
  const phone = await openPhone(coordinator);
  await openTab(phone, 'Inbox, 1');
  await colleague.api.post(`/threads/${otherWorker.id}/read`, { message_id: oldMessage.id });
  await expect(phone.page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();

  await createMessage(worker, worker, 'Out of gloves.');

  await expectShownTexts(phone, ['New message from Maya Okafor: Tap to read it.']);
  await phone.pressNotification('New message');
  await expect(phone.page.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible();
});

test('the rationale precedes the permission prompt, and reminders follow a grant', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  await createJob(coordinator, { worker, start: getLocalTime('13:00') });
  const phone = await openPhone(worker, { state: { notificationPermission: 'requestable' } });
  await expectText(phone, 'Turn on notifications?');
  expect((await phone.getDeviceState()).notificationPermission).toBe('requestable');

  await phone.pressButton('Continue');

  await expectReminderTimes(phone, [getLocalTime('12:45')]);
});

test('after a denial, messages still arrive and the rationale does not return', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const phone = await openPhone(worker, {
    state: { notificationPermission: 'requestable', notificationPromptResult: 'requestable' },
  });
  await openTab(phone, 'Messages');
  await phone.pressButton('Continue');
  await phone.suspendApp();
  await phone.resumeApp();
  await phone.restartApp();

  await createMessage(coordinator, worker, 'Good morning.');
  await openTab(phone, 'Messages, 1');

  await expectText(phone, 'Good morning.');
  await expect(phone.page.getByText('Turn on notifications?')).toBeHidden();
});

test('Settings leads from a blocked permission to exact reminders', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  await createJob(coordinator, { worker, start: getLocalTime('13:00') });
  const phone = await openPhone(worker, {
    state: { notificationPermission: 'blocked', hasExactAlarmPermission: false },
  });
  await phone.pressButton('Settings');

  await phone.pressButton(/^Notifications Off/);
  expect((await phone.getDeviceState()).openedUrls).toEqual(['app-settings:']);
  await phone.suspendApp();
  await phone.setDeviceState({ notificationPermission: 'granted' });
  await phone.resumeApp();
  await expectReminderTimes(phone, [getLocalTime('12:45')]);

  await phone.pressButton(/Reminders may be late/);
  await phone.suspendApp();
  await phone.resumeApp();
  await expectText(phone, 'On: job reminders and messages');
});
