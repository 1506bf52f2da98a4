import type { UnknownAction } from '@reduxjs/toolkit';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import { type AppError, toAppError } from '../../services/api/app-error';
import type { ApiRequest } from '../../services/api/http-client';
import type { Page } from '../../services/api/pagination';
import { LIVE_TOPICS } from '../../services/live/live-frame';
import type { ThunkServices } from '../thunk-services';

const sendQuery: BaseQueryFn<ApiRequest<unknown>, unknown, AppError> = async (
  request,
  { extra },
) => {
  try {
    return { data: await (extra as ThunkServices).sessions.getSession().api.sendRequest(request) };
  } catch (error) {
    return { error: toAppError(error) };
  }
};

/**
 * Server data that is not needed offline. Each area adds its endpoints with `injectEndpoints`.
 * The tags are the live topics: a frame invalidates its topic, and a reconnect or a resume
 * invalidates all of them.
 */
export const baseApi = createApi({
  baseQuery: sendQuery,
  tagTypes: LIVE_TOPICS,
  endpoints: () => ({}),
});

/** For `build.infiniteQuery`. The page parameter is the previous page's `next` URL. */
export const PAGED_QUERY_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.next,
};

export function isFulfilledMutation(action: UnknownAction): boolean {
  return action.type === `${baseApi.reducerPath}/executeMutation/fulfilled`;
}
