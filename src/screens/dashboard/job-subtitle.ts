import type { DisplayStatus } from '../../domain/display-status';
import { i18n } from '../../i18n/i18n';
import type { JobSummary } from '../../services/api/generated/types.gen';
import { toCalendarDate } from '../../services/format/calendar';
import type { Formatters } from '../../services/format/formatters';

const t = i18n.getFixedT(null, 'dashboard');

/** "9:02 am", with the date when `time` is not on `today`. */
export function formatJobTime(time: string, today: string, formatters: Formatters): string {
  const timeText = formatters.formatTime(time);
  return toCalendarDate(time) === today
    ? timeText
    : i18n.t('format.dayAndTime', { day: formatters.formatDate(time, today), time: timeText });
}

/** The worker and the recorded times, or the scheduled times of a job with no visit. */
export function getJobSubtitle(
  job: JobSummary,
  status: DisplayStatus,
  today: string,
  formatters: Formatters,
): string {
  const { worker_name: worker, checked_in_at: checkInTime, checked_out_at: checkOutTime } = job;
  if (checkInTime !== null && checkOutTime !== null) {
    return t('job.times', { worker, times: formatters.formatTimeRange(checkInTime, checkOutTime) });
  }
  if (checkInTime !== null) {
    return t('job.since', { worker, time: formatJobTime(checkInTime, today, formatters) });
  }
  if (checkOutTime !== null) {
    return t('job.checkedOut', { worker, time: formatJobTime(checkOutTime, today, formatters) });
  }
  if (status === 'late') {
    return t('job.due', { worker, time: formatJobTime(job.scheduled_start, today, formatters) });
  }
  const times = formatters.formatTimeRange(job.scheduled_start, job.scheduled_end);
  return t('job.times', { worker, times });
}
