import type { AttachmentContent, OutboxItem } from '../../domain/outbox-item';
import type { Acknowledgement } from '../../services/outbox/post-item';
import type { AppThunk } from '../app-thunk';
import { refetchAfterWrite } from '../jobs/job-thunks';
import { outboxItemAcknowledged } from './outbox-slice';

/**
 * Stores `items` in one synchronous write, and starts sending them. When it returns, the screen
 * may confirm. When it throws, nothing was stored. `contents` maps attachment ids to their bytes.
 */
export function enqueueOutboxItems(
  items: OutboxItem[],
  contents?: Record<string, AttachmentContent>,
): AppThunk {
  return (_dispatch, _getState, { sessions }) =>
    sessions.getSession().outbox.enqueueItems(items, contents);
}

/** Never rejects: the items' statuses show the outcome. */
export function retryOutboxItems(itemIds: string[]): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { device, sessions }) =>
    sessions
      .getSession()
      .outbox.retryItems(itemIds)
      .catch(error => device.crashReporter.reportError(error));
}

/** The bytes of an attachment that is still in the outbox. */
export function readAttachmentContent(itemId: string): AppThunk<AttachmentContent | undefined> {
  return (_dispatch, _getState, { sessions }) => sessions.findSession()?.outbox.readContent(itemId);
}

/** Returns false if the reply could not be written to the cache. */
export function storeAcknowledgement(acknowledgement: Acknowledgement): AppThunk<boolean> {
  return (dispatch, _getState, { flushPersistedState }) => {
    dispatch(outboxItemAcknowledged(acknowledgement));
    if ('job' in acknowledgement) {
      dispatch(refetchAfterWrite(acknowledgement.job));
    }
    // The item leaves storage next. Were the app killed before the cache had its reply, an offline
    // restart would show the job without it.
    return flushPersistedState();
  };
}
