import type { MapViewProps } from '../../../src/device/map-view';
import { getLongitudeScale, type Coordinates } from '../../../src/domain/coordinates';
import type { Point, Size } from '../../../src/domain/geometry';
import { METRES_PER_DEGREE } from '../offset-coordinates';

const PADDING = { top: 48, side: 40, bottom: 20 };
const MAX_POINTS_PER_METRE = 0.87;
const MIN_CONTENT_SIZE = 24;

export interface MapCamera extends Size {
  /** The whole degree nearest to the content. The scenery is laid out in metres from it. */
  origin: Coordinates;
  /** Position of `origin` in the view. */
  originPoint: Point;
  pointsPerMetre: number;
}

/** Returns metres east (`x`) and south (`y`) of `origin`. */
function convertToMetres(origin: Coordinates, { lat, lng }: Coordinates): Point {
  return {
    x: (lng - origin.lng) * METRES_PER_DEGREE * getLongitudeScale(origin.lat),
    y: (origin.lat - lat) * METRES_PER_DEGREE,
  };
}

export function projectCoordinates(camera: MapCamera, coordinates: Coordinates): Point {
  const { x, y } = convertToMetres(camera.origin, coordinates);
  return {
    x: camera.originPoint.x + x * camera.pointsPerMetre,
    y: camera.originPoint.y + y * camera.pointsPerMetre,
  };
}

export function unprojectPoint(camera: MapCamera, { x, y }: Point): Coordinates {
  const { origin, originPoint, pointsPerMetre } = camera;
  const pointsPerDegree = pointsPerMetre * METRES_PER_DEGREE;
  return {
    lat: origin.lat - (y - originPoint.y) / pointsPerDegree,
    lng: origin.lng + (x - originPoint.x) / (pointsPerDegree * getLongitudeScale(origin.lat)),
  };
}

/** Returns a camera that shows all of `content` in the part of the view that is not covered. */
export function fitCamera(
  content: MapViewProps,
  size: Size,
  defaultCenter: Coordinates,
): MapCamera {
  const { markers, circles = [], polyline, fallbackCenter, insets } = content;
  const points = [...markers.map(marker => marker.coordinates), ...(polyline?.points ?? [])];
  const firstPoint = points[0] ?? circles[0]?.center ?? fallbackCenter ?? defaultCenter;
  const origin = { lat: Math.round(firstPoint.lat), lng: Math.round(firstPoint.lng) };
  const areas = [
    ...circles,
    ...[firstPoint, ...points].map(center => ({ center, radiusM: 0 })),
  ].map(({ center, radiusM }) => ({ ...convertToMetres(origin, center), radiusM }));
  const [west, east] = getRange(areas.flatMap(({ x, radiusM }) => [x - radiusM, x + radiusM]));
  const [north, south] = getRange(areas.flatMap(({ y, radiusM }) => [y - radiusM, y + radiusM]));

  // A pin rises above its coordinates, but a geofence around it usually reserves that room.
  const hasSingleGeofence = points.length <= 1 && circles.length === 1;
  const top = (insets?.top ?? 0) + (hasSingleGeofence ? PADDING.bottom : PADDING.top);
  const bottom = size.height - (insets?.bottom ?? 0) - PADDING.bottom;
  const pointsPerMetre = Math.min(
    MAX_POINTS_PER_METRE,
    Math.max(size.width - 2 * PADDING.side, MIN_CONTENT_SIZE) / (east - west),
    Math.max(bottom - top, MIN_CONTENT_SIZE) / (south - north),
  );
  const originPoint = {
    x: (size.width - (west + east) * pointsPerMetre) / 2,
    y: (top + bottom - (north + south) * pointsPerMetre) / 2,
  };
  return { ...size, origin, originPoint, pointsPerMetre };
}

export function getRange(values: number[]): [number, number] {
  return [Math.min(...values), Math.max(...values)];
}
