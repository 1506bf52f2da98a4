import type { JobSummary } from '../services/api/generated/types.gen';
import { type DisplayStatus, getDisplayStatus } from './display-status';
import { addMinutes, MINUTE_MS } from './time';

/** Groups that need the coordinator come first. */
const GROUP_ORDER: DisplayStatus[] = [
  'late',
  'overdue',
  'missed',
  'in_progress',
  'scheduled',
  'attended_late',
  'completed',
  'cancelled',
];

/** A visit that is open this long after its end is a forgotten check-out, not a cause of delay. */
const MAX_OVERRUN_MINUTES = 12 * 60;

export type JobFilter = 'late' | 'flagged' | 'in_progress' | 'completed';

export type JobCounts = Record<JobFilter | 'missed' | 'booked', number>;

export interface JobGroup {
  status: DisplayStatus;
  jobs: JobSummary[];
}

export function groupJobsByStatus(jobs: JobSummary[], nowMs: number): JobGroup[] {
  const statuses = jobs.map(job => getDisplayStatus(job, nowMs));
  return GROUP_ORDER.map(status => ({
    status,
    jobs: jobs.filter((_, index) => statuses[index] === status),
  })).filter(group => group.jobs.length > 0);
}

export function filterJobGroups(groups: JobGroup[], filter: JobFilter | null): JobGroup[] {
  switch (filter) {
    case null:
      return groups;
    case 'flagged':
      return groups
        .map(group => ({ ...group, jobs: group.jobs.filter(job => job.is_flagged) }))
        .filter(group => group.jobs.length > 0);
    case 'completed':
      return groups.filter(({ status }) => status === 'completed' || status === 'attended_late');
    default:
      return groups.filter(({ status }) => status === filter);
  }
}

function sumGroupSizes(groups: JobGroup[]): number {
  return groups.reduce((jobCount, group) => jobCount + group.jobs.length, 0);
}

export function countJobs(groups: JobGroup[]): JobCounts {
  return {
    late: sumGroupSizes(filterJobGroups(groups, 'late')),
    flagged: sumGroupSizes(filterJobGroups(groups, 'flagged')),
    in_progress: sumGroupSizes(filterJobGroups(groups, 'in_progress')),
    completed: sumGroupSizes(filterJobGroups(groups, 'completed')),
    missed: sumGroupSizes(groups.filter(({ status }) => status === 'missed')),
    booked: sumGroupSizes(groups.filter(({ status }) => status !== 'cancelled')),
  };
}

/** Whole minutes since a late job's start or an overdue visit's end. Otherwise undefined. */
export function getDelayMinutes(job: JobSummary, nowMs: number): number | undefined {
  const status = getDisplayStatus(job, nowMs);
  if (status !== 'late' && status !== 'overdue') {
    return undefined;
  }
  const dueTime = status === 'late' ? job.scheduled_start : job.scheduled_end;
  return Math.floor((nowMs - Date.parse(dueTime)) / MINUTE_MS);
}

/** Returns the open visit that keeps the worker from `lateJob`. `jobs` is ordered by start. */
export function findEarlierOpenVisit(
  lateJob: JobSummary,
  jobs: JobSummary[],
): JobSummary | undefined {
  const lateStartMs = Date.parse(lateJob.scheduled_start);
  return jobs
    .filter(
      job =>
        job.worker_id === lateJob.worker_id &&
        job.attendance_status === 'checked_in' &&
        Date.parse(job.scheduled_start) < lateStartMs &&
        addMinutes(job.scheduled_end, MAX_OVERRUN_MINUTES) > lateStartMs,
    )
    .pop();
}
