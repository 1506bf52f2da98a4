import type { StateFromReducersMapObject } from '@reduxjs/toolkit';

import { baseApi } from './api/base-api';
import { concernsSlice } from './concerns/concerns-slice';
import { draftsSlice } from './drafts/drafts-slice';
import { jobSummariesSlice } from './job-summaries/job-summaries-slice';
import { jobsSlice } from './jobs/jobs-slice';
import { messagesSlice } from './messages/messages-slice';
import { notificationsSlice } from './notifications/notifications-slice';
import { outboxSlice } from './outbox/outbox-slice';
import { preferencesSlice } from './preferences/preferences-slice';
import { sessionSlice } from './session/session-slice';
import { subscriptionsSlice } from './sync/subscriptions-slice';
import { syncSlice } from './sync/sync-slice';

export const sliceReducers = {
  api: baseApi.reducer,
  concerns: concernsSlice.reducer,
  drafts: draftsSlice.reducer,
  jobSummaries: jobSummariesSlice.reducer,
  jobs: jobsSlice.reducer,
  messages: messagesSlice.reducer,
  notifications: notificationsSlice.reducer,
  outbox: outboxSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  subscriptions: subscriptionsSlice.reducer,
  sync: syncSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof sliceReducers>;

/** Every slice that holds a user's data. */
const EMPTY_USER_STATE = {
  concerns: concernsSlice.getInitialState(),
  drafts: draftsSlice.getInitialState(),
  jobSummaries: jobSummariesSlice.getInitialState(),
  jobs: jobsSlice.getInitialState(),
  messages: messagesSlice.getInitialState(),
  outbox: outboxSlice.getInitialState(),
};

/** Applied after every action, because a response can be dispatched just after a sign-out. */
export function clearUserStateIfSignedOut(state: RootState): RootState {
  return state.session.profile === null ? { ...state, ...EMPTY_USER_STATE } : state;
}
