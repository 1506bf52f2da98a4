import { NativeModules } from 'react-native';

import { nativeDeviceUnlock } from './native-device-unlock';

jest.mock('react-native', () => ({
  NativeModules: {
    ReactNativeBiometrics: { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() },
  },
}));

const { isSensorAvailable, simplePrompt } = NativeModules.ReactNativeBiometrics;
const prompt = { message: 'Unlock Doorstep', cancelLabel: 'Not now' };

beforeEach(() => {
  isSensorAvailable.mockResolvedValue({ available: true });
  simplePrompt.mockResolvedValue({ success: true });
});

it('allows the device passcode', async () => {
  await nativeDeviceUnlock.requestUnlock(prompt);

  expect(simplePrompt).toHaveBeenCalledWith(
    expect.objectContaining({ allowDeviceCredentials: true, promptMessage: 'Unlock Doorstep' }),
  );
});

it.each([
  [true, 'unlocked'],
  [false, 'cancelled'],
])('maps success %p to %s', async (success, expected) => {
  simplePrompt.mockResolvedValue({ success });

  expect(await nativeDeviceUnlock.requestUnlock(prompt)).toBe(expected);
});

it('maps a rejected prompt to failed', async () => {
  simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  expect(await nativeDeviceUnlock.requestUnlock(prompt)).toBe('failed');
});

it('reports a device with no passcode as unavailable', async () => {
  isSensorAvailable.mockResolvedValue({ available: false });

  expect(await nativeDeviceUnlock.requestUnlock(prompt)).toBe('unavailable');
});
