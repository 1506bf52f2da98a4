import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Size } from '../../../domain/geometry';
import { createThemedStyles } from '../../../themes/theme-context';
import type { MapViewProps } from '../../map-view';
import { GoogleMapCanvas } from './GoogleMapCanvas';

/** Measures itself before it mounts the map, because the initial camera depends on the size. */
export function GoogleMapView(props: MapViewProps): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View
      accessible
      role="img"
      aria-label={props.accessibilityLabel}
      // A map without gestures or callbacks leaves touches to the list or card around it.
      pointerEvents={
        props.isInteractive || props.onPress || props.onMarkerPress ? 'auto' : 'box-only'
      }
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={[styles.container, props.style]}
    >
      {size && <GoogleMapCanvas {...props} size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ mapColors }) => ({
  container: { overflow: 'hidden', backgroundColor: mapColors.land },
}));
