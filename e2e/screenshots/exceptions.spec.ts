import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import {
  createClient,
  createEvent,
  createJob,
  createNote,
  getTimeFromNow,
  queryEvent,
} from '../support/builders';
import { captureState } from '../support/capture-state';
import { test } from '../support/fixtures';
import { openTab } from '../support/screen-steps';

test('exceptions with demo data', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.coordinator);
  const { page } = phone;
  await page.getByRole('tab', { name: 'Review' }).click();
  await expect(page.getByText('900 m away').first()).toBeVisible();
  await captureState(phone, 'exceptions');

  await page.getByText('900 m away').first().click();
  await expect(page.getByText('Open the visit record')).toBeVisible();
  await captureState(phone, 'exceptions-details');

  await page.getByRole('dialog').getByRole('button', { name: 'Query' }).click();
  await phone.pressButton('Send query');
  await captureState(phone, 'exceptions-query');
  await phone.pressButton('Cancel');

  await phone.pressButton('Select');
  await page.getByRole('checkbox').first().click();
  await captureState(phone, 'exceptions-selection');

  await page.getByRole('tab', { name: 'Accepted' }).click();
  await expect(page.getByText('Accepted with a comment').first()).toBeVisible();
  await captureState(phone, 'exceptions-accepted');

  await phone.pressButton('Any date');
  await expect(page.getByText('Last 7 days')).toBeVisible();
  await captureState(phone, 'exceptions-date-filter');

  await page.getByRole('radio', { name: 'Choose a day' }).click();
  await phone.confirmPicker('date', getTimeFromNow(-60 * 24 * 60));
  await expect(page.getByText('None on these dates')).toBeVisible();
  await captureState(phone, 'exceptions-filter-empty');
});

test('exceptions that are loading, failed or empty', async ({ coordinator, openPhone }) => {
  const phone = await openPhone(coordinator);
  const { page } = phone;
  await page.getByRole('tab', { name: 'Review' }).click();
  await expect(page.getByText('Nothing pending')).toBeVisible();
  await captureState(phone, 'exceptions-empty');

  await phone.failRequests('/exceptions');
  const releaseRequests = await phone.stallRequests('/exceptions');
  await page.getByRole('tab', { name: 'Queried' }).click();
  await captureState(phone, 'exceptions-loading');

  await releaseRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(phone, 'exceptions-error');
});

test('exceptions with long names', async ({ organisation, coordinator, openPhone }) => {
  const worker = await createAccount(organisation, 'worker', 'Alexandrina Featherstonehaugh');
  const client = await createClient(coordinator, { name: 'Konstantina Papadopoulos-Whitfield' });
  const job = await createJob(coordinator, { worker, client, start: getTimeFromNow(-100) });
  const { events } = await createEvent(worker, job, 'check_in', {
    time: getTimeFromNow(-98),
    distanceM: 420,
    exception_reason: 'wrong_address',
    exception_text: 'She lives at number 41, not 14.',
  });
  await queryEvent(coordinator, events[0]!, 'Is it the house on the corner?');
  await createNote(worker, job, 'Yes, the one with the green gate.');
  const phone = await openPhone(coordinator);
  await openTab(phone, 'Review');
  await expect(phone.page.getByText('1 query has a reply')).toBeVisible();
  await captureState(phone, 'exceptions-replies');

  await openTab(phone, 'Queried');
  await expect(phone.page.getByText(/Use this location/)).toBeVisible();
  await captureState(phone, 'exceptions-queried');

  await phone.pressButton(/Use this location/);
  await expect(phone.page.getByText('Move pin')).toBeVisible();
  await captureState(phone, 'exceptions-move-pin');

  await phone.setDeviceState({ hasMap: false });
  await phone.restartApp();
  await openTab(phone, 'Review');
  await openTab(phone, 'Queried');
  await expect(phone.page.getByText(/Use this location/)).toBeVisible();
  await phone.setAirplaneMode(true);
  await captureState(phone, 'exceptions-offline-no-map');
});
