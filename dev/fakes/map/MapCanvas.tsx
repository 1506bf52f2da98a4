import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Polyline } from 'react-native-svg';

import type { MapViewProps } from '../../../src/device/map-view';
import { useTheme } from '../../../src/themes/theme-context';
import { type MapCamera, projectCoordinates } from './map-camera';
import { generateScenery } from './map-scenery';

interface MapCanvasProps extends Pick<MapViewProps, 'circles' | 'polyline'> {
  camera: MapCamera;
}

export function MapCanvas({ camera, circles = [], polyline }: MapCanvasProps): ReactElement {
  const { mapColors } = useTheme();
  const scenery = generateScenery(camera);
  const linePoints = polyline?.points
    .map(coordinates => projectCoordinates(camera, coordinates))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');

  return (
    <Svg width={camera.width} height={camera.height}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={scenery.streets} stroke={mapColors.road} strokeWidth={3.5} />
        <Path d={scenery.parks} fill={mapColors.park} stroke={mapColors.road} strokeWidth={3.5} />
        <Path d={scenery.rivers} stroke={mapColors.water} strokeWidth={scenery.riverWidth} />
        <Path d={scenery.mainRoads} stroke={mapColors.majorRoad} strokeWidth={8} />
        {circles.map(({ id, center, radiusM, variant }) => {
          const { x, y } = projectCoordinates(camera, center);
          const isGeofence = variant === 'geofence';
          return (
            <Circle
              key={id}
              cx={x}
              cy={y}
              r={radiusM * camera.pointsPerMetre}
              fill={isGeofence ? mapColors.geofenceFill : mapColors.accuracyFill}
              stroke={isGeofence ? mapColors.geofenceStroke : 'none'}
              strokeWidth={2}
            />
          );
        })}
        {polyline?.variant === 'route' && (
          <>
            <Polyline points={linePoints} stroke={mapColors.routeOutline} strokeWidth={10} />
            <Polyline points={linePoints} stroke={mapColors.route} strokeWidth={6} />
          </>
        )}
        {polyline?.variant === 'distance' && (
          <Polyline
            points={linePoints}
            stroke={mapColors.distanceLine}
            strokeWidth={3}
            strokeDasharray="1 8"
          />
        )}
      </G>
    </Svg>
  );
}
