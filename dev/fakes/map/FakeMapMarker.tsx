import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPinGeometry, MapPin } from '../../../src/components/maps/MapPin';
import type { MapMarker } from '../../../src/device/map-view';
import type { Point } from '../../../src/domain/geometry';

interface FakeMapMarkerProps {
  marker: MapMarker;
  point: Point;
  onPress?(markerId: string): void;
}

export function FakeMapMarker({ marker, point, onPress }: FakeMapMarkerProps): ReactElement {
  const { id, variant, label } = marker;
  const { width, height, anchor } = getPinGeometry(variant);

  return (
    <View
      testID={`map-marker-${id}`}
      onStartShouldSetResponder={() => onPress !== undefined}
      onResponderRelease={() => onPress?.(id)}
      style={[
        styles.marker,
        { top: point.y - height * anchor.y, left: point.x - width * anchor.x },
      ]}
    >
      <MapPin variant={variant} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
});
