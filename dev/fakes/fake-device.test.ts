import { createFakeDevice } from './fake-device';

const reminder = {
  id: 'reminder',
  channel: 'reminders',
  title: 'Job soon',
  body: 'Starts at 9:00 am',
  url: 'doorstep://jobs/1',
} as const;

it('keeps stored items across a restart', async () => {
  const device = createFakeDevice();
  (await device.encryptedStorage.openStore('outbox')).setItem('key', 'value');

  const store = await createFakeDevice({ disk: device.disk }).encryptedStorage.openStore('outbox');

  expect(store.getItem('key')).toBe('value');
});

it('clears one store without affecting another', async () => {
  const { encryptedStorage } = createFakeDevice();
  const outboxStore = await encryptedStorage.openStore('user/outbox');
  outboxStore.setItem('key', 'value');

  (await encryptedStorage.openStore('user')).clearItems();

  expect(outboxStore.getKeys()).toEqual(['key']);
});

it('reports the current connectivity and then only its changes', () => {
  const { connectivity, controls } = createFakeDevice();
  const listener = jest.fn();
  connectivity.addStatusListener(listener);

  controls.setState({ isAirplaneMode: true });
  controls.setState({ fixDistanceM: 900 });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('does not prompt for a blocked location permission', async () => {
  const { locationProvider } = createFakeDevice({ state: { locationPermission: 'blocked' } });

  expect(await locationProvider.requestPermission()).toBe('blocked');
});

it('shows only the scheduled notifications that are due', async () => {
  const { notifier, controls } = createFakeDevice();
  await notifier.scheduleNotification({ ...reminder, id: 'due' }, Date.now());
  await notifier.scheduleNotification({ ...reminder, id: 'future' }, Date.now() + 3_600_000);

  notifier.showDueNotifications();

  expect(controls.getState().shownNotifications.map(({ id }) => id)).toEqual(['due']);
});
