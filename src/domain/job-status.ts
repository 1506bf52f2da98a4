import type { Job, VisitEvent } from '../services/api/generated/types.gen';

export type JobProgress = Pick<Job, 'status' | 'attendance_status'>;

export function isFinalStatus(status: Job['status']): boolean {
  return status === 'completed' || status === 'missed' || status === 'cancelled';
}

function getNextStatus(job: JobProgress, kind: VisitEvent['kind']): Job['status'] {
  if (isFinalStatus(job.status)) {
    return job.status;
  }
  if (kind === 'check_in') {
    return job.attendance_status === 'checked_out' ? 'completed' : 'in_progress';
  }
  return job.attendance_status === 'checked_in' ? 'completed' : job.status;
}

/** Returns the progress of `job` after its assignee records an event of `kind`. */
export function applyEventToStatus(job: JobProgress, kind: VisitEvent['kind']): JobProgress {
  const isClosed = kind === 'check_out' || job.attendance_status === 'checked_out';
  return {
    status: getNextStatus(job, kind),
    attendance_status: isClosed ? 'checked_out' : 'checked_in',
  };
}
