import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/cards/Card';
import { ListRow } from '../../components/list-items/ListRow';
import { Typography } from '../../components/texts/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import type { VisitEvent } from '../../services/api/generated/types.gen';
import { EventMap } from './EventMap';

export function EventLocationCard({ event }: { event: VisitEvent }): ReactElement {
  const { t } = useTranslation('exceptions');
  const { formatDistance } = useFormatters();
  const { distance_m: distanceM, accuracy_m: accuracyM } = event;
  const radius = formatDistance(event.client_geofence_m);

  return (
    <Card isFlush>
      <EventMap event={event} />
      <ListRow
        icon={MapPin}
        title={event.client_address}
        titleWeight="medium"
        subtitle={
          distanceM === null
            ? t('details.noDistance')
            : t('details.distance', { distance: formatDistance(distanceM), radius })
        }
      >
        {accuracyM !== null && (
          <Typography variant="label" color="textSecondary">
            {t('details.accuracy', { accuracy: formatDistance(accuracyM) })}
          </Typography>
        )}
      </ListRow>
    </Card>
  );
}
