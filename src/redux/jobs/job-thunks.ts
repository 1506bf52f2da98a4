import { listOpenChainRanges } from '../../domain/back-to-back';
import { type DateRange, isOpenOrInRange } from '../../domain/date-range';
import { toAppError } from '../../services/api/app-error';
import type { Job } from '../../services/api/generated/types.gen';
import { zJob, zJobList } from '../../services/api/generated/zod.gen';
import type { ApiClient, QueryParams } from '../../services/api/http-client';
import { fetchAllPages } from '../../services/api/pagination';
import type { AppThunk } from '../app-thunk';
import { selectJobDrafts } from '../drafts/draft-selectors';
import type { RootState } from '../root-state';
import { selectRole } from '../session/session-selectors';
import { runFullFetch, runPartialFetch } from '../sync/fetch-thunks';
import { selectScheduleJobs, selectScheduleRange, selectVisitItems } from './job-selectors';
import { jobsReceived, scheduleLoaded } from './jobs-slice';

/** The API's limit on `ids`. */
const MAX_ID_COUNT = 200;

function fetchJobs(api: ApiClient, params: QueryParams): Promise<Job[]> {
  return fetchAllPages(api, { path: '/jobs', params, schema: zJobList });
}

async function fetchJobsByIds(api: ApiClient, jobIds: string[]): Promise<Job[]> {
  return jobIds.length === 0 ? [] : fetchJobs(api, { ids: [...new Set(jobIds)].join(',') });
}

function isInOutbox(state: RootState, jobId: string): boolean {
  return selectVisitItems(state).some(item => item.job_id === jobId);
}

/** The jobs that are needed whatever their date: those on screen and those with a draft. */
function selectReferencedJobIds(state: RootState): string[] {
  const draftJobIds = selectJobDrafts(state).map(draft => draft.jobId);
  return [...state.subscriptions.job, ...draftJobIds].slice(0, MAX_ID_COUNT);
}

/** A visit can be open on the server only, as in `fetchedJobs`, or in the outbox only. */
function selectChainRanges(state: RootState, fetchedJobs: Job[]): DateRange[] {
  const jobsWithItems = selectScheduleJobs(state).filter(job => isInOutbox(state, job.id));
  return listOpenChainRanges([...fetchedJobs, ...jobsWithItems], selectScheduleRange(state));
}

function filterCacheableJobs(state: RootState, fetchedJobs: Job[]): Job[] {
  const referencedIds = selectReferencedJobIds(state);
  const knownJobs = [...fetchedJobs, ...selectScheduleJobs(state)];
  const ranges =
    selectRole(state) === 'worker'
      ? [selectScheduleRange(state), ...selectChainRanges(state, knownJobs)]
      : [];
  return fetchedJobs.filter(
    job =>
      referencedIds.includes(job.id) ||
      isInOutbox(state, job.id) ||
      ranges.some(range => isOpenOrInRange(job, range)),
  );
}

async function fetchSchedule(api: ApiClient, state: RootState): Promise<Job[]> {
  const jobs = await fetchJobs(api, selectScheduleRange(state));
  const chains = await Promise.all(
    selectChainRanges(state, jobs).map(range => fetchJobs(api, range)),
  );
  return jobs.concat(...chains);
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
    const jobs = filterCacheableJobs(state, fetchedJobs);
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
            const schedule = isWorker ? await fetchSchedule(api, state) : [];
            const otherIds = selectReferencedJobIds(getState()).filter(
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

/** Fetches what the reply to a write cannot report. */
export function refetchAfterWrite(job: Job): AppThunk {
  return (dispatch, getState) => {
    if (job.attendance_status === 'none') {
      // A deletion or reassignment does not evict a job while the outbox references it.
      dispatch(fetchChangedJobs([job.id]));
    } else if (listOpenChainRanges([job], selectScheduleRange(getState())).length > 0) {
      dispatch(refetchJobs());
    }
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
