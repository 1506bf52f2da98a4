import { useCallback, useEffect, useRef, useState } from 'react';

import { useDevice } from '../device/device-context';
import { isFreshFix, type LocationReading } from '../domain/location-outcome';
import { readLocation } from '../services/location/read-location';

export interface LocationReader {
  /** The latest completed reading. Null until the first one completes. */
  reading: LocationReading | null;
  isLocating: boolean;
  hasRequestedPermission: boolean;
  refreshReading(): Promise<LocationReading>;
  /** Resolves with `reading`, or with a new one if that is in progress or its fix is stale. */
  getFreshReading(): Promise<LocationReading>;
  /** Shows the system prompt, and starts a new reading once that is answered. */
  requestPermission(): Promise<void>;
}

/** Reads the location on mount, unless `initialReading` is given, and when the app resumes. */
export function useLocationReading(initialReading?: LocationReading): LocationReader {
  const { appLifecycle, crashReporter, locationProvider } = useDevice();
  const [reading, setReading] = useState(initialReading ?? null);
  const [isLocating, setIsLocating] = useState(initialReading === undefined);
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  const pendingRequest = useRef<Promise<LocationReading> | null>(null);
  // Android reports `blocked` only in the result of a permission request.
  const isBlocked = useRef(false);

  const startReading = useCallback(
    async (options: { allowSystemDialog: boolean }) => {
      const request = readLocation(locationProvider, options).catch((error): LocationReading => {
        crashReporter.reportError(error);
        return { permission: 'granted', fix: null };
      });
      pendingRequest.current = request;
      setIsLocating(true);
      const result = await request;
      if (pendingRequest.current === request) {
        pendingRequest.current = null;
        const isStillBlocked = isBlocked.current && result.permission === 'requestable';
        setReading(isStillBlocked ? { ...result, permission: 'blocked' } : result);
        setIsLocating(false);
      }
      return result;
    },
    [crashReporter, locationProvider],
  );

  useEffect(() => {
    if (initialReading === undefined) {
      startReading({ allowSystemDialog: true });
    }
    return appLifecycle.addStateListener(state => {
      // Closing Android's location dialog resumes the app, which must not open the dialog again.
      if (state === 'active' && pendingRequest.current === null) {
        startReading({ allowSystemDialog: false });
      }
    });
  }, [appLifecycle, initialReading, startReading]);

  function refreshReading(): Promise<LocationReading> {
    return startReading({ allowSystemDialog: true });
  }

  async function getFreshReading(): Promise<LocationReading> {
    const latestReading = (await pendingRequest.current) ?? reading;
    const isStale = latestReading?.fix && !isFreshFix(latestReading.fix, Date.now());
    return latestReading === null || isStale ? refreshReading() : latestReading;
  }

  async function requestPermission(): Promise<void> {
    try {
      isBlocked.current = (await locationProvider.requestPermission()) === 'blocked';
    } catch (error) {
      crashReporter.reportError(error);
    }
    setHasRequestedPermission(true);
    refreshReading();
  }

  return {
    reading,
    isLocating,
    hasRequestedPermission,
    refreshReading,
    getFreshReading,
    requestPermission,
  };
}
