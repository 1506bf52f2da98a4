import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import type { MapViewProps } from '../../../src/device/map-view';
import type { Size } from '../../../src/domain/geometry';
import { DEFAULT_DEVICE_STATE } from '../fake-device-state';
import { FakeMapMarker } from './FakeMapMarker';
import { MapCanvas } from './MapCanvas';
import { fitCamera, projectCoordinates, unprojectPoint } from './map-camera';

const MAX_TAP_DISTANCE = 6;

/** Fits the content that it is mounted with, and then follows drags. */
export function MapViewport({ size, ...props }: MapViewProps & { size: Size }): ReactElement {
  const { markers, circles, polyline, insets, isInteractive, onPress, onMarkerPress } = props;
  const [fittedContent] = useState(props);
  const [panOffset, setPanOffset] = useState({ x: 0, y: 0 });
  const gestureStart = useRef({ pageX: 0, pageY: 0, panOffset });

  const fittedCamera = fitCamera(
    { ...fittedContent, insets },
    size,
    DEFAULT_DEVICE_STATE.mapClientCoordinates,
  );
  const { x, y } = fittedCamera.originPoint;
  const camera = { ...fittedCamera, originPoint: { x: x + panOffset.x, y: y + panOffset.y } };

  function startGesture({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    gestureStart.current = { pageX, pageY, panOffset };
  }

  function panCamera({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const start = gestureStart.current;
    setPanOffset({
      x: start.panOffset.x + pageX - start.pageX,
      y: start.panOffset.y + pageY - start.pageY,
    });
  }

  function endGesture({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    const start = gestureStart.current;
    if (Math.hypot(pageX - start.pageX, pageY - start.pageY) <= MAX_TAP_DISTANCE) {
      onPress?.(unprojectPoint(camera, { x: locationX, y: locationY }));
    }
  }

  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => Boolean(isInteractive || onPress)}
      onResponderGrant={startGesture}
      onResponderMove={isInteractive ? panCamera : undefined}
      onResponderRelease={endGesture}
      style={StyleSheet.absoluteFill}
    >
      <MapCanvas camera={camera} circles={circles} polyline={polyline} />
      {markers.map(marker => (
        <FakeMapMarker
          key={marker.id}
          marker={marker}
          point={projectCoordinates(camera, marker.coordinates)}
          onPress={onMarkerPress}
        />
      ))}
    </View>
  );
}
