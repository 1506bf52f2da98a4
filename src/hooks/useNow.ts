import { useEffect, useState } from 'react';

import { useDevice } from '../device/device-context';

const DEFAULT_INTERVAL_MS = 15_000;

/**
 * Returns the time in epoch milliseconds. It updates at each multiple of `intervalMs`, so that a
 * deadline on a whole minute is met on time, and on resume, since timers stop in the background.
 */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const { appLifecycle } = useDevice();
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleUpdate(): void {
      timer = setTimeout(updateNow, intervalMs - (Date.now() % intervalMs));
    }

    function updateNow(): void {
      clearTimeout(timer);
      setNowMs(Date.now());
      scheduleUpdate();
    }

    scheduleUpdate();
    const unsubscribe = appLifecycle.addStateListener(state => {
      if (state === 'active') {
        updateNow();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appLifecycle, intervalMs]);

  return nowMs;
}
