import { z } from 'zod';

import type {
  CancelledCount,
  JobSummaryList,
  ReassignmentCandidateList,
  ReassignmentRequest,
  Series,
  SeriesConflictList,
  SeriesUpdateRequest,
  SeriesWriteRequest,
} from '../../services/api/generated/types.gen';
import {
  zCancelledCount,
  zJobSummaryList,
  zReassignmentCandidateList,
  zSeries,
  zSeriesConflictList,
} from '../../services/api/generated/zod.gen';
import { baseApi } from './base-api';

const rosterApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSeries: build.query<Series, string>({
      query: seriesId => ({ path: `/series/${seriesId}`, schema: zSeries }),
      providesTags: ['series'],
    }),
    createSeries: build.mutation<Series, SeriesWriteRequest>({
      query: body => ({ method: 'POST', path: '/series', body, schema: zSeries }),
      invalidatesTags: ['job'],
    }),
    updateFollowingJobs: build.mutation<Series, { jobId: string; body: SeriesUpdateRequest }>({
      query: ({ jobId, body }) => ({
        method: 'POST',
        path: `/jobs/${jobId}/following`,
        body,
        schema: zSeries,
      }),
      invalidatesTags: ['job', 'series'],
    }),
    cancelFollowingJobs: build.mutation<CancelledCount, { jobId: string; reason: string }>({
      query: ({ jobId, reason }) => ({
        method: 'POST',
        path: `/jobs/${jobId}/following/cancel`,
        body: { cancellation_reason: reason },
        schema: zCancelledCount,
      }),
      invalidatesTags: ['job', 'series'],
    }),
    listSeriesConflicts: build.query<SeriesConflictList, void>({
      query: () => ({ path: '/series-conflicts', schema: zSeriesConflictList }),
      providesTags: ['series'],
    }),
    dismissSeriesConflict: build.mutation<unknown, string>({
      query: conflictId => ({
        method: 'POST',
        path: `/series-conflicts/${conflictId}/dismiss`,
        schema: z.unknown(),
      }),
      invalidatesTags: ['series'],
    }),
    listReassignmentCandidates: build.query<ReassignmentCandidateList, string[]>({
      query: jobIds => ({
        path: '/reassignment-candidates',
        params: { ids: jobIds.join(',') },
        schema: zReassignmentCandidateList,
      }),
      providesTags: ['job', 'worker'],
    }),
    reassignJobs: build.mutation<JobSummaryList, ReassignmentRequest>({
      query: body => ({ method: 'POST', path: '/reassignments', body, schema: zJobSummaryList }),
      invalidatesTags: ['job'],
    }),
  }),
});

export const {
  useGetSeriesQuery,
  useCreateSeriesMutation,
  useUpdateFollowingJobsMutation,
  useCancelFollowingJobsMutation,
  useListSeriesConflictsQuery,
  useDismissSeriesConflictMutation,
  useListReassignmentCandidatesQuery,
  useReassignJobsMutation,
} = rosterApi;
