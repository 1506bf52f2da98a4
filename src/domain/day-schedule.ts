import type { Job } from '../services/api/generated/types.gen';
import { isBackToBack } from './back-to-back';
import { type DateRange, intersectsRange, isOpenOrInRange } from './date-range';
import { calculateDistanceM, getConfirmedCoordinates } from './geofence';
import { isFinalStatus } from './job-status';

type JobPhase = 'active' | 'upcoming' | 'finished';

/** Attendance outranks status, because a worker can be checked in to a missed or cancelled job. */
export function getJobPhase(job: Job): JobPhase {
  if (job.attendance_status === 'checked_in') {
    return 'active';
  }
  return job.attendance_status === 'checked_out' || isFinalStatus(job.status)
    ? 'finished'
    : 'upcoming';
}

/** A job that was reassigned stays with a former assignee only if they attended it. */
export function isJobOfWorker(job: Job, workerId: string | undefined): boolean {
  return job.worker_id === workerId || job.attendance_status !== 'none';
}

/** Today's list also holds the open visits of other dates. */
export function listDayJobs<Row extends Job>(
  jobs: Row[],
  dayRange: DateRange,
  { isToday }: { isToday: boolean },
): Row[] {
  const isListed = isToday ? isOpenOrInRange : intersectsRange;
  return jobs.filter(job => isListed(job, dayRange));
}

export function excludeCancelledJobs<Row extends Job>(jobs: Row[]): Row[] {
  return jobs.filter(job => job.status !== 'cancelled');
}

/** Returns the index of the open visit, else of the first upcoming job, else -1. */
export function findCurrentJobIndex(dayJobs: Job[]): number {
  const phases = dayJobs.map(getJobPhase);
  return phases.indexOf(phases.includes('active') ? 'active' : 'upcoming');
}

/** True for both jobs of a back-to-back pair, unless one of them is cancelled. */
export function hasBackToBackJob(job: Job, jobs: Job[]): boolean {
  return (
    job.status !== 'cancelled' &&
    excludeCancelledJobs(jobs).some(other => isBackToBack(job, other) || isBackToBack(other, job))
  );
}

/**
 * Returns the straight-line distance from `job` to the next one in `dayJobs`. Null if that journey
 * is over, needs no travel, or lacks confirmed coordinates.
 */
export function getDistanceToNextJobM(job: Job, dayJobs: Job[]): number | null {
  const [nextJob] = excludeCancelledJobs(dayJobs.slice(dayJobs.indexOf(job) + 1));
  if (job.status === 'cancelled' || !nextJob || getJobPhase(nextJob) !== 'upcoming') {
    return null;
  }
  const origin = getConfirmedCoordinates(job.client);
  const destination = getConfirmedCoordinates(nextJob.client);
  if (origin === null || destination === null || isBackToBack(job, nextJob)) {
    return null;
  }
  const distanceM = calculateDistanceM(origin, destination);
  return distanceM > 0 ? distanceM : null;
}
