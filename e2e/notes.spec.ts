import { expect } from '@playwright/test';

import type { Job } from '../src/services/api/generated/types.gen';
import type { Account } from './support/accounts';
import { createEvent, createJob, fetchJob, getTimeFromNow, queryEvent } from './support/builders';
import { test } from './support/fixtures';
import { getJobCard, getNoteField, openJobDetail, saveNote } from './support/schedule-steps';
import { expectText } from './support/screen-steps';
import { createOpenVisit } from './support/visit-builders';
import { waitForJobStatus } from './support/visit-steps';

function expectNotes(coordinator: Account, job: Job, expectedNotes: object[]): Promise<void> {
  return expect.poll(() => fetchJob(coordinator, job)).toMatchObject({ notes: expectedNotes });
}

test('a note on a finished visit keeps its draft across a restart', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createOpenVisit(coordinator, { worker, start: getTimeFromNow(-60) });
  await createEvent(worker, job, 'check_out');
  const phone = await openPhone(worker);
  await openJobDetail(phone, job);
  await phone.pressButton('Add a note');
  await getNoteField(phone).fill('The back step is loose.');
  await phone.page.getByRole('switch', { name: 'Mark as a concern' }).click();

  await phone.restartApp();
  await openJobDetail(phone, job);
  await phone.pressButton(/^Continue your note/);
  await phone.pressButton('Save note');

  await expectNotes(coordinator, job, [{ body: 'The back step is loose.', concern: 'general' }]);
  await expect(phone.page.getByRole('button', { name: 'Add a note' })).toBeVisible();
});

test('the draft of a deleted job is sent from the Sync screen', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(worker);
  await openJobDetail(phone, job);
  await phone.pressButton('Add a note');
  await getNoteField(phone).fill('The gate is locked.');
  await coordinator.api.delete(`/jobs/${job.id}`);

  await phone.restartApp();
  await phone.pressButton('Settings');
  await phone.pressButton('Sync 1 draft not sent yet');
  await expectText(phone, 'This job is no longer on your phone');
  await phone.pressButton('Open draft');
  await phone.pressButton('Save note');

  await expectText(phone, 'Everything is sent');
  await expectNotes(coordinator, job, [{ body: 'The gate is locked.' }]);
});

test('a refused note shows Not sent, lets a later check-in through and is sent by Retry', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(worker);
  await openJobDetail(phone, job);
  await phone.setAirplaneMode(true);
  await phone.pressButton('Add a note');
  await saveNote(phone, 'The gate is locked.');
  await expectText(phone, /^Pending$/);
  await phone.pressButton('Check in');
  await phone.pressButton('Confirm check-in');

  const restoreRequests = await phone.failRequests('POST /notes', 400, 'validation_error');
  await phone.setAirplaneMode(false);
  expect((await waitForJobStatus(coordinator, job, 'in_progress')).notes).toEqual([]);
  await restoreRequests();
  await phone.pressButton('Not sent. Retry');

  await expectNotes(coordinator, job, [{ body: 'The gate is locked.' }]);
});

test('reporting that nobody answered raises a concern without a check-in', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(worker);
  await openJobDetail(phone, job);

  await phone.pressButton('Nobody answered the door');
  await phone.pressButton('Tell the office');

  await expect
    .poll(() => coordinator.api.get('/concerns'))
    .toMatchObject({ results: [{ job_id: job.id, concern: 'no_answer' }] });
});

test("a worker's answer to a query reaches the coordinator", async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const { events } = await createEvent(worker, job, 'check_in', {
    distanceM: 900,
    exception_reason: 'client_elsewhere',
  });
  const phone = await openPhone(worker);
  await queryEvent(coordinator, events[0]!, 'Where did you meet?');

  await expect(getJobCard(phone, job)).toContainText('The office has a question');
  await openJobDetail(phone, job);
  await phone.pressButton('Answer');
  await expectText(phone, 'Where did you meet?');
  await saveNote(phone, 'At the chemist.');

  await expectText(phone, "You've answered with a note");
  await expect
    .poll(() => coordinator.api.get('/exceptions?review=queried'))
    .toMatchObject({ results: [{ latest_reply: { body: 'At the chemist.' } }] });
});
