import type { Unsubscribe } from './subscription';

/** `inactive`: visible without focus, as in the app switcher or under a system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  addStateListener(listener: (state: LifecycleState) => void): Unsubscribe;
}
