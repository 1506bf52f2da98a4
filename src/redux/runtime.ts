import { type Persistor, persistStore } from 'redux-persist';

import type { Device } from '../device/device';
import { createHttpClient } from '../services/api/http-client';
import type { Transport } from '../services/api/transport';
import { createSessionManager } from '../services/auth/session-manager';
import { baseApi } from './api/base-api';
import { outboxItemsChanged } from './outbox/outbox-slice';
import { storeAcknowledgement } from './outbox/outbox-thunks';
import { createPersistStorage } from './persist-storage';
import { createPersistedReducer } from './persisted-reducer';
import { resumeSession, signOut } from './session/session-thunks';
import { type AppStore, createAppStore } from './store';
import { reachabilityChanged } from './sync/sync-slice';
import { applyLiveChange, applyLiveStatus } from './sync/sync-thunks';
import { startSyncTriggers } from './sync/sync-triggers';

export interface Runtime {
  store: AppStore;
  /** Stops all timers and connections without signing out. */
  stop(): void;
}

/**
 * Connects the store to the services and restores the last session, without waiting for the
 * network. Rejects, having deleted nothing, when the keychain or a store cannot be read.
 */
export async function startRuntime(device: Device, transport: Transport): Promise<Runtime> {
  const reportError = (error: unknown): void => device.crashReporter.reportError(error);
  const httpClient = createHttpClient({
    apiUrl: device.buildConfig.apiUrl,
    transport,
    onReachabilityChange: isReachable => store.dispatch(reachabilityChanged(isReachable)),
  });
  const sessions = createSessionManager({
    device,
    httpClient,
    transport,
    listeners: {
      onAccessLoss: reason => store.dispatch(signOut(reason)),
      onAcknowledgement: acknowledgement => store.dispatch(storeAcknowledgement(acknowledgement)),
      onItemsChange: items => store.dispatch(outboxItemsChanged(items)),
      onLiveChange: change => store.dispatch(applyLiveChange(change)),
      onLiveStatusChange: isLive => store.dispatch(applyLiveStatus(isLive)),
      onStorageError: reportError,
    },
  });
  const preferencesStore = await device.encryptedStorage.openStore('preferences');
  const cacheStorage = createPersistStorage(() => sessions.findSession()?.stores.cache);
  const reducer = createPersistedReducer({
    preferencesStorage: createPersistStorage(() => preferencesStore),
    cacheStorage,
    onWriteError: reportError,
  });
  const store: AppStore = createAppStore(reducer, {
    device,
    httpClient,
    sessions,
    flushPersistedState() {
      persistor.flush();
      return cacheStorage.retryFailedWrite();
    },
  });

  // The session selects the cache that is rehydrated.
  await sessions.restoreSession();
  const persistor = await rehydrateStore(store);
  store.dispatch(resumeSession());
  const stopSyncTriggers = startSyncTriggers(device, store.dispatch);

  return {
    store,
    stop() {
      stopSyncTriggers();
      sessions.findSession()?.close();
      store.dispatch(baseApi.util.resetApiState());
      persistor.flush();
      persistor.pause();
    },
  };
}

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor: Persistor = persistStore(store, null, () => resolve(persistor));
  });
}
