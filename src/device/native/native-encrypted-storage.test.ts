import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import { createNativeEncryptedStorage } from './native-encrypted-storage';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({
    getString: () => undefined,
    set: () => {
      throw new Error('Failed to set value');
    },
  })),
  deleteMMKV: jest.fn(),
}));

function createTestStorage() {
  const keychain = {
    getSecret: jest.fn().mockResolvedValue(null),
    setSecret: jest.fn(),
    removeSecret: jest.fn(),
  };
  return { keychain, storage: createNativeEncryptedStorage(keychain) };
}

beforeEach(() => jest.clearAllMocks());

it('opens a new store with AES-256, a 32-character key and error recovery', async () => {
  await createTestStorage().storage.openStore('outbox');

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'outbox',
    encryptionKey: expect.stringMatching(/^[A-Za-z0-9+/]{32}$/),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
});

it('reopens a store with its stored key', async () => {
  const { keychain, storage } = createTestStorage();
  keychain.getSecret.mockResolvedValue('stored-key');

  await storage.openStore('outbox');

  expect(createMMKV).toHaveBeenCalledWith(expect.objectContaining({ encryptionKey: 'stored-key' }));
  expect(deleteMMKV).not.toHaveBeenCalled();
});

it('generates one key for concurrent calls', async () => {
  const { keychain, storage } = createTestStorage();

  await Promise.all([storage.openStore('outbox'), storage.openStore('outbox')]);

  expect(keychain.setSecret).toHaveBeenCalledTimes(1);
});

it('keeps the key and the file when the keychain read fails', async () => {
  const { keychain, storage } = createTestStorage();
  keychain.getSecret.mockRejectedValue(new Error('Keystore error'));

  await expect(storage.openStore('outbox')).rejects.toThrow('Keystore error');

  expect(keychain.setSecret).not.toHaveBeenCalled();
  expect(deleteMMKV).not.toHaveBeenCalled();
});

it('retries after a failed open', async () => {
  const { keychain, storage } = createTestStorage();
  keychain.getSecret.mockRejectedValueOnce(new Error('Keystore error'));
  await expect(storage.openStore('outbox')).rejects.toThrow();

  await expect(storage.openStore('outbox')).resolves.toBeDefined();
});

it('does not open a store whose key was not saved', async () => {
  const { keychain, storage } = createTestStorage();
  keychain.setSecret.mockRejectedValue(new Error('Keystore error'));

  await expect(storage.openStore('outbox')).rejects.toThrow('Keystore error');

  expect(createMMKV).not.toHaveBeenCalled();
});

it('returns null for a missing item', async () => {
  const store = await createTestStorage().storage.openStore('outbox');

  expect(store.getItem('items')).toBeNull();
});

it('throws when a write fails', async () => {
  const store = await createTestStorage().storage.openStore('outbox');

  expect(() => store.setItem('items', '[]')).toThrow('Failed to set value');
});
