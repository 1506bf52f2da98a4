import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../device/device-context';
import type { MapViewProps } from '../../device/map-view';
import { createThemedStyles } from '../../themes/theme-context';
import { IconText } from '../texts/IconText';

interface MapSurfaceProps extends MapViewProps {
  /** Without a height the map fills its parent. */
  height?: number;
}

/** The device's map, or a one-line notice in a build that has none. */
export function MapSurface({ height, style, ...mapProps }: MapSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const styles = useStyles();
  const fillStyle = height === undefined && styles.fill;

  if (MapView === null) {
    const { insets } = mapProps;
    return (
      <View
        style={[
          styles.surface,
          fillStyle,
          { paddingTop: insets?.top, paddingBottom: insets?.bottom },
          style,
        ]}
      >
        <IconText
          icon={MapIcon}
          text={t('states.mapUnavailable')}
          isCentered
          style={styles.notice}
        />
      </View>
    );
  }

  return (
    <View style={[styles.surface, fillStyle, { height }, style]}>
      <MapView {...mapProps} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createThemedStyles(({ mapColors, spacing }) => ({
  surface: { justifyContent: 'center', overflow: 'hidden', backgroundColor: mapColors.land },
  fill: { flex: 1 },
  notice: { padding: spacing.lg },
}));
