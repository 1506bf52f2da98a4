import type { TokenPair } from '../api/generated/types.gen';
import type { HttpClient } from '../api/http-client';
import { createSessionClient, type SessionClient } from '../api/session-client';
import type { Transport } from '../api/transport';
import { createTaskQueue, type TaskQueue } from '../concurrency/task-queue';
import {
  createLiveConnection,
  type LiveConnection,
  type LiveListeners,
} from '../live/live-connection';
import { createOutbox, type Outbox, type OutboxListeners } from '../outbox/outbox';
import { openOutboxStorage } from '../outbox/outbox-storage';
import type { UserStores } from '../storage/user-stores';

export type CachedResource = 'profile' | 'jobs' | 'jobSummaries' | 'messages';
export type SessionListeners = OutboxListeners & LiveListeners;

interface FetchQueue extends TaskQueue {
  /** Ids from live frames whose fetch has not started. */
  changedIds: Set<string>;
}

/** The services of one signed-in user. None of them outlives `close`. */
export interface Session {
  userId: string;
  api: SessionClient;
  stores: UserStores;
  outbox: Outbox;
  live: LiveConnection;
  /** Fetches of one resource run in sequence, so an older response never follows a newer one. */
  fetchQueues: Record<CachedResource, FetchQueue>;
  close(): void;
}

function createFetchQueue(): FetchQueue {
  return { ...createTaskQueue(), changedIds: new Set() };
}

export function createSession(options: {
  userId: string;
  tokens: TokenPair;
  stores: UserStores;
  apiUrl: string;
  httpClient: HttpClient;
  transport: Transport;
  listeners: SessionListeners;
  persistTokens(tokens: TokenPair): Promise<boolean>;
}): Session {
  const { userId, tokens, stores, apiUrl, httpClient, transport, listeners } = options;
  const api = createSessionClient({
    httpClient,
    tokens,
    persistTokens: options.persistTokens,
    onAccessLoss: listeners.onAccessLoss,
  });
  const outbox = createOutbox({ api, storage: openOutboxStorage(stores), listeners });
  const live = createLiveConnection({ apiUrl, api, transport, listeners });

  return {
    userId,
    api,
    stores,
    outbox,
    live,
    fetchQueues: {
      profile: createFetchQueue(),
      jobs: createFetchQueue(),
      jobSummaries: createFetchQueue(),
      messages: createFetchQueue(),
    },
    close() {
      outbox.close();
      live.close();
      api.close();
    },
  };
}
