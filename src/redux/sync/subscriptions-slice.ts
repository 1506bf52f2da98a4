import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The jobs and threads that mounted screens show. An id appears once for each subscriber. */
interface SubscriptionsState {
  job: string[];
  thread: string[];
}

export type SubscriptionKind = keyof SubscriptionsState;

type SubscriptionAction = PayloadAction<{ kind: SubscriptionKind; id: string }>;

const initialState: SubscriptionsState = { job: [], thread: [] };

export const subscriptionsSlice = createSlice({
  name: 'subscriptions',
  initialState,
  reducers: {
    subscriptionAdded(state, { payload }: SubscriptionAction) {
      state[payload.kind].push(payload.id);
    },
    subscriptionRemoved(state, { payload }: SubscriptionAction) {
      state[payload.kind].splice(state[payload.kind].indexOf(payload.id), 1);
    },
  },
});

export const { subscriptionAdded, subscriptionRemoved } = subscriptionsSlice.actions;
