import type { Job } from '../../src/services/api/generated/types.gen';
import type { Account } from '../support/accounts';
import {
  createClient,
  createEvent,
  createJob,
  createNote,
  getLocalTime,
  getTimeFromNow,
  queryEvent,
} from '../support/builders';
import { captureState, captureWithText } from '../support/capture-state';
import { test } from '../support/fixtures';
import { getNoteField, openJobDetail, saveNote, selectDay } from '../support/schedule-steps';
import { runTask } from '../support/server';
import { createOpenVisit } from '../support/visit-builders';

const TASKS = [
  'Help with shower',
  'Prompt morning medication',
  'Prepare breakfast',
  'Short walk in the garden',
];
const CLIENT_NOTES = {
  access_notes: 'Side gate. Key safe is by the meter box.',
  care_notes: 'Hard of hearing on the left. Uses her frame outdoors.',
};
const LONG_NAME_CLIENT = {
  name: 'Konstantina Papadopoulos-Whitfield',
  address: 'Unit 12, 148–152 Upper Heidelberg Road, Heidelberg Heights VIC 3081',
  suburb: 'Heidelberg Heights',
  lat: -37.778,
  lng: 145.034,
};

/** Creates a completed, an open, a back-to-back and a later job, and returns the open one. */
async function createWorkday(coordinator: Account, worker: Account): Promise<Job> {
  const [irene, margaret, ron, konstantina] = await Promise.all(
    [
      { name: 'Irene Castellano', suburb: 'Brunswick', lat: -37.775, lng: 144.968 },
      CLIENT_NOTES,
      { name: 'Ron Hale' },
      LONG_NAME_CLIENT,
    ].map(fields => createClient(coordinator, fields)),
  );
  const earlierJob = await createJob(coordinator, {
    worker,
    client: margaret,
    start: getLocalTime('09:00', -2),
  });
  await createNote(worker, earlierJob, 'A little unsteady on the back step. Stay close.', {
    concern: 'general',
    occurred_at: earlierJob.scheduled_end,
  });
  const firstJob = await createOpenVisit(coordinator, {
    worker,
    client: irene,
    start: getTimeFromNow(-127),
  });
  await createEvent(worker, firstJob, 'check_out', { time: firstJob.scheduled_end });
  const job = await createOpenVisit(coordinator, {
    worker,
    client: margaret,
    start: getTimeFromNow(-37),
    tasks: TASKS,
  });
  await createJob(coordinator, { worker, client: ron, start: job.scheduled_end });
  await createJob(coordinator, {
    worker,
    client: konstantina,
    start: getLocalTime('12:30'),
    durationMinutes: 90,
  });
  return job;
}

test('schedule before its first load', async ({ coordinator, worker, openPhone }) => {
  await createJob(coordinator, { worker, start: getLocalTime('09:00', 2) });
  const phone = await openPhone(null);
  const restoreRequests = await phone.failRequests('/jobs');
  const releaseRequests = await phone.stallRequests('/jobs');
  await phone.signIn(worker);
  await captureState(phone, 'schedule-loading');

  await releaseRequests();
  await captureWithText(phone, "We couldn't load this", 'schedule-error');

  await restoreRequests();
  await phone.restartApp();
  await captureWithText(phone, 'No jobs scheduled for this day.', 'schedule-empty');
});

test('schedule of a workday', async ({ coordinator, worker, openPhone }) => {
  const job = await createWorkday(coordinator, worker);
  const phone = await openPhone(worker);
  await openJobDetail(phone, job);
  await phone.page.getByRole('checkbox', { name: TASKS[0] }).click();
  await phone.page.getByRole('checkbox', { name: TASKS[1] }).click();
  await captureWithText(phone, '2 of 4 done', 'job-detail');
  await phone.page.getByRole('button', { name: 'Message the office' }).scrollIntoViewIfNeeded();
  await captureState(phone, 'job-detail-handover');
  await phone.pressButton('Back');
  await captureWithText(phone, '2 of 4 tasks done', 'schedule');

  await selectDay(phone, 1);
  await captureWithText(phone, 'No jobs scheduled for this day.', 'schedule-free-day');
});

test('unsent updates', async ({ coordinator, worker, openPhone }) => {
  const job = await createWorkday(coordinator, worker);
  const phone = await openPhone(worker);
  await openJobDetail(phone, job);
  await phone.setAirplaneMode(true);
  await phone.page.getByRole('checkbox', { name: TASKS[1] }).click();
  await captureWithText(phone, 'Offline. 1 update', 'job-detail-offline');
  await phone.pressButton('Add a note');
  await getNoteField(phone).fill(
    'New bruise on her left forearm. She says she knocked it on the door.',
  );
  await phone.page.getByRole('switch', { name: 'Mark as a concern' }).click();
  await captureState(phone, 'note-editor-offline-concern');
  await phone.pressButton('Save note');
  await phone.restartApp();
  await captureWithText(phone, '2 updates pending', 'schedule-offline');

  await phone.failRequests('POST /notes', 400, 'validation_error');
  await phone.setAirplaneMode(false);
  await captureWithText(phone, '1 update was not sent', 'schedule-not-sent');
});

