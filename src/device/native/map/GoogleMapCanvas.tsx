import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, type MapPressEvent, PROVIDER_GOOGLE } from 'react-native-maps';

import type { Size } from '../../../domain/geometry';
import { useReduceMotion } from '../../../themes/motion';
import { useTheme } from '../../../themes/theme-context';
import type { MapViewProps } from '../../map-view';
import { buildGoogleMapStyle } from './google-map-style';
import { GoogleMapMarker } from './GoogleMapMarker';
import { GoogleMapPolyline } from './GoogleMapPolyline';
import { calculateCamera, getMetresPerPoint, toLatLng } from './map-camera';

const GEOFENCE_STROKE_WIDTH = 2;

export function GoogleMapCanvas({
  size,
  fitKey,
  insets = { top: 0, bottom: 0 },
  isInteractive = false,
  onPress,
  onMarkerPress,
  ...content
}: MapViewProps & { size: Size }): ReactElement {
  const { isDark, mapColors } = useTheme();
  const isMotionReduced = useReduceMotion();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const viewport = { width: size.width, height: size.height - insets.top - insets.bottom };
  const camera = calculateCamera(content, viewport);
  const [initialCamera] = useState(camera);

  const fitContent = useEffectEvent(() =>
    isMotionReduced ? mapRef.current?.setCamera(camera) : mapRef.current?.animateCamera(camera),
  );

  useEffect(() => {
    if (isReady) {
      fitContent();
    }
  }, [isReady, fitKey, viewport.width, viewport.height]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press') {
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      customMapStyle={buildGoogleMapStyle(mapColors)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      // Centres the camera in the uncovered area, and keeps Google's logo visible.
      mapPadding={{ ...insets, left: 0, right: 0 }}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {content.circles?.map(({ id, center, radiusM, variant }) => (
        <Circle
          key={id}
          center={toLatLng(center)}
          radius={radiusM}
          fillColor={variant === 'geofence' ? mapColors.geofenceFill : mapColors.accuracyFill}
          strokeColor={variant === 'geofence' ? mapColors.geofenceStroke : mapColors.accuracyFill}
          strokeWidth={variant === 'geofence' ? GEOFENCE_STROKE_WIDTH : 0}
        />
      ))}
      {content.polyline && (
        <GoogleMapPolyline
          polyline={content.polyline}
          metresPerPoint={getMetresPerPoint(camera.center.latitude, camera.zoom)}
        />
      )}
      {content.markers.map(marker => (
        <GoogleMapMarker
          key={[marker.id, marker.variant, marker.label, isDark].join()}
          marker={marker}
          onPress={onMarkerPress}
        />
      ))}
    </MapView>
  );
}
