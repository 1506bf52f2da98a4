import { expect } from '@playwright/test';

import { createAccount } from './support/accounts';
import { createClient, createJob, createSeries, getLocalTime, listJobs } from './support/builders';
import { test } from './support/fixtures';
import { fillNewJob } from './support/job-steps';
import { chooseDate, chooseOption, chooseTime, openTab } from './support/screen-steps';

test('a repeating job skips its conflicts, and is edited and cancelled by scope', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  await createClient(coordinator);
  const client = await createClient(coordinator, { name: 'Tuan Pham' });
  await createJob(coordinator, { worker, client, start: getLocalTime('14:30', 7) });
  const listSeriesJobs = async () => (await listJobs(coordinator)).filter(job => job.series_id);
  const listStarts = async () => (await listSeriesJobs()).map(job => new Date(job.scheduled_start));
  const phone = await openPhone(coordinator);

  await fillNewJob(phone, '14:00');
  await chooseOption(phone, 'Repeat', 'Weekly');
  await chooseDate(phone, 'Last day', getLocalTime('12:00', 28));
  await phone.pressButton('Save job');
  await expect(phone.page.getByText('Tuan Pham, 2:30 – 3:30 pm')).toBeVisible();
  expect(await listStarts()).toEqual([]);
  await phone.pressButton('Skip this date and save');
  await expect.poll(listStarts).toEqual([0, 14, 21, 28].map(day => getLocalTime('14:00', day)));
  const jobs = await listSeriesJobs();

  async function openJob(index: number) {
    await expect(phone.page.getByRole('tab', { name: 'People' })).toBeVisible();
    await phone.openLink(`doorstep://jobs/${jobs[index]!.id}`);
  }

  await openJob(2);
  await chooseTime(phone, 'Start', '16:00');
  await phone.pressButton('Save job');
  await phone.pressButton(/^This and following/);
  await openJob(0);
  await chooseTime(phone, 'Start', '12:00');
  await phone.pressButton('Save job');
  await phone.pressButton(/^This job/);
  await expect
    .poll(listStarts)
    .toEqual([
      getLocalTime('12:00'),
      getLocalTime('14:00', 14),
      getLocalTime('16:00', 21),
      getLocalTime('16:00', 28),
    ]);

  await openJob(1);
  await phone.pressButton('Cancel job');
  await phone.pressButton(/^This and following/);
  await phone.page.getByRole('textbox', { name: 'Reason' }).fill('Moving to residential care');
  await phone.pressButton('Cancel these jobs');
  await expect(phone.page.getByText('3 jobs cancelled')).toBeVisible();
  expect((await listSeriesJobs()).map(job => job.status)).toEqual([
    'scheduled',
    'cancelled',
    'cancelled',
    'cancelled',
  ]);
});

test('the roster shows any day, and a week for one worker or client', async ({
  coordinator,
  worker,
  otherWorker,
  openPhone,
}) => {
  await createSeries(coordinator, {
    worker,
    client: await createClient(coordinator),
    start: getLocalTime('14:00'),
    weekdays: [0, 1, 2, 3, 4, 5, 6],
  });
  const client = await createClient(coordinator, { name: 'Tuan Pham' });
  await createJob(coordinator, { worker: otherWorker, client, start: getLocalTime('11:00', 20) });
  const phone = await openPhone(coordinator);
  const rows = phone.page.getByRole('button', { name: /Scheduled$/ });
  await phone.pressButton('Roster');

  await phone.pressButton(/^Today/);
  await phone.confirmPicker('date', getLocalTime('12:00', 20));
  await expect(rows).toHaveText([/Tuan Pham/, /Margaret Hale/]);

  await chooseOption(phone, 'Worker', worker.displayName);
  await expect(rows).toHaveText([/Margaret Hale/]);
  await openTab(phone, 'Week');
  await expect(rows).toHaveCount(7);

  await chooseOption(phone, 'Client', 'Tuan Pham');
  await phone.pressButton('Clear: Worker');
  await expect(rows).toHaveText([/Dan Lowe/]);
});

test('a day is covered in at most six taps, and both phones follow', async ({
  organisation,
  coordinator,
  worker,
  otherWorker,
  openPhone,
}) => {
  const client = await createClient(coordinator);
  const busyWorker = await createAccount(organisation, 'worker', 'Ali Rahimi');
  await createJob(coordinator, { worker: busyWorker, client, start: getLocalTime('13:30') });
  for (const time of ['11:00', '13:00', '15:00']) {
    await createJob(coordinator, { worker, client, start: getLocalTime(time) });
  }
  const jobCard = { name: /Margaret Hale.*Northcote/ };
  const absentCards = (await openPhone(worker)).page.getByRole('button', jobCard);
  const coverCards = (await openPhone(otherWorker)).page.getByRole('button', jobCard);
  await expect(absentCards).toHaveCount(3);
  const phone = await openPhone(coordinator);
  const taps = await phone.page.evaluateHandle(() => {
    const counter = { count: 0 };
    window.addEventListener('pointerdown', () => counter.count++, { capture: true });
    return counter;
  });

  await phone.pressButton('Roster');
  await phone.pressButton('Find cover for Maya Okafor');
  const candidates = phone.page.getByRole('radio');
  await expect(candidates).toHaveText([/Dan Lowe.*Free/, /Ali Rahimi.*1 clash/]);
  await candidates.first().click();
  await phone.pressButton('Move 3 jobs to Dan');

  await expect(coverCards).toHaveCount(3);
  await expect(absentCards).toHaveCount(0);
  const { count: tapCount } = await taps.jsonValue();
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(6);
});
