import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OutboxItem } from '../../domain/outbox-item';
import type { Acknowledgement } from '../../services/outbox/post-item';
import { sessionStarted } from '../session/session-slice';

/** A copy of the outbox for selectors. The outbox service owns the stored items. */
interface OutboxState {
  items: OutboxItem[];
  hasUnreadableData: boolean;
}

const initialState: OutboxState = { items: [], hasUnreadableData: false };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxItemsChanged(state, action: PayloadAction<OutboxItem[]>) {
      state.items = action.payload;
    },
    /** The jobs and messages slices store the reply in this same action, so nothing flickers. */
    outboxItemAcknowledged(state, action: PayloadAction<Acknowledgement>) {
      state.items = state.items.filter(item => item.id !== action.payload.itemId);
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionStarted, (_state, { payload }) => ({
      items: payload.outboxItems,
      hasUnreadableData: payload.hasUnreadableOutboxData,
    })),
});

export const { outboxItemsChanged, outboxItemAcknowledged } = outboxSlice.actions;
