import type { EncryptedStorage, KeyValueStore } from '../../src/device/encrypted-storage';
import type { Keychain } from '../../src/device/keychain';
import type { FakeControls } from './fake-controls';
import { createNamespacedStore } from './key-value-stores';

export function createFakeEncryptedStorage(
  disk: KeyValueStore,
  controls: FakeControls,
): EncryptedStorage {
  return {
    async openStore(name) {
      const store = createNamespacedStore(createNamespacedStore(disk, 'stores'), name);
      return {
        ...store,
        setItem(key, value) {
          if (controls.getState().isStorageFull) {
            throw new Error(`Cannot write key "${key}" to store "${name}": isStorageFull is true.`);
          }
          store.setItem(key, value);
        },
      };
    },
  };
}

export function createFakeKeychain(disk: KeyValueStore, controls: FakeControls): Keychain {
  const secrets = createNamespacedStore(disk, 'keychain');
  return {
    async getSecret(service) {
      if (controls.getState().isKeychainLocked) {
        throw new Error(`Cannot read service "${service}": isKeychainLocked is true.`);
      }
      return secrets.getItem(service);
    },
    async setSecret(service, secret) {
      secrets.setItem(service, secret);
    },
    async removeSecret(service) {
      secrets.removeItem(service);
    },
  };
}
