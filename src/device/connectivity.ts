import type { Unsubscribe } from './subscription';

export interface Connectivity {
  /** Calls `listener` with the current status once it is known, then on every change. */
  addStatusListener(listener: (isOnline: boolean) => void): Unsubscribe;
}
