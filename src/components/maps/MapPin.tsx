import type { ReactElement } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import type { MapMarker } from '../../device/map-view';
import { useTheme } from '../../themes/theme-context';
import { FONT_FAMILIES } from '../../themes/typography';

const PIN_PATH = 'M17 43C13 38 2 27.5 2 17a15 15 0 0 1 30 0c0 10.5-11 21-15 26z';
const HOUSE_PATH = 'M17 10l7 6v7H10v-7z';

interface PinGeometry {
  width: number;
  height: number;
  /** The point that marks the coordinates, as fractions of `width` and `height`. */
  anchor: { x: number; y: number };
}

export function getPinGeometry(variant: MapMarker['variant']): PinGeometry {
  return variant === 'position'
    ? { width: 20, height: 20, anchor: { x: 0.5, y: 0.5 } }
    : { width: 34, height: 44, anchor: { x: 0.5, y: 1 } };
}

export function MapPin({ variant, label }: Pick<MapMarker, 'variant' | 'label'>): ReactElement {
  const { colors, mapColors } = useTheme();
  const { width, height } = getPinGeometry(variant);

  if (variant === 'position') {
    return (
      <Svg width={width} height={height}>
        <Circle
          cx={10}
          cy={10}
          r={8}
          fill={mapColors.position}
          stroke={mapColors.positionOutline}
          strokeWidth={3}
        />
      </Svg>
    );
  }

  const { fill, foreground } = {
    home: { fill: colors.primary, foreground: colors.onPrimary },
    active: { fill: colors.primary, foreground: colors.onPrimary },
    upcoming: { fill: colors.inverse, foreground: colors.onInverse },
    finished: { fill: mapColors.finishedPin, foreground: mapColors.onFinishedPin },
  }[variant];

  return (
    <Svg width={width} height={height}>
      <Path
        d={PIN_PATH}
        fill={fill}
        stroke={colors.background}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {label === undefined ? (
        <Path d={HOUSE_PATH} fill={foreground} />
      ) : (
        <Text
          x={17}
          y={22}
          fill={foreground}
          fontFamily={FONT_FAMILIES.bold}
          fontSize={14}
          textAnchor="middle"
        >
          {label}
        </Text>
      )}
    </Svg>
  );
}
