import Geolocation from 'react-native-geolocation-service';
import { check } from 'react-native-permissions';

import { nativeLocationProvider } from './native-location-provider';

jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const getCurrentPosition = Geolocation.getCurrentPosition as jest.Mock;

function queuePosition({ accuracy = 8, mocked }: { accuracy?: number; mocked?: boolean } = {}) {
  getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({ coords: { latitude: 0, longitude: 145, accuracy }, timestamp: 1000.4, mocked }),
  );
}

function queueError(code: number) {
  getCurrentPosition.mockImplementationOnce((_onSuccess, onError) => onError({ code }));
}

function getCurrentFix() {
  return nativeLocationProvider.getCurrentFix({ timeoutMs: 20_000, allowSystemDialog: false });
}

beforeEach(() => {
  jest.useFakeTimers();
  getCurrentPosition.mockReset();
});

it('requests a fresh, high-accuracy fix', async () => {
  queuePosition();

  await getCurrentFix();

  expect(getCurrentPosition.mock.lastCall[2]).toEqual({
    enableHighAccuracy: true,
    maximumAge: 0,
    distanceFilter: 0,
    forceRequestLocation: true,
    timeout: 20_000,
    showLocationDialog: false,
  });
});

it('converts a position to a fix', async () => {
  queuePosition();

  expect(await getCurrentFix()).toEqual({
    status: 'located',
    fix: { lat: 0, lng: 145, accuracyM: 8, timestampMs: 1000, isMocked: false },
  });
});

it('reports a mocked fix', async () => {
  queuePosition({ mocked: true });

  expect(await getCurrentFix()).toMatchObject({ fix: { isMocked: true } });
});

it('treats a negative accuracy as no fix', async () => {
  queuePosition({ accuracy: -1 });

  expect(await getCurrentFix()).toEqual({ status: 'unavailable' });
});

it.each([
  [1, 'permission_denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [4, 'unavailable'],
  [-1, 'unavailable'],
])('maps error code %d to %s', async (code, status) => {
  queueError(code);

  expect(await getCurrentFix()).toEqual({ status });
});

it('retries with LocationManager when Play services rejects the settings', async () => {
  queueError(5);
  queuePosition();

  expect(await getCurrentFix()).toMatchObject({ status: 'located' });
  expect(getCurrentPosition.mock.lastCall[2]).toMatchObject({ forceLocationManager: true });
});

it('times out when the library never calls back', async () => {
  const resultPromise = getCurrentFix();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await resultPromise).toEqual({ status: 'timeout' });
});

it('does not read the position without permission', async () => {
  jest.mocked(check).mockResolvedValueOnce('denied');

  expect(await getCurrentFix()).toEqual({ status: 'permission_denied' });
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

it('resolves when the permission check rejects', async () => {
  jest.mocked(check).mockRejectedValueOnce(new Error('Native error'));

  expect(await getCurrentFix()).toEqual({ status: 'unavailable' });
});
