import { expect } from '@playwright/test';
import moment from 'moment';

import type { Job } from '../src/services/api/generated/types.gen';
import { createClient, createJob, getTimeFromNow } from './support/builders';
import { test } from './support/fixtures';
import type { Phone } from './support/phone';
import { expectText } from './support/screen-steps';
import { runManageCommand } from './support/server';
import { createOpenVisit } from './support/visit-builders';
import {
  completeCheckIn,
  disconnectAfterLoad,
  fillVisitNote,
  markTaskDone,
  markTaskNotDone,
  suspendUntil,
  waitForJobStatus,
} from './support/visit-steps';

const CLIENT_NAMES = [
  'Irene Castellano',
  'Tuan Pham',
  'Margaret Hale',
  'Ron Hale',
  'Olive Birch',
  'Sam Rossi',
];
const START_OFFSETS_MINUTES = [-330, -270, -210, -180, -120, -60];
const CHAINED_JOB_INDEX = 3;

/** The phone's clock runs during a test, so times are compared to the minute. */
function matchMinute(time: moment.MomentInput) {
  return expect.stringContaining(moment.utc(time).format('YYYY-MM-DDTHH:mm'));
}

function getCheckOutTime(job: Job): Date {
  return moment(job.scheduled_end).subtract(2, 'minutes').toDate();
}

async function confirmCheckOut(phone: Phone, time: Date): Promise<void> {
  await suspendUntil(phone, time);
  await phone.pressButton('Confirm check-out');
  await expect(phone.page.getByRole('tab', { name: 'Schedule' })).toBeVisible();
}

async function reconnectPhone(phone: Phone): Promise<void> {
  await suspendUntil(phone, new Date());
  await phone.setAirplaneMode(false);
}

/** Opens the coordinator's record of `job`, which must show its check-out and each text once. */
async function expectVisitRecord(phone: Phone, job: Job, expectedTexts: string[]): Promise<void> {
  const getByText = (text: string) =>
    phone.page.getByText(text, { exact: true }).filter({ visible: true });
  await phone.pressButton(new RegExp(job.client.name));
  await expect(getByText('Checked out').locator('..')).toContainText(
    moment(getCheckOutTime(job)).format('h:mm a'),
  );
  for (const text of ['Checked in', ...expectedTexts]) {
    await expect(getByText(text)).toHaveCount(1);
  }
  await phone.pressButton('Back');
}

/** The API exposes only the latest result of a task, which would hide a duplicate. */
async function listTaskResultTimes(jobs: Job[]): Promise<string[]> {
  const taskIds = jobs.flatMap(job => job.tasks.map(task => task.id));
  const rows: { fields: { task: string; occurred_at: string } }[] = JSON.parse(
    await runManageCommand('dumpdata', 'visits.TaskResult'),
  );
  return rows
    .filter(row => taskIds.includes(row.fields.task))
    .map(row => row.fields.occurred_at)
    .sort();
}

for (const isRestarted of [false, true]) {
  const title = `an offline check-out and note sync with their original time${isRestarted ? ' after restarts' : ''}`;

  test(title, { tag: '@acceptance' }, async ({ coordinator, worker, openPhone }) => {
    const job = await createOpenVisit(coordinator, { worker, start: getTimeFromNow(-90) });
    const phone = await openPhone(worker, { time: getTimeFromNow(-45) });
    async function restartAppIfRequired() {
      if (isRestarted) {
        await phone.suspendApp();
        await phone.restartApp();
      }
    }
    await disconnectAfterLoad(phone);

    await phone.pressButton('Check out');
    await fillVisitNote(phone, 'Ate well.');
    await phone.pressButton('Back');
    await restartAppIfRequired();
    await phone.pressButton('Check out');
    await confirmCheckOut(phone, getCheckOutTime(job));
    await restartAppIfRequired();
    await phone.pressButton(/Margaret Hale/);
    await expectText(phone, 'Ate well.');
    const pendingLabels = phone.page
      .getByText('Pending', { exact: true })
      .filter({ visible: true });
    await expect(pendingLabels).toHaveCount(2);
    await reconnectPhone(phone);

    const occurred_at = matchMinute(getCheckOutTime(job));
    expect(await waitForJobStatus(coordinator, job, 'completed')).toMatchObject({
      events: [{ kind: 'check_in' }, { kind: 'check_out', review: 'none', occurred_at }],
      notes: [{ body: 'Ate well.', occurred_at }],
    });
    await expect(pendingLabels).toHaveCount(0);
    await expectVisitRecord(await openPhone(coordinator), job, ['Ate well.']);
  });
}

test('six visits in airplane mode arrive once each with their original times', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  test.slow();
  const now = getTimeFromNow(0);
  const jobs: Job[] = [];
  for (const [index, name] of CLIENT_NAMES.entries()) {
    const lat = index === CHAINED_JOB_INDEX ? jobs[index - 1]?.client.lat : -37.7 - index / 100;
    const client = await createClient(coordinator, { name, lat });
    const start = moment(now).add(START_OFFSETS_MINUTES[index], 'minutes').toDate();
    jobs.push(
      await createJob(coordinator, {
        worker,
        client,
        start,
        durationMinutes: 30,
        tasks: ['Shower', 'Walk'],
      }),
    );
  }
  const phone = await openPhone(worker, { time: getTimeFromNow(-340) });
  await disconnectAfterLoad(phone);

  for (const [index, job] of jobs.entries()) {
    await phone.setPosition(job.client);
    await suspendUntil(phone, job.scheduled_start);
    if (index !== CHAINED_JOB_INDEX) {
      await completeCheckIn(phone);
    }
    await phone.pressButton('Check out');
    await markTaskDone(phone, 'Shower');
    await markTaskNotDone(phone, 'Walk');
    await phone.pressButton('Client declined');
    await fillVisitNote(phone, `${job.client.name} was well.`);
    await confirmCheckOut(phone, getCheckOutTime(job));
  }
  await reconnectPhone(phone);

  const coordinatorPhone = await openPhone(coordinator);
  for (const [index, job] of jobs.entries()) {
    const previousJob = index === CHAINED_JOB_INDEX ? jobs[index - 1] : undefined;
    const checkInTime = previousJob ? getCheckOutTime(previousJob) : job.scheduled_start;
    const occurred_at = matchMinute(getCheckOutTime(job));
    expect(await waitForJobStatus(coordinator, job, 'completed')).toMatchObject({
      chained_from: previousJob?.id ?? null,
      events: [
        { kind: 'check_in', review: 'none', occurred_at: matchMinute(checkInTime) },
        { kind: 'check_out', review: 'none', occurred_at },
      ],
      tasks: [{ result: 'done' }, { result: 'not_done', not_done_reason: 'Client declined' }],
      notes: [{ body: `${job.client.name} was well.`, occurred_at }],
    });
    await expectVisitRecord(coordinatorPhone, job, [
      'Done',
      'Not done: Client declined',
      `${job.client.name} was well.`,
    ]);
  }
  expect(await listTaskResultTimes(jobs)).toEqual(
    jobs.flatMap(job => job.tasks.map(() => matchMinute(getCheckOutTime(job)))),
  );
});
