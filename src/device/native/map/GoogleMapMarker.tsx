import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import { getPinGeometry, MapPin } from '../../../components/maps/MapPin';
import type { MapMarker } from '../../map-view';
import { toLatLng } from './map-camera';

const VIEW_TRACKING_DURATION_MS = 1000;

interface GoogleMapMarkerProps {
  marker: MapMarker;
  onPress?(markerId: string): void;
}

/** The pin is rasterised after mounting, so its `key` must change with its appearance. */
export function GoogleMapMarker({ marker, onPress }: GoogleMapMarkerProps): ReactElement {
  const { id, coordinates, variant, label } = marker;
  const { width, height, anchor } = getPinGeometry(variant);
  const [tracksViewChanges, setTracksViewChanges] = useState(true);

  // While tracksViewChanges is true, the iOS SDK rasterises the pin on every frame.
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(coordinates)}
      anchor={anchor}
      zIndex={variant === 'position' || variant === 'active' ? 1 : 0}
      tracksViewChanges={tracksViewChanges}
      stopPropagation
      onPress={() => onPress?.(id)}
    >
      <View collapsable={false} style={{ width, height }}>
        <MapPin variant={variant} label={label} />
      </View>
    </Marker>
  );
}