test('finished visit with a query', async ({ coordinator, worker, openPhone }) => {
  const job = await createOpenVisit(coordinator, { worker, start: getTimeFromNow(-70) });
  await createNote(worker, job, 'In good spirits and ate well.', {
    occurred_at: job.scheduled_end,
  });
  const { events } = await createEvent(worker, job, 'check_out', {
    time: job.scheduled_end,
    distanceM: 900,
    exception_reason: 'client_elsewhere',
  });
  await queryEvent(coordinator, events[1]!, 'Where did you finish this visit?');
  const phone = await openPhone(worker);
  await openJobDetail(phone, job);
  await captureState(phone, 'job-detail-queried');

  await phone.pressButton('Answer');
  await phone.pressButton('Save note');
  await captureWithText(phone, 'Please fill this in.', 'note-editor-answer-invalid');

  await phone.failRequests('POST /notes', 400, 'validation_error');
  await saveNote(phone, 'At the chemist. Her daughter met us there.');
  await phone.restartApp(`doorstep://jobs/${job.id}`);
  await phone.page.getByRole('button', { name: 'Message the office' }).scrollIntoViewIfNeeded();
  await captureWithText(phone, 'Retry', 'job-detail-not-sent');
});

test('jobs without an open visit', async ({ coordinator, worker, otherWorker, openPhone }) => {
  const client = await createClient(coordinator, { ...LONG_NAME_CLIENT, ...CLIENT_NOTES });
  const job = await createJob(coordinator, {
    worker,
    client,
    start: getLocalTime('12:30'),
    tasks: TASKS,
    service_type: 'Personal care',
  });
  const phone = await openPhone(worker);
  await openJobDetail(phone, job);
  await captureWithText(phone, 'Check-in opens at 12:00 pm', 'job-detail-not-open');

  await coordinator.api.patch(`/jobs/${job.id}`, { worker_id: otherWorker.id });
  await captureWithText(phone, 'no longer on your schedule', 'job-detail-removed');

  await coordinator.api.patch(`/jobs/${job.id}`, { worker_id: worker.id });
  await coordinator.api.post(`/jobs/${job.id}/cancel`, {
    cancellation_reason: 'In hospital until Monday.',
  });
  await captureWithText(phone, 'This job was cancelled', 'job-detail-cancelled');
});

test('reassigned visit', async ({ coordinator, worker, otherWorker, openPhone }) => {
  const job = await createJob(coordinator, { worker, tasks: TASKS });
  await coordinator.api.patch(`/jobs/${job.id}`, { worker_id: otherWorker.id });
  await createEvent(worker, job, 'check_in');
  const phone = await openPhone(worker);
  await openJobDetail(phone, job);
  await captureWithText(phone, 'This job is now with Dan Lowe', 'job-detail-reassigned');

  await phone.pressButton('Nobody answered the door');
  await captureWithText(phone, 'Tell the office', 'note-editor-no-answer');
});

test('missed, cancelled and late jobs', async ({ coordinator, worker, openPhone }) => {
  const client = await createClient(coordinator, LONG_NAME_CLIENT);
  const missedJob = await createJob(coordinator, { worker, client, start: getTimeFromNow(-300) });
  const attendedJob = await createJob(coordinator, { worker, start: getTimeFromNow(-200) });
  const cancelledJob = await createJob(coordinator, { worker, start: getTimeFromNow(-100) });
  await createJob(coordinator, { worker, start: getTimeFromNow(-20) });
  await runTask('doorstep.jobs.tasks.mark_missed_jobs');
  await createEvent(worker, attendedJob, 'check_in', { time: attendedJob.scheduled_start });
  await createEvent(worker, attendedJob, 'check_out', { time: attendedJob.scheduled_end });
  await coordinator.api.post(`/jobs/${cancelledJob.id}/cancel`, { cancellation_reason: 'Away.' });
  const phone = await openPhone(worker);
  await captureWithText(phone, 'Attended, sent late', 'schedule-statuses');

  await openJobDetail(phone, missedJob);
  await captureWithText(phone, 'This job was marked as missed', 'job-detail-missed');
});

test('job outside the cached days', async ({ coordinator, worker, openPhone }) => {
  const job = await createJob(coordinator, { worker, start: getLocalTime('09:00', 20) });
  const phone = await openPhone(worker);
  await phone.failRequests('/jobs');
  const releaseRequests = await phone.stallRequests('/jobs');
  await phone.openLink(`doorstep://jobs/${job.id}`);
  await phone.page.getByRole('heading', { name: 'Job', exact: true }).waitFor();
  await captureState(phone, 'job-detail-loading');

  await releaseRequests();
  await captureWithText(phone, 'Try again', 'job-detail-error');
});
