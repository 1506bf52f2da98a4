import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

/** Call once: `NetInfo.configure` removes every existing listener. */
export function createNativeConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });

  return {
    addStatusListener(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isInternetReachable }) => {
        // isInternetReachable is null or undefined while the reachability request is in flight.
        if (typeof isInternetReachable === 'boolean' && isInternetReachable !== wasOnline) {
          wasOnline = isInternetReachable;
          listener(isInternetReachable);
        }
      });
    },
  };
}
