import type { MapViewProps } from '../../device/map-view';
import type { LocationFix } from '../../domain/coordinates';
import type { ClientLocation } from '../../domain/geofence';
import { buildLocationMap } from '../common/location-map';
import type { RouteState } from './useJobRoute';

/** The geofence is drawn only on arrival, when it shows where a check-in is verified. */
export function buildRouteMap(
  client: ClientLocation,
  fix: LocationFix | null,
  state: RouteState,
): Pick<MapViewProps, 'markers' | 'circles' | 'polyline' | 'fitKey'> {
  const { markers, circles, polyline, fitKey } = buildLocationMap(client, fix);

  return {
    markers,
    circles: circles?.filter(({ variant }) => variant !== 'geofence' || state.type === 'arrived'),
    polyline:
      state.type === 'route' ? { points: state.route.polyline, variant: 'route' } : polyline,
    // The timestamp recentres a panned map on a new fix, even at an unchanged position.
    fitKey: `${fitKey}:${fix?.timestampMs}:${state.type}`,
  };
}
