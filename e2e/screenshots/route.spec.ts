import { createClient, createJob, getLocalTime, getTimeFromNow } from '../support/builders';
import { captureState } from '../support/capture-state';
import { test } from '../support/fixtures';
import { openRoute } from '../support/schedule-steps';
import { expectText } from '../support/visit-steps';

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
  await expectText(phone, 'See how far it is');
  await captureState(phone, 'route-no-permission');

  await phone.pressButton('Allow location');
  await expectText(phone, "We couldn't find you");
  await captureState(phone, 'route-no-fix');

  await phone.setDeviceState({ fixFailure: null });
  const releaseRequests = await phone.stallRequests(`POST /jobs/${job.id}/route`);
  await phone.pressButton('Try location again');
  await expectText(phone, 'Finding a route');
  await captureState(phone, 'route-loading');

  await releaseRequests();
  await expectText(phone, /^Arrive /);
  await captureState(phone, 'route');

  await phone.failRequests(`POST /jobs/${job.id}/route`, 409, 'route_unavailable');
  await phone.pressButton('Update my position');
  await expectText(phone, "We couldn't get a route.");
  await captureState(phone, 'route-straight-line');

  await phone.setPosition(client);
  await phone.pressButton('Update my position');
  await expectText(phone, "You've arrived");
  await captureState(phone, 'route-arrived');
});

test('late route without a map', async ({ coordinator, worker, openPhone }) => {
  const client = await createClient(coordinator, { name: 'Konstantina Papadopoulos-Whitfield' });
  const job = await createJob(coordinator, { worker, client, start: getTimeFromNow(0) });
  const phone = await openPhone(worker, { state: { hasMap: false, fixDistanceM: 4000 } });
  await openRoute(phone, job);
  await expectText(phone, /min late$/);
  await captureState(phone, 'route-late-no-map');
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
  await expectText(phone, 'Not on the map yet');
  await captureState(phone, 'route-no-coordinates');
});

test('route while locating', async ({ coordinator, worker, openPhone }) => {
  const job = await createJob(coordinator, { worker });
  const phone = await openPhone(worker, { state: { fixDelayMs: 60_000 } });
  await openRoute(phone, job);
  await expectText(phone, 'Finding your location');
  await captureState(phone, 'route-locating');
});
