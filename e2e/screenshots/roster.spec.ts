import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { createClient, createJob, getLocalTime } from '../support/builders';
import { captureState, captureWithText } from '../support/capture-state';
import { test } from '../support/fixtures';
import { chooseOption, openTab } from '../support/screen-steps';

test('roster', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.coordinator);
  await phone.pressButton('Roster');
  await captureWithText(phone, 'Find cover', 'roster-day');

  await chooseOption(phone, 'Worker', demo.worker.displayName);
  await openTab(phone, 'Week');
  await captureWithText(phone, 'Tuesday', 'roster-week');
});

test('roster without jobs', async ({ coordinator, openPhone }) => {
  const phone = await openPhone(coordinator);
  await phone.pressButton('Roster');
  await captureWithText(phone, 'No jobs on this day', 'roster-empty');

  const releaseRequests = await phone.stallRequests('/job-summaries');
  await phone.pressButton('Next day');
  await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(phone, 'roster-loading');
  await releaseRequests();

  await phone.setAirplaneMode(true);
  await phone.pressButton('Next day');
  await captureWithText(phone, 'Try again', 'roster-offline');
});

test('cover', async ({ organisation, coordinator, worker, otherWorker, openPhone }) => {
  const busyWorker = await createAccount(organisation, 'worker', 'Alexandria Fitzgerald-Wiremu');
  await createJob(coordinator, { worker: busyWorker, start: getLocalTime('13:30') });
  const clientNamesByTime = { '11:00': 'Tuan Pham', '13:00': 'Edith Moreau', '15:00': 'Ida Berg' };
  for (const [time, name] of Object.entries(clientNamesByTime)) {
    const client = await createClient(coordinator, { name });
    await createJob(coordinator, { worker, client, start: getLocalTime(time) });
  }
  const phone = await openPhone(coordinator);
  await phone.pressButton('Roster');
  await phone.pressButton('Find cover for Maya Okafor');
  await phone.page.getByRole('radio', { name: otherWorker.displayName }).click();
  await captureWithText(phone, 'Move 3 jobs to Dan', 'cover');

  await phone.failRequests('POST /reassignments', 409, 'job_overlap');
  await phone.pressButton('Move 3 jobs to Dan');
  await captureWithText(phone, 'No jobs were moved', 'cover-refused');

  await createJob(coordinator, { worker: otherWorker, start: getLocalTime('11:00') });
  await phone.page.getByRole('checkbox', { name: 'Ida Berg' }).click();
  await captureWithText(phone, 'Nobody is free', 'cover-nobody-free');

  await coordinator.api.post('/unfinished-jobs/cancel', {
    worker_id: worker.id,
    cancellation_reason: 'Unwell',
  });
  await captureWithText(phone, 'No jobs to move', 'cover-empty');
});
