import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FloatingHeader } from '../../components/headers/FloatingHeader';
import { Screen } from '../../components/layout/Screen';
import { MapSurface } from '../../components/maps/MapSurface';
import { useDevice } from '../../device/device-context';
import { useSchedule } from '../../hooks/useSchedule';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { SyncBanner } from '../common/SyncBanner';
import type { ScheduleMap } from './schedule-map';

const VISIBLE_MAP_HEIGHT = 124;
/** Window height, at the default font scale, below which the list needs the map's space. */
const MIN_WINDOW_HEIGHT_FOR_MAP = 640;

interface ScheduleLayoutProps {
  header: ReactNode;
  map: ScheduleMap | null;
  onMarkerPress(jobId: string): void;
  children: ReactNode;
}

export function ScheduleLayout({
  header,
  map,
  onMarkerPress,
  children,
}: ScheduleLayoutProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { MapView } = useDevice();
  const { isLoading } = useSchedule();
  const { fontScale, isLarge, radii } = useTheme();
  const { height } = useWindowDimensions();
  const styles = useStyles();
  const [headerHeight, setHeaderHeight] = useState(0);
  const hasSpaceForMap = !isLarge && height / fontScale >= MIN_WINDOW_HEIGHT_FOR_MAP;

  // The map's space is reserved while loading, so that the list does not move when the jobs arrive.
  if ((map === null && !isLoading) || MapView === null || !hasSpaceForMap) {
    return (
      <Screen header={header} banner={<SyncBanner />}>
        {children}
      </Screen>
    );
  }

  return (
    <Screen
      isEdgeToEdge
      header={
        <FloatingHeader onHeightChange={setHeaderHeight}>
          {header}
          <SyncBanner />
        </FloatingHeader>
      }
    >
      <View style={[styles.map, { height: headerHeight + VISIBLE_MAP_HEIGHT + radii.sheet }]}>
        {map && (
          <MapSurface
            {...map}
            accessibilityLabel={t('mapLabel')}
            insets={{ top: headerHeight, bottom: radii.sheet }}
            onMarkerPress={onMarkerPress}
          />
        )}
      </View>
      <View style={styles.sheet}>{children}</View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, mapColors, radii, spacing }) => ({
  map: { backgroundColor: mapColors.land },
  sheet: {
    flex: 1,
    marginTop: -radii.sheet,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
