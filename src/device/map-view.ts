import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from '../domain/coordinates';

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** `position` is the worker's dot; the others are pins. */
  variant: 'position' | 'home' | 'active' | 'upcoming' | 'finished';
  /** One or two characters drawn inside the pin. */
  label?: string;
}

export interface MapCircle {
  id: string;
  center: Coordinates;
  radiusM: number;
  variant: 'geofence' | 'accuracy';
}

export interface MapPolyline {
  points: Coordinates[];
  /** `route` is solid; `distance` is dotted. */
  variant: 'route' | 'distance';
}

export interface MapViewProps {
  accessibilityLabel: string;
  markers: MapMarker[];
  circles?: MapCircle[];
  polyline?: MapPolyline;
  /** The camera fits all content on mount and whenever `fitKey` changes. */
  fitKey?: string;
  /** Camera centre while the map has no content. */
  fallbackCenter?: Coordinates;
  /** Heights, in points, of the edges that other views cover. */
  insets?: { top: number; bottom: number };
  isInteractive?: boolean;
  onPress?(coordinates: Coordinates): void;
  onMarkerPress?(markerId: string): void;
  style?: StyleProp<ViewStyle>;
}
