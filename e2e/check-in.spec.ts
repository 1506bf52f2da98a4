import { expect } from '@playwright/test';

import {
  buildRangeQuery,
  createClient,
  createJob,
  fetchJob,
  getLocalTime,
} from './support/builders';
import { test } from './support/fixtures';
import { chooseOption, expectText, openTab } from './support/screen-steps';
import { createOpenVisit } from './support/visit-builders';
import {
  completeCheckIn,
  disconnectAfterLoad,
  suspendUntil,
  waitForJobStatus,
} from './support/visit-steps';

const ACCEPTANCE = { tag: '@acceptance' };

test(
  'a check-in inside the geofence takes two taps and no reason',
  ACCEPTANCE,
  async ({ coordinator, worker, openPhone }) => {
    const job = await createJob(coordinator, { worker });
    const phone = await openPhone(worker);
    await phone.setPosition(job.client, { distanceM: 40 });

    await phone.pressButton('Check in');
    await phone.pressButton('Confirm check-in');

    const { events } = await waitForJobStatus(coordinator, job, 'in_progress');
    expect(events).toMatchObject([{ within_fence: true, exception_reason: null, review: 'none' }]);
  },
);

test(
  'a check-in outside the geofence needs a reason and goes to review',
  ACCEPTANCE,
  async ({ coordinator, worker, openPhone }) => {
    const job = await createJob(coordinator, { worker });
    const phone = await openPhone(worker);
    await phone.setPosition(job.client, { distanceM: 900 });

    await phone.pressButton('Check in');
    await phone.pressButton('Confirm check-in');
    await expectText(phone, 'Choose a reason to carry on.');
    await chooseOption(phone, 'Reason', 'Client is elsewhere');
    await phone.pressButton('Confirm check-in');

    const { events } = await waitForJobStatus(coordinator, job, 'in_progress');
    expect(events).toMatchObject([
      { within_fence: false, exception_reason: 'client_elsewhere', review: 'pending' },
    ]);
    const coordinatorPhone = await openPhone(coordinator);
    await openTab(coordinatorPhone, 'Review');
    await expectText(coordinatorPhone, 'Pending 1');
    await expectText(coordinatorPhone, 'Client is elsewhere.');
  },
);

test(
  'a check-in with location denied needs a reason and records no_permission',
  ACCEPTANCE,
  async ({ coordinator, worker, openPhone }) => {
    const job = await createJob(coordinator, { worker });
    const phone = await openPhone(worker, {
      state: { locationPermission: 'requestable', locationPromptResult: 'blocked' },
    });

    await phone.pressButton('Check in');
    await phone.pressButton('Continue');
    await phone.pressButton('Confirm check-in');
    await expectText(phone, 'Add a few words for the office.');
    await phone.page.getByRole('textbox', { name: 'Reason' }).fill('Borrowed phone');
    await phone.pressButton('Confirm check-in');

    const { events } = await waitForJobStatus(coordinator, job, 'in_progress');
    expect(events).toMatchObject([
      {
        lat: null,
        exception_reason: 'no_permission',
        exception_text: 'Borrowed phone',
        review: 'pending',
      },
    ]);
  },
);

test('double taps record one check-in and one check-out', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(worker);
  async function pressButtonTwice(name: string) {
    const button = phone.page.getByRole('button', { name });
    await button.click({ trial: true });
    await button.evaluate((element: HTMLElement) => {
      element.click();
      element.click();
    });
    await expect(button).toBeHidden();
  }

  await phone.pressButton('Check in');
  await pressButtonTwice('Confirm check-in');
  await phone.pressButton('Back');
  await phone.pressButton('Check out');
  await pressButtonTwice('Confirm check-out');

  const { events } = await waitForJobStatus(coordinator, job, 'completed');
  expect(events).toMatchObject([{ kind: 'check_in' }, { kind: 'check_out' }]);
});

test('a stale fix inside the geofence does not verify a check-in', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(worker);
  await phone.setPosition(job.client, { accuracyM: 2, ageMs: 3 * 3_600_000 });

  await phone.pressButton('Check in');
  await expectText(phone, 'Finding your location');
  await phone.advanceClock({ seconds: 20 });
  await expectText(phone, 'Try location again');
  await phone.pressButton('Check in with poor GPS');

  const { events } = await waitForJobStatus(coordinator, job, 'in_progress');
  expect(events).toMatchObject([
    { lat: null, within_fence: false, exception_reason: 'gps_poor', review: 'pending' },
  ]);
});

test('an overnight visit stays on the schedule after midnight and completes', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const client = await createClient(coordinator, { name: 'Irene Castellano' });
  const job = await createJob(coordinator, {
    worker,
    client,
    start: getLocalTime('22:00', -1),
    durationMinutes: 480,
  });
  const laterJob = await createJob(coordinator, { worker, start: getLocalTime('14:00') });
  const phone = await openPhone(worker, { time: getLocalTime('22:00', -1) });
  await disconnectAfterLoad(phone);
  await completeCheckIn(phone);

  await suspendUntil(phone, getLocalTime('06:10'));
  await phone.pressButton(/Irene Castellano/);
  await phone.pressButton('Check out');
  await phone.pressButton('Confirm check-out');
  await expectText(phone, 'Checked out at 6:10 am');
  await suspendUntil(phone, new Date());
  await phone.setAirplaneMode(false);

  const { events } = await waitForJobStatus(coordinator, job, 'completed');
  expect(events).toMatchObject([{ review: 'none' }, { review: 'none' }]);
  expect(await fetchJob(coordinator, laterJob)).toEqual(laterJob);
});

test("a forgotten check-out is closed for review before today's visit starts", async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const forgottenJob = await createOpenVisit(coordinator, {
    worker,
    start: getLocalTime('09:00', -1),
  });
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(null);
  await phone.submitSignIn(worker);

  await expectText(phone, 'Did you forget to check out?');
  await phone.setPosition(forgottenJob.client, { distanceM: 3000 });
  await phone.pressButton('Check out now');
  await phone.pressButton('Confirm check-out');
  await chooseOption(phone, 'Reason', 'Another reason');
  await phone.page.getByLabel('What happened?').fill('I left at 10');
  await phone.pressButton('Confirm check-out');
  await phone.setPosition(job.client);
  await completeCheckIn(phone);

  await waitForJobStatus(coordinator, job, 'in_progress');
  const { events } = await fetchJob(coordinator, forgottenJob);
  expect(events[1]).toMatchObject({
    review_flags: ['outside_fence', 'outside_time_window'],
    exception_text: 'I left at 10',
  });
  const range = buildRangeQuery(getLocalTime('00:00', -1), getLocalTime('00:00'));
  expect(await worker.api.get(`/timesheets?${range}`)).toMatchObject({
    results: [{ verified_minutes: 0 }],
  });
});
