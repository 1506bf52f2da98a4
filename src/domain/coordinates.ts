import { toRadians } from './geometry';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number;
  timestampMs: number;
  isMocked: boolean;
}

export interface NullableCoordinates {
  lat: number | null;
  lng: number | null;
}

export function getCoordinates({ lat, lng }: NullableCoordinates): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Ratio of the length of a degree of longitude to that of a degree of latitude, at `lat`. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(toRadians(lat));
}
