import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

import type { Unsubscribe } from '../device/subscription';

function addVisibilityListener(listener: () => void): Unsubscribe {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(addVisibilityListener, () => Keyboard.isVisible());
}
