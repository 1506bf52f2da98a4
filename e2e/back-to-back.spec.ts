import { expect } from '@playwright/test';

import type { Job } from '../src/services/api/generated/types.gen';
import type { Account } from './support/accounts';
import { createJob, fetchJob, getTimeFromNow } from './support/builders';
import { test } from './support/fixtures';
import { expectText } from './support/screen-steps';
import { createOpenVisit } from './support/visit-builders';
import {
  markTaskDone,
  suspendUntil,
  waitForActionButton,
  waitForJobStatus,
} from './support/visit-steps';

function createNextJob(coordinator: Account, job: Job): Promise<Job> {
  return createJob(coordinator, {
    worker: { id: job.worker_id },
    client: job.client,
    start: job.scheduled_end,
  });
}

/** Returns the check-out of `job` and the check-in of `nextJob`, once that is in progress. */
async function fetchTransitionEvents(coordinator: Account, job: Job, nextJob: Job) {
  const startedJob = await waitForJobStatus(coordinator, nextJob, 'in_progress');
  const finishedJob = await fetchJob(coordinator, job);
  return [...finishedJob.events.slice(1), ...startedJob.events];
}

test(
  'a check-out starts the back-to-back job at the same time',
  { tag: '@acceptance' },
  async ({ coordinator, worker, openPhone }) => {
    const job = await createOpenVisit(coordinator, { worker, start: getTimeFromNow(-50) });
    const nextJob = await createNextJob(coordinator, job);
    const phone = await openPhone(worker);

    await phone.pressButton('Check out');
    await expect(phone.page.getByRole('switch', { name: /visit next/ })).toBeChecked();
    await phone.pressButton('Confirm check-out');

    const events = await fetchTransitionEvents(coordinator, job, nextJob);
    const expectedEvent = { auto: true, within_fence: true, occurred_at: events[0]?.occurred_at };
    expect(events).toMatchObject([expectedEvent, expectedEvent]);
    expect(await fetchJob(coordinator, nextJob)).toMatchObject({ chained_from: job.id });
  },
);

test("the next job starts at the scheduled end, and the first one's tasks stay editable", async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createOpenVisit(coordinator, {
    worker,
    start: getTimeFromNow(-57),
    tasks: ['Prepare breakfast'],
  });
  const nextJob = await createNextJob(coordinator, job);
  const phone = await openPhone(worker);
  await waitForActionButton(phone);

  await phone.page.clock.pauseAt(job.scheduled_end);
  await phone.page.clock.resume();

  const expectedEvent = { auto: true, review: 'none', occurred_at: job.scheduled_end };
  expect(await fetchTransitionEvents(coordinator, job, nextJob)).toMatchObject([
    expectedEvent,
    expectedEvent,
  ]);

  await phone.pressButton('Check out');
  await phone.pressButton(/1 task left from earlier/);
  await markTaskDone(phone, 'Prepare breakfast');
  await phone.pressButton('Save');
  await phone.pressButton('Confirm check-out');

  await waitForJobStatus(coordinator, nextJob, 'completed');
  expect((await fetchJob(coordinator, job)).tasks).toMatchObject([{ result: 'done' }]);
});

test('a locked phone records the transition at the scheduled end with no fix', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createOpenVisit(coordinator, { worker, start: getTimeFromNow(-80) });
  const nextJob = await createNextJob(coordinator, job);
  const phone = await openPhone(worker, { time: getTimeFromNow(-70) });
  await waitForActionButton(phone);

  await suspendUntil(phone, new Date());

  const expectedEvent = {
    auto: true,
    lat: null,
    review: 'pending',
    occurred_at: job.scheduled_end,
  };
  expect(await fetchTransitionEvents(coordinator, job, nextJob)).toMatchObject([
    expectedEvent,
    expectedEvent,
  ]);
});

test('a chain of three catches up only after the worker confirms that they stayed', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const firstJob = await createOpenVisit(coordinator, { worker, start: getTimeFromNow(-150) });
  const secondJob = await createNextJob(coordinator, firstJob);
  const thirdJob = await createNextJob(coordinator, secondJob);
  const phone = await openPhone(worker, { time: getTimeFromNow(-140) });
  await waitForActionButton(phone);

  await suspendUntil(phone, new Date());
  await expectText(phone, 'Did you stay for the next visit?');
  expect((await fetchJob(coordinator, secondJob)).events).toEqual([]);
  await phone.pressButton('Yes, I stayed');

  await waitForJobStatus(coordinator, thirdJob, 'in_progress');
  expect(await fetchJob(coordinator, secondJob)).toMatchObject({
    chained_from: firstJob.id,
    events: [{ occurred_at: secondJob.scheduled_start }, { occurred_at: secondJob.scheduled_end }],
  });
});
