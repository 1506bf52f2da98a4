import { expect } from '@playwright/test';

import { createEvent, createJob, fetchJob, getTimeFromNow } from './support/builders';
import { test } from './support/fixtures';
import { runTask } from './support/server';

const MARK_MISSED_JOBS = 'doorstep.jobs.tasks.mark_missed_jobs';

test(
  'an empty organisation shows zero counts and no jobs',
  { tag: '@acceptance' },
  async ({ coordinator, openPhone }) => {
    const { page } = await openPhone(coordinator);

    await expect(page.getByText('No jobs today')).toBeVisible();
    for (const label of ['0 Late', '0 Flagged', '0 In progress']) {
      await expect(page.getByLabel(label)).toBeVisible();
    }
    for (const name of [
      'Add a client',
      'Invite a worker',
      'Create a job',
      'Roster',
      'Timesheets',
    ]) {
      await expect(page.getByRole('button', { name })).toBeVisible();
    }
  },
);

test(
  'the scheduler marks a job with no check-in as missed',
  { tag: '@acceptance' },
  async ({ coordinator, worker, openPhone }) => {
    const job = await createJob(coordinator, { worker, start: getTimeFromNow(-120) });
    const { page } = await openPhone(coordinator);
    await expect(page.getByText('Margaret Hale')).toBeVisible();

    await runTask(MARK_MISSED_JOBS);

    await expect(page.getByRole('heading', { name: 'Missed' })).toBeVisible();
    expect(await fetchJob(coordinator, job)).toMatchObject({ status: 'missed' });
  },
);

test('a missed job whose events arrive later is listed as attended', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker, start: getTimeFromNow(-180) });
  await runTask(MARK_MISSED_JOBS);
  const { page } = await openPhone(coordinator);
  await expect(page.getByRole('heading', { name: 'Missed' })).toBeVisible();

  await createEvent(worker, job, 'check_in', { time: getTimeFromNow(-178) });
  await createEvent(worker, job, 'check_out', { time: getTimeFromNow(-122) });

  await expect(page.getByRole('heading', { name: 'Attended, sent late' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Missed' })).toBeHidden();
});

test('a concern stays on the Dashboard until it is resolved with a note', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(coordinator);
  const workerPhone = await openPhone(worker);
  await workerPhone.openLink(`doorstep://jobs/${job.id}`);

  await workerPhone.pressButton('Nobody answered the door');
  await workerPhone.page.getByLabel('Note', { exact: true }).fill('Knocked twice, curtains drawn.');
  await workerPhone.pressButton('Tell the office');
  const concernCard = phone.page.getByRole('button', {
    name: /Nobody answered the door.*Knocked twice/,
  });
  await expect(concernCard).toBeVisible();

  await phone.pressButton('Resolve');
  await phone.page.getByLabel('What was done?').fill('Her daughter says she is in hospital.');
  await phone.pressButton('Mark as resolved');

  await expect(phone.page.getByText('Concern resolved')).toBeVisible();
  await expect(concernCard).toBeHidden();
  const [concern, resolution] = (await fetchJob(coordinator, job)).notes;
  expect(resolution).toMatchObject({
    body: 'Her daughter says she is in hospital.',
    resolves_note_id: concern?.id,
  });
});
