import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { MapPanelScreen } from '../../components/maps/MapPanelScreen';
import { useDevice } from '../../device/device-context';
import type { Coordinates } from '../../domain/coordinates';
import { getLocationOutcome } from '../../domain/location-outcome';
import { getVisitAction } from '../../domain/visit-actions';
import { useLocationReading } from '../../hooks/useLocationReading';
import { useLocationRetryAction } from '../../hooks/useLocationRetryAction';
import { useNow } from '../../hooks/useNow';
import { useSchedule } from '../../hooks/useSchedule';
import type { Job } from '../../services/api/generated/types.gen';
import { Destination } from './Destination';
import { NavigationAppButton } from './NavigationAppButton';
import { buildRouteMap } from './route-map';
import { RouteSummary } from './RouteSummary';
import { useJobRoute } from './useJobRoute';

export function RouteMap({ job, home }: { job: Job; home: Coordinates }): ReactElement {
  const { t } = useTranslation(['route', 'visit', 'common']);
  const navigation = useNavigation();
  const { MapView } = useDevice();
  const location = useLocationReading();
  const fix = location.reading?.fix ?? null;
  // A failed reading is discarded while its retry runs; a successful one stays on screen.
  const reading = location.isLocating && fix === null ? null : location.reading;
  const state = useJobRoute(job, reading);
  const locationAction = useLocationRetryAction(
    location,
    reading && getLocationOutcome(reading, job.client),
  );

  const visitAction = getVisitAction(job, useSchedule().jobs, useNow());

  return (
    <MapPanelScreen
      header={<ScreenHeader title={t('title')} />}
      map={{
        ...buildRouteMap(job.client, fix, state),
        accessibilityLabel: t('mapLabel', { address: job.client.address }),
        isInteractive: true,
      }}
      mapAction={
        MapView !== null &&
        fix !== null && (
          <IconButton
            icon={LocateFixed}
            tone="floating"
            label={t('recentre')}
            isDisabled={location.isLocating}
            onPress={location.refreshReading}
          />
        )
      }
      footer={
        <>
          {state.type === 'arrived' && visitAction.type === 'check_in' ? (
            <PillButton
              label={t('visit:check_in.title')}
              onPress={() =>
                navigation.navigate('LocationCheck', { jobId: job.id, kind: 'check_in' })
              }
            />
          ) : (
            <NavigationAppButton destination={home} />
          )}
          {reading !== null && fix === null && <TextButton {...locationAction} />}
          {state.type === 'straight_line' && state.reason === 'failed' && (
            <TextButton
              icon={RotateCw}
              label={t('common:actions.tryAgain')}
              isDisabled={location.isLocating}
              onPress={location.refreshReading}
            />
          )}
        </>
      }
    >
      <RouteSummary job={job} state={state} />
      <Destination job={job} />
    </MapPanelScreen>
  );
}
