import { z } from 'zod';

import type { Device } from '../../device/device';
import { createAppError } from '../api/app-error';
import type { TokenPair } from '../api/generated/types.gen';
import type { HttpClient } from '../api/http-client';
import type { Transport } from '../api/transport';
import { openUserStores, type UserStores } from '../storage/user-stores';
import { createCredentialStore, type Credentials } from './credential-store';
import { createSession, type Session, type SessionListeners } from './session';

export interface SessionManager {
  /** Null when signed out. */
  findSession(): Session | null;
  /** Throws an `AppError` with code `cancelled` when signed out. */
  getSession(): Session;
  /** Opens the session in the keychain, if any, without using the network. */
  restoreSession(): Promise<void>;
  /** Precondition: no session is open. */
  startSession(credentials: Credentials): Promise<void>;
  /** Gives the open session the tokens of a new sign-in, and revokes its previous ones. */
  replaceTokens(tokens: TokenPair): Promise<void>;
  /** Clears the tokens, the cache and all notifications. Keeps the outbox and the drafts. */
  endSession(): void;
}

export function createSessionManager(options: {
  device: Device;
  httpClient: HttpClient;
  transport: Transport;
  listeners: SessionListeners;
}): SessionManager {
  const { device, httpClient, transport, listeners } = options;
  const credentialStore = createCredentialStore(device.keychain);
  let session: Session | null = null;

  function reportError(error: unknown): void {
    device.crashReporter.reportError(error);
  }

  function getSession(): Session {
    if (session === null) {
      throw createAppError('cancelled', 'No user is signed in.');
    }
    return session;
  }

  async function persistCredentials(credentials: Credentials): Promise<boolean> {
    try {
      await credentialStore.writeCredentials(credentials);
      return true;
    } catch (error) {
      reportError(error);
      return false;
    }
  }

  function openSession({ userId, tokens }: Credentials, stores: UserStores): void {
    // Two sign-ins can overlap, and an outbox file must have one writer.
    session?.close();
    session = createSession({
      userId,
      tokens,
      stores,
      apiUrl: device.buildConfig.apiUrl,
      httpClient,
      transport,
      listeners,
      persistTokens: newTokens => persistCredentials({ userId, tokens: newTokens }),
    });
  }

  function revokeRefreshToken(refresh: string): void {
    httpClient
      .sendRequest({ method: 'POST', path: '/auth/logout', body: { refresh }, schema: z.unknown() })
      // Best effort: the only copy of the token is deleted either way.
      .catch(() => undefined);
  }

  return {
    findSession: () => session,
    getSession,

    async restoreSession() {
      const credentials = await credentialStore.readCredentials();
      if (credentials) {
        openSession(credentials, await openUserStores(device.encryptedStorage, credentials.userId));
      }
    },

    async startSession(credentials) {
      const stores = await openUserStores(device.encryptedStorage, credentials.userId);
      await credentialStore.writeCredentials(credentials);
      openSession(credentials, stores);
    },

    async replaceTokens(tokens) {
      const { api } = getSession();
      const previousTokens = api.getTokens();
      const isPersisted = await api.setTokens(tokens);
      // After a failed keychain write, the next launch restores `previousTokens`.
      if (isPersisted) {
        revokeRefreshToken(previousTokens.refresh);
      }
    },

    endSession() {
      if (session === null) {
        return;
      }
      const { api, stores } = session;
      session.close();
      session = null;
      revokeRefreshToken(api.getTokens().refresh);
      credentialStore.removeCredentials().catch(reportError);
      device.notifier.cancelAllNotifications().catch(reportError);
      stores.cache.clearItems();
    },
  };
}
