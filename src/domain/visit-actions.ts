import type { Job, VisitEvent } from '../services/api/generated/types.gen';
import { isFinalStatus } from './job-status';
import { addMinutes } from './time';

const CHECK_IN_OPENS_BEFORE_START_MINUTES = 30;
const MISSED_AFTER_END_MINUTES = 60;
const CHECK_OUT_REMINDER_DELAY_MINUTES = 15;

export type VisitAction =
  | { type: 'check_in' | 'check_out' | 'finish_tasks' | 'none' }
  | { type: 'not_open_yet'; opensAtMs: number }
  | { type: 'other_visit_open'; openVisit: Job };

interface PrimaryAction {
  type: 'check_in' | 'check_out' | 'open_job';
  job: Job;
}

export function findOpenVisit<Row extends Job>(jobs: Row[]): Row | undefined {
  return jobs.find(job => job.attendance_status === 'checked_in');
}

/** A reassigned job also holds other workers' events. The first event of each kind counts. */
export function findWorkerEvent<Event extends VisitEvent>(
  job: { events: Event[] },
  workerId: string,
  kind: VisitEvent['kind'],
): Event | undefined {
  return job.events.find(event => event.worker_id === workerId && event.kind === kind);
}

/** Returns the jobs from which the worker was chained into `job`, earliest first. */
export function listChainPredecessors<Row extends Job>(job: Job, jobs: Row[]): Row[] {
  const otherJobs = jobs.filter(({ id }) => id !== job.id);
  const previousJob = otherJobs.find(({ id }) => id === job.chained_from);
  return previousJob ? [...listChainPredecessors(previousJob, otherJobs), previousJob] : [];
}

/** True while `job` is checked out but its chain is not: its pending tasks are still editable. */
export function isInOpenChain(job: Job, jobs: Job[]): boolean {
  const openVisit = findOpenVisit(jobs);
  return (
    openVisit !== undefined &&
    listChainPredecessors(openVisit, jobs).some(({ id }) => id === job.id)
  );
}

/** A check-out locks each task that has a result, also while the job's chain is open. */
export function isTaskLocked(job: Job, taskId: string): boolean {
  const hasResult = job.tasks.some(task => task.id === taskId && task.result !== 'pending');
  return hasResult && job.attendance_status === 'checked_out';
}

export function countPendingTasks(tasks: Job['tasks']): number {
  return tasks.filter(task => task.result === 'pending').length;
}

/** Returns the time after which the server marks an unattended `job` as missed. */
export function getMissedDeadlineMs(job: Job): number {
  return addMinutes(job.scheduled_end, MISSED_AFTER_END_MINUTES);
}

/** The delay runs from the check-in instead if that is later than the scheduled end. */
export function getCheckOutReminderTimeMs(job: Job, workerId: string): number {
  const checkedInAt = findWorkerEvent(job, workerId, 'check_in')?.occurred_at ?? job.scheduled_end;
  return Math.max(
    addMinutes(job.scheduled_end, CHECK_OUT_REMINDER_DELAY_MINUTES),
    addMinutes(checkedInAt, CHECK_OUT_REMINDER_DELAY_MINUTES),
  );
}

/** A worker can arrive after the job was marked missed. The server flags that check-in. */
function isMissedToday(job: Job, nowMs: number): boolean {
  const dayStartMs = new Date(nowMs).setHours(0, 0, 0, 0);
  return job.status === 'missed' && Date.parse(job.scheduled_end) > dayStartMs;
}

/** Returns what the worker can do with `job`, or why not. `jobs` is their whole schedule. */
export function getVisitAction(job: Job, jobs: Job[], nowMs: number): VisitAction {
  if (job.attendance_status === 'checked_in') {
    return { type: 'check_out' };
  }
  if (job.attendance_status === 'checked_out') {
    const hasEditableTasks = countPendingTasks(job.tasks) > 0 && isInOpenChain(job, jobs);
    return { type: hasEditableTasks ? 'finish_tasks' : 'none' };
  }
  if (isFinalStatus(job.status) && !isMissedToday(job, nowMs)) {
    return { type: 'none' };
  }
  const opensAtMs = addMinutes(job.scheduled_start, -CHECK_IN_OPENS_BEFORE_START_MINUTES);
  if (nowMs < opensAtMs) {
    return { type: 'not_open_yet', opensAtMs };
  }
  const openVisit = findOpenVisit(jobs);
  return openVisit ? { type: 'other_visit_open', openVisit } : { type: 'check_in' };
}

/** Returns the action of the tab bar's centre button. `jobs` is sorted by start time. */
export function getPrimaryAction(jobs: Job[], nowMs: number): PrimaryAction | null {
  const openVisit = findOpenVisit(jobs);
  if (openVisit) {
    return { type: 'check_out', job: openVisit };
  }
  const dueJobs = jobs.filter(
    job =>
      job.status !== 'missed' &&
      getVisitAction(job, jobs, nowMs).type === 'check_in' &&
      nowMs <= getMissedDeadlineMs(job),
  );
  // A job that ended unattended was probably skipped, so a current job takes precedence.
  const dueJob = dueJobs.find(job => nowMs < Date.parse(job.scheduled_end)) ?? dueJobs.at(-1);
  if (dueJob) {
    return { type: 'check_in', job: dueJob };
  }
  const nextJob = jobs.find(job => getVisitAction(job, jobs, nowMs).type === 'not_open_yet');
  return nextJob ? { type: 'open_job', job: nextJob } : null;
}
