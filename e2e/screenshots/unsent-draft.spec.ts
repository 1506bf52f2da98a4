import { createJob } from '../support/builders';
import { captureWithText } from '../support/capture-state';
import { test } from '../support/fixtures';
import { getNoteField, openJobDetail } from '../support/schedule-steps';
import { createCorrection, createOpenVisit } from '../support/visit-builders';
import { fillVisitNote } from '../support/visit-steps';

test('draft of a visit that a correction closed', async ({ coordinator, worker, openPhone }) => {
  const job = await createOpenVisit(coordinator, { worker });
  const phone = await openPhone(worker);
  await phone.pressButton('Check out');
  await fillVisitNote(phone, 'Ate well.');
  await phone.pressButton('Back');

  await createCorrection(coordinator, job, null);

  await captureWithText(phone, 'Draft, not sent yet', 'schedule-unsent-draft');
});

test('note drafts on the Sync screen', async ({ coordinator, worker, otherWorker, openPhone }) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(worker);
  await openJobDetail(phone, job);
  await phone.pressButton('Add a note');
  await getNoteField(phone).fill('The back step is loose.');
  await phone.pressButton('Back');
  await phone.pressButton('Nobody answered the door');
  await getNoteField(phone).fill('Nobody answered the door. I knocked twice and phoned.');
  await phone.restartApp();

  await phone.pressButton('Settings');
  await captureWithText(phone, '2 drafts not sent yet', 'settings-drafts');
  await phone.pressButton(/^Sync/);
  await captureWithText(phone, 'The back step is loose.', 'sync-drafts');

  await coordinator.api.patch(`/jobs/${job.id}`, { worker_id: otherWorker.id });
  await captureWithText(phone, 'This job is no longer on your phone', 'sync-drafts-without-job');
});
