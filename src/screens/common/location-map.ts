import type { MapCircle, MapMarker, MapViewProps } from '../../device/map-view';
import type { Coordinates } from '../../domain/coordinates';
import {
  type ClientLocation,
  evaluateGeofence,
  getConfirmedCoordinates,
} from '../../domain/geofence';

type MapContent = Pick<MapViewProps, 'markers' | 'circles' | 'polyline' | 'fitKey'>;

export function buildLocationMap(
  client: ClientLocation,
  fix: (Coordinates & { accuracyM: number }) | null,
): MapContent {
  const home = getConfirmedCoordinates(client);
  const markers: MapMarker[] = [];
  const circles: MapCircle[] = [];
  if (home) {
    markers.push({ id: 'home', coordinates: home, variant: 'home' });
    circles.push({ id: 'geofence', center: home, radiusM: client.geofence_m, variant: 'geofence' });
  }
  if (fix) {
    markers.push({ id: 'position', coordinates: fix, variant: 'position' });
    circles.push({ id: 'accuracy', center: fix, radiusM: fix.accuracyM, variant: 'accuracy' });
  }
  const isOutside = home && fix && !evaluateGeofence(fix, client)?.isWithinFence;

  return {
    markers,
    circles,
    polyline: isOutside ? { points: [home, fix], variant: 'distance' } : undefined,
    fitKey: JSON.stringify(circles),
  };
}
