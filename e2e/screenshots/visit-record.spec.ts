import { expect } from '@playwright/test';

import type { JobList } from '../../src/services/api/generated/types.gen';
import {
  buildRangeQuery,
  createClient,
  createEvent,
  createJob,
  createNote,
  getLocalTime,
  queryEvent,
} from '../support/builders';
import { captureState } from '../support/capture-state';
import { test } from '../support/fixtures';
import { chooseOption, fillField, openTab, scrollToHeading } from '../support/screen-steps';

test('a completed visit', async ({ demo, openPhone }) => {
  const range = buildRangeQuery(getLocalTime('00:00'), new Date());
  const { results } = await demo.worker.api.get<JobList>(`/jobs?${range}`);
  const job = results.find(({ attachments }) => attachments.length > 0);
  const phone = await openPhone(demo.coordinator);
  await phone.openLink(`doorstep://jobs/${job?.id}`);
  await expect(phone.page.getByText('Checked out', { exact: true })).toBeVisible();
  await captureState(phone, 'visit-record');

  await scrollToHeading(phone, 'Tasks');
  await captureState(phone, 'visit-record-tasks');

  await phone.pressButton('Back');
  await phone.pressButton('Roster');
  await phone.pressButton(/Rosa Marino.*Cancelled/);
  await expect(phone.page.getByText('Why it was cancelled')).toBeVisible();
  await captureState(phone, 'visit-record-cancelled');
});

test('a flagged visit and its correction', async ({
  coordinator,
  worker,
  otherWorker,
  openPhone,
}) => {
  const client = await createClient(coordinator, { name: 'Konstantina Papadopoulos-Whitfield' });
  const job = await createJob(coordinator, {
    worker: otherWorker,
    client,
    start: getLocalTime('06:00'),
  });
  await coordinator.api.patch(`/jobs/${job.id}`, { worker_id: worker.id });
  const { events } = await createEvent(worker, job, 'check_in', {
    time: getLocalTime('06:04'),
    distanceM: 900,
    exception_reason: 'client_elsewhere',
    exception_text: 'Met her at the pharmacy.',
  });
  await createNote(worker, job, 'She seemed unsteady on her feet.', { concern: 'general' });
  await queryEvent(coordinator, events[0]!, 'Which pharmacy was it?');
  const phone = await openPhone(coordinator);
  await phone.openLink(`doorstep://jobs/${job.id}`);
  const { page } = phone;
  await expect(page.getByText('Worker: Maya Okafor (was Dan Lowe)')).toBeVisible();
  await captureState(phone, 'visit-record-open');

  await scrollToHeading(phone, 'Timeline');
  await captureState(phone, 'visit-record-timeline');

  await phone.pressButton(/Client is elsewhere/);
  await captureState(phone, 'visit-record-event');
  await phone.pressButton('Done');

  await phone.pressButton('Correct times for Maya Okafor');
  await phone.pressButton('Save correction');
  await expect(page.getByText('Please choose one.')).toBeVisible();
  await captureState(phone, 'correction-invalid');

  await fillField(phone, 'What happened', 'Confirmed with her daughter by phone.');
  await chooseOption(phone, 'Reason', "The visit didn't happen");
  await captureState(phone, 'correction-void');

  await chooseOption(phone, 'Reason', 'Forgot to check out');
  await phone.pressButton('Fill in from the booking');
  await captureState(phone, 'correction');

  await phone.failRequests(`GET /jobs/${job.id}/history`, 500, 'server_error');
  await phone.pressButton('Save correction');
  await page.getByRole('button', { name: /Try again/ }).scrollIntoViewIfNeeded();
  await captureState(phone, 'visit-record-corrected');
});

test('accepting a late check-out', async ({ coordinator, worker, openPhone }) => {
  const job = await createJob(coordinator, { worker, start: getLocalTime('15:00', -1) });
  await createEvent(worker, job, 'check_in', { time: getLocalTime('15:02', -1) });
  await createEvent(worker, job, 'check_out', { time: getLocalTime('07:40') });
  const phone = await openPhone(coordinator);
  await openTab(phone, 'Review');
  await phone.pressButton('Select');
  await phone.pressButton('Select all');
  await phone.pressButton('Accept 1 selected');
  await expect(phone.page.getByText(/needs its real times/)).toBeVisible();
  await captureState(phone, 'exceptions-skipped');

  const restoreRequests = await phone.failRequests('GET /jobs', 500, 'server_error');

  await phone.pressButton('Accept');
  await expect(phone.page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(phone, 'correction-error');

  await restoreRequests();
  await phone.pressButton('Try again');
  await expect(phone.page.getByText('Confirm the real times')).toBeVisible();
  await captureState(phone, 'correction-accept');
});
