import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppError } from '../../services/api/app-error';
import type { CachedResource } from '../../services/auth/session';
import { toCalendarDate } from '../../services/format/calendar';
import { sessionEnded } from '../session/session-slice';

interface SyncState {
  /** Follows the latest evidence: the system's connectivity status or the outcome of a request. */
  isOffline: boolean;
  /** True while the live socket is authenticated. */
  isLive: boolean;
  /** The local date, `YYYY-MM-DD`, that anchors the cached ranges. */
  today: string;
  /** A resource with an error may be stale until its next full fetch. */
  fetchErrors: Partial<Record<CachedResource, AppError>>;
}

function createInitialState(): SyncState {
  return { isOffline: false, isLive: false, today: toCalendarDate(Date.now()), fetchErrors: {} };
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState: createInitialState,
  reducers: {
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isOffline = !action.payload;
    },
    liveStatusChanged(state, action: PayloadAction<boolean>) {
      state.isLive = action.payload;
    },
    dateChanged(state, action: PayloadAction<string>) {
      state.today = action.payload;
    },
    fullFetchSucceeded(state, action: PayloadAction<CachedResource>) {
      delete state.fetchErrors[action.payload];
    },
    fetchFailed(state, action: PayloadAction<{ resource: CachedResource; error: AppError }>) {
      state.fetchErrors[action.payload.resource] = action.payload.error;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.isLive = false;
      state.fetchErrors = {};
    }),
});

export const {
  reachabilityChanged,
  liveStatusChanged,
  dateChanged,
  fullFetchSucceeded,
  fetchFailed,
} = syncSlice.actions;
