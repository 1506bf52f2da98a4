import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import type { MapMarker } from '../../../src/device/map-view';
import { useTheme } from '../../../src/themes/theme-context';
import { FONT_FAMILIES } from '../../../src/themes/typography';
import type { Point } from './map-camera';

const WIDTH = 34;
const HEIGHT = 44;

interface FakeMapMarkerProps {
  marker: MapMarker;
  point: Point;
  onPress?(markerId: string): void;
}

export function FakeMapMarker({ marker, point, onPress }: FakeMapMarkerProps): ReactElement {
  const { colors, mapColors } = useTheme();
  const { id, variant, label } = marker;
  const [fill, foreground] = {
    position: [mapColors.position, mapColors.positionOutline],
    home: [colors.primary, colors.onPrimary],
    active: [colors.primary, colors.onPrimary],
    upcoming: [colors.inverse, colors.onInverse],
    finished: [mapColors.finishedPin, mapColors.onFinishedPin],
  }[variant];
  const top = point.y - (variant === 'position' ? HEIGHT / 2 : HEIGHT);

  return (
    <View
      testID={`map-marker-${id}`}
      onStartShouldSetResponder={() => onPress !== undefined}
      onResponderRelease={() => onPress?.(id)}
      style={[styles.marker, { top, left: point.x - WIDTH / 2 }]}
    >
      <Svg width={WIDTH} height={HEIGHT}>
        {variant === 'position' ? (
          <Circle cx={17} cy={22} r={8} fill={fill} stroke={foreground} strokeWidth={3} />
        ) : (
          <Path
            d="M17 42C9 32 2 26 2 17a15 15 0 0 1 30 0c0 9-7 15-15 25Z"
            fill={fill}
            stroke={colors.background}
            strokeWidth={2}
          />
        )}
        {variant === 'home' && <Path d="m17 10 7 6v7H10v-7Z" fill={foreground} />}
        {variant !== 'home' && label !== undefined && (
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
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
});
