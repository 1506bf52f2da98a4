import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import type { EncryptedStorage, KeyValueStore } from '../encrypted-storage';
import type { Keychain } from '../keychain';

// Globals from react-native-get-random-values and Hermes, which React Native's types omit.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };
declare const btoa: (binary: string) => string;

// MMKV truncates an AES-256 key to 32 characters, which is 24 bytes in base64.
const KEY_BYTE_COUNT = 24;

function generateEncryptionKey(): string {
  return btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT))));
}

/** A failed keychain read must reject: replacing the key would destroy unsent visits. */
async function getOrCreateEncryptionKey(keychain: Keychain, storeName: string): Promise<string> {
  const service = `storage-key.${storeName}`;
  const storedKey = await keychain.getSecret(service);
  if (storedKey !== null) {
    return storedKey;
  }

  // A file that was copied from another device without its key cannot be decrypted.
  deleteMMKV(storeName);
  const generatedKey = generateEncryptionKey();
  await keychain.setSecret(service, generatedKey);
  return generatedKey;
}

async function createStore(keychain: Keychain, storeName: string): Promise<KeyValueStore> {
  const mmkv = createMMKV({
    id: storeName,
    encryptionKey: await getOrCreateEncryptionKey(keychain, storeName),
    encryptionType: 'AES-256',
    // The default strategy discards the whole file after a checksum error.
    recoveryStrategy: 'recover-on-error',
  });

  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => mmkv.remove(key),
    getKeys: () => mmkv.getAllKeys(),
    clearItems: () => mmkv.clearAll(),
  };
}

export function createNativeEncryptedStorage(keychain: Keychain): EncryptedStorage {
  // Concurrent calls share one promise, so that a new store gets exactly one key.
  const storePromises = new Map<string, Promise<KeyValueStore>>();

  return {
    async openStore(name) {
      const storePromise = storePromises.get(name) ?? createStore(keychain, name);
      storePromises.set(name, storePromise);
      try {
        return await storePromise;
      } catch (error) {
        storePromises.delete(name);
        throw error;
      }
    },
  };
}
