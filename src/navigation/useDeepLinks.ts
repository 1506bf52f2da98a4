import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { useDevice } from '../device/device-context';
import { parseDeepLink } from '../domain/deep-link';
import type { RootState } from '../redux/root-state';
import type { StackParams } from '../types/navigation';
import { openDeepLink } from './open-deep-link';

/** Opens links and notification presses, including the one that launched the app. */
export function useDeepLinks(
  navigation: NavigationContainerRef<StackParams>,
  isNavigationReady: boolean,
): void {
  const { crashReporter, linkHandler, notifier } = useDevice();
  const store = useStore<RootState>();

  useEffect(() => {
    if (!isNavigationReady) {
      return undefined;
    }

    function openUrl(url: string | null): void {
      const link = url === null ? null : parseDeepLink(url);
      const { profile, magicLinkSignIn } = store.getState().session;
      const isConsumed = link?.kind === 'magic_link' && link.code === magicLinkSignIn?.code;
      if (link && !isConsumed && navigation.isReady()) {
        openDeepLink(navigation, link, profile?.role);
      }
    }

    for (const source of [linkHandler, notifier]) {
      source.getInitialUrl().then(openUrl, error => crashReporter.reportError(error));
    }
    const removeUrlListener = linkHandler.addUrlListener(openUrl);
    const removePressListener = notifier.addPressListener(openUrl);
    return () => {
      removeUrlListener();
      removePressListener();
    };
  }, [crashReporter, isNavigationReady, linkHandler, navigation, notifier, store]);
}
