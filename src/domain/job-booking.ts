import type { Job, JobSummary } from '../services/api/generated/types.gen';
import { intersectsRange, type JobInterval } from './date-range';
import { isFinalStatus, type JobProgress } from './job-status';
import { MINUTE_MS } from './time';

export const MIN_JOB_MINUTES = 15;
export const MAX_JOB_MINUTES = 12 * 60;

export function getScheduledMinutes({ scheduled_start, scheduled_end }: JobInterval): number {
  return (Date.parse(scheduled_end) - Date.parse(scheduled_start)) / MINUTE_MS;
}

export function hasValidDuration(interval: JobInterval): boolean {
  const minutes = getScheduledMinutes(interval);
  return minutes >= MIN_JOB_MINUTES && minutes <= MAX_JOB_MINUTES;
}

/** Returns the first of one worker's `jobs` that prevents booking `interval` for `bookedJobId`. */
export function findConflictingJob(
  jobs: readonly JobSummary[],
  interval: JobInterval,
  bookedJobId?: string,
): JobSummary | undefined {
  const range = { from: interval.scheduled_start, to: interval.scheduled_end };
  return jobs.find(
    job => job.id !== bookedJobId && !isFinalStatus(job.status) && intersectsRange(job, range),
  );
}

export function isUnstartedJob(job: JobProgress): boolean {
  return job.status === 'scheduled' && job.attendance_status === 'none';
}

/** A former assignee's event or correction leaves both statuses of `job` unchanged. */
export function isEditableJob(job: JobProgress & Pick<Job, 'events' | 'notes'>): boolean {
  return (
    isUnstartedJob(job) &&
    job.events.length === 0 &&
    job.notes.every(note => note.correction === null)
  );
}
