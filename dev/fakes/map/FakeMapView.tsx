import { type ComponentType, type ReactElement, useLayoutEffect, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { MapViewProps } from '../../../src/device/map-view';
import type { Coordinates } from '../../../src/domain/coordinates';
import { createThemedStyles } from '../../../src/themes/theme-context';
import type { FakeControls } from '../fake-controls';
import { MapViewport } from './MapViewport';

function findClientCoordinates({ circles, markers }: MapViewProps): Coordinates | undefined {
  return (
    circles?.find(({ variant }) => variant === 'geofence')?.center ??
    markers.find(({ variant }) => variant === 'home')?.coordinates
  );
}

export function createFakeMapView(controls: FakeControls): ComponentType<MapViewProps> {
  return function FakeMapView(props: MapViewProps): ReactElement {
    const styles = useStyles();
    const [size, setSize] = useState({ width: 0, height: 0 });
    const { lat, lng } = findClientCoordinates(props) ?? {};

    // A layout effect runs before the effect in which the screen requests a fix.
    useLayoutEffect(() => {
      if (lat !== undefined && lng !== undefined) {
        controls.setState({ mapClientCoordinates: { lat, lng } });
      }
    }, [lat, lng]);

    function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
      setSize({ width: layout.width, height: layout.height });
    }

    return (
      <View
        accessible
        role="img"
        aria-label={props.accessibilityLabel}
        onLayout={updateSize}
        style={[styles.map, props.style]}
      >
        {size.width > 0 && <MapViewport key={props.fitKey} {...props} size={size} />}
      </View>
    );
  };
}

const useStyles = createThemedStyles(({ mapColors }) => ({
  map: { overflow: 'hidden', backgroundColor: mapColors.land },
}));
