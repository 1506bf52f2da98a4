import { z } from 'zod';

import type { Thread, UnreadCount } from '../../services/api/generated/types.gen';
import { zThreadList, zUnreadCount } from '../../services/api/generated/zod.gen';
import { buildPageRequest, type Page } from '../../services/api/pagination';
import { baseApi, PAGED_QUERY_OPTIONS } from './base-api';

const threadsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listThreads: build.infiniteQuery<Page<Thread>, { search: string }, string | null>({
      infiniteQueryOptions: PAGED_QUERY_OPTIONS,
      query: ({ queryArg, pageParam }) =>
        buildPageRequest({ path: '/threads', params: queryArg, schema: zThreadList }, pageParam),
      providesTags: ['message', 'worker'],
    }),
    getUnreadCount: build.query<UnreadCount, void>({
      query: () => ({ path: '/threads/unread', schema: zUnreadCount }),
      providesTags: ['message', 'worker'],
    }),
    markThreadRead: build.mutation<unknown, { workerId: string; messageId: string }>({
      query: ({ workerId, messageId }) => ({
        method: 'POST',
        path: `/threads/${workerId}/read`,
        body: { message_id: messageId },
        schema: z.unknown(),
      }),
      invalidatesTags: ['message'],
    }),
  }),
});

export const { useListThreadsInfiniteQuery, useGetUnreadCountQuery, useMarkThreadReadMutation } =
  threadsApi;
