import type { Job } from '../services/api/generated/types.gen';

/** A half-open interval of ISO 8601 instants, in the form of the API's `from` and `to`. */
export type DateRange = { from: string; to: string };

export type JobInterval = Pick<Job, 'scheduled_start' | 'scheduled_end'>;

export function intersectsRange(job: JobInterval, range: DateRange): boolean {
  return (
    Date.parse(job.scheduled_start) < Date.parse(range.to) &&
    Date.parse(job.scheduled_end) > Date.parse(range.from)
  );
}

/** An open visit is listed whatever its date. */
export function isOpenOrInRange(
  job: JobInterval & Pick<Job, 'attendance_status'>,
  range: DateRange,
): boolean {
  return job.attendance_status === 'checked_in' || intersectsRange(job, range);
}

export function compareByStart(first: JobInterval, second: JobInterval): number {
  return Date.parse(first.scheduled_start) - Date.parse(second.scheduled_start);
}
