import type { LatLng } from 'react-native-maps';

import { getLongitudeScale, type Coordinates } from '../../../domain/coordinates';
import { toRadians, type Size } from '../../../domain/geometry';
import type { MapViewProps } from '../../map-view';

/** Width of the Web Mercator world at zoom 0, in points. Each zoom level doubles it. */
const WORLD_SIZE = 256;
const EQUATOR_LENGTH_M = 40_075_017;
const STREET_ZOOM = 17;
const WORLD_ZOOM = 1;
/** Room for a pin at each edge, in points. */
const EDGE_PADDING = 44;

export type MapContent = Pick<MapViewProps, 'markers' | 'circles' | 'polyline' | 'fallbackCenter'>;

interface FittedCamera {
  center: LatLng;
  zoom: number;
  heading: number;
  pitch: number;
}

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function getMetresPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * getLongitudeScale(lat)) / (WORLD_SIZE * 2 ** zoom);
}

/** Returns Web Mercator coordinates at zoom 0, in points from (0°, 0°). */
function projectCoordinates({ lat, lng }: Coordinates): { x: number; y: number } {
  const mercatorY = Math.asinh(Math.tan(toRadians(lat)));
  return { x: (lng / 360) * WORLD_SIZE, y: (mercatorY / (2 * Math.PI)) * WORLD_SIZE };
}

function unprojectPoint(x: number, y: number): LatLng {
  const latitudeRadians = Math.atan(Math.sinh((y / WORLD_SIZE) * 2 * Math.PI));
  return { latitude: (latitudeRadians * 180) / Math.PI, longitude: (x / WORLD_SIZE) * 360 };
}

function fitAxis(values: number[], viewportLength: number): { center: number; zoom: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const contentLength = Math.max(viewportLength - 2 * EDGE_PADDING, EDGE_PADDING);
  return { center: (minimum + maximum) / 2, zoom: Math.log2(contentLength / (maximum - minimum)) };
}

/**
 * Returns the closest camera that shows all of `content`. Unlike `fitToCoordinates`, it is known
 * before the map's first frame, includes circles, and limits the zoom on a single pin.
 */
export function calculateCamera(content: MapContent, viewport: Size): FittedCamera {
  const { markers, circles = [], polyline, fallbackCenter } = content;
  const points = [...markers.map(marker => marker.coordinates), ...(polyline?.points ?? [])];
  const areas = [...circles, ...points.map(center => ({ center, radiusM: 0 }))].map(area => ({
    ...projectCoordinates(area.center),
    radius: area.radiusM / getMetresPerPoint(area.center.lat, 0),
  }));

  if (areas.length === 0) {
    const center = toLatLng(fallbackCenter ?? { lat: 0, lng: 0 });
    return { center, zoom: fallbackCenter ? STREET_ZOOM : WORLD_ZOOM, heading: 0, pitch: 0 };
  }

  const xValues = areas.flatMap(({ x, radius }) => [x - radius, x + radius]);
  const yValues = areas.flatMap(({ y, radius }) => [y - radius, y + radius]);
  const horizontalFit = fitAxis(xValues, viewport.width);
  const verticalFit = fitAxis(yValues, viewport.height);
  return {
    center: unprojectPoint(horizontalFit.center, verticalFit.center),
    zoom: Math.min(horizontalFit.zoom, verticalFit.zoom, STREET_ZOOM),
    heading: 0,
    pitch: 0,
  };
}
