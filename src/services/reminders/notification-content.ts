import type { LocalNotification } from '../../device/notifier';
import { getMessageNotificationId } from '../../domain/messages';
import type { Reminder } from '../../domain/reminder-plan';
import type { ScheduleChange } from '../../domain/schedule-changes';
import { i18n } from '../../i18n/i18n';
import type { Job, Message } from '../api/generated/types.gen';
import type { Formatters } from '../format/formatters';

// Notifications appear on the lock screen, so none holds client details or a message's text.

const HOME_URL = 'doorstep://home';

const t = i18n.getFixedT(null, 'notifications');

function getJobUrl(job: Job): string {
  return `doorstep://jobs/${job.id}`;
}

function formatJobTimes(job: Job, formatters: Formatters): Record<'start' | 'end', string> {
  return {
    start: formatters.formatTime(job.scheduled_start),
    end: formatters.formatTime(job.scheduled_end),
  };
}

export function buildReminderNotification(
  { kind, job, timeMs }: Reminder,
  formatters: Formatters,
): LocalNotification {
  const times = formatJobTimes(job, formatters);
  return {
    // The system lists only the ids of scheduled notifications, so a new time needs a new id.
    id: `${kind}:${job.id}:${timeMs}`,
    channel: 'reminders',
    title: t(`reminders.${kind}.title`, times),
    body: t(`reminders.${kind}.body`, times),
    url: getJobUrl(job),
  };
}

/** Returns one notification for all of `changes`, or undefined if there are none. */
export function buildScheduleNotification(
  changes: ScheduleChange[],
  formatters: Formatters,
): LocalNotification | undefined {
  const [change] = changes;
  if (change === undefined) {
    return undefined;
  }
  const kind = changes.length === 1 ? change.kind : 'multiple';
  const { job } = change;
  const values = {
    ...formatJobTimes(job, formatters),
    dayAndTimeRange: formatters.formatDayAndTimeRange(job.scheduled_start, job.scheduled_end),
    jobCount: changes.length,
  };
  return {
    id: `schedule_change:${job.id}`,
    channel: 'updates',
    title: t(`scheduleChanges.${kind}.title`),
    body: t(`scheduleChanges.${kind}.body`, values),
    url: kind === 'multiple' || kind === 'removed' ? HOME_URL : getJobUrl(job),
  };
}

export function buildMessageNotification(message: Message): LocalNotification {
  return {
    id: getMessageNotificationId(message.thread_worker_id),
    channel: 'updates',
    title:
      message.sender_id === message.thread_worker_id
        ? t('message.fromWorker', { name: message.sender_name })
        : t('message.fromOffice'),
    body: t('message.body'),
    url: `doorstep://conversation/${message.thread_worker_id}`,
  };
}
