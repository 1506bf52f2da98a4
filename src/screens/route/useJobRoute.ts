import { skipToken } from '@reduxjs/toolkit/query/react';

import { evaluateGeofence } from '../../domain/geofence';
import {
  getLocationOutcome,
  isPermissionDenied,
  type LocationReading,
} from '../../domain/location-outcome';
import { useFindJobRouteQuery } from '../../redux/api/route-api';
import { isConnectionError } from '../../services/api/app-error';
import type { Job, Route } from '../../services/api/generated/types.gen';

export type RouteState =
  | { type: 'locating' | 'no_permission' | 'no_fix' }
  | { type: 'arrived'; distanceM: number }
  | { type: 'route'; route: Route }
  | { type: 'straight_line'; distanceM: number; reason: 'loading' | 'offline' | 'failed' };

/** Requests a route for each new fix. The previous route stays while its successor loads. */
export function useJobRoute(job: Job, reading: LocationReading | null): RouteState {
  const fix = reading?.fix;
  const hasArrived = reading !== null && getLocationOutcome(reading, job.client) === 'inside';
  const { currentData, data, error, isFetching } = useFindJobRouteQuery(
    fix && !hasArrived ? { jobId: job.id, fix } : skipToken,
  );
  const distanceM = fix ? evaluateGeofence(fix, job.client)?.distanceM : undefined;

  if (reading === null) {
    return { type: 'locating' };
  }
  if (distanceM === undefined) {
    return { type: isPermissionDenied(reading.permission) ? 'no_permission' : 'no_fix' };
  }
  if (hasArrived) {
    return { type: 'arrived', distanceM };
  }
  const route = isFetching ? data : currentData;
  if (route !== undefined) {
    return { type: 'route', route };
  }
  const failure = isConnectionError(error) ? 'offline' : 'failed';
  return { type: 'straight_line', distanceM, reason: isFetching ? 'loading' : failure };
}
