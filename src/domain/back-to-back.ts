import type { Job } from '../services/api/generated/types.gen';
import type { DateRange } from './date-range';
import { calculateDistanceM, getConfirmedCoordinates } from './geofence';
import { addMinutes, MINUTE_MS } from './time';
import { findOpenVisit, findWorkerEvent, getMissedDeadlineMs } from './visit-actions';

const MAX_GAP_MS = 5 * MINUTE_MS;
const MAX_CLIENT_DISTANCE_M = 200;
const ON_TIME_TOLERANCE_MS = 30_000;
const CONFIRMATION_AFTER_END_MINUTES = 15;

/** How far before and after a visit the other jobs of its chain are kept. */
export const CHAIN_MARGIN_MINUTES = 12 * 60;

/** The switch from the open visit `job` to `nextJob`, due at `job.scheduled_end`. */
export interface TimedTransition {
  job: Job;
  nextJob: Job;
}

/** Only an `on_time` transition may carry a fix. */
export type TransitionTiming = 'not_due' | 'on_time' | 'late' | 'needs_confirmation';

function isSameLocation(first: Job, second: Job): boolean {
  if (first.client_id === second.client_id) {
    return true;
  }
  const origin = getConfirmedCoordinates(first.client);
  const destination = getConfirmedCoordinates(second.client);
  return (
    origin !== null &&
    destination !== null &&
    calculateDistanceM(origin, destination) <= MAX_CLIENT_DISTANCE_M
  );
}

/** Compares worker, times and location. Statuses are not considered. */
export function isBackToBack(first: Job, second: Job): boolean {
  const gapMs = Date.parse(second.scheduled_start) - Date.parse(first.scheduled_end);
  return (
    first.worker_id === second.worker_id &&
    gapMs >= 0 &&
    gapMs <= MAX_GAP_MS &&
    isSameLocation(first, second)
  );
}

/** A missed job qualifies: the server may have marked it while the phone was locked or offline. */
export function findNextChainedJob(job: Job, jobs: Job[]): Job | undefined {
  return jobs.find(
    candidate =>
      candidate.status !== 'cancelled' &&
      candidate.attendance_status === 'none' &&
      isBackToBack(job, candidate),
  );
}

/** Returns the job that a manual check-out of `job` at `nowMs` can start. */
export function findCheckOutChainJob(job: Job, jobs: Job[], nowMs: number): Job | undefined {
  const nextJob = findNextChainedJob(job, jobs);
  return nextJob && nowMs <= getMissedDeadlineMs(nextJob) ? nextJob : undefined;
}

/** Returns the open visit's timed transition, whether or not it is due. */
export function findTimedTransition(jobs: Job[], workerId: string): TimedTransition | undefined {
  const job = findOpenVisit(jobs);
  const checkIn = job && findWorkerEvent(job, workerId, 'check_in');
  if (!checkIn || Date.parse(checkIn.occurred_at) >= Date.parse(job.scheduled_end)) {
    return undefined;
  }
  const nextJob = findNextChainedJob(job, jobs);
  return nextJob && { job, nextJob };
}

/** Returns the range around each open visit in `jobs`, unless `scheduleRange` covers it. */
export function listOpenChainRanges(jobs: Job[], scheduleRange: DateRange): DateRange[] {
  return jobs
    .filter(job => job.attendance_status === 'checked_in')
    .map(job => ({
      from: new Date(addMinutes(job.scheduled_start, -CHAIN_MARGIN_MINUTES)).toISOString(),
      to: new Date(addMinutes(job.scheduled_end, CHAIN_MARGIN_MINUTES)).toISOString(),
    }))
    .filter(range => Date.parse(range.from) < Date.parse(scheduleRange.from));
}

export function getTransitionTiming(
  { job, nextJob }: TimedTransition,
  nowMs: number,
): TransitionTiming {
  const delayMs = nowMs - Date.parse(job.scheduled_end);
  if (delayMs < 0) {
    return 'not_due';
  }
  if (delayMs <= ON_TIME_TOLERANCE_MS) {
    return 'on_time';
  }
  return nowMs > addMinutes(nextJob.scheduled_end, CONFIRMATION_AFTER_END_MINUTES)
    ? 'needs_confirmation'
    : 'late';
}
