import { createSlice } from '@reduxjs/toolkit';

import type { OpenConcern } from '../../services/api/generated/types.gen';
import type { Page } from '../../services/api/pagination';
import { concernsApi } from '../api/concerns-api';

const initialState: { pages: Page<OpenConcern>[] } = { pages: [] };

/** The last result of `listConcerns`. Unlike the query's cache, it survives a restart. */
export const concernsSlice = createSlice({
  name: 'concerns',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(concernsApi.endpoints.listConcerns.matchFulfilled, (state, { payload }) => {
      state.pages = payload.pages;
    });
  },
});
