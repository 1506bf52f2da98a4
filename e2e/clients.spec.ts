import { expect } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import type { ClientList } from '../src/services/api/generated/types.gen';
import type { Account } from './support/accounts';
import { createClient, createJob, createSeries, fetchJob, getLocalTime } from './support/builders';
import { test } from './support/fixtures';
import { openClient, openPeople } from './support/people-steps';
import type { Phone } from './support/phone';
import { fillField } from './support/screen-steps';
import { runManageCommand } from './support/server';

async function addClient(phone: Phone, address: string) {
  await openPeople(phone);
  await phone.pressButton('Add client');
  await fillField(phone, 'Name', 'Beryl Ashworth');
  await fillField(phone, 'Address', address);
  await phone.pressButton('Save client');
}

async function fetchClients(coordinator: Account) {
  return (await coordinator.api.get<ClientList>('/clients')).results;
}

test('a new client’s pin and suburb appear without a refresh', async ({
  coordinator,
  openPhone,
}) => {
  const phone = await openPhone(coordinator);

  await addClient(phone, '8 Union Street, Brunswick');

  await expect(phone.page.getByText('Address found')).toBeVisible();
  await expect(phone.page.getByTestId('map-marker-home')).toBeVisible();
  await expect(phone.page.getByRole('textbox', { name: 'Suburb' })).toHaveValue('Brunswick');
  await phone.pressButton('Done');
  await expect(phone.page.getByRole('button', { name: /Beryl Ashworth/ })).toBeVisible();
});

test('a new address replaces the pin and suburb', async ({ coordinator, openPhone }) => {
  const client = await createClient(coordinator);
  const phone = await openPhone(coordinator);
  await openClient(phone, client.name);

  await fillField(phone, 'Address', '8 Union Street, Brunswick ');
  await phone.pressButton('Save client');

  await expect(phone.page.getByText('Address found')).toBeVisible();
  await expect(phone.page.getByRole('textbox', { name: 'Suburb' })).toHaveValue('Brunswick');
  await expect(phone.page.getByRole('button', { name: 'Done' })).toBeVisible();
});

test('a coarse pin counts only after it is confirmed', async ({ coordinator, openPhone }) => {
  const phone = await openPhone(coordinator);
  await addClient(phone, '4/12 Example St');
  await expect(phone.page.getByText('Check this pin')).toBeVisible();
  expect(await fetchClients(coordinator)).toMatchObject([{ has_confirmed_location: false }]);

  await phone.pressButton('Confirm this pin');

  await expect(phone.page.getByText('Pin set by hand')).toBeVisible();
  expect(await fetchClients(coordinator)).toMatchObject([{ has_confirmed_location: true }]);
});

test('an address with no match gets its pin from a tap on the map', async ({
  coordinator,
  openPhone,
}) => {
  const phone = await openPhone(coordinator);
  await addClient(phone, '1 Nowhere Lane');
  await expect(phone.page.getByText("We couldn't find this address")).toBeVisible();

  await phone.page.getByRole('img', { name: "Map of the client's home" }).click();
  await phone.pressButton('Save client');

  await expect.poll(() => fetchClients(coordinator)).toMatchObject([{ geocode_status: 'manual' }]);
});

test('the pin and suburb are typed when there is no map and the lookup fails', async ({
  coordinator,
  openPhone,
}) => {
  const phone = await openPhone(coordinator, { state: { hasMap: false } });
  await addClient(phone, '1 Outage Road');
  await expect(phone.page.getByText("Address lookup isn't answering")).toBeVisible();

  await phone.pressButton('Enter coordinates');
  await fillField(phone, 'Latitude, longitude', '-37.75, 145.01');
  await phone.pressButton('Set pin');
  await fillField(phone, 'Suburb', 'Preston');
  await phone.pressButton('Save client');

  await expect
    .poll(() => fetchClients(coordinator))
    .toMatchObject([{ lat: -37.75, lng: 145.01, suburb: 'Preston', geocode_status: 'manual' }]);
});

