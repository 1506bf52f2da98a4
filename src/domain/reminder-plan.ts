import type { Job } from '../services/api/generated/types.gen';
import { findNextChainedJob } from './back-to-back';
import { isUnstartedJob } from './job-booking';
import { addMinutes } from './time';
import { findOpenVisit, getCheckOutReminderTimeMs } from './visit-actions';

const JOB_REMINDER_LEAD_MINUTES = 15;
/** Android holds at most 50 scheduled notifications for an app, and iOS 64. */
export const MAX_FUTURE_REMINDER_COUNT = 40;

export interface Reminder {
  kind: 'job_start' | 'transition' | 'check_out';
  /** For a transition, the job that starts. */
  job: Job;
  timeMs: number;
}

interface ReminderPlanInput {
  jobs: Job[];
  workerId: string;
  /** Whether the open visit switches to its back-to-back job at its scheduled end. */
  hasTimedTransition: boolean;
  nowMs: number;
}

function planJobStarts(jobs: Job[]): Reminder[] {
  return jobs.filter(isUnstartedJob).map(job => ({
    kind: 'job_start',
    job,
    timeMs: addMinutes(job.scheduled_start, -JOB_REMINDER_LEAD_MINUTES),
  }));
}

/** Covers the whole chain from `job`, because the app cannot plan again while it is suspended. */
function planVisitEnd(job: Job, input: ReminderPlanInput): Reminder[] {
  const nextJob = input.hasTimedTransition ? findNextChainedJob(job, input.jobs) : undefined;
  if (nextJob === undefined) {
    return [{ kind: 'check_out', job, timeMs: getCheckOutReminderTimeMs(job, input.workerId) }];
  }
  return [
    { kind: 'transition', job: nextJob, timeMs: Date.parse(job.scheduled_end) },
    ...planVisitEnd(nextJob, input),
  ];
}

/** Returns the reminders that apply, by time. A past one stays until its cause is resolved. */
export function planReminders(input: ReminderPlanInput): Reminder[] {
  const openVisit = findOpenVisit(input.jobs);
  const reminders = [
    ...planJobStarts(input.jobs),
    ...(openVisit ? planVisitEnd(openVisit, input) : []),
  ].sort((first, second) => first.timeMs - second.timeMs);
  const pastCount = reminders.filter(({ timeMs }) => timeMs <= input.nowMs).length;
  return reminders.slice(0, pastCount + MAX_FUTURE_REMINDER_COUNT);
}
