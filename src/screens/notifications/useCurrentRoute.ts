import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/** The focused route, for a component that is outside all navigators. */
export function useCurrentRoute(): Route<string> | undefined {
  const container = useContext(NavigationContainerRefContext);
  const [route, setRoute] = useState<Route<string>>();

  useEffect(() => {
    function updateRoute(): void {
      setRoute(container?.isReady() ? container.getCurrentRoute() : undefined);
    }

    updateRoute();
    return container?.addListener('state', updateRoute);
  }, [container]);

  return route;
}
