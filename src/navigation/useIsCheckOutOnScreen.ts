import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** True while Visit completion for `jobId` is in the stack, including beneath its later steps. */
export function useIsCheckOutOnScreen(jobId: string | undefined): boolean {
  // useNavigationState requires a navigator, and the caller is outside all of them.
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      container?.addListener('state', listener);
      return () => container?.removeListener('state', listener);
    },
    [container],
  );

  return useSyncExternalStore(subscribe, () => {
    const routes = (container?.isReady() && container.getRootState()?.routes) || [];
    return routes.some(
      ({ name, params }) =>
        name === 'VisitCompletion' && params && 'jobId' in params && params.jobId === jobId,
    );
  });
}
