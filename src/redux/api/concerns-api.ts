import type { Job, NoteTextRequest, OpenConcern } from '../../services/api/generated/types.gen';
import { zJob, zOpenConcernList } from '../../services/api/generated/zod.gen';
import { buildPageRequest, type Page } from '../../services/api/pagination';
import { storeJobReply } from '../jobs/store-job-reply';
import { baseApi, PAGED_QUERY_OPTIONS } from './base-api';

export const concernsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listConcerns: build.infiniteQuery<Page<OpenConcern>, void, string | null>({
      infiniteQueryOptions: PAGED_QUERY_OPTIONS,
      query: ({ pageParam }) =>
        buildPageRequest({ path: '/concerns', schema: zOpenConcernList }, pageParam),
      providesTags: ['concern'],
    }),
    resolveConcern: build.mutation<Job, NoteTextRequest & { concernId: string }>({
      query: ({ concernId, ...body }) => ({
        method: 'POST',
        path: `/concerns/${concernId}/resolve`,
        body,
        schema: zJob,
      }),
      onQueryStarted: storeJobReply,
      invalidatesTags: ['concern'],
    }),
  }),
});

export const { useListConcernsInfiniteQuery, useResolveConcernMutation } = concernsApi;
