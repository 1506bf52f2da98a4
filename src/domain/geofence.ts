import { getCoordinates, type Coordinates, type NullableCoordinates } from './coordinates';
import { toRadians } from './geometry';

const EARTH_RADIUS_M = 6_371_000;
const MAX_ACCURACY_ALLOWANCE_M = 100;
const POOR_ACCURACY_THRESHOLD_M = 200;

export interface ClientLocation extends NullableCoordinates {
  geofence_m: number;
  has_confirmed_location: boolean;
}

interface GeofenceResult {
  distanceM: number;
  isWithinFence: boolean;
}

/** Returns the haversine distance. */
export function calculateDistanceM(origin: Coordinates, destination: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  const latitudeScale = Math.cos(toRadians(origin.lat)) * Math.cos(toRadians(destination.lat));
  const haversine = Math.min(1, latitudeTerm + latitudeScale * longitudeTerm);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

export function getConfirmedCoordinates(client: ClientLocation): Coordinates | null {
  return client.has_confirmed_location ? getCoordinates(client) : null;
}

export function isPoorAccuracy(accuracyM: number): boolean {
  return accuracyM > POOR_ACCURACY_THRESHOLD_M;
}

/** Returns null when `client` has no confirmed coordinates to measure against. */
export function evaluateGeofence(
  fix: Coordinates & { accuracyM: number },
  client: ClientLocation,
): GeofenceResult | null {
  const center = getConfirmedCoordinates(client);
  if (center === null) {
    return null;
  }
  const distanceM = calculateDistanceM(fix, center);
  const allowanceM = Math.min(fix.accuracyM, MAX_ACCURACY_ALLOWANCE_M);
  return { distanceM, isWithinFence: distanceM <= client.geofence_m + allowanceM };
}
