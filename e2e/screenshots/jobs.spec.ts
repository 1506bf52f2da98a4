import { expect } from '@playwright/test';

import { createClient, createEvent, createJob, getLocalTime, listJobs } from '../support/builders';
import { captureState, captureWithText } from '../support/capture-state';
import { test } from '../support/fixtures';
import { fillNewJob } from '../support/job-steps';
import { chooseOption, chooseTime } from '../support/screen-steps';

const LONG_NAME = 'Konstantina Alexandra Papadakis-Whitfield';

test('new job', async ({ coordinator, worker, openPhone }) => {
  const phone = await openPhone(coordinator);
  await phone.page.getByRole('button', { name: 'New job', exact: true }).last().click();
  await captureWithText(phone, 'Add your first client', 'job-editor-new');

  await createJob(coordinator, { worker, start: getLocalTime('09:00') });
  await createClient(coordinator, { name: LONG_NAME, address: '4/120 High Street, Thornbury' });
  await createClient(coordinator, { name: 'Tuan Pham', address: '8 Bastings Street, Northcote' });
  await chooseTime(phone, 'End', '06:00');
  await phone.pressButton('Save job');
  await captureWithText(phone, 'Some details need fixing.', 'job-editor-invalid');

  await phone.pressButton(/^Client, /);
  await captureWithText(phone, 'Tuan Pham', 'job-editor-client-picker');

  await phone.page.getByRole('option', { name: 'Tuan Pham' }).click();
  await chooseOption(phone, 'Worker', worker.displayName);
  await chooseTime(phone, 'Start', '09:30');
  await chooseTime(phone, 'End', '10:30');
  await phone.pressButton('Add task');
  await phone.page.getByRole('textbox', { name: 'Task 1' }).fill('Prepare lunch');
  await phone.page.getByRole('textbox', { name: 'Task 1' }).blur();
  await captureWithText(phone, 'Maya already has a job then', 'job-editor-overlap');

  await chooseTime(phone, 'Start', '23:30');
  await phone.setAirplaneMode(true);
  await phone.pressButton('Save job');
  await captureWithText(phone, "Can't reach Doorstep", 'job-editor-offline');
});

test('existing job', async ({ coordinator, worker, openPhone }) => {
  const job = await createJob(coordinator, {
    worker,
    client: await createClient(coordinator, { name: LONG_NAME }),
    tasks: ['Help with shower', 'Prompt the morning medication from the blister pack', 'Lunch'],
  });
  const phone = await openPhone(coordinator);
  await phone.openLink(`doorstep://jobs/${job.id}`);
  await captureWithText(phone, 'Edit job', 'job-editor-existing');
  await phone.page.getByText(coordinator.displayName).last().scrollIntoViewIfNeeded();
  await captureState(phone, 'job-editor-timeline');

  await phone.pressButton('Move task 3');
  await captureWithText(phone, 'Move to the top', 'job-editor-move-task');
  await phone.pressButton('Move up');

  await phone.pressButton('Cancel job');
  await captureWithText(phone, 'Cancel this job?', 'job-editor-cancel');
  await phone.pressButton('Keep job');
  await phone.pressButton('Delete job');
  await captureWithText(phone, 'Delete this job?', 'job-editor-delete');
  await phone.pressButton('Keep job');

  await coordinator.api.patch(`/jobs/${job.id}`, { service_type: 'Personal care' });
  await captureWithText(phone, 'This job was just changed', 'job-editor-changed');
  await createEvent(worker, job, 'check_in');
  await captureWithText(phone, 'This visit has started', 'job-editor-started');
});

test('unavailable job', async ({ coordinator, worker, openPhone }) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(coordinator);
  const restoreRequests = await phone.failRequests('GET /jobs');
  const releaseRequests = await phone.stallRequests('GET /jobs');
  await phone.openLink(`doorstep://jobs/${job.id}`);
  await expect(phone.page.getByRole('heading', { name: 'Job', exact: true })).toBeVisible();
  await captureState(phone, 'job-editor-loading');

  await releaseRequests();
  await captureWithText(phone, 'Try again', 'job-editor-error');

  await coordinator.api.delete(`/jobs/${job.id}`);
  await restoreRequests();
  await phone.pressButton('Try again');
  await captureWithText(phone, 'This job has been deleted', 'job-editor-deleted');
});

test('repeating job', async ({ coordinator, worker, openPhone }) => {
  await createClient(coordinator);
  const client = await createClient(coordinator, { name: 'Tuan Pham' });
  await createJob(coordinator, { worker, client, start: getLocalTime('14:30', 14) });
  await createJob(coordinator, { worker, client, start: getLocalTime('13:30', 42) });
  const phone = await openPhone(coordinator);
  await fillNewJob(phone, '14:00');
  await chooseOption(phone, 'Repeat', 'Fortnightly');
  await captureWithText(phone, 'Every second week', 'job-editor-repeat');

  await phone.pressButton('Save job');
  await captureWithText(phone, '2 dates clash', 'job-editor-repeat-conflicts');
  await phone.pressButton('Skip these dates and save');
  await expect(phone.page.getByText('Repeating job saved')).toBeVisible();

  await phone.openLink(`doorstep://jobs/${(await listJobs(coordinator))[0]!.id}`);
  await chooseTime(phone, 'Start', '16:00');
  await phone.pressButton('Save job');
  await captureWithText(phone, 'Save changes to', 'job-editor-save-scope');
  await phone.pressButton('Close');
  await phone.pressButton('Cancel job');
  await captureWithText(phone, 'Ends the repeat', 'job-editor-cancel-scope');
});
