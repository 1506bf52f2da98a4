import type { MapMarker } from '../../device/map-view';
import { getLongitudeScale } from '../../domain/coordinates';

const PIN_SPACING = 32;
/** Approximate size, in points, of the area to which the Schedule's map fits its pins. */
const CONTENT_SIZE = { width: 290, height: 50 };
/** About 1.2 m, the scale at the map's closest zoom. */
const MIN_LAT_PER_POINT = 0.000011;

function getSpan(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Moves each pin that would cover another eastwards, until they are side by side. */
export function spreadMarkers(markers: MapMarker[]): MapMarker[] {
  const lats = markers.map(({ coordinates }) => coordinates.lat);
  const lngs = markers.map(({ coordinates }) => coordinates.lng);
  const longitudeScale = getLongitudeScale(lats[0] ?? 0);
  const latPerPoint = Math.max(
    getSpan(lats) / CONTENT_SIZE.height,
    (getSpan(lngs) * longitudeScale) / CONTENT_SIZE.width,
    MIN_LAT_PER_POINT,
  );
  const latSpacing = PIN_SPACING * latPerPoint;
  const lngSpacing = latSpacing / longitudeScale;
  const westToEast = [...markers].sort(
    (first, second) => first.coordinates.lng - second.coordinates.lng,
  );

  const placedMarkers: MapMarker[] = [];
  for (const marker of westToEast) {
    const { lat, lng } = marker.coordinates;
    const minimumLngs = placedMarkers
      .filter(({ coordinates }) => Math.abs(coordinates.lat - lat) < latSpacing)
      .map(({ coordinates }) => coordinates.lng + lngSpacing);
    placedMarkers.push({ ...marker, coordinates: { lat, lng: Math.max(lng, ...minimumLngs) } });
  }
  return placedMarkers;
}
