import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { JobSummary } from '../../services/api/generated/types.gen';
import { mergeVersionedRows } from '../structural-sharing';

/** A coordinator's view of one day: its jobs, and the open visits of any date. */
interface JobSummariesState {
  byId: Record<string, JobSummary>;
  /** The local date of the last full fetch. */
  loadedDate: string | null;
}

interface JobSummaryUpdate {
  summaries: JobSummary[];
  /** The ids that the request covered. Those absent from `summaries` are evicted. */
  coveredIds: string[];
  loadedDate?: string;
}

const initialState: JobSummariesState = { byId: {}, loadedDate: null };

export const jobSummariesSlice = createSlice({
  name: 'jobSummaries',
  initialState,
  reducers: {
    jobSummariesReceived(state, { payload }: PayloadAction<JobSummaryUpdate>) {
      const receivedIds = new Set(payload.summaries.map(summary => summary.id));
      payload.coveredIds
        .filter(jobId => !receivedIds.has(jobId))
        .forEach(jobId => delete state.byId[jobId]);
      mergeVersionedRows(state.byId, payload.summaries);
      state.loadedDate = payload.loadedDate ?? state.loadedDate;
    },
  },
});

export const { jobSummariesReceived } = jobSummariesSlice.actions;
