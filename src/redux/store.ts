import {
  type Action,
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type Store,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';

import { baseApi, isFulfilledMutation } from './api/base-api';
import type { AppDispatch } from './app-thunk';
import type { RootState } from './root-state';
import { refetchAll } from './sync/sync-thunks';
import type { ThunkServices } from './thunk-services';

type AddListenerDispatch = (action: Action<'listenerMiddleware/add'>) => UnsubscribeListener;

export type AppStore = { dispatch: AddListenerDispatch & AppDispatch } & Store<RootState>;

export function createAppStore(reducer: Reducer<RootState>, services: ThunkServices): AppStore {
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch>();
  listenerMiddleware.startListening({
    // Without the socket, no frame reports the user's own change.
    predicate: (action, state) => isFulfilledMutation(action) && !state.sync.isLive,
    effect: (_action, { dispatch }) => dispatch(refetchAll()),
  });

  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole state, thousands of jobs included, on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(baseApi.middleware),
  });
}
