export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number;
  timestampMs: number;
  isMocked: boolean;
}
