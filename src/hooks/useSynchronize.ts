import { useCallback } from 'react';

import { useAppDispatch } from '../redux/hooks';
import { synchronizeData } from '../redux/sync/sync-thunks';

/** Returns a function that sends the outbox and refetches everything. It never rejects. */
export function useSynchronize(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(synchronizeData()), [dispatch]);
}
