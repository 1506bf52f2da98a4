import { z } from 'zod';

import type { DateRange } from '../../domain/date-range';
import { toAppError } from '../../services/api/app-error';
import type {
  Job,
  JobSummary,
  JobWriteRequest,
  PatchedJobUpdateRequest,
} from '../../services/api/generated/types.gen';
import { zJob } from '../../services/api/generated/zod.gen';
import { fetchSummaries } from '../job-summaries/job-summary-thunks';
import { storeJobReply } from '../jobs/store-job-reply';
import type { ThunkServices } from '../thunk-services';
import { baseApi } from './base-api';

type JobSummaryFilter = DateRange & { worker_id?: string; client_id?: string };

const jobsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listJobSummaries: build.query<JobSummary[], JobSummaryFilter>({
      queryFn: (filter, { extra }) =>
        fetchSummaries((extra as ThunkServices).sessions.getSession().api, filter).then(
          data => ({ data }),
          error => ({ error: toAppError(error) }),
        ),
      providesTags: ['job'],
    }),
    createJob: build.mutation<Job, JobWriteRequest>({
      query: body => ({ method: 'POST', path: '/jobs', body, schema: zJob }),
      invalidatesTags: ['job'],
    }),
    updateJob: build.mutation<Job, { jobId: string; changes: PatchedJobUpdateRequest }>({
      query: ({ jobId, changes }) => ({
        method: 'PATCH',
        path: `/jobs/${jobId}`,
        body: changes,
        schema: zJob,
      }),
      onQueryStarted: storeJobReply,
      invalidatesTags: ['job'],
    }),
    cancelJob: build.mutation<Job, { jobId: string; reason: string }>({
      query: ({ jobId, reason }) => ({
        method: 'POST',
        path: `/jobs/${jobId}/cancel`,
        body: { cancellation_reason: reason },
        schema: zJob,
      }),
      onQueryStarted: storeJobReply,
      invalidatesTags: ['job'],
    }),
    deleteJob: build.mutation<unknown, string>({
      query: jobId => ({ method: 'DELETE', path: `/jobs/${jobId}`, schema: z.unknown() }),
      invalidatesTags: ['job'],
    }),
  }),
});

export const {
  useListJobSummariesQuery,
  useCreateJobMutation,
  useUpdateJobMutation,
  useCancelJobMutation,
  useDeleteJobMutation,
} = jobsApi;
