import type { Job } from '../services/api/generated/types.gen';
import { type DateRange, intersectsRange } from './date-range';
import { isFinalStatus } from './job-status';

export interface ScheduleChange {
  kind: 'added' | 'moved' | 'edited' | 'cancelled' | 'removed';
  /** For `removed`, the job as it was before the change. */
  job: Job;
}

function serializeInstructions({ client, tasks }: Job): string {
  const labels = tasks.map(task => task.label);
  return JSON.stringify([client.address, client.access_notes, client.care_notes, labels]);
}

function hasSameTimes(first: Job, second: Job): boolean {
  return (
    Date.parse(first.scheduled_start) === Date.parse(second.scheduled_start) &&
    Date.parse(first.scheduled_end) === Date.parse(second.scheduled_end)
  );
}

function findChange(previousJob: Job, job: Job | undefined): ScheduleChange | undefined {
  if (job === undefined || job.worker_id !== previousJob.worker_id) {
    return { kind: 'removed', job: previousJob };
  }
  if (job.status === 'cancelled') {
    return { kind: 'cancelled', job };
  }
  if (!hasSameTimes(previousJob, job)) {
    return { kind: 'moved', job };
  }
  const isEdited = serializeInstructions(previousJob) !== serializeInstructions(job);
  return isEdited ? { kind: 'edited', job } : undefined;
}

/**
 * Returns what the office changed in the unfinished jobs that are, or were, in `range`. The
 * worker's own records and a job becoming missed are not changes.
 */
export function findScheduleChanges(
  previousJobs: Job[],
  jobs: Job[],
  range: DateRange,
): ScheduleChange[] {
  const previousIds = new Set(previousJobs.map(job => job.id));
  const additions = jobs
    .filter(
      job => !previousIds.has(job.id) && job.status === 'scheduled' && intersectsRange(job, range),
    )
    .map((job): ScheduleChange => ({ kind: 'added', job }));
  const updates = previousJobs
    .filter(previousJob => !isFinalStatus(previousJob.status))
    .flatMap(previousJob => {
      const job = jobs.find(({ id }) => id === previousJob.id);
      const change = findChange(previousJob, job);
      return change && [previousJob, change.job].some(version => intersectsRange(version, range))
        ? [change]
        : [];
    });
  return [...additions, ...updates];
}
