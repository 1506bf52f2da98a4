import type { Coordinates } from '../../src/domain/coordinates';
import { toRadians } from '../../src/domain/geometry';

export const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;

/** Ratio of the length of a degree of longitude to that of a degree of latitude, at `lat`. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(toRadians(lat));
}

/** Returns the point `distanceM` south-east of `origin`. Accurate to a metre within 5 km. */
export function offsetCoordinates(origin: Coordinates, distanceM: number): Coordinates {
  const offsetDegrees = (distanceM * Math.SQRT1_2) / METRES_PER_DEGREE;
  return {
    lat: origin.lat - offsetDegrees,
    lng: origin.lng + offsetDegrees / getLongitudeScale(origin.lat),
  };
}
