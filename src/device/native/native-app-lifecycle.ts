import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../app-lifecycle';

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

// Android's `blur` event is not mapped to `inactive`, because the app's own modals also emit it.
// MainActivity hides the content in Android's app switcher.
export const nativeAppLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),

  addStateListener(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};
