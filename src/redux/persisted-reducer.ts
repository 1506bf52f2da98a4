import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer, type Storage } from 'redux-persist';

import { clearUserStateIfSignedOut, type RootState, sliceReducers } from './root-state';

/** Increment when the shape of a cached job, job summary, message or concern changes. */
const CACHE_VERSION = 1;
const PREFERENCES_VERSION = 1;
const CACHE_WRITE_INTERVAL_MS = 250;

const CACHED_SLICES: (keyof RootState)[] = [
  'session',
  'jobs',
  'jobSummaries',
  'messages',
  'concerns',
];

/** Server data of another version is fetched again. The user stays signed in. */
async function migrateCache(state: PersistedState): Promise<PersistedState> {
  if (state === undefined || state._persist.version === CACHE_VERSION || !('session' in state)) {
    return state;
  }
  const migratedState = { _persist: state._persist, session: state.session };
  return migratedState;
}

export function createPersistedReducer(options: {
  preferencesStorage: Storage;
  /** The signed-in user's cache. Nothing is cached while signed out. */
  cacheStorage: Storage;
  onWriteError(error: Error): void;
}): Reducer<RootState> {
  // The stores are synchronous, so rehydration needs no timeout.
  const commonConfig = { timeout: 0, writeFailHandler: options.onWriteError };
  const preferences = persistReducer(
    {
      ...commonConfig,
      key: 'preferences',
      version: PREFERENCES_VERSION,
      storage: options.preferencesStorage,
    },
    sliceReducers.preferences,
  );
  const combinedReducer: Reducer = combineReducers({ ...sliceReducers, preferences });
  const rootReducer: Reducer = (state, action) =>
    clearUserStateIfSignedOut(combinedReducer(state, action));
  return persistReducer(
    {
      ...commonConfig,
      key: 'cache',
      version: CACHE_VERSION,
      storage: options.cacheStorage,
      whitelist: CACHED_SLICES,
      throttle: CACHE_WRITE_INTERVAL_MS,
      migrate: migrateCache,
    },
    rootReducer,
  );
}
