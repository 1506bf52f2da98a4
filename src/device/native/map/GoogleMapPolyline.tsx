import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { useTheme } from '../../../themes/theme-context';
import type { MapPolyline } from '../../map-view';
import { toLatLng } from './map-camera';

const ROUTE_WIDTH = 6;
const DISTANCE_LINE_WIDTH = 3;
const DASH_LENGTH = 5;

interface GoogleMapPolylineProps {
  polyline: MapPolyline;
  metresPerPoint: number;
}

export function GoogleMapPolyline({
  polyline,
  metresPerPoint,
}: GoogleMapPolylineProps): ReactElement | null {
  const { mapColors } = useTheme();
  // iOS ignores empty coordinates and would keep drawing the previous line.
  if (polyline.points.length === 0) {
    return null;
  }

  const isRoute = polyline.variant === 'route';
  // lineDashPattern is in metres on iOS and in pixels on Android.
  const dashLength = DASH_LENGTH * (Platform.OS === 'ios' ? metresPerPoint : PixelRatio.get());

  return (
    <Polyline
      // iOS does not clear a dash pattern when the prop is removed.
      key={polyline.variant}
      coordinates={polyline.points.map(toLatLng)}
      strokeColor={isRoute ? mapColors.route : mapColors.distanceLine}
      strokeWidth={isRoute ? ROUTE_WIDTH : DISTANCE_LINE_WIDTH}
      lineDashPattern={isRoute ? undefined : [dashLength, dashLength]}
    />
  );
}
