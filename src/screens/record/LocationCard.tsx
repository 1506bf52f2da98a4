import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/cards/Card';
import { ListRow } from '../../components/list-items/ListRow';
import { useDevice } from '../../device/device-context';
import { getCoordinates } from '../../domain/coordinates';
import type { Job } from '../../services/api/generated/types.gen';
import { EventMap } from '../common/EventMap';

/** The visit's address, under the map of its first flagged event, or else its first event. */
export function LocationCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const hasMap = useDevice().MapView !== null;
  const locatedEvents = job.events.filter(getCoordinates);
  const event = locatedEvents.find(({ review }) => review !== 'none') ?? locatedEvents[0];

  return (
    <Card isFlush>
      {event && <EventMap event={event} />}
      <ListRow
        icon={MapPin}
        title={job.events[0]?.client_address ?? job.client.address}
        subtitle={event && hasMap ? t(`event.mapCaptions.${event.kind}`) : undefined}
        titleWeight="medium"
        hasChevron
        accessibilityHint={t('openClient')}
        onPress={() => navigation.navigate('ClientEditor', { clientId: job.client_id })}
      />
    </Card>
  );
}
