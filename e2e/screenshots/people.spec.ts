import { expect } from '@playwright/test';

import { createClient, createJob, createSeries, getLocalTime } from '../support/builders';
import { captureState } from '../support/capture-state';
import { test } from '../support/fixtures';
import { openClient, openPeople, openWorker } from '../support/people-steps';
import { fillField } from '../support/screen-steps';

test('clients', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.coordinator);
  const { page } = phone;
  await openPeople(phone);
  await expect(page.getByText('Check pin')).toBeVisible();
  await captureState(phone, 'clients');

  await page.getByRole('searchbox').fill('Zebedee');
  await expect(page.getByText('No one by that name')).toBeVisible();
  await captureState(phone, 'clients-no-matches');

  await openClient(phone, 'Beryl Ashworth');
  await expect(page.getByText('Check this pin')).toBeVisible();
  await captureState(phone, 'client-editor-coarse-pin');
  await phone.pressButton('Back');

  await openClient(phone, 'Tuan Pham');
  await expect(page.getByText('Address found')).toBeVisible();
  await captureState(phone, 'client-editor');

  await page.getByRole('button', { name: 'Create a job' }).scrollIntoViewIfNeeded();
  await captureState(phone, 'client-editor-notes');

  await phone.pressButton('Visit history');
  await expect(page.getByText(/^Visited/).first()).toBeVisible();
  await captureState(phone, 'client-history');

  await phone.pressButton('Previous period');
  await expect(page.getByText('No visits on these dates')).toBeVisible();
  await captureState(phone, 'client-history-empty');
});

test('a first client, with no map', async ({ coordinator, openPhone }) => {
  const phone = await openPhone(coordinator, { state: { hasMap: false } });
  const { page } = phone;
  const restoreRequests = await phone.failRequests('GET /clients', 500, 'server_error');
  await openPeople(phone);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(phone, 'clients-error');

  await restoreRequests();
  await phone.pressButton('Try again');
  await expect(page.getByText('No clients yet')).toBeVisible();
  await captureState(phone, 'clients-empty');

  await phone.pressButton('Add client');
  await phone.pressButton('Save client');
  await expect(page.getByText('Please fill this in.')).toHaveCount(2);
  await captureState(phone, 'client-editor-invalid');

  await fillField(phone, 'Name', 'Len Harcourt');
  await fillField(phone, 'Address', '1 Nowhere Lane');
  await phone.pressButton('Save client');
  await expect(page.getByText("We couldn't find this address")).toBeVisible();
  await captureState(phone, 'client-editor-not-found');

  await phone.pressButton('Enter coordinates');
  await phone.pressButton('Set pin');
  await captureState(phone, 'client-coordinates');
});

test('workers', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.coordinator);
  const { page } = phone;
  await openPeople(phone, 'Workers');
  await expect(page.getByText('Invited')).toBeVisible();
  await captureState(phone, 'workers');

  await phone.pressButton(/Alexandrina/);
  await expect(page.getByText('Invitation not accepted yet')).toBeVisible();
  await captureState(phone, 'worker-editor-invited');
  await phone.pressButton('Back');

  await page.getByRole('checkbox', { name: 'Disabled' }).click();
  await phone.pressButton(/Owen Pryce/);
  await expect(page.getByText('This account is disabled')).toBeVisible();
  await captureState(phone, 'worker-editor-disabled');
  await phone.pressButton('Back');

  await phone.pressButton('Invite worker');
  await phone.setAirplaneMode(true);
  await fillField(phone, 'Name', 'Noor Haddad');
  await fillField(phone, 'E-mail', 'noor@example.com');
  await phone.pressButton('Send invitation');
  await expect(page.getByText(/Can't reach Doorstep/).last()).toBeVisible();
  await captureState(phone, 'worker-editor-offline');
});

test('archiving and disabling', async ({ coordinator, worker, openPhone }) => {
  const client = await createClient(coordinator, { name: 'Konstantina Papadopoulos-Whitfield' });
  await createJob(coordinator, { worker, client, start: getLocalTime('09:00', -1) });
  await createSeries(coordinator, { worker, client, start: getLocalTime('14:00', 1) });
  const phone = await openPhone(coordinator);
  const { page } = phone;

  await openWorker(phone, worker.displayName);
  await phone.pressButton('Disable');
  await expect(page.getByRole('checkbox')).toBeVisible();
  await captureState(phone, 'worker-disable');
  await phone.pressButton('Not now');
  await phone.pressButton('Back');

  await openClient(phone, client.name);
  await phone.pressButton('Archive');
  await page.getByRole('checkbox').click();
  await captureState(phone, 'client-archive');

  await phone.pressButton('Archive client');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureState(phone, 'client-editor-archived');

  await phone.pressButton('Back');
  await phone.stallRequests('/clients');
  await page.getByRole('checkbox', { name: 'Archived' }).click();
  await captureState(phone, 'clients-loading');
});
