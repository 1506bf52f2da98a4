import { Platform } from 'react-native';
import {
  PERMISSIONS,
  check,
  checkLocationAccuracy,
  checkMultiple,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

import type { LocationPermissionStatus } from '../location-provider';
import { toPermissionStatus } from './permission-status';

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in Info.plist. */
const ACCURACY_PURPOSE_KEY = 'VisitVerification';

async function resolveAndroidStatus(
  getStatuses: typeof checkMultiple,
): Promise<LocationPermissionStatus> {
  // Android 12 ignores a request for fine location that omits coarse location.
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  const statuses = await getStatuses([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  const fineStatus = toPermissionStatus(statuses[ACCESS_FINE_LOCATION]);
  const isCoarseOnly = fineStatus !== 'granted' && statuses[ACCESS_COARSE_LOCATION] === 'granted';
  return isCoarseOnly ? 'approximate' : fineStatus;
}

async function resolveIosStatus(
  getStatus: typeof check,
  getAccuracy: typeof checkLocationAccuracy,
): Promise<LocationPermissionStatus> {
  const status = toPermissionStatus(await getStatus(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE));
  // getAccuracy rejects unless the permission is granted.
  if (status !== 'granted') {
    return status;
  }
  return (await getAccuracy()) === 'full' ? 'granted' : 'approximate';
}

export function getLocationPermissionStatus(): Promise<LocationPermissionStatus> {
  return Platform.OS === 'ios'
    ? resolveIosStatus(check, checkLocationAccuracy)
    : resolveAndroidStatus(checkMultiple);
}

export function requestLocationAccess(): Promise<LocationPermissionStatus> {
  if (Platform.OS !== 'ios') {
    return resolveAndroidStatus(requestMultiple);
  }
  // requestLocationAccuracy rejects when iOS declines to show its prompt.
  return resolveIosStatus(request, () =>
    requestLocationAccuracy({ purposeKey: ACCURACY_PURPOSE_KEY }).catch(() => 'reduced'),
  );
}
