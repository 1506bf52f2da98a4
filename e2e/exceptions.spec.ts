import { expect } from '@playwright/test';

import { createEvent, createJob, createNote, fetchJob } from './support/builders';
import { test } from './support/fixtures';
import { openTab } from './support/screen-steps';

test('a flagged check-in is queried, answered and accepted', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(coordinator);
  const { page } = phone;

  await createEvent(worker, job, 'check_in', {
    distanceM: 900,
    exception_reason: 'client_elsewhere',
  });
  await page.getByRole('tab', { name: 'Review, 1' }).click();
  await expect(page.getByRole('button', { name: /900 m away.*Client is elsewhere/ })).toBeVisible();

  await phone.pressButton('Query');
  await page.getByLabel('Your question').fill('Where did you meet Margaret?');
  await phone.pressButton('Send query');
  await page.getByRole('tab', { name: 'Queried 1' }).click();
  await expect(page.getByText('No reply yet')).toBeVisible();
  expect(await worker.api.get(`/messages?thread_worker_id=${worker.id}`)).toMatchObject({
    results: [{ body: 'Where did you meet Margaret?', job_id: job.id }],
  });

  await openTab(phone, 'Pending');
  await expect(page.getByRole('tab', { name: 'Review', exact: true })).toBeVisible();
  await createNote(worker, job, 'At the pharmacy.');
  await expect(page.getByRole('tab', { name: 'Review, 1' })).toBeVisible();
  await phone.pressButton(/1 query has a reply/);
  await phone.pressButton(/At the pharmacy/);
  await phone.pressButton('Accept with a comment');
  await page.getByLabel('Comment', { exact: true }).fill('Margaret confirmed it.');
  await phone.pressButton('Save and accept');

  await page.getByRole('tab', { name: 'Accepted' }).click();
  await expect(page.getByRole('button', { name: /Margaret confirmed it/ })).toBeVisible();
  expect((await fetchJob(coordinator, job)).events).toMatchObject([{ review: 'accepted' }]);
});

test("a wrong address becomes the client's pin, and its events are accepted together", async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const eventFields = { distanceM: 900, exception_reason: 'wrong_address' };
  await createEvent(worker, job, 'check_in', eventFields);
  const phone = await openPhone(coordinator);
  await openTab(phone, 'Review');

  await phone.pressButton("Use this location as the client's pin");
  await phone.pressButton('Move pin');
  await expect(phone.page.getByText("This location is now the client's pin")).toBeVisible();
  await createEvent(worker, job, 'check_out', eventFields);
  await expect(phone.page.getByText(/Maya Okafor checked out/)).toBeVisible();

  await phone.pressButton('Select');
  await phone.pressButton('Select all');
  await phone.pressButton('Accept 2 selected');

  await expect(phone.page.getByText('Nothing pending')).toBeVisible();
  expect((await fetchJob(coordinator, job)).events).toMatchObject([
    { review: 'accepted', within_fence: false },
    { review: 'accepted', within_fence: true },
  ]);
});
