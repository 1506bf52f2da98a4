import { z } from 'zod';

import type {
  Worker,
  WorkerRequest,
  PatchedWorkerRequest,
} from '../../services/api/generated/types.gen';
import { zWorker, zWorkerList } from '../../services/api/generated/zod.gen';
import { buildPageRequest, type Page } from '../../services/api/pagination';
import { baseApi, PAGED_QUERY_OPTIONS } from './base-api';

type WorkerFilter = { search?: string; active?: boolean; role?: Worker['role'] };

const workersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listWorkers: build.infiniteQuery<Page<Worker>, WorkerFilter, string | null>({
      infiniteQueryOptions: PAGED_QUERY_OPTIONS,
      query: ({ queryArg, pageParam }) =>
        buildPageRequest({ path: '/workers', params: queryArg, schema: zWorkerList }, pageParam),
      providesTags: ['worker'],
    }),
    getWorker: build.query<Worker, string>({
      query: workerId => ({ path: `/workers/${workerId}`, schema: zWorker }),
      providesTags: ['worker'],
    }),
    createWorker: build.mutation<Worker, WorkerRequest>({
      query: body => ({ method: 'POST', path: '/workers', body, schema: zWorker }),
      invalidatesTags: ['worker'],
    }),
    updateWorker: build.mutation<Worker, { workerId: string; changes: PatchedWorkerRequest }>({
      query: ({ workerId, changes }) => ({
        method: 'PATCH',
        path: `/workers/${workerId}`,
        body: changes,
        schema: zWorker,
      }),
      invalidatesTags: ['worker'],
    }),
    resendInvitation: build.mutation<unknown, string>({
      query: workerId => ({
        method: 'POST',
        path: `/workers/${workerId}/invitation`,
        schema: z.unknown(),
      }),
    }),
  }),
});

export const {
  useListWorkersInfiniteQuery,
  useGetWorkerQuery,
  useCreateWorkerMutation,
  useUpdateWorkerMutation,
  useResendInvitationMutation,
} = workersApi;
