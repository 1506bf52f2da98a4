import { createSelector } from '@reduxjs/toolkit';

import { type ProjectedMessage, projectMessages } from '../../domain/outbox-messages';
import { selectOutboxItems } from '../outbox/outbox-selectors';
import type { RootState } from '../root-state';
import { selectProfile } from '../session/session-selectors';

/** The thread of `workerId`, oldest first, with the user's unsent messages last. */
export const selectThreadMessages = createSelector(
  [
    (state: RootState, workerId: string) => state.messages[workerId]?.messages,
    (_state: RootState, workerId: string) => workerId,
    selectOutboxItems,
    selectProfile,
  ],
  (messages, workerId, items, profile): ProjectedMessage[] => {
    const threadItems = items
      .filter(item => item.table === 'messages')
      .filter(item => item.payload.thread_worker_id === workerId);
    return profile === null ? [] : projectMessages(messages ?? [], threadItems, profile);
  },
);
