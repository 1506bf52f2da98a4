import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { readLocation } from './read-location';

const OPTIONS = { allowSystemDialog: true };

beforeEach(() => jest.useFakeTimers());

it('accepts a fix that is 60 s old', async () => {
  const { locationProvider } = createFakeDevice({ state: { fixAgeMs: 60_000 } });

  expect((await readLocation(locationProvider, OPTIONS)).fix).not.toBeNull();
});

it('returns no fix after 20 s of stale fixes', async () => {
  const { locationProvider } = createFakeDevice({ state: { fixAgeMs: 60_001 } });

  const reading = readLocation(locationProvider, OPTIONS);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await reading).toEqual({ permission: 'granted', fix: null });
});

it('returns a fresh fix that follows a stale one', async () => {
  const { locationProvider, controls } = createFakeDevice({ state: { fixAgeMs: 60_001 } });

  const reading = readLocation(locationProvider, OPTIONS);
  await jest.advanceTimersByTimeAsync(5000);
  controls.setState({ fixAgeMs: 0 });
  await jest.advanceTimersByTimeAsync(1000);

  expect((await reading).fix?.timestampMs).toBe(Date.now());
});

it('does not request permission', async () => {
  const { locationProvider } = createFakeDevice({ state: { locationPermission: 'requestable' } });

  expect(await readLocation(locationProvider, OPTIONS)).toEqual({
    permission: 'requestable',
    fix: null,
  });
});
