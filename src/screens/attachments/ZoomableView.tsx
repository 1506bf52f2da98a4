import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { Size } from '../../domain/geometry';
import { INITIAL_ZOOM, scaleZoom, translateZoom } from '../../domain/zoom';
import { createThemedStyles } from '../../themes/theme-context';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

interface ZoomableViewProps {
  /** The accessible name of the image. */
  label: string;
  children: ReactNode;
}

/** Fills its parent. A pinch or a double tap magnifies `children`, and a drag moves them. */
export function ZoomableView({ label, children }: ZoomableViewProps): ReactElement {
  const styles = useStyles();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [{ scale, x: translateX, y: translateY }, setZoom] = useState(INITIAL_ZOOM);

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      setZoom(zoom => scaleZoom(zoom, scaleChange, { x: focalX, y: focalY }, viewport)),
  });
  const panGesture = usePanGesture({
    // Disabled at the initial scale, so that the back swipe works.
    enabled: scale > 1,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      setZoom(zoom => translateZoom(zoom, { x: changeX, y: changeY }, viewport)),
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) =>
      setZoom(zoom =>
        zoom.scale > 1 ? INITIAL_ZOOM : scaleZoom(zoom, DOUBLE_TAP_SCALE, { x, y }, viewport),
      ),
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={event => setViewport(event.nativeEvent.layout)}
        style={styles.viewport}
      >
        <View style={[styles.content, { transform: [{ translateX }, { translateY }, { scale }] }]}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  content: { flex: 1, justifyContent: 'center' },
}));
