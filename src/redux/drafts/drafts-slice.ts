import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionStarted } from '../session/session-slice';

/** JSON text by draft key: a copy of the user's draft store. */
const initialState: Record<string, string | null> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, action: PayloadAction<{ key: string; json: string }>) {
      state[action.payload.key] = action.payload.json;
    },
    draftRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionStarted, (_state, action) => action.payload.drafts),
});

export const { draftChanged, draftRemoved } = draftsSlice.actions;
