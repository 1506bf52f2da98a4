import { z } from 'zod';

import type { Keychain } from '../../device/keychain';
import { createTaskQueue } from '../concurrency/task-queue';
import { parseJson } from '../storage/parse-json';

const KEYCHAIN_SERVICE = 'doorstep.credentials';

const credentialsSchema = z.object({
  userId: z.string(),
  tokens: z.object({ access: z.string(), refresh: z.string() }),
});

export type Credentials = z.infer<typeof credentialsSchema>;

interface CredentialStore {
  /** Rejects when the keychain cannot be read, which is different from having no credentials. */
  readCredentials(): Promise<Credentials | undefined>;
  writeCredentials(credentials: Credentials): Promise<void>;
  removeCredentials(): Promise<void>;
}

export function createCredentialStore(keychain: Keychain): CredentialStore {
  // Serialized so that a slow write of a refreshed token cannot undo a sign-out.
  const writeQueue = createTaskQueue();

  return {
    readCredentials: async () =>
      parseJson(await keychain.getSecret(KEYCHAIN_SERVICE), credentialsSchema),
    writeCredentials: credentials =>
      writeQueue.runTask(() => keychain.setSecret(KEYCHAIN_SERVICE, JSON.stringify(credentials))),
    removeCredentials: () => writeQueue.runTask(() => keychain.removeSecret(KEYCHAIN_SERVICE)),
  };
}
