import type { LocationFix } from '../../src/domain/coordinates';
import type { Job } from '../../src/services/api/generated/types.gen';
import { DEFAULT_DEVICE_STATE } from '../fakes/fake-device-state';
import { offsetCoordinates } from '../fakes/offset-coordinates';
import { buildEvent, buildJob } from './api-builders';

/** Returns `clockTime` (`HH:mm` or `HH:mm:ss`) on a fixed local day, in epoch milliseconds. */
export function getTimeMs(clockTime: string): number {
  return new Date(`2027-01-11T${clockTime}`).getTime();
}

export function getTimestamp(clockTime: string): string {
  return new Date(getTimeMs(clockTime)).toISOString();
}

export function buildTimedJob(
  startTime: string,
  endTime: string,
  overrides: Partial<Job> = {},
): Job {
  return buildJob({
    scheduled_start: getTimestamp(startTime),
    scheduled_end: getTimestamp(endTime),
    ...overrides,
  });
}

/** By default the worker checked in at `startTime`. */
export function buildOpenVisit(
  startTime: string,
  endTime: string,
  overrides: Partial<Job> = {},
): Job {
  return buildTimedJob(startTime, endTime, {
    status: 'in_progress',
    attendance_status: 'checked_in',
    events: [buildEvent({ occurred_at: getTimestamp(startTime) })],
    ...overrides,
  });
}

/** A fix `distanceM` from the default client. */
export function buildFix(distanceM = 40, overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    ...offsetCoordinates(DEFAULT_DEVICE_STATE.mapClientCoordinates, distanceM),
    accuracyM: 8,
    timestampMs: Date.now(),
    isMocked: false,
    ...overrides,
  };
}
