import type { Job } from '../services/api/generated/types.gen';
import type { JobProgress } from './job-status';
import { addMinutes } from './time';

const LATE_AFTER_MINUTES = 15;
const OVERDUE_AFTER_MINUTES = 60;

export type DisplayStatus = Job['status'] | 'late' | 'overdue' | 'attended_late';

type TimedJob = JobProgress & Pick<Job, 'scheduled_start' | 'scheduled_end' | 'is_voided'>;

/**
 * Returns the status that a chip or a Dashboard group shows. Attendance outranks a final status,
 * because events can arrive after a job was marked missed or cancelled.
 */
export function getDisplayStatus(job: TimedJob, nowMs: number): DisplayStatus {
  if (job.is_voided) {
    return job.status === 'cancelled' ? 'cancelled' : 'missed';
  }
  if (job.attendance_status === 'checked_in') {
    return nowMs > addMinutes(job.scheduled_end, OVERDUE_AFTER_MINUTES) ? 'overdue' : 'in_progress';
  }
  if (job.attendance_status === 'checked_out') {
    return job.status === 'missed' ? 'attended_late' : 'completed';
  }
  const isLate = nowMs >= addMinutes(job.scheduled_start, LATE_AFTER_MINUTES);
  return job.status === 'scheduled' && isLate ? 'late' : job.status;
}
