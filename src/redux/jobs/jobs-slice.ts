import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Job } from '../../services/api/generated/types.gen';
import { outboxItemAcknowledged } from '../outbox/outbox-slice';
import { mergeVersionedRows } from '../structural-sharing';

/** Jobs as the server last returned them. Screens read them through `job-selectors`. */
interface JobsState {
  byId: Record<string, Job>;
  isScheduleLoaded: boolean;
}

const initialState: JobsState = { byId: {}, isScheduleLoaded: false };

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState,
  reducers: {
    jobsReceived(state, action: PayloadAction<{ jobs: Job[]; evictedIds?: string[] }>) {
      mergeVersionedRows(state.byId, action.payload.jobs);
      action.payload.evictedIds?.forEach(jobId => delete state.byId[jobId]);
    },
    scheduleLoaded(state) {
      state.isScheduleLoaded = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(outboxItemAcknowledged, (state, { payload }) => {
      if ('job' in payload) {
        mergeVersionedRows(state.byId, [payload.job]);
      }
    }),
});

export const { jobsReceived, scheduleLoaded } = jobsSlice.actions;
