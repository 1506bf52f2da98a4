import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { nativeKeychain } from './native-keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(async () => ({ password: 'secret' })),
  setGenericPassword: jest.fn(async () => ({ service: 'tokens' })),
  resetGenericPassword: jest.fn(),
}));

it('stores a secret that cannot migrate to another device', async () => {
  await nativeKeychain.setSecret('tokens', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('doorstep', 'secret', {
    service: 'tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the secret was not stored', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(nativeKeychain.setSecret('tokens', 'secret')).rejects.toThrow('"tokens"');
});

it('returns a stored secret', async () => {
  expect(await nativeKeychain.getSecret('tokens')).toBe('secret');
});

it('returns null for a missing secret', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await nativeKeychain.getSecret('tokens')).toBeNull();
});

it('rejects when the read fails', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Keystore error'));

  await expect(nativeKeychain.getSecret('tokens')).rejects.toThrow('Keystore error');
});

it('removes only the given service', async () => {
  await nativeKeychain.removeSecret('tokens');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'tokens' });
});
