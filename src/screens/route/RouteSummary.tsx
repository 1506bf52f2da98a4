import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/badges/Chip';
import { PanelHeading } from '../../components/headers/PanelHeading';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/texts/Typography';
import { estimateArrival } from '../../domain/arrival-estimate';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import type { Job, Route } from '../../services/api/generated/types.gen';
import type { RouteState } from './useJobRoute';

const APPEARANCES = {
  locating: { icon: Locate, tone: 'info' },
  no_permission: { icon: MapPin, tone: 'info' },
  no_fix: { icon: LocateOff, tone: 'warning' },
} as const;

export function RouteSummary({ job, state }: { job: Job; state: RouteState }): ReactElement {
  const { t } = useTranslation('route');
  const { formatDistance } = useFormatters();

  switch (state.type) {
    case 'route':
      return <TravelEstimate job={job} route={state.route} />;
    case 'arrived':
      return (
        <Row isWrapping justify="space-between">
          <Measurement value={formatDistance(state.distanceM)} detail={t('fromHome')} />
          <Chip icon={MapPinCheck} tone="success" label={t('arrived')} />
        </Row>
      );
    case 'straight_line':
      return (
        <Column>
          <Measurement value={formatDistance(state.distanceM)} detail={t('straightLine')} />
          <Typography
            variant="label"
            color={state.reason === 'loading' ? 'textSecondary' : 'warning'}
          >
            {t(`straightLineReasons.${state.reason}`)}
          </Typography>
        </Column>
      );
    default:
      return (
        <PanelHeading
          {...APPEARANCES[state.type]}
          title={t(`states.${state.type}.title`)}
          message={t(`states.${state.type}.message`)}
        />
      );
  }
}

function TravelEstimate({ job, route }: { job: Job; route: Route }): ReactElement {
  const { t } = useTranslation('route');
  const { formatDistance, formatDuration, formatTime } = useFormatters();
  const { durationMinutes, arrivalTimeMs, delayMinutes } = estimateArrival(
    job,
    route.duration_s,
    useNow(),
  );
  const time = formatTime(arrivalTimeMs);

  return (
    <Row isWrapping justify="space-between">
      <Measurement
        value={formatDuration(durationMinutes)}
        detail={formatDistance(route.distance_m)}
      />
      {delayMinutes === 0 ? (
        <Chip icon={Check} tone="success" label={t('arrive', { time })} />
      ) : (
        <Chip
          icon={AlarmClock}
          tone="warning"
          label={t('arriveLate', { time, duration: formatDuration(delayMinutes) })}
        />
      )}
    </Row>
  );
}

function Measurement({ value, detail }: { value: string; detail: string }): ReactElement {
  return (
    <Row accessible isWrapping align="baseline">
      <Typography variant="display">{value}</Typography>
      <Typography color="textSecondary">{detail}</Typography>
    </Row>
  );
}
