import type { Device } from '../../device/device';
import type { Unsubscribe } from '../../device/subscription';
import { MINUTE_MS } from '../../domain/time';
import type { AppDispatch } from '../app-thunk';
import { reachabilityChanged } from './sync-slice';
import { refetchIfStale, synchronizeData } from './sync-thunks';

/** Synchronizes on reconnect and on resume, and checks for stale data every minute. */
export function startSyncTriggers(device: Device, dispatch: AppDispatch): Unsubscribe {
  let wasOnline = true;
  let minuteTimer: ReturnType<typeof setTimeout>;

  const removeStatusListener = device.connectivity.addStatusListener(isOnline => {
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      dispatch(reachabilityChanged(isOnline));
      if (isOnline) {
        dispatch(synchronizeData());
      }
    }
  });

  const removeStateListener = device.appLifecycle.addStateListener(state => {
    if (state === 'active') {
      dispatch(synchronizeData());
    } else {
      // Timers stop in the background, and the system can end the process there.
      dispatch((_dispatch, _getState, { flushPersistedState }) => flushPersistedState());
    }
  });

  // Aligned to the minute, so that one check falls on midnight.
  function scheduleCheck(): void {
    minuteTimer = setTimeout(
      () => {
        dispatch(refetchIfStale());
        scheduleCheck();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleCheck();

  return () => {
    removeStatusListener();
    removeStateListener();
    clearTimeout(minuteTimer);
  };
}
