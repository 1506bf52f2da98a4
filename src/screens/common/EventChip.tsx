import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flag from 'lucide-react-native/icons/flag';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/badges/Chip';
import type { IconComponent } from '../../components/icons/Icon';
import { getPrimaryFlag } from '../../domain/event-review';
import { useFormatters } from '../../hooks/useFormatters';
import type { ReviewFlag, VisitEvent } from '../../services/api/generated/types.gen';

const FLAG_ICONS: Record<ReviewFlag, IconComponent> = {
  outside_fence: MapPinOff,
  no_fix: LocateOff,
  poor_accuracy: Locate,
  client_not_geocoded: MapPinOff,
  mock_location: ShieldAlert,
  clock_skew: ClockAlert,
  outside_time_window: ClockAlert,
  job_status_final: CloudUpload,
  job_reassigned: ArrowLeftRight,
  out_of_sequence: Shuffle,
};

/** "Verified", or the event's primary flag. An accepted flag is neutral. */
export function EventChip({ event }: { event: VisitEvent }): ReactElement {
  const { t } = useTranslation('exceptions');
  const { formatDistance } = useFormatters();
  const flag = getPrimaryFlag(event);
  const tone = event.review === 'accepted' ? 'neutral' : 'warning';

  if (flag !== undefined) {
    const label = t(`chips.${flag}`, { distance: formatDistance(event.distance_m ?? 0) });
    return <Chip icon={FLAG_ICONS[flag]} tone={tone} label={label} />;
  }
  return event.within_fence && event.exception_reason === null ? (
    <Chip icon={ShieldCheck} tone="success" label={t('chips.verified')} />
  ) : (
    <Chip icon={Flag} tone={tone} label={t('chips.reasonGiven')} />
  );
}
