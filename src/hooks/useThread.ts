import { useState } from 'react';

import type { ProjectedMessage } from '../domain/outbox-messages';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectThreadMessages } from '../redux/messages/message-selectors';
import { loadOlderMessages, loadThread } from '../redux/messages/message-thunks';
import { type AppError, toAppError } from '../services/api/app-error';
import { type LoadStatus, useSubscription } from './useSubscription';

interface ThreadResult extends LoadStatus {
  /** Oldest first. Unsent messages are included even before the first load. */
  messages: ProjectedMessage[];
  hasOlderPage: boolean;
  isLoadingOlderPage: boolean;
  olderPageError: AppError | undefined;
  loadOlderPage(): Promise<void>;
}

/** The live thread of `workerId`. `isLoading` and `error` are set only before the first load. */
export function useThread(workerId: string): ThreadResult {
  const dispatch = useAppDispatch();
  const messages = useAppSelector(state => selectThreadMessages(state, workerId));
  const isLoaded = useAppSelector(state => state.messages[workerId]?.isLoaded ?? false);
  const hasOlderPage = useAppSelector(state => Boolean(state.messages[workerId]?.olderPageUrl));
  const { isLoading, error, refetch } = useSubscription('thread', workerId, loadThread);
  const [isLoadingOlderPage, setIsLoadingOlderPage] = useState(false);
  const [olderPageError, setOlderPageError] = useState<AppError>();

  async function loadOlderPage(): Promise<void> {
    if (hasOlderPage && !isLoadingOlderPage) {
      setIsLoadingOlderPage(true);
      setOlderPageError(
        await dispatch(loadOlderMessages(workerId)).then(() => undefined, toAppError),
      );
      setIsLoadingOlderPage(false);
    }
  }

  return {
    messages,
    isLoading: isLoading && !isLoaded,
    error: isLoaded ? undefined : error,
    refetch,
    hasOlderPage,
    isLoadingOlderPage,
    olderPageError,
    loadOlderPage,
  };
}
