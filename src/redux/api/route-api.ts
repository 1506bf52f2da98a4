import type { Coordinates } from '../../domain/coordinates';
import type { Route } from '../../services/api/generated/types.gen';
import { zRoute } from '../../services/api/generated/zod.gen';
import { baseApi } from './base-api';

const routeApi = baseApi.injectEndpoints({
  endpoints: build => ({
    findJobRoute: build.query<Route, { jobId: string; origin: Coordinates }>({
      query: ({ jobId, origin: { lat, lng } }) => ({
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
