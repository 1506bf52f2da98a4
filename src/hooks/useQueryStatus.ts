import { getQueryStatus, type QueryStatus } from '../domain/job-detail';
import { useAppSelector } from '../redux/hooks';
import { selectThreadMessages } from '../redux/messages/message-selectors';
import type { Job } from '../services/api/generated/types.gen';
import { useProfile } from './useProfile';

/** Whether a coordinator has queried the worker's events on `job`, and the worker has answered. */
export function useQueryStatus(job: Job): QueryStatus {
  const workerId = useProfile().id;

  return useAppSelector(state =>
    getQueryStatus(job, workerId, selectThreadMessages(state, workerId)),
  );
}
