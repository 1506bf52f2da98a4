import type { EncryptedStorage, KeyValueStore } from '../../device/encrypted-storage';

export interface UserStores {
  /** Copies of server data. The only store that signing out clears. */
  cache: KeyValueStore;
  outbox: KeyValueStore;
  /** Photo and signature bytes, in a file of their own so that the outbox file stays small. */
  attachments: KeyValueStore;
  drafts: KeyValueStore;
}

export async function openUserStores(
  storage: EncryptedStorage,
  userId: string,
): Promise<UserStores> {
  return {
    cache: await storage.openStore(`cache-${userId}`),
    outbox: await storage.openStore(`outbox-${userId}`),
    attachments: await storage.openStore(`attachments-${userId}`),
    drafts: await storage.openStore(`drafts-${userId}`),
  };
}
