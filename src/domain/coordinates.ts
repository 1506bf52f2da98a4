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
