import { findConflictingJob, hasValidDuration } from '../../../domain/job-booking';
import { useListJobSummariesQuery } from '../../../redux/api/jobs-api';
import type { JobSummary } from '../../../services/api/generated/types.gen';
import type { JobFormValues } from '../../../services/jobs/job-form-values';
import { toJobInterval } from '../../../services/jobs/job-times';

/**
 * Returns the worker's job that overlaps `values`, kept live. The server is authoritative: a
 * save that it refuses refetches this query.
 */
export function useConflictingJob(values: JobFormValues, jobId?: string): JobSummary | undefined {
  const interval = toJobInterval(values);
  const { currentData: jobs = [] } = useListJobSummariesQuery(
    { worker_id: values.worker_id, from: interval.scheduled_start, to: interval.scheduled_end },
    { skip: values.worker_id === '' || !hasValidDuration(interval) },
  );

  return findConflictingJob(jobs, interval, jobId);
}
