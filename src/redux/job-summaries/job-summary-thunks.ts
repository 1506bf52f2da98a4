import { isOpenOrInRange } from '../../domain/date-range';
import type { JobSummary } from '../../services/api/generated/types.gen';
import { zJobSummaryList } from '../../services/api/generated/zod.gen';
import type { ApiClient, QueryParams } from '../../services/api/http-client';
import { fetchAllPages } from '../../services/api/pagination';
import { getDayRange } from '../../services/format/calendar';
import type { AppThunk } from '../app-thunk';
import { selectRole } from '../session/session-selectors';
import { runFullFetch, runPartialFetch } from '../sync/fetch-thunks';
import { jobSummariesReceived } from './job-summaries-slice';

export function fetchSummaries(api: ApiClient, params: QueryParams): Promise<JobSummary[]> {
  return fetchAllPages(api, { path: '/job-summaries', params, schema: zJobSummaryList });
}

export function refetchJobSummaries(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectRole(getState()) !== 'coordinator') {
      return;
    }
    await dispatch(
      runFullFetch('jobSummaries', async api => {
        const { today } = getState().sync;
        const summaries = await fetchSummaries(api, { ...getDayRange(today), include_open: true });
        const coveredIds = Object.keys(getState().jobSummaries.byId);
        dispatch(jobSummariesReceived({ summaries, coveredIds, loadedDate: today }));
      }),
    );
  };
}

export function fetchChangedJobSummaries(changedIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectRole(getState()) !== 'coordinator') {
      return;
    }
    await dispatch(
      runPartialFetch('jobSummaries', {
        ids: changedIds,
        async task(api, jobIds) {
          const changedSummaries = await fetchSummaries(api, { ids: jobIds.join(',') });
          const range = getDayRange(getState().sync.today);
          const summaries = changedSummaries.filter(summary => isOpenOrInRange(summary, range));
          dispatch(jobSummariesReceived({ summaries, coveredIds: jobIds }));
        },
        fullFetch: refetchJobSummaries(),
      }),
    );
  };
}
