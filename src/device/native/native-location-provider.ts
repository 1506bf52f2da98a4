import Geolocation, { type GeoError, type GeoPosition } from 'react-native-geolocation-service';

import { isPermissionDenied } from '../../domain/location-outcome';
import type { LocationProvider, LocationResult } from '../location-provider';
import { getLocationPermissionStatus, requestLocationAccess } from './location-permission';

const ERROR_CODES = { permissionDenied: 1, timeout: 3, settingsNotSatisfied: 5 };

function requestPosition(options: Geolocation.GeoOptions): Promise<GeoPosition | GeoError> {
  return new Promise(resolve => {
    // The defaults accept a cached, low-accuracy fix of any age.
    Geolocation.getCurrentPosition(resolve, resolve, {
      enableHighAccuracy: true,
      maximumAge: 0,
      distanceFilter: 0,
      forceRequestLocation: true,
      ...options,
    });
  });
}

function toLocationResult(response: GeoPosition | GeoError): LocationResult {
  if ('code' in response) {
    if (response.code === ERROR_CODES.permissionDenied) {
      return { status: 'permission_denied' };
    }
    return { status: response.code === ERROR_CODES.timeout ? 'timeout' : 'unavailable' };
  }

  const { coords, timestamp, mocked } = response;
  // iOS marks invalid coordinates with a negative accuracy.
  if (coords.accuracy < 0) {
    return { status: 'unavailable' };
  }
  return {
    status: 'located',
    fix: {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timestampMs: Math.round(timestamp),
      isMocked: mocked ?? false,
    },
  };
}

async function readFix(timeoutMs: number, allowSystemDialog: boolean): Promise<LocationResult> {
  const permissionStatus = await getLocationPermissionStatus();
  if (isPermissionDenied(permissionStatus)) {
    return { status: 'permission_denied' };
  }

  const options = { timeout: timeoutMs, showLocationDialog: allowSystemDialog };
  const response = await requestPosition(options);
  // In airplane mode Play services can reject the location settings although GPS works.
  if ('code' in response && response.code === ERROR_CODES.settingsNotSatisfied) {
    return toLocationResult(await requestPosition({ ...options, forceLocationManager: true }));
  }
  return toLocationResult(response);
}

export const nativeLocationProvider: LocationProvider = {
  getPermissionStatus: getLocationPermissionStatus,

  requestPermission: requestLocationAccess,

  getCurrentFix({ timeoutMs, allowSystemDialog }) {
    return new Promise(resolve => {
      // Android's native timeout does not start until its settings dialog closes.
      const timer = setTimeout(() => resolve({ status: 'timeout' }), timeoutMs);
      readFix(timeoutMs, allowSystemDialog)
        .then(resolve, () => resolve({ status: 'unavailable' }))
        .finally(() => clearTimeout(timer));
    });
  },
};
