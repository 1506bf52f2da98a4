import type { DateRange } from '../../domain/date-range';
import type {
  AcceptanceResult,
  EventReviewRequest,
  ExceptionCounts,
  FlaggedEvent,
  Review,
} from '../../services/api/generated/types.gen';
import {
  zAcceptanceResult,
  zExceptionCounts,
  zFlaggedEvent,
  zFlaggedEventList,
} from '../../services/api/generated/zod.gen';
import { buildPageRequest, type Page } from '../../services/api/pagination';
import { baseApi, PAGED_QUERY_OPTIONS } from './base-api';

export type ReviewStatus = Exclude<Review, 'none'>;

type ExceptionFilter = Partial<DateRange> & { review: ReviewStatus };

const exceptionsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listExceptions: build.infiniteQuery<Page<FlaggedEvent>, ExceptionFilter, string | null>({
      infiniteQueryOptions: PAGED_QUERY_OPTIONS,
      query: ({ queryArg, pageParam }) =>
        buildPageRequest(
          { path: '/exceptions', params: queryArg, schema: zFlaggedEventList },
          pageParam,
        ),
      providesTags: ['exception'],
    }),
    getExceptionCounts: build.query<ExceptionCounts, Partial<DateRange>>({
      query: params => ({ path: '/exceptions/counts', params, schema: zExceptionCounts }),
      providesTags: ['exception'],
    }),
    reviewEvent: build.mutation<FlaggedEvent, EventReviewRequest & { eventId: string }>({
      query: ({ eventId, ...body }) => ({
        method: 'POST',
        path: `/events/${eventId}/review`,
        body,
        schema: zFlaggedEvent,
      }),
      invalidatesTags: ['exception', 'job'],
    }),
    acceptExceptions: build.mutation<AcceptanceResult, string[]>({
      query: ids => ({
        method: 'POST',
        path: '/exceptions/accept',
        body: { ids },
        schema: zAcceptanceResult,
      }),
      invalidatesTags: ['exception', 'job'],
    }),
  }),
});

export const {
  useListExceptionsInfiniteQuery,
  useGetExceptionCountsQuery,
  useReviewEventMutation,
  useAcceptExceptionsMutation,
} = exceptionsApi;
