import type { AppThunk } from '../app-thunk';
import { selectOutboxItems } from '../outbox/outbox-selectors';
import { retryOutboxItems } from '../outbox/outbox-thunks';
import { selectHasFetchError } from './sync-selectors';
import { synchronizeData } from './sync-thunks';

/** Retries every outbox item, rejected ones too, refetches, and reports the outcome. */
export function runManualSync(): AppThunk<Promise<'synced' | 'offline' | 'failed'>> {
  return async (dispatch, getState) => {
    const itemIds = selectOutboxItems(getState()).map(item => item.id);
    await Promise.all([dispatch(retryOutboxItems(itemIds)), dispatch(synchronizeData())]);

    const { sync, outbox } = getState();
    if (sync.isOffline) {
      return 'offline';
    }
    const hasUnsentData = outbox.items.length > 0 || outbox.hasUnreadableData;
    return hasUnsentData || selectHasFetchError(getState()) ? 'failed' : 'synced';
  };
}
