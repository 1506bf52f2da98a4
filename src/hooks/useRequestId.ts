import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

/**
 * Returns a function that gives the id for a write. The server ignores a repeated id, so a retry
 * of the same `values` keeps its id, and edited `values` get a new one.
 */
export function useRequestId(): (values: unknown) => string {
  const lastAttempt = useRef<{ id: string; json: string }>(undefined);

  return values => {
    const json = JSON.stringify(values);
    if (lastAttempt.current?.json !== json) {
      lastAttempt.current = { id: createUuid(), json };
    }
    return lastAttempt.current.id;
  };
}
