import { useAppSelector } from '../redux/hooks';
import { selectTodayJobSummaries } from '../redux/job-summaries/job-summary-selectors';
import type { JobSummary } from '../services/api/generated/types.gen';
import type { LoadStatus } from './useSubscription';
import { useSynchronize } from './useSynchronize';
import { useToday } from './useToday';

/** The coordinator's day. `isLoading` and `error` are set only before the day's first load. */
export function useTodayJobSummaries(): LoadStatus & { summaries: JobSummary[]; today: string } {
  const summaries = useAppSelector(selectTodayJobSummaries);
  const today = useToday();
  const isLoaded = useAppSelector(state => state.jobSummaries.loadedDate === today);
  const error = useAppSelector(state =>
    isLoaded ? undefined : state.sync.fetchErrors.jobSummaries,
  );

  return { summaries, today, isLoading: !isLoaded && !error, error, refetch: useSynchronize() };
}