test('archiving shows the future jobs and series, and cancels the jobs on request', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const client = await createClient(coordinator);
  const job = await createJob(coordinator, { worker, client, start: getLocalTime('09:00', 1) });
  await createSeries(coordinator, { worker, client, start: getLocalTime('14:00', 1) });
  const phone = await openPhone(coordinator);
  await openClient(phone, client.name);

  await phone.pressButton('Archive');
  await expect(phone.page.getByText('1 repeating job will end')).toBeVisible();
  await expect(phone.page.getByText(/^Tomorrow, 9:00/)).toBeVisible();
  await phone.page.getByRole('checkbox', { name: /Also cancel \d+ future jobs/ }).click();
  await phone.pressButton('Archive client');

  await expect(phone.page.getByText(/Client archived and \d+ jobs cancelled/)).toBeVisible();
  expect(await fetchJob(coordinator, job)).toMatchObject({ status: 'cancelled' });
  expect(await fetchClients(coordinator)).toEqual([]);
});

test('an archived client is found by the filter and restored', async ({
  coordinator,
  openPhone,
}) => {
  await createClient(coordinator, { archived: true });
  const phone = await openPhone(coordinator);
  await openPeople(phone);

  await phone.page.getByRole('checkbox', { name: 'Archived' }).click();
  await phone.pressButton(/Margaret Hale/);
  await phone.pressButton('Restore');

  await expect(phone.page.getByRole('button', { name: 'Create a job' })).toBeVisible();
  expect(await fetchClients(coordinator)).toMatchObject([{ archived: false }]);
});

test('the visit history is filtered by date', async ({ coordinator, worker, openPhone }) => {
  await createJob(coordinator, { worker, start: getLocalTime('09:00', -70) });
  const phone = await openPhone(coordinator);
  await openClient(phone, 'Margaret Hale');
  await phone.pressButton('Visit history');
  await expect(phone.page.getByText('No visits on these dates')).toBeVisible();

  await phone.pressButton(/No jobs/);
  await phone.confirmPicker('date', getLocalTime('09:00', -70));

  await expect(phone.page.getByRole('button', { name: /Maya Okafor/ })).toBeVisible();
});

test('a list of 3,000 clients loads by page and is searched on the server', async ({
  organisation,
  coordinator,
  openPhone,
}, testInfo) => {
  const csvPath = testInfo.outputPath('clients.csv');
  const rows = Array.from(
    { length: 3000 },
    (_, index) => `Client ${1000 + index},${index} High St,-37.77,144.99`,
  );
  await writeFile(csvPath, ['name,address,lat,lng', ...rows].join('\n'));
  await runManageCommand('import_clients', '--organisation', organisation.id, csvPath);
  const phone = await openPhone(coordinator);
  const clientRows = phone.page.getByText(/^Client \d{4}$/);
  await openPeople(phone);

  await expect(async () => {
    await clientRows.last().scrollIntoViewIfNeeded();
    expect(await clientRows.last().textContent()).toMatch(/Client 1[1-9]/);
  }).toPass();
  await phone.page.getByRole('searchbox').fill('client 3999');

  await expect(clientRows).toHaveText(['Client 3999']);
});

test('a slow save does not close a screen opened after it', async ({ coordinator, openPhone }) => {
  await createClient(coordinator);
  const phone = await openPhone(coordinator);
  await openClient(phone, 'Margaret Hale');
  await fillField(phone, 'Care notes', 'Hard of hearing.');
  const releaseRequests = await phone.stallRequests('PATCH /clients');
  await phone.pressButton('Save client');
  await phone.pressButton('Visit history');

  await releaseRequests();

  await expect(phone.page.getByText('Client saved')).toBeVisible();
  await expect(phone.page.getByText('No visits on these dates')).toBeVisible();
});
