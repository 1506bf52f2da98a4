import { expect } from '@playwright/test';

import { createClient, createJob, getTimeFromNow } from './support/builders';
import { test } from './support/fixtures';
import { getJobCard, openRoute } from './support/schedule-steps';
import { expectText } from './support/screen-steps';
import { waitForJobStatus } from './support/visit-steps';

/** The development router finds no route beyond 200 km. */
const UNROUTABLE_DISTANCE_M = 250_000;

test('Route shows the distance and arrival time once location is allowed, and hands off', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker, start: getTimeFromNow(60) });
  const phone = await openPhone(worker, {
    state: { locationPermission: 'requestable', fixDistanceM: 900 },
  });
  await openRoute(phone, job);
  await expect(phone.page.getByTestId('map-marker-home')).toBeVisible();

  await phone.pressButton('Allow location');

  await expect(phone.page.getByTestId('map-marker-position')).toBeVisible();
  await expectText(phone, '1.3 km');
  await expectText(phone, /^4\smin$/);
  await expectText(phone, /^Arrive \d+:\d\d\s[ap]m$/);
  await phone.pressButton('Open in navigation app');
  expect((await phone.getDeviceState()).openedUrls).toEqual([
    `geo:${job.client.lat},${job.client.lng}`,
  ]);
});

test('Route falls back to the address and a straight line when the server has no route', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(worker, { state: { fixDistanceM: UNROUTABLE_DISTANCE_M } });

  await openRoute(phone, job);

  await expectText(phone, "We couldn't get a route.");
  await expectText(phone, /^2\d\d\skm$/);
  await expectText(phone, job.client.address);
});

test('Route replaces its offline straight line with a route on reconnecting', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(worker, { state: { fixDistanceM: 900 } });
  await getJobCard(phone, job).waitFor();
  await phone.setAirplaneMode(true);
  await openRoute(phone, job);
  await expectText(phone, "No route while you're offline.");
  await expectText(phone, '900 m');

  await phone.setAirplaneMode(false);

  await expectText(phone, '1.3 km');
});

test('Route hands off the address of a client without a confirmed pin', async ({
  coordinator,
  worker,
  openPhone,
}) => {
  const client = await createClient(coordinator, {
    address: '4/12 Example St, Northcote',
    lat: undefined,
    lng: undefined,
  });
  const job = await createJob(coordinator, { worker, client });
  const phone = await openPhone(worker);
  await openRoute(phone, job);

  await phone.pressButton('Open in navigation app');

  expect((await phone.getDeviceState()).openedUrls).toEqual([
    `geo:0,0?q=${encodeURIComponent(client.address)}`,
  ]);
});

test('on arrival, Route leads to the check-in', async ({ coordinator, worker, openPhone }) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(worker);
  await openRoute(phone, job);
  await expectText(phone, "You've arrived");

  await phone.pressButton('Check in');
  await phone.pressButton('Confirm check-in');

  await waitForJobStatus(coordinator, job, 'in_progress');
  await expect(phone.page.getByRole('heading', { name: job.client.name })).toBeVisible();
});
