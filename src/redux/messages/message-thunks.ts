import { v4 as createUuid } from 'uuid';

import { INITIAL_DELIVERY_FIELDS } from '../../domain/outbox-item';
import { zMessageList } from '../../services/api/generated/zod.gen';
import type { ApiClient } from '../../services/api/http-client';
import { buildPageRequest, fetchAllPages } from '../../services/api/pagination';
import type { AppThunk } from '../app-thunk';
import { enqueueOutboxItems } from '../outbox/outbox-thunks';
import { runFullFetch, runPartialFetch } from '../sync/fetch-thunks';
import { latestPageReceived, liveMessagesReceived, olderPageReceived } from './messages-slice';

const MESSAGES_REQUEST = { path: '/messages', schema: zMessageList };

function fetchLatestPage(api: ApiClient, workerId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const page = await api.sendRequest({
      ...MESSAGES_REQUEST,
      params: { thread_worker_id: workerId },
    });
    dispatch(latestPageReceived({ workerId, page }));
  };
}

/** Refetches a worker's own thread, or the threads that a coordinator has on screen. */
export function refetchThreads(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      runFullFetch('messages', async api => {
        const { session, subscriptions } = getState();
        const workerIds =
          session.profile?.role === 'worker' ? [session.profile.id] : subscriptions.thread;
        await Promise.all(workerIds.map(workerId => dispatch(fetchLatestPage(api, workerId))));
      }),
    );
}

export function fetchChangedMessages(changedIds: string[]): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      runPartialFetch('messages', {
        ids: changedIds,
        async task(api, messageIds) {
          const params = { ids: messageIds.join(',') };
          dispatch(liveMessagesReceived(await fetchAllPages(api, { ...MESSAGES_REQUEST, params })));
        },
        fullFetch: refetchThreads(),
      }),
    );
}

export function loadThread(workerId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sessions }) => {
    const { api, fetchQueues } = sessions.getSession();
    await fetchQueues.messages.runTask(() => dispatch(fetchLatestPage(api, workerId)), workerId);
  };
}

export function loadOlderMessages(workerId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sessions }) => {
    const { api, fetchQueues } = sessions.getSession();
    await fetchQueues.messages.runTask(async () => {
      const pageUrl = getState().messages[workerId]?.olderPageUrl;
      if (pageUrl) {
        const page = await api.sendRequest(buildPageRequest(MESSAGES_REQUEST, pageUrl));
        dispatch(olderPageReceived({ workerId, page }));
      }
    });
  };
}

/** Stores the message in the outbox, or throws. The caller validates `body`. */
export function sendMessage(workerId: string, body: string): AppThunk {
  const id = createUuid();
  const payload = {
    client_msg_id: id,
    thread_worker_id: workerId,
    body,
    sent_at: new Date().toISOString(),
  };
  return enqueueOutboxItems([{ ...INITIAL_DELIVERY_FIELDS, id, table: 'messages', payload }]);
}
