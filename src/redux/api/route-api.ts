import type { LocationFix } from '../../domain/coordinates';
import type { Route } from '../../services/api/generated/types.gen';
import { zRoute } from '../../services/api/generated/zod.gen';
import { baseApi } from './base-api';

const routeApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // The whole fix is the cache key, so each new reading requests a new route.
    findJobRoute: build.query<Route, { jobId: string; fix: LocationFix }>({
      query: ({ jobId, fix: { lat, lng } }) => ({
        method: 'POST',
        path: `/jobs/${jobId}/route`,
        body: { lat, lng },
        schema: zRoute,
      }),
      providesTags: ['job'],
    }),
  }),
});

export const { useFindJobRouteQuery } = routeApi;
