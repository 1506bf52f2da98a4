import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import {
  createClient,
  createEvent,
  createJob,
  createNote,
  getTimeFromNow,
} from '../support/builders';
import { captureState } from '../support/capture-state';
import { test } from '../support/fixtures';
import { scrollToHeading } from '../support/screen-steps';
import { createCorrection } from '../support/visit-builders';

test('dashboard with demo data', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.coordinator);
  const { page } = phone;
  await expect(page.getByText('Nobody answered the door').first()).toBeVisible();
  await expect(page.getByText(/repeating job not booked/)).toBeVisible();
  await captureState(phone, 'dashboard');

  await page.getByRole('button', { name: 'Resolve' }).first().click();
  await expect(page.getByLabel('What was done?')).toBeVisible();
  await captureState(phone, 'dashboard-resolve-concern');
  await phone.pressButton('Cancel');

  await phone.pressButton(/repeating job not booked/);
  await expect(page.getByText('Dates not booked')).toBeVisible();
  await captureState(phone, 'dashboard-series-conflicts');

  await phone.pressButton('Dismiss');
  await expect(page.getByText('Leave this date unbooked?')).toBeVisible();
  await captureState(phone, 'dashboard-dismiss-conflict');
  await phone.restartApp();

  await scrollToHeading(phone, 'Overdue');
  await captureState(phone, 'dashboard-groups');
});

test('dashboard from empty to offline', async ({ organisation, coordinator, openPhone }) => {
  const phone = await openPhone(null);
  const { page } = phone;
  const restoreRequests = await phone.failRequests('/job-summaries');
  const releaseRequests = await phone.stallRequests('/job-summaries');
  await phone.signIn(coordinator);
  await captureState(phone, 'dashboard-loading');

  await releaseRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(phone, 'dashboard-error');

  await restoreRequests();
  await phone.restartApp();
  await expect(page.getByText('Add a client')).toBeVisible();
  await captureState(phone, 'dashboard-empty');

  const worker = await createAccount(organisation, 'worker', 'Alexandrina Featherstonehaugh');
  const client = await createClient(coordinator, { name: 'Konstantina Papadopoulos-Whitfield' });
  const restoreConcerns = await phone.failRequests('/concerns');
  await phone.restartApp();
  await expect(page.getByText(/open the roster/)).toBeVisible();
  await captureState(phone, 'dashboard-no-jobs-concerns-error');
  await restoreConcerns();
  await phone.restartApp();

  const earlierJob = await createJob(coordinator, { worker, start: getTimeFromNow(-100) });
  await createEvent(worker, earlierJob, 'check_in', { time: getTimeFromNow(-98) });
  await createJob(coordinator, { worker, client, start: getTimeFromNow(-22) });
  await phone.pressButton('1 Late');
  await phone.setAirplaneMode(true);
  await expect(page.getByText(/Still at an earlier visit/)).toBeVisible();
  await captureState(phone, 'dashboard-filtered-offline');

  await phone.pressButton('0 Flagged');
  await captureState(phone, 'dashboard-filter-empty');

  await phone.pressButton('Show all');
  await createCorrection(coordinator, earlierJob, null);
  await phone.setAirplaneMode(false);
  await page.getByText(/the visit didn't happen/).evaluate(text => text.scrollIntoView());
  await captureState(phone, 'dashboard-voided');

  const longBody = 'The heater is broken and the house is cold. '.repeat(5);
  for (const body of ['New bruise on her arm.', 'The fridge is empty.', longBody]) {
    await createNote(worker, earlierJob, body, { concern: 'general' });
  }
  await page
    .getByText('1 more open concern')
    .evaluate(text => text.scrollIntoView({ block: 'center' }));
  await captureState(phone, 'dashboard-collapsed-concerns');
});
