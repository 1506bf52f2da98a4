import { isOpenOrInRange } from '../../domain/date-range';
import { toAppError } from '../../services/api/app-error';
import type { Job } from '../../services/api/generated/types.gen';
import { zJob, zJobList } from '../../services/api/generated/zod.gen';
import type { ApiClient, QueryParams } from '../../services/api/http-client';
import { fetchAllPages } from '../../services/api/pagination';
import type { AppThunk } from '../app-thunk';
import type { RootState } from '../root-state';
import { selectRole } from '../session/session-selectors';
import { runFullFetch, runPartialFetch } from '../sync/fetch-thunks';
import { selectScheduleRange, selectVisitItems } from './job-selectors';
import { jobsReceived, scheduleLoaded } from './jobs-slice';

function fetchJobs(api: ApiClient, params: QueryParams): Promise<Job[]> {
  return fetchAllPages(api, { path: '/jobs', params, schema: zJobList });
}

async function fetchJobsByIds(api: ApiClient, jobIds: string[]): Promise<Job[]> {
  return jobIds.length === 0 ? [] : fetchJobs(api, { ids: [...new Set(jobIds)].join(',') });
}

function isInOutbox(state: RootState, jobId: string): boolean {
  return selectVisitItems(state).some(item => item.job_id === jobId);
}

function isCacheable(state: RootState, job: Job): boolean {
  return (
    state.subscriptions.job.includes(job.id) ||
    isInOutbox(state, job.id) ||
    (selectRole(state) === 'worker' && isOpenOrInRange(job, selectScheduleRange(state)))
  );
}

/**
 * Stores the jobs from `requestJobs`, and evicts those of `coveredIds` that it does not return.
 * A job stays if the outbox references it, or if a write reply replaced it during the request:
 * the response may predate that write.
 */
function reconcileJobs(
  coveredIds: string[],
  requestJobs: () => Promise<Job[]>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const jobsBeforeRequest = getState().jobs.byId;
    const fetchedJobs = await requestJobs();
    const state = getState();
    const jobs = fetchedJobs.filter(job => isCacheable(state, job));
    const evictedIds = coveredIds.filter(
      jobId =>
        !jobs.some(job => job.id === jobId) &&
        !isInOutbox(state, jobId) &&
        state.jobs.byId[jobId] === jobsBeforeRequest[jobId],
    );
    dispatch(jobsReceived({ jobs, evictedIds }));
  };
}

/** Refetches a worker's schedule, and for either role the jobs on screen. */
export function refetchJobs(): AppThunk<Promise<void>> {
  return (dispatch, getState, { flushPersistedState }) =>
    dispatch(
      runFullFetch('jobs', async api => {
        const state = getState();
        const isWorker = selectRole(state) === 'worker';
        await dispatch(
          reconcileJobs(Object.keys(state.jobs.byId), async () => {
            const schedule = isWorker ? await fetchJobs(api, selectScheduleRange(state)) : [];
            const otherIds = getState().subscriptions.job.filter(
              jobId => !schedule.some(job => job.id === jobId),
            );
            return [...schedule, ...(await fetchJobsByIds(api, otherIds))];
          }),
        );
        if (isWorker) {
          dispatch(scheduleLoaded());
          // Cache writes are throttled, and an offline restart must find what was on screen.
          flushPersistedState();
        }
      }),
    );
}

export function fetchChangedJobs(changedIds: string[]): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const state = getState();
    const isWorker = selectRole(state) === 'worker';
    return dispatch(
      runPartialFetch('jobs', {
        ids: changedIds.filter(
          jobId => isWorker || state.subscriptions.job.includes(jobId) || jobId in state.jobs.byId,
        ),
        task: (api, jobIds) => dispatch(reconcileJobs(jobIds, () => fetchJobsByIds(api, jobIds))),
        fullFetch: refetchJobs(),
      }),
    );
  };
}

/** Fetches a job that a screen subscribes to. A 404 evicts it; any other failure rejects. */
export function loadJob(jobId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sessions }) => {
    const { api, fetchQueues } = sessions.getSession();

    async function requestJob(): Promise<Job[]> {
      try {
        return [await api.sendRequest({ path: `/jobs/${jobId}`, schema: zJob })];
      } catch (error) {
        if (toAppError(error).code === 'not_found') {
          return [];
        }
        throw error;
      }
    }

    await fetchQueues.jobs.runTask(() => dispatch(reconcileJobs([jobId], requestJob)), jobId);
  };
}
