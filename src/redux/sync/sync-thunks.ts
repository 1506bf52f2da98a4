import { toCalendarDate } from '../../services/format/calendar';
import { LIVE_TOPICS, type LiveChange } from '../../services/live/live-frame';
import { baseApi } from '../api/base-api';
import type { AppThunk } from '../app-thunk';
import { fetchChangedJobSummaries, refetchJobSummaries } from '../job-summaries/job-summary-thunks';
import { fetchChangedJobs, refetchJobs } from '../jobs/job-thunks';
import { fetchChangedMessages, refetchThreads } from '../messages/message-thunks';
import { syncProfile } from '../session/profile-thunks';
import { selectRole, selectUserId } from '../session/session-selectors';
import { syncCompleted } from '../session/session-slice';
import { selectHasFetchError } from './sync-selectors';
import { dateChanged, liveStatusChanged } from './sync-slice';

function refetchRoleData(): AppThunk<Promise<unknown>> {
  return dispatch =>
    Promise.all([
      dispatch(refetchJobs()),
      dispatch(refetchJobSummaries()),
      dispatch(refetchThreads()),
    ]);
}

/** Refetches everything that is cached or on screen. Never rejects. */
export function refetchAll(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sessions }) => {
    const session = sessions.findSession();
    const role = selectRole(getState());
    if (session === null) {
      return;
    }
    dispatch(dateChanged(toCalendarDate(Date.now())));
    dispatch(baseApi.util.invalidateTags([...LIVE_TOPICS]));
    await Promise.all([dispatch(syncProfile()), dispatch(refetchRoleData())]);
    if (selectRole(getState()) !== role) {
      await dispatch(refetchRoleData());
    }
    if (session === sessions.findSession() && !selectHasFetchError(getState())) {
      dispatch(syncCompleted(new Date().toISOString()));
    }
  };
}

/** Reconnects, sends the outbox without waiting for its backoff, and refetches. Never rejects. */
export function synchronizeData(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { sessions }) => {
    const session = sessions.findSession();
    session?.live.ensureConnected();
    session?.outbox.sendPendingItems();
    return dispatch(refetchAll());
  };
}

/** Refetches after midnight, after a failed fetch, and while no socket reports changes. */
export function refetchIfStale(): AppThunk {
  return (dispatch, getState) => {
    const { isLive, isOffline, today } = getState().sync;
    if (
      !isLive ||
      isOffline ||
      selectHasFetchError(getState()) ||
      today !== toCalendarDate(Date.now())
    ) {
      dispatch(refetchAll());
    } else {
      dispatch(syncCompleted(new Date().toISOString()));
    }
  };
}

export function applyLiveStatus(isLive: boolean): AppThunk {
  return dispatch => {
    dispatch(liveStatusChanged(isLive));
    if (isLive) {
      dispatch(synchronizeData());
    }
  };
}

export function applyLiveChange({ topic, ids }: LiveChange): AppThunk {
  return (dispatch, getState) => {
    dispatch(baseApi.util.invalidateTags([topic]));
    if (topic === 'job') {
      dispatch(fetchChangedJobs(ids));
      dispatch(fetchChangedJobSummaries(ids));
    } else if (topic === 'message') {
      dispatch(fetchChangedMessages(ids));
    } else if (topic === 'worker' && ids.some(id => id === selectUserId(getState()))) {
      dispatch(refetchAll());
    }
  };
}
