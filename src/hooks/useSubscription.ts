import { useCallback, useEffect, useState } from 'react';

import type { AppThunk } from '../redux/app-thunk';
import { useAppDispatch } from '../redux/hooks';
import {
  subscriptionAdded,
  type SubscriptionKind,
  subscriptionRemoved,
} from '../redux/sync/subscriptions-slice';
import { type AppError, toAppError } from '../services/api/app-error';

export interface LoadStatus {
  isLoading: boolean;
  error: AppError | undefined;
  /** Never rejects. */
  refetch(): Promise<void>;
}

/** Loads one job or thread, and keeps it cached and up to date while the caller is mounted. */
export function useSubscription(
  kind: SubscriptionKind,
  id: string,
  loadResource: (id: string) => AppThunk<Promise<void>>,
): LoadStatus {
  const dispatch = useAppDispatch();
  const [outcomes, setOutcomes] = useState<Record<string, { error?: AppError } | undefined>>({});

  const refetch = useCallback(async () => {
    setOutcomes(previous => ({ ...previous, [id]: undefined }));
    const error = await dispatch(loadResource(id)).then(() => undefined, toAppError);
    setOutcomes(previous => ({ ...previous, [id]: { error } }));
  }, [dispatch, id, loadResource]);

  useEffect(() => {
    dispatch(subscriptionAdded({ kind, id }));
    refetch();
    return () => {
      dispatch(subscriptionRemoved({ kind, id }));
    };
  }, [dispatch, kind, id, refetch]);

  return { isLoading: outcomes[id] === undefined, error: outcomes[id]?.error, refetch };
}
