import type {
  BulkCancellationRequest,
  CancelledCount,
  UnfinishedJobs,
} from '../../services/api/generated/types.gen';
import { zCancelledCount, zUnfinishedJobs } from '../../services/api/generated/zod.gen';
import { baseApi } from './base-api';

export type JobParticipant = { client_id: string } | { worker_id: string };

const unfinishedJobsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUnfinishedJobs: build.query<UnfinishedJobs, JobParticipant>({
      query: params => ({ path: '/unfinished-jobs', params, schema: zUnfinishedJobs }),
      providesTags: ['job', 'series'],
    }),
    cancelFutureJobs: build.mutation<CancelledCount, BulkCancellationRequest>({
      query: body => ({
        method: 'POST',
        path: '/unfinished-jobs/cancel',
        body,
        schema: zCancelledCount,
      }),
      invalidatesTags: ['job'],
    }),
  }),
});

export const { useGetUnfinishedJobsQuery, useCancelFutureJobsMutation } = unfinishedJobsApi;
