import { getLongitudeScale, type Coordinates } from '../../src/domain/coordinates';

export const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;

/** Returns the point `distanceM` south-east of `origin`. Accurate to a metre within 5 km. */
export function offsetCoordinates(origin: Coordinates, distanceM: number): Coordinates {
  const offsetDegrees = (distanceM * Math.SQRT1_2) / METRES_PER_DEGREE;
  return {
    lat: origin.lat - offsetDegrees,
    lng: origin.lng + offsetDegrees / getLongitudeScale(origin.lat),
  };
}
