import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapSurface } from '../../components/maps/MapSurface';
import { useDevice } from '../../device/device-context';
import { getCoordinates } from '../../domain/coordinates';
import type { VisitEvent } from '../../services/api/generated/types.gen';
import { buildLocationMap } from './location-map';

const DEFAULT_HEIGHT = 160;

interface EventMapProps {
  event: VisitEvent;
  height?: number;
}

/** The event's position and the geofence at that time. Null without a position or a map. */
export function EventMap({ event, height = DEFAULT_HEIGHT }: EventMapProps): ReactElement | null {
  const { t } = useTranslation('exceptions');
  const { MapView } = useDevice();
  const coordinates = getCoordinates(event);
  if (MapView === null || coordinates === null) {
    return null;
  }
  const client = {
    lat: event.client_lat,
    lng: event.client_lng,
    geofence_m: event.client_geofence_m,
    has_confirmed_location: !event.review_flags.includes('client_not_geocoded'),
  };

  return (
    <MapSurface
      height={height}
      accessibilityLabel={t('mapLabel', {
        worker: event.worker_name,
        address: event.client_address,
      })}
      {...buildLocationMap(client, { ...coordinates, accuracyM: event.accuracy_m ?? 0 })}
    />
  );
}
