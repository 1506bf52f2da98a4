import type { ProjectedJob } from '../domain/outbox-projection';
import { useAppSelector } from '../redux/hooks';
import { selectScheduleJobs } from '../redux/jobs/job-selectors';
import type { LoadStatus } from './useSubscription';
import { useSynchronize } from './useSynchronize';
import { useToday } from './useToday';

/** The worker's cached jobs. `isLoading` and `error` are set only before the first load. */
export function useSchedule(): LoadStatus & { jobs: ProjectedJob[]; today: string } {
  const jobs = useAppSelector(selectScheduleJobs);
  const today = useToday();
  const isLoaded = useAppSelector(state => state.jobs.isScheduleLoaded);
  const error = useAppSelector(state => (isLoaded ? undefined : state.sync.fetchErrors.jobs));

  return { jobs, today, isLoading: !isLoaded && !error, error, refetch: useSynchronize() };
}
