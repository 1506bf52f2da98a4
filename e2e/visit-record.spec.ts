import { expect } from '@playwright/test';

import type { TimesheetList } from '../src/services/api/generated/types.gen';
import type { Account } from './support/accounts';
import {
  buildRangeQuery,
  createEvent,
  createJob,
  fetchJob,
  getLocalTime,
} from './support/builders';
import { test } from './support/fixtures';
import { chooseOption, chooseTime, fillField } from './support/screen-steps';

/** The job is 06:00-07:00 today, with a check-in at 06:02. */
async function createCompletedJob(coordinator: Account, worker: Account, checkOutTime = '06:58') {
  const job = await createJob(coordinator, { worker, start: getLocalTime('06:00') });
  await createEvent(worker, job, 'check_in', { time: getLocalTime('06:02') });
  return createEvent(worker, job, 'check_out', { time: getLocalTime(checkOutTime) });
}

async function fetchVerifiedMinutes(coordinator: Account) {
  const range = buildRangeQuery(getLocalTime('00:00'), getLocalTime('00:00', 1));
  const { results } = await coordinator.api.get<TimesheetList>(`/timesheets?${range}`);
  return results[0]?.verified_minutes ?? 0;
}

test(
  'a completed job opens with no Delete, and its events cannot be edited',
  { tag: '@acceptance' },
  async ({ coordinator, worker, openPhone }) => {
    const job = await createCompletedJob(coordinator, worker);

    const phone = await openPhone(coordinator);
    const { page } = phone;

    await phone.openLink(`doorstep://jobs/${job.id}`);

    await expect(page.getByText('Checked out', { exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: /Delete|Cancel job|Save|Edit/ })).toHaveCount(0);
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await page
      .getByRole('button', { name: /Verified/ })
      .first()
      .click();
    await expect(page.getByRole('dialog').getByRole('button')).toHaveText(['Done', '']);
    await expect(coordinator.api.delete(`/jobs/${job.id}`)).rejects.toThrow('invalid_transition');
  },
);

test('a correction changes the hours and no event', async ({ coordinator, worker, openPhone }) => {
  const job = await createCompletedJob(coordinator, worker);
  const phone = await openPhone(coordinator);
  await phone.openLink(`doorstep://jobs/${job.id}`);

  await phone.pressButton('Correct times for Maya Okafor');
  await chooseOption(phone, 'Reason', 'Wrong time recorded');
  await chooseTime(phone, 'End', '07:32');
  await fillField(phone, 'What happened', 'Stayed until the nurse arrived.');
  await phone.pressButton('Save correction');

  await expect(phone.page.getByText('Times corrected')).toBeVisible();
  expect(await fetchVerifiedMinutes(coordinator)).toBe(90);
  expect((await fetchJob(coordinator, job)).events).toEqual(job.events);
});

test('a voided visit counts no hours', async ({ coordinator, worker, openPhone }) => {
  const job = await createCompletedJob(coordinator, worker);
  const phone = await openPhone(coordinator);
  await phone.openLink(`doorstep://jobs/${job.id}`);

  await phone.pressButton('Correct times for Maya Okafor');
  await chooseOption(phone, 'Reason', "The visit didn't happen");
  await fillField(phone, 'What happened', 'Recorded against the wrong client.');
  await phone.pressButton('Save correction');

  await expect(phone.page.getByText('No hours count')).toBeVisible();
  expect(await fetchVerifiedMinutes(coordinator)).toBe(0);
});

test('accepting a late check-out on its record asks for the real times', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createCompletedJob(coordinator, worker, '08:45');
  const phone = await openPhone(coordinator);
  await phone.openLink(`doorstep://jobs/${job.id}`);

  await phone.pressButton(/^Accept/);
  await chooseOption(phone, 'Reason', 'Forgot to check out');
  await phone.pressButton('Fill in from the booking');
  await fillField(phone, 'What happened', 'Left on time, confirmed by phone.');
  await phone.pressButton('Save and accept');

  await expect(phone.page.getByText('Correction saved and visit accepted')).toBeVisible();
  expect((await fetchJob(coordinator, job)).events[1]).toMatchObject({ review: 'accepted' });
  expect(await fetchVerifiedMinutes(coordinator)).toBe(58);
});

test('a coordinator’s note joins the record', async ({ coordinator, worker, openPhone }) => {
  const job = await createCompletedJob(coordinator, worker);
  const phone = await openPhone(coordinator);
  await phone.openLink(`doorstep://jobs/${job.id}`);

  await phone.pressButton('Add note');
  await phone.page.getByRole('textbox').fill('Her daughter rang to say thanks.');
  await phone.pressButton('Save note');

  await expect(phone.page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
  await expect(phone.page.getByText('Her daughter rang to say thanks.')).toBeVisible();
  await expect
    .poll(() => fetchJob(coordinator, job))
    .toMatchObject({ notes: [{ author_id: coordinator.id }] });
});
