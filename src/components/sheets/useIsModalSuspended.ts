import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { ModalSuspensionContext } from './modal-suspension-context';

/**
 * True while the app lock or another screen covers the caller. When a link opens a screen, iOS
 * leaves a modal above it, and Android destroys the modal without telling React.
 */
export function useIsModalSuspended(): boolean {
  const isCovered = useContext(ModalSuspensionContext);
  // useIsFocused throws outside the navigation container, where the lock screen is.
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', listener);
      const removeBlurListener = navigation?.addListener('blur', listener);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  const isFocused = useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);

  return isCovered || !isFocused;
}
