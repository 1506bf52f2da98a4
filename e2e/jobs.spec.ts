import { expect } from '@playwright/test';

import {
  createClient,
  createEvent,
  createJob,
  fetchJob,
  getLocalTime,
  listJobs,
} from './support/builders';
import { test } from './support/fixtures';
import { fillNewJob } from './support/job-steps';
import { chooseOption, chooseTime, openTab } from './support/screen-steps';

test(
  'a job booked for a new client appears on the schedule without a refresh',
  { tag: '@acceptance' },
  async ({ coordinator, worker, openPhone }) => {
    const workerPhone = await openPhone(worker);
    await expect(workerPhone.page.getByText('No jobs scheduled for this day.')).toBeVisible();
    const phone = await openPhone(coordinator);

    await openTab(phone, 'People');
    await phone.page.getByRole('button', { name: 'Add client', exact: true }).first().click();
    await phone.page.getByRole('textbox', { name: 'Name' }).fill('Margaret Hale');
    await phone.page.getByRole('textbox', { name: 'Address' }).fill('14 Wattle Grove, Northcote');
    await phone.pressButton('Save client');
    await phone.pressButton('Done');
    await fillNewJob(phone, '09:00');
    await phone.pressButton('Save job');
    await expect(phone.page.getByText('Job saved')).toBeVisible();

    await expect(
      workerPhone.page.getByRole('button', { name: /9:00 – 10:00\sam.*Margaret Hale/ }),
    ).toBeVisible({ timeout: 5000 });
  },
);

test(
  'an overlapping job is blocked and the clash is named',
  { tag: '@acceptance' },
  async ({ coordinator, worker, openPhone }) => {
    await createJob(coordinator, { worker, start: getLocalTime('09:00') });
    const phone = await openPhone(coordinator);

    await fillNewJob(phone, '09:30');

    await expect(phone.page.getByRole('alert')).toHaveText(
      /Maya already has a job then\s*Margaret Hale, 9:00\s– 10:00\sam/,
    );
    await expect(phone.page.getByRole('button', { name: 'Save job' })).toBeDisabled();

    await chooseTime(phone, 'Start', '10:00');
    await phone.pressButton('Save job');

    await expect.poll(() => listJobs(coordinator)).toHaveLength(2);
  },
);

test('an end before the start books an overnight job', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  await createClient(coordinator);
  const phone = await openPhone(coordinator);
  await fillNewJob(phone, '22:00');

  await chooseTime(phone, 'End', '06:00');
  await expect(phone.page.getByText('Ends the next day')).toBeVisible();
  await phone.pressButton('Save job');

  await expect(phone.page.getByText('Job saved')).toBeVisible();
  const [job] = await listJobs(coordinator);
  expect(job!.worker_id).toBe(worker.id);
  expect(new Date(job!.scheduled_end)).toEqual(getLocalTime('06:00', 1));
});

test('a client beyond the first page is found by searching', async ({ coordinator, openPhone }) => {
  const names = Array.from({ length: 120 }, (_, index) => `Client ${100 + index}`);
  for (const name of names) {
    await createClient(coordinator, { name });
  }
  const phone = await openPhone(coordinator);
  await phone.page.getByRole('button', { name: 'New job', exact: true }).last().click();
  await phone.pressButton(/^Client, /);

  await phone.page.getByRole('searchbox').fill('219');

  await expect(phone.page.getByRole('option')).toHaveText([/Client 219/]);
});

