import { toAppError } from '../../services/api/app-error';
import type { ApiClient } from '../../services/api/http-client';
import type { CachedResource } from '../../services/auth/session';
import type { AppThunk } from '../app-thunk';
import { fetchFailed, fullFetchSucceeded } from './sync-slice';

/** Above this count, fetching the whole range is cheaper than a long `ids` parameter. */
const MAX_PARTIAL_FETCH_IDS = 100;

type FetchTask = (api: ApiClient) => Promise<void>;

/** Queues `task` behind the resource's other fetches. A failure is stored, never thrown. */
function runFetch(
  resource: CachedResource,
  task: FetchTask,
  coalescingKey: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, sessions }) => {
    const session = sessions.findSession();
    try {
      await session?.fetchQueues[resource].runTask(() => task(session.api), coalescingKey);
    } catch (cause) {
      const error = toAppError(cause);
      if (error.code === 'unexpected_error') {
        device.crashReporter.reportError(cause);
      }
      if (session === sessions.findSession()) {
        dispatch(fetchFailed({ resource, error }));
      }
    }
  };
}

/** Runs a `task` that brings the whole resource up to date. */
export function runFullFetch(resource: CachedResource, task: FetchTask): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      runFetch(
        resource,
        async api => {
          await task(api);
          dispatch(fullFetchSucceeded(resource));
        },
        'full',
      ),
    );
}

/**
 * Runs `task` for `ids`, merged with any that arrive while it waits, so that a slow connection
 * builds no backlog of requests. Too many ids run `fullFetch` instead.
 */
export function runPartialFetch(
  resource: CachedResource,
  {
    ids,
    task,
    fullFetch,
  }: {
    ids: string[];
    task(api: ApiClient, mergedIds: string[]): Promise<void>;
    fullFetch: AppThunk<Promise<void>>;
  },
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { sessions }) => {
    const { changedIds } = sessions.getSession().fetchQueues[resource];
    ids.forEach(id => changedIds.add(id));
    if (changedIds.size > MAX_PARTIAL_FETCH_IDS) {
      changedIds.clear();
      return dispatch(fullFetch);
    }

    async function fetchChangedIds(api: ApiClient): Promise<void> {
      const mergedIds = [...changedIds];
      changedIds.clear();
      if (mergedIds.length > 0) {
        await task(api, mergedIds);
      }
    }

    return dispatch(runFetch(resource, fetchChangedIds, 'partial'));
  };
}
