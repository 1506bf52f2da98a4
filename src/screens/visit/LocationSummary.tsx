import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Satellite from 'lucide-react-native/icons/satellite';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile } from '../../components/cards/StatTile';
import { PanelHeading } from '../../components/headers/PanelHeading';
import { Grid } from '../../components/layout/Grid';
import type { LocationFix } from '../../domain/coordinates';
import { evaluateGeofence, isPoorAccuracy } from '../../domain/geofence';
import type { LocationOutcome } from '../../domain/location-outcome';
import { useFormatters } from '../../hooks/useFormatters';
import type { JobClient } from '../../services/api/generated/types.gen';

const UNKNOWN_VALUE = '–';

const APPEARANCES = {
  locating: { icon: LocateFixed, tone: 'info' },
  inside: { icon: ShieldCheck, tone: 'success' },
  outside: { icon: MapPinOff, tone: 'warning' },
  not_geocoded: { icon: MapPin, tone: 'info' },
  poor_accuracy: { icon: Satellite, tone: 'warning' },
  approximate: { icon: LocateOff, tone: 'warning' },
  no_fix: { icon: Satellite, tone: 'warning' },
  denied: { icon: LocateOff, tone: 'warning' },
} as const;

type LocationStep = LocationOutcome | 'locating';

interface LocationSummaryProps {
  step: LocationStep;
  client: JobClient;
  fix: LocationFix | null;
}

export function LocationSummary({ step, client, fix }: LocationSummaryProps): ReactElement {
  const { t } = useTranslation('visit');
  const { formatDistance } = useFormatters();
  const geofenceResult = fix && evaluateGeofence(fix, client);

  return (
    <>
      <PanelHeading
        {...APPEARANCES[step]}
        title={t(`location.${step}.title`)}
        message={t(`location.${step}.message`, { address: client.address })}
      />
      {(fix !== null || step === 'locating') && (
        <Grid minCellWidth={100}>
          {step !== 'not_geocoded' && (
            <StatTile
              value={geofenceResult ? formatDistance(geofenceResult.distanceM) : UNKNOWN_VALUE}
              label={t('location.distanceLabel')}
              tone={step === 'outside' ? 'warning' : 'neutral'}
            />
          )}
          <StatTile
            value={
              fix
                ? t('location.accuracy', { distance: formatDistance(fix.accuracyM) })
                : UNKNOWN_VALUE
            }
            label={t('location.accuracyLabel')}
            tone={fix && isPoorAccuracy(fix.accuracyM) ? 'warning' : 'neutral'}
          />
        </Grid>
      )}
    </>
  );
}
