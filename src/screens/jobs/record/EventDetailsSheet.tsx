import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '../../../components/buttons/PillButton';
import { Card } from '../../../components/cards/Card';
import { Row } from '../../../components/layout/Row';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { Typography } from '../../../components/texts/Typography';
import { getEventCoordinates } from '../../../domain/event-review';
import { useFormatters } from '../../../hooks/useFormatters';
import type { VisitEvent } from '../../../services/api/generated/types.gen';
import { formatCoordinates } from '../../../services/format/coordinates-format';
import { EventMap } from '../../shared/EventMap';

interface EventDetailsSheetProps {
  event: VisitEvent;
  isVisible: boolean;
  onClose(): void;
}

export function EventDetailsSheet({
  event,
  isVisible,
  onClose,
}: EventDetailsSheetProps): ReactElement {
  const { t } = useTranslation(['record', 'common']);
  const { formatDayAndTime, formatDistance } = useFormatters();
  const coordinates = getEventCoordinates(event);
  const fields = [
    ['occurredAt', formatDayAndTime(event.occurred_at)],
    ['recordedAt', formatDayAndTime(event.recorded_at)],
    ['distance', event.distance_m !== null && formatDistance(event.distance_m)],
    ['accuracy', event.accuracy_m !== null && formatDistance(event.accuracy_m)],
    ['coordinates', coordinates !== null && formatCoordinates(coordinates)],
    ['geofence', formatDistance(event.client_geofence_m)],
    ['address', event.client_address],
  ] as const;

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`event.details.${event.kind}`)}
      message={event.worker_name}
      footer={<PillButton variant="secondary" label={t('common:actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Card isFlush>
        <EventMap event={event} />
      </Card>
      {fields
        .filter(([, value]) => value)
        .map(([field, value]) => (
          <Row key={field} accessible isWrapping justify="space-between" style={styles.field}>
            <Typography variant="label" color="textSecondary">
              {t(`event.fields.${field}`)}
            </Typography>
            <Typography variant="label" weight="medium" selectable>
              {value}
            </Typography>
          </Row>
        ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: { rowGap: 0 },
});
