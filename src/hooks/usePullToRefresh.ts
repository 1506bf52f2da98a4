import { useState } from 'react';

/** Shows the spinner for a pull only, not for refetches in the background. */
export function usePullToRefresh(refetch: () => unknown): {
  isRefreshing: boolean;
  onRefresh(): void;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await refetch();
    } finally {
      setIsRefreshing(false);
    }
  }

  return { isRefreshing, onRefresh };
}
