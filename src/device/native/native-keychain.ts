import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { Keychain } from '../keychain';

const ACCOUNT_NAME = 'doorstep';

export const nativeKeychain: Keychain = {
  async getSecret(service) {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setSecret(service, secret) {
    const result = await setGenericPassword(ACCOUNT_NAME, secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret for service "${service}".`);
    }
  },

  async removeSecret(service) {
    await resetGenericPassword({ service });
  },
};
