import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { useDevice } from '../../device/device-context';
import type { MapViewProps } from '../../device/map-view';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { FloatingHeader } from '../headers/FloatingHeader';
import { BottomPanel, type BottomPanelProps, usePanelKeyboardOffset } from '../sheets/BottomPanel';
import { MapSurface } from './MapSurface';

const MIN_VISIBLE_MAP_HEIGHT = 72;

interface MapPanelScreenProps {
  header: ReactNode;
  map: Omit<MapViewProps, 'insets' | 'style'>;
  /** A floating button in the map's bottom corner. */
  mapAction?: ReactNode;
  /** Stays visible below `children` and above the keyboard. */
  footer?: ReactNode;
  /** The panel's scroll view. */
  scrollRef?: BottomPanelProps['scrollRef'];
  children: ReactNode;
}

/** A full-screen map above a bottom panel. The map shrinks as the panel's content grows. */
export function MapPanelScreen({
  header,
  map,
  mapAction,
  footer,
  scrollRef,
  children,
}: MapPanelScreenProps): ReactElement {
  const { MapView } = useDevice();
  const { radii, sizes } = useTheme();
  const styles = useStyles();
  const keyboardOffset = usePanelKeyboardOffset();
  const [headerHeight, setHeaderHeight] = useState(0);
  const bottomInset = radii.sheet + (mapAction ? sizes.control : 0);
  const [mapHeight, setMapHeight] = useState(Number.POSITIVE_INFINITY);
  // In less space, the pins would be drawn under the header's text.
  const hasSpaceForPins = mapHeight - headerHeight - bottomInset >= MIN_VISIBLE_MAP_HEIGHT;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.screen}
    >
      <FloatingHeader onHeightChange={setHeaderHeight}>{header}</FloatingHeader>
      <View
        style={[styles.map, { minHeight: headerHeight + bottomInset }]}
        onLayout={event => setMapHeight(event.nativeEvent.layout.height)}
      >
        {(hasSpaceForPins || MapView !== null) && (
          <MapSurface
            {...(hasSpaceForPins ? map : removeMapContent(map))}
            insets={{ top: headerHeight, bottom: bottomInset }}
          />
        )}
        <View style={styles.mapAction}>{mapAction}</View>
      </View>
      <BottomPanel footer={footer} scrollRef={scrollRef}>
        {children}
      </BottomPanel>
    </KeyboardAvoidingView>
  );
}

/** Returns the streets around the first marker, with nothing drawn on them. */
function removeMapContent({
  accessibilityLabel,
  markers,
  fallbackCenter,
}: MapViewProps): MapViewProps {
  return {
    accessibilityLabel,
    markers: [],
    fitKey: 'empty',
    fallbackCenter: markers[0]?.coordinates ?? fallbackCenter,
  };
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The map continues behind the panel's rounded corners.
  map: { flexGrow: 1, marginBottom: -radii.sheet },
  mapAction: { position: 'absolute', right: spacing.page, bottom: radii.sheet + spacing.md },
}));
