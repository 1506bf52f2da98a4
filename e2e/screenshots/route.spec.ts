import { createClient, createJob, getLocalTime, getTimeFromNow } from '../support/builders';
import { captureWithText } from '../support/capture-state';
import { test } from '../support/fixtures';
import { openRoute } from '../support/schedule-steps';

const CLIENT = {
  name: 'Tuan Pham',
  address: '3/82 Station Street, Fairfield',
  suburb: 'Fairfield',
};

test('route from the permission request to arrival', async ({ coordinator, worker, openPhone }) => {
  const client = await createClient(coordinator, CLIENT);
  const job = await createJob(coordinator, { worker, client, start: getLocalTime('12:30') });
  const phone = await openPhone(worker, {
    state: { locationPermission: 'requestable', fixFailure: 'unavailable' },
  });
  await phone.setPosition(client, { distanceM: 900 });
  await openRoute(phone, job);
  await captureWithText(phone, 'See how far it is', 'route-no-permission');

  await phone.pressButton('Allow location');
  await captureWithText(phone, "We couldn't find you", 'route-no-fix');

  await phone.setDeviceState({ fixFailure: null });
  const releaseRequests = await phone.stallRequests(`POST /jobs/${job.id}/route`);
  await phone.pressButton('Try location again');
  await captureWithText(phone, 'Finding a route', 'route-loading');

  await releaseRequests();
  await captureWithText(phone, /^Arrive /, 'route');

  await phone.failRequests(`POST /jobs/${job.id}/route`, 409, 'route_unavailable');
  await phone.pressButton('Update my position');
  await captureWithText(phone, "We couldn't get a route.", 'route-straight-line');

  await phone.setPosition(client);
  await phone.pressButton('Update my position');
  await captureWithText(phone, "You've arrived", 'route-arrived');
});

test('late route without a map', async ({ coordinator, worker, openPhone }) => {
  const client = await createClient(coordinator, { name: 'Konstantina Papadopoulos-Whitfield' });
  const job = await createJob(coordinator, { worker, client, start: getTimeFromNow(0) });
  const phone = await openPhone(worker, { state: { hasMap: false, fixDistanceM: 4000 } });
  await openRoute(phone, job);
  await captureWithText(phone, /min late$/, 'route-late-no-map');
});

test('route to a client without coordinates', async ({ coordinator, worker, openPhone }) => {
  const client = await createClient(coordinator, {
    address: '7 Nowhere Lane, Northcote',
    lat: undefined,
    lng: undefined,
  });
  const job = await createJob(coordinator, { worker, client });
  const phone = await openPhone(worker);
  await openRoute(phone, job);
  await captureWithText(phone, 'Not on the map yet', 'route-no-coordinates');
});

test('route while locating', async ({ coordinator, worker, openPhone }) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(worker, { state: { fixDelayMs: 60_000 } });
  await openRoute(phone, job);
  await captureWithText(phone, 'Finding your location', 'route-locating');
});
