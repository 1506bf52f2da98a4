import type { FakeDeviceState } from '../../dev/fakes/fake-device-state';
import { createClient, createJob, getLocalTime, getTimeFromNow } from '../support/builders';
import { captureState, captureWithText } from '../support/capture-state';
import { test } from '../support/fixtures';
import { chooseOption, expectText } from '../support/screen-steps';
import { createOpenVisit } from '../support/visit-builders';
import { fillVisitNote, markTaskDone, markTaskNotDone, suspendUntil } from '../support/visit-steps';

const TASKS = ['Help with shower', 'Prepare breakfast', 'Short walk in the garden'] as const;

/** Each state is applied on top of the previous one. */
const CHECK_IN_STATES: [name: string, text: string, state: Partial<FakeDeviceState>][] = [
  ['locating', 'Finding your location', { fixDelayMs: 60_000 }],
  ['inside', "You're at the home", { fixDelayMs: 0 }],
  ['poor-accuracy', 'The GPS signal is weak', { fixAccuracyM: 350 }],
  [
    'approximate',
    'Precise location is off',
    { locationPermission: 'approximate', fixAccuracyM: 2000 },
  ],
  ['rationale', 'Use your location?', { locationPermission: 'requestable' }],
  ['blocked', "Location isn't allowed", { locationPermission: 'blocked' }],
  ['no-fix', "We couldn't find you", { locationPermission: 'granted', fixFailure: 'timeout' }],
];

test.slow();

test('check-in outcomes', async ({ coordinator, worker, openPhone }) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(worker);

  for (const [name, text, state] of CHECK_IN_STATES) {
    await phone.setDeviceState(state);
    await phone.pressButton('Check in');
    await captureWithText(phone, text, `check-in-${name}`);
    await phone.pressButton('Back');
  }

  await phone.setDeviceState({ fixFailure: null, fixDistanceM: 900, fixAccuracyM: 12 });
  await phone.pressButton('Check in');
  await chooseOption(phone, 'Reason', 'Client is elsewhere');
  await captureWithText(phone, "You're not at the home", 'check-in-outside');

  await phone.setDeviceState({ isStorageFull: true });
  await phone.pressButton('Confirm check-in');
  await expectText(phone, 'Free up some space');
  await phone.setDeviceState({ isStorageFull: false });
  await captureState(phone, 'check-in-storage-full');

  await phone.pressButton('Back');
  await phone.pressButton('Check in');
  await coordinator.api.patch(`/clients/${job.client_id}`, {
    name: 'Wilhelmina Featherstone-Papadopoulos',
    address: '1 Nowhere Road',
  });
  await captureWithText(phone, 'No map pin yet', 'check-in-not-geocoded');

  await coordinator.api.post(`/jobs/${job.id}/cancel`, { cancellation_reason: 'In hospital' });
  await captureWithText(phone, 'If you did visit', 'check-in-cancelled');
});

test('visit completion', async ({ coordinator, worker, openPhone }) => {
  const job = await createOpenVisit(coordinator, {
    worker,
    start: getTimeFromNow(-35),
    tasks: [...TASKS],
  });
  const client = await createClient(coordinator, { name: 'Ron Hale' });
  await createJob(coordinator, {
    worker,
    client,
    start: job.scheduled_end,
    tasks: ['Prompt morning medication from the blister pack on the fridge'],
  });
  const phone = await openPhone(worker);

  await phone.pressButton('Check out');
  await markTaskDone(phone, TASKS[0]);
  await markTaskNotDone(phone, TASKS[2]);
  await captureWithText(phone, "Why wasn't it done?", 'completion-task-reason');
  await phone.pressButton('Client declined');
  await fillVisitNote(phone, 'In good spirits and ate well. Did not want to walk in the heat.');
  await phone.page.getByRole('textbox').blur();
  await captureState(phone, 'completion');

  await phone.pressButton('Confirm check-out');
  await phone.setPosition(client, { distanceM: 900 });
  await phone.pressButton('Check out');
  await phone.advanceClock({ seconds: 10 });
  await phone.pressButton(/1 task left from earlier/);
  await captureWithText(phone, 'Finish tasks', 'completion-remaining-tasks');
  await phone.pressButton('Back');

  await phone.page.getByRole('switch', { name: 'Mark as a concern' }).click();
  await phone.pressButton('Confirm check-out');
  await captureWithText(phone, 'Tell the office what the concern is.', 'completion-concern');
  await fillVisitNote(phone, 'Unsteady on his feet today.');
  await phone.pressButton('Confirm check-out');
  await captureWithText(phone, "2 tasks aren't marked", 'completion-unmarked-tasks');
  await phone.pressButton('Check out anyway');
  await chooseOption(phone, 'Reason', 'Another reason');
  await phone.pressButton('Confirm check-out');
  await captureWithText(phone, 'Add a few words for the office.', 'check-out-outside');
});

test('overrun prompts', async ({ coordinator, worker, openPhone }) => {
  const job = await createOpenVisit(coordinator, { worker, start: getLocalTime('06:00') });
  await createJob(coordinator, {
    worker,
    client: await createClient(coordinator, { name: 'Ron Hale' }),
    start: job.scheduled_end,
  });
  await createJob(coordinator, {
    worker,
    client: await createClient(coordinator, { name: 'Tuan Pham' }),
  });
  const phone = await openPhone(worker, { time: getLocalTime('06:10') });

  await suspendUntil(phone, new Date());
  await captureWithText(phone, 'Did you stay for the next visit?', 'visit-stay-confirmation');
  await phone.setAirplaneMode(true);
  await phone.pressButton('No, I left');
  await captureWithText(phone, 'This check-out is late', 'completion-late');
  await phone.pressButton('Back');
  await captureWithText(phone, 'Did you forget to check out?', 'visit-forgotten-check-out');
  await phone.pressButton("I'm still here");
  await phone.pressButton(/Tuan Pham/);
  await phone.pressButton('Check in');
  await captureWithText(phone, 'Check out first', 'check-in-other-visit-open');
});