test('tasks can be added, removed and reordered', async ({ coordinator, worker, openPhone }) => {
  const job = await createJob(coordinator, { worker, tasks: ['Shower', 'Laundry', 'Lunch'] });
  const phone = await openPhone(coordinator);
  const { page } = phone;
  await phone.openLink(`doorstep://jobs/${job.id}`);

  await phone.pressButton('Remove task 2');
  await phone.pressButton('Add task');
  await page.getByRole('textbox', { name: 'Task 3' }).fill('Medication\nWalk');
  await phone.pressButton('Move task 4');
  await phone.pressButton('Move to the top');
  const dropTarget = (await page
    .getByRole('button', { name: 'Move task 3', exact: true })
    .boundingBox())!;
  await page.getByRole('button', { name: 'Move task 2', exact: true }).hover();
  await page.mouse.down();
  await page.mouse.move(dropTarget.x + 24, dropTarget.y + 32, { steps: 12 });
  await page.mouse.up();
  await phone.pressButton('Save job');

  await expect(page.getByText('Job saved')).toBeVisible();
  expect((await fetchJob(coordinator, job)).tasks).toMatchObject([
    { label: 'Walk' },
    { label: 'Lunch', id: job.tasks[2]!.id },
    { label: 'Shower', id: job.tasks[0]!.id },
    { label: 'Medication' },
  ]);
});

test('a refused field shows its error and the form is kept', async ({
  coordinator,
  worker,
  otherWorker,
  openPhone,
}) => {
  await createClient(coordinator);
  const phone = await openPhone(coordinator);
  await fillNewJob(phone, '11:00');
  await phone.page.getByRole('textbox', { name: 'Service type' }).fill('Personal care');
  await coordinator.api.patch(`/workers/${worker.id}`, { active: false });

  await phone.pressButton('Save job');
  await expect(phone.page.getByRole('alert')).toHaveText("This worker's account is disabled.");
  await chooseOption(phone, 'Worker', otherWorker.displayName);
  await phone.pressButton('Save job');

  await expect(phone.page.getByText('Job saved')).toBeVisible();
  const [job] = await listJobs(coordinator);
  expect(await fetchJob(coordinator, job!)).toMatchObject({
    worker_id: otherWorker.id,
    service_type: 'Personal care',
  });
});

test('a change made elsewhere merges with the edits on screen', async ({
  coordinator,
  worker,
  otherWorker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(coordinator);
  await phone.openLink(`doorstep://jobs/${job.id}`);
  await phone.page.getByRole('textbox', { name: 'Service type' }).fill('Respite');

  await coordinator.api.patch(`/jobs/${job.id}`, { worker_id: otherWorker.id });
  await expect(phone.page.getByText('This job was just changed')).toBeVisible();
  await phone.pressButton('Save job');

  await expect
    .poll(() => fetchJob(coordinator, job))
    .toMatchObject({ worker_id: otherWorker.id, service_type: 'Respite' });
});

test('a check-in locks an open form without erasing its edits', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(coordinator);
  await phone.openLink(`doorstep://jobs/${job.id}`);
  const serviceType = phone.page.getByRole('textbox', { name: 'Service type' });
  await serviceType.fill('Respite');

  await createEvent(worker, job, 'check_in');

  await expect(phone.page.getByText('This visit has started')).toBeVisible();
  await expect(serviceType).toHaveValue('Respite');
  await expect(phone.page.getByRole('button', { name: /Save job|Delete job/ })).toHaveCount(0);

  await phone.pressButton('Discard changes');

  await expect(serviceType).toBeHidden();
  await expect(phone.page.getByRole('button', { name: 'Cancel job' })).toBeVisible();
});

test('a job is cancelled with a reason', async ({ coordinator, worker, openPhone }) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(coordinator);
  await phone.openLink(`doorstep://jobs/${job.id}`);

  await phone.pressButton('Cancel job');
  await phone.page.getByRole('textbox', { name: 'Reason' }).fill('Client in hospital');
  await phone.pressButton('Cancel this job');

  await expect(phone.page.getByRole('tab', { name: 'People' })).toBeVisible();
  expect(await fetchJob(coordinator, job)).toMatchObject({
    status: 'cancelled',
    cancellation_reason: 'Client in hospital',
  });
});

test('a scheduled job is deleted', async ({ coordinator, worker, openPhone }) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(coordinator);
  await phone.openLink(`doorstep://jobs/${job.id}`);

  await phone.pressButton('Delete job');
  await phone.pressButton('Delete this job');

  await expect(phone.page.getByRole('tab', { name: 'People' })).toBeVisible();
  expect(await listJobs(coordinator)).toEqual([]);
});
