import { compareByStart } from '../../src/domain/date-range';
import { isUnderReview } from '../../src/domain/event-review';
import { findWorkerEvent } from '../../src/domain/visit-actions';
import type { Job, JobSummary } from '../../src/services/api/generated/types.gen';
import { advanceJobVersion } from '../testing/job-updates';
import { canAccessWorker, getRow, type Organisation, type RouteContext } from './route';

export function listVisibleJobs({ organisation, profile }: RouteContext): Job[] {
  return organisation.jobs
    .filter(job => canAccessWorker(profile, job.worker_id))
    .sort(compareByStart);
}

/** Inserts or replaces `job`, and notifies its current and previous worker. */
export function saveJob({ organisation, publishChange }: RouteContext, job: Job): Job {
  const previousJob = organisation.jobs.find(({ id }) => id === job.id) ?? job;
  const savedJob = advanceJobVersion(job);
  organisation.jobs = [...organisation.jobs.filter(({ id }) => id !== job.id), savedJob];
  publishChange('job', job.id, [job.worker_id, previousJob.worker_id]);
  return savedJob;
}

export function summarizeJob(organisation: Organisation, job: Job): JobSummary {
  return {
    ...job,
    client_name: job.client.name,
    suburb: job.client.suburb,
    worker_phone: getRow(organisation.profiles, job.worker_id).phone,
    checked_in_at: findWorkerEvent(job, job.worker_id, 'check_in')?.occurred_at ?? null,
    checked_out_at: findWorkerEvent(job, job.worker_id, 'check_out')?.occurred_at ?? null,
    is_flagged: job.events.some(isUnderReview),
  };
}
