import type { ProjectedJob } from '../domain/outbox-projection';
import { useAppSelector } from '../redux/hooks';
import { selectJob } from '../redux/jobs/job-selectors';
import { loadJob } from '../redux/jobs/job-thunks';
import { type LoadStatus, useSubscription } from './useSubscription';

interface JobResult extends LoadStatus {
  job: ProjectedJob | undefined;
  /** The job was deleted, or the user may no longer see it. */
  isNotFound: boolean;
}

/**
 * One live job for either role, with the outbox applied. Exactly one of `job`, `isLoading`,
 * `error` and `isNotFound` is set.
 */
export function useJob(jobId: string): JobResult {
  const job = useAppSelector(state => selectJob(state, jobId));
  const { isLoading, error, refetch } = useSubscription('job', jobId, loadJob);

  return job
    ? { job, isLoading: false, error: undefined, isNotFound: false, refetch }
    : { job, isLoading, error, isNotFound: !isLoading && !error, refetch };
}
